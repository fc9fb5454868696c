import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useToast } from "hooks/useToast"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { useSendQuoteMutation } from "services/api/quoteApi"
import { useQuoteTotals, type QuoteEditor } from "../useQuoteEditor"

interface SendQuoteButtonProps {
  editor: QuoteEditor
  requestId: string
}

export function SendQuoteButton({ editor, requestId }: SendQuoteButtonProps) {
  const { t } = useTranslation("office")
  const navigation = useAppNavigation()
  const { showToast } = useToast()
  const withClientId = useClientId()
  const [sendQuote] = useSendQuoteMutation()
  const { amountCents } = useQuoteTotals(editor)

  const action = useAsyncAction(
    editor.form.handleSubmit(async (fields) => {
      await withClientId(fields, (body) =>
        sendQuote({ params: { id: requestId }, body }).unwrap()
      )
      editor.clearDraft()
      showToast({ title: t("quote.sent") })
      if (navigation.isFocused()) navigation.goBack()
    })
  )

  return (
    <SubmitButton
      label={
        amountCents > 0
          ? t("quote.sendAmount", { amount: editor.formatMoney(amountCents) })
          : t("quote.kinds.first")
      }
      action={action}
      offlineMessage={t("quote.offline")}
    />
  )
}
