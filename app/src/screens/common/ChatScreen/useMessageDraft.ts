import { useFocusEffect } from "@react-navigation/native"
import { useEngine } from "hooks/useEngine"
import { useCallback, useRef, useState } from "react"
import {
  EMPTY_DRAFT,
  messageDraftSchema,
  type MessageDraft,
} from "./messageDraft"
import type { ChatSubject } from "./useChatSubject"

/** `initialText` starts the message unless the user has already typed one. */
export function useMessageDraft(subject: ChatSubject, initialText = "") {
  const { drafts } = useEngine()
  const key = `chat:${subject.id}`
  const readDraft = useCallback(
    () => drafts.readDraft(key, messageDraftSchema) ?? EMPTY_DRAFT,
    [drafts, key]
  )
  const [draft, setDraft] = useState(() => {
    const stored = readDraft()
    return { ...stored, text: stored.text || initialText }
  })

  // A second screen on the same thread may have changed or sent the draft.
  const hasBlurredRef = useRef(false)
  useFocusEffect(
    useCallback(() => {
      if (hasBlurredRef.current) setDraft(readDraft())
      return () => {
        hasBlurredRef.current = true
      }
    }, [readDraft])
  )

  function updateDraft(changes: Partial<MessageDraft>): void {
    const next = { ...draft, ...changes }
    setDraft(next)
    if (next.text === "" && next.photos.length === 0) drafts.clearDraft(key)
    else drafts.saveDraft(key, next, subject.customerId)
  }

  return { ...draft, updateDraft }
}
