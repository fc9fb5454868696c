import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useQuoteTotals, type QuoteEditor } from "../useQuoteEditor"

const ROW_CLASS_NAME =
  "flex-row flex-wrap items-baseline justify-between gap-x-3"

export function LineTotals({ editor }: { editor: QuoteEditor }) {
  const { t } = useTranslation(["office", "quotes"])
  const { formatPercent } = useFormat()
  const totals = useQuoteTotals(editor)
  const subtotals = [
    { label: t("quote.net"), cents: totals.amountCents - totals.vatCents },
    ...totals.vatSubtotals.map(({ vatBasisPoints, vatCents }) => ({
      label: t("quotes:vat", { rate: formatPercent(vatBasisPoints) }),
      cents: vatCents,
    })),
  ]

  return (
    <View className="gap-1.5 rounded-card bg-fill p-3.5">
      {subtotals.map(({ label, cents }) => (
        <View key={label} accessible className={ROW_CLASS_NAME}>
          <Text variant="compact" tone="secondary">
            {label}
          </Text>
          <Text variant="compact" tone="secondary">
            {editor.formatMoney(cents)}
          </Text>
        </View>
      ))}
      <View accessible className={ROW_CLASS_NAME}>
        <Text variant="title">{t("quote.total")}</Text>
        <Text variant="section" weight="bold">
          {editor.formatMoney(totals.amountCents)}
        </Text>
      </View>
    </View>
  )
}
