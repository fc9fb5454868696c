import { siteTypeSchema, type Address } from "@fusewell/contract"
import { skipToken } from "@reduxjs/toolkit/query"
import { useDraft } from "hooks/useDraft"
import { useFirmClock } from "hooks/useFirmClock"
import { useRequestDrafts } from "hooks/useRequestDrafts"
import { useZodForm } from "hooks/useZodForm"
import type { RootStackParamList } from "navigation/types"
import { useEffect, useMemo, useRef, useState } from "react"
import { requestApi } from "services/api/requestApi"
import {
  createDraftFromRequest,
  createEmptyDraft,
  hasContent,
  type RequestDraft,
} from "services/drafts/requestDraft"
import { createRequestFormSchema } from "./requestFormSchema"

export type RequestForm = ReturnType<typeof useRequestForm>["form"]

/** The request form, which is stored as a draft after each change. */
export function useRequestForm(
  { area, draftId, templateRequestId }: RootStackParamList["NewRequest"],
  addresses: Address[] | undefined
) {
  const { now } = useFirmClock()
  const { listDrafts, saveDraft, clearDraft } = useRequestDrafts()
  const {
    initialDraft: lastSiteType = "residential",
    saveDraft: saveLastSiteType,
  } = useDraft("lastSiteType", siteTypeSchema)
  const { data: template } = requestApi.endpoints.getRequest.useQueryState(
    templateRequestId ? { params: { id: templateRequestId } } : skipToken
  )

  function loadInitialDraft(): RequestDraft {
    if (template) return createDraftFromRequest(template)
    const draft = listDrafts().find((stored) =>
      draftId ? stored.clientId === draftId : stored.area === area
    )
    if (!draft) {
      const addressId =
        addresses?.find(({ isDefault }) => isDefault)?.id ?? null
      return {
        ...createEmptyDraft({ area, siteType: lastSiteType }),
        addressId,
      }
    }
    const preferredWindows = draft.preferredWindows.filter(
      ({ end }) => end > now
    )
    return { ...draft, preferredWindows }
  }

  const [initialDraft] = useState(loadInitialDraft)
  const isResumed = !template && hasContent(initialDraft)
  const isClosedRef = useRef(false)
  const schema = useMemo(() => createRequestFormSchema(addresses), [addresses])
  const form = useZodForm(schema, { defaultValues: initialDraft })
  const { subscribe, getValues } = form

  useEffect(() => {
    function storeDraft() {
      if (isClosedRef.current) return
      const draft = getValues()
      if (hasContent(draft)) saveDraft(draft)
      else clearDraft(draft.clientId)
    }
    return subscribe({ formState: { values: true }, callback: storeDraft })
  }, [subscribe, getValues, saveDraft, clearDraft])

  /** Removes the stored draft, and ignores later changes. */
  function closeDraft() {
    isClosedRef.current = true
    clearDraft(initialDraft.clientId)
  }

  function markSent() {
    closeDraft()
    saveLastSiteType(getValues("siteType"))
  }

  return { form, isResumed, closeDraft, markSent }
}
