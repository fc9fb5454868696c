import { useCallback, useMemo } from "react"
import type * as z from "zod"
import { useEngine } from "./useEngine"

/**
 * `schema` describes the half-filled form, not the rules for sending it, and
 * must be a module constant. Staff pass `customerId`, so that the draft goes
 * when that customer is deleted. Saving renders nothing.
 */
export function useDraft<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
  customerId?: string
) {
  const { drafts } = useEngine()
  const initialDraft = useMemo(
    () => drafts.readDraft(key, schema),
    [drafts, key, schema]
  )
  const saveDraft = useCallback(
    (value: z.input<Schema>) => drafts.saveDraft(key, value, customerId),
    [drafts, key, customerId]
  )
  const clearDraft = useCallback(() => drafts.clearDraft(key), [drafts, key])
  return { initialDraft, saveDraft, clearDraft }
}
