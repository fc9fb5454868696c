import { FormTextField } from "components/FormTextField/FormTextField"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useQuoteTotals, type QuoteEditor } from "../useQuoteEditor"
import { AmountChoices } from "./AmountChoices"

export function AmountField({ editor }: { editor: QuoteEditor }) {
  const { t } = useTranslation("office")
  const { form, formatMoney } = editor
  const { amountCents, vatCents } = useQuoteTotals(editor)

  return (
    <View className="gap-2">
      <FormTextField
        control={form.control}
        name="amount"
        label={t("quote.amount")}
        placeholder={formatMoney(0)}
        hint={
          amountCents > 0
            ? t("quote.includedVat", { amount: formatMoney(vatCents) })
            : t("quote.amountHint")
        }
        size="display"
        inputMode="decimal"
        autoFocus={form.getValues("amount") === ""}
      />
      <AmountChoices editor={editor} name="amount" />
    </View>
  )
}
