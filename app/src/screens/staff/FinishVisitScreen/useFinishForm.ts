import { useDraft } from "hooks/useDraft"
import { useOutboxItems } from "hooks/useOutbox"
import { useSendVisitUpdate } from "hooks/useSendVisitUpdate"
import { useZodForm } from "hooks/useZodForm"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useEffect, useRef } from "react"
import type { OutboxItemOf } from "services/outbox/outboxItem"
import type * as z from "zod"
import type { VisitDetail } from "hooks/useVisitQuery"
import {
  finishDraftSchema,
  finishFormSchema,
  getDefaultOutcome,
} from "./finishForm"

type FormValues = z.input<typeof finishFormSchema>

const EMPTY_REPORT: Omit<FormValues, "outcome"> = {
  workDone: "",
  parts: "",
  photos: [],
  signature: null,
}

function getQueuedValues(
  item: OutboxItemOf<"visit"> | undefined
): FormValues | undefined {
  if (item?.update.action !== "finish") return undefined
  return {
    ...item.update.report,
    outcome: item.update.outcome,
    photos: item.photos,
  }
}

/** The form starts from its draft, or from a report that the server refused, which sending replaces. */
export function useFinishForm({ request, appointment }: VisitDetail) {
  const navigation = useAppNavigation()
  const sendVisitUpdate = useSendVisitUpdate(appointment)
  const isSentRef = useRef(false)
  const [queuedItem] = useOutboxItems(
    "visit",
    ({ appointmentId, update }) =>
      appointmentId === appointment.id && update.action === "finish"
  )
  const { initialDraft, saveDraft, clearDraft } = useDraft(
    `workReport:${appointment.id}`,
    finishDraftSchema,
    appointment.request.customerId
  )
  const emptyValues = { ...EMPTY_REPORT, outcome: getDefaultOutcome(request) }
  const form = useZodForm(finishFormSchema, {
    defaultValues: initialDraft ?? getQueuedValues(queuedItem) ?? emptyValues,
  })
  const { subscribe } = form

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          if (!isSentRef.current) saveDraft(values)
        },
      }),
    [subscribe, saveDraft]
  )

  const finishVisit = form.handleSubmit(({ outcome, photos, ...report }) => {
    if (isSentRef.current) return
    sendVisitUpdate(
      { action: "finish", outcome, report },
      { photos, clientId: queuedItem?.clientId }
    )
    isSentRef.current = true
    clearDraft()
    navigation.goBack()
  })

  return { control: form.control, finishVisit }
}
