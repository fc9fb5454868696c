import { useFocusEffect } from "@react-navigation/native"
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query"
import { useRequestDrafts } from "hooks/useRequestDrafts"
import { useCallback, useState } from "react"
import type { RequestDraft } from "services/drafts/requestDraft"

/** The stored drafts, read at each focus. Unchanged drafts cause no render. */
export function useListedDrafts(): RequestDraft[] {
  const { listDrafts } = useRequestDrafts()
  const [drafts, setDrafts] = useState(listDrafts)
  useFocusEffect(
    useCallback(() => {
      const storedDrafts = listDrafts()
      setDrafts((previous) => copyWithStructuralSharing(previous, storedDrafts))
    }, [listDrafts])
  )
  return drafts
}
