import { routes, type RouteInput } from "@fusewell/contract"
import type { EngineContext, SyncTrigger } from "services/engine/types"
import { clearDirectory, downloadRoute } from "./downloadRoute"

const DOCUMENT_DIRECTORY = "documents"

export type DocumentRouteName =
  "getQuotePdf" | "getWorkReportPdf" | "exportMyData"

export function createDocuments(context: EngineContext) {
  const { files, sharing } = context.services

  /** Downloads the route's file and opens the share sheet. */
  async function shareDocument<Name extends DocumentRouteName>(
    name: Name,
    input: RouteInput<Name>,
    fileName: string
  ): Promise<void> {
    const safeFileName = fileName.replace(/[^\w.-]+/g, "-")
    const path = `${DOCUMENT_DIRECTORY}/${safeFileName}`
    const uri = await downloadRoute(context, name, input, path)
    const mediaType = routes[name].fileType
    await sharing.shareFile({ uri, fileName: safeFileName, mediaType })
  }

  function clearDocuments(): Promise<void> {
    return clearDirectory(files, DOCUMENT_DIRECTORY)
  }

  /** The receiving app may read a file after the sheet has closed, so it stays until the next launch. */
  async function sync(trigger: SyncTrigger): Promise<void> {
    if (trigger === "launch") await clearDocuments()
  }

  return { shareDocument, sync, forgetCustomers: clearDocuments }
}
