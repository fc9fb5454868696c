import { FormTextField } from "components/FormTextField/FormTextField"
import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useQuoteTotals, type QuoteEditor } from "../useQuoteEditor"
import { AmountChoices } from "./AmountChoices"

export function AmountField({ editor }: { editor: QuoteEditor }) {
  const { t } = useTranslation("office")
  const { form, formatMoney } = editor
  const { amountCents, vatCents } = useQuoteTotals(editor)
  const currencySymbol = formatMoney(0).replace(/[\d\s.,]/g, "")

  return (
    <View className="gap-2">
      <FormTextField
        control={form.control}
        name="amount"
        label={t("quote.amount")}
        placeholder="0"
        trailing={
          <Text variant="hero" weight="medium" tone="secondary">
            {currencySymbol}
          </Text>
        }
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
