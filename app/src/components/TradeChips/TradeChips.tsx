import { tradeSchema, type Trade } from "@fusewell/contract"
import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { Section } from "components/Section/Section"
import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"

interface TradeChipsProps {
  value: Trade[]
  onChange: (trades: Trade[]) => void
}

export function TradeChips({ value, onChange }: TradeChipsProps) {
  const { t } = useTranslation("team")

  function toggleTrade(toggledTrade: Trade) {
    onChange(
      tradeSchema.options.filter((trade) =>
        trade === toggledTrade ? !value.includes(trade) : value.includes(trade)
      )
    )
  }

  return (
    <Section label={t("member.trades")} className="gap-1">
      <ChipRow>
        {tradeSchema.options.map((trade) => (
          <Chip
            key={trade}
            label={t(`trade.${trade}`)}
            isSelected={value.includes(trade)}
            onPress={() => toggleTrade(trade)}
          />
        ))}
      </ChipRow>
      <Text variant="detail" tone="secondary">
        {t("member.tradesHint")}
      </Text>
    </Section>
  )
}
