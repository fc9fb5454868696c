import { useMemo } from "react"
import {
  requestDraftSchema,
  type RequestDraft,
} from "services/drafts/requestDraft"
import * as z from "zod"
import { useEngine } from "./useEngine"

const KEY_PREFIX = "request:"
export const storedDraftSchema = z.object({
  draft: requestDraftSchema,
  savedAtMs: z.number(),
})

/** The stored request forms. Each has its own record, so starting one never replaces another. */
export function useRequestDrafts() {
  const { drafts } = useEngine()
  return useMemo(
    () => ({
      /** Latest first. */
      listDrafts: (): RequestDraft[] =>
        drafts
          .listDrafts(KEY_PREFIX, storedDraftSchema)
          .sort((first, second) => second.savedAtMs - first.savedAtMs)
          .map(({ draft }) => draft),
      saveDraft: (draft: RequestDraft) =>
        drafts.saveDraft(KEY_PREFIX + draft.clientId, {
          draft,
          savedAtMs: Date.now(),
        }),
      clearDraft: (clientId: string) =>
        drafts.clearDraft(KEY_PREFIX + clientId),
    }),
    [drafts]
  )
}
