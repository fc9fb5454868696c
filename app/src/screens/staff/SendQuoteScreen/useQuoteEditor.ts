import type { Firm, RequestDetail } from "@fusewell/contract"
import { useDraft } from "hooks/useDraft"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import { useZodForm } from "hooks/useZodForm"
import { useEffect, useMemo, useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  createQuoteForm,
  quoteValuesSchema,
  type QuoteValues,
} from "./quoteForm"

function dropPastValidity(draft: QuoteValues, today: string): QuoteValues {
  return draft.validUntil && draft.validUntil < today
    ? { ...draft, validUntil: null }
    : draft
}

/** The quote's form, which is saved as a draft at every change. */
export function useQuoteEditor(request: RequestDetail, firm: Firm) {
  const { t } = useTranslation("office")
  const format = useFormat()
  const { today } = useFirmClock()
  const quoteForm = useMemo(
    () => createQuoteForm(t, format, firm),
    [t, format, firm]
  )
  const { initialDraft, saveDraft, clearDraft } = useDraft(
    `quote:${request.id}`,
    quoteValuesSchema,
    request.userId
  )
  const [isDraftRestored, setIsDraftRestored] = useState(Boolean(initialDraft))

  const initialValues = quoteForm.createValues(
    request.quotes.find(({ status }) => status === "sent")
  )
  const form = useZodForm(quoteForm.schema, {
    defaultValues: initialDraft
      ? dropPastValidity(initialDraft, today)
      : initialValues,
  })
  const { subscribe } = form
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values),
      }),
    [subscribe, saveDraft]
  )

  function discardDraft() {
    form.reset(initialValues)
    clearDraft()
    setIsDraftRestored(false)
  }

  return { ...quoteForm, form, isDraftRestored, discardDraft, clearDraft }
}

export type QuoteEditor = ReturnType<typeof useQuoteEditor>

export function useQuoteTotals({ form, calculateTotals }: QuoteEditor) {
  const [mode, amount, lines] = useWatch({
    control: form.control,
    name: ["mode", "amount", "lines"],
  })
  return calculateTotals({ mode, amount, lines })
}
