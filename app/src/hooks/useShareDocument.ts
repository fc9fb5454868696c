import type { RouteInput } from "@fusewell/contract"
import type { DocumentRouteName } from "services/files/createDocuments"
import { useAsyncAction } from "./useAsyncAction"
import { useEngine } from "./useEngine"
import { useToast } from "./useToast"

/** Downloads a PDF or the data export and opens the share sheet. A failure shows a toast. */
export function useShareDocument<Name extends DocumentRouteName>(name: Name) {
  const { documents } = useEngine()
  const { showError } = useToast()
  const { runAction, isBusy } = useAsyncAction(
    (input: RouteInput<Name>, fileName: string) =>
      documents.shareDocument(name, input, fileName).catch(showError)
  )
  return { shareDocument: runAction, isSharing: isBusy }
}
