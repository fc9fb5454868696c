import { calculateLineNetCents, type Quote } from "@fusewell/contract"
import { ShowMoreButton } from "components/ShowMoreButton/ShowMoreButton"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const COLLAPSED_LINE_COUNT = 5
const THOUSANDTHS_PER_UNIT = 1000

export function QuoteLines({ quote }: { quote: Quote }) {
  const { t } = useTranslation("quotes")
  const { formatMoney, formatDecimal, formatPercent } = useFormat()
  const allLines = useDisclosure()
  const { lines, vatSubtotals, currency } = quote
  const visibleLines = allLines.isOpen
    ? lines
    : lines.slice(0, COLLAPSED_LINE_COUNT)

  return (
    <View className="gap-1.5">
      {visibleLines.map((line, index) => {
        const quantity = line.quantityThousandths / THOUSANDTHS_PER_UNIT
        return (
          <View
            key={index}
            accessible
            className="flex-row flex-wrap justify-end gap-x-3"
          >
            <View className="grow basis-3/5">
              <Text variant="compact">{line.description}</Text>
              {quantity !== 1 && (
                <Text variant="detail" tone="secondary">
                  {`${formatDecimal(quantity)} × ${formatMoney(line.unitPriceCents, currency)}`}
                </Text>
              )}
            </View>
            <Text variant="compact">
              {formatMoney(calculateLineNetCents(line), currency)}
            </Text>
          </View>
        )
      })}
      {visibleLines.length < lines.length && (
        <ShowMoreButton
          label={t("showAllLines", { total: lines.length })}
          onPress={allLines.open}
        />
      )}
      {vatSubtotals.map(({ vatBasisPoints, vatCents }) => (
        <View key={vatBasisPoints} accessible className="flex-row gap-3">
          <Text variant="compact" tone="secondary" className="flex-1">
            {t("vat", { rate: formatPercent(vatBasisPoints) })}
          </Text>
          <Text variant="compact" tone="secondary">
            {formatMoney(vatCents, currency)}
          </Text>
        </View>
      ))}
    </View>
  )
}
