import type { Quote } from "@fusewell/contract"
import { clsx } from "clsx"
import { Card } from "components/Card/Card"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { ShowMoreButton } from "components/ShowMoreButton/ShowMoreButton"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { StatusTone } from "theme/tones"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { getQuoteState, type QuoteState } from "utils/quotes"
import { QuoteLines } from "./components/QuoteLines"
import { QuotePdfButton } from "./components/QuotePdfButton"

const STATE_TONES: Record<Exclude<QuoteState, "open">, StatusTone> = {
  expired: "waiting",
  accepted: "good",
  declined: "secondary",
  replaced: "secondary",
  voided: "secondary",
}

export type RenderQuoteActions = (quote: Quote, state: QuoteState) => ReactNode

interface QuoteCardProps {
  quote: Quote
  requestNumber: number
  renderActions?: RenderQuoteActions
}

export function QuoteCard({
  quote,
  requestNumber,
  renderActions,
}: QuoteCardProps) {
  const { t } = useTranslation("quotes")
  const { formatMoney, formatDay } = useFormat()
  const details = useDisclosure()
  const state = getQuoteState(quote, useNow())
  const isOpen = state === "open"
  const isValid = isOpen || state === "accepted"
  const isExpanded = isOpen || details.isOpen
  const hasLines = quote.lines.length > 0
  const hasNotes = quote.notes !== ""
  const date = formatDay(quote.validUntil, { style: "short" })

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <SectionLabel
          label={t(quote.isExtraWork ? "extraWorkTitle" : "title")}
        />
        {isOpen ? (
          <Text variant="detail" tone="secondary">
            {t("validUntil", { date })}
          </Text>
        ) : (
          <StatusLine
            tone={STATE_TONES[state]}
            text={t(
              `state.${quote.isAcceptedByPhone ? "acceptedByPhone" : state}`,
              { date }
            )}
            className="max-w-full"
          />
        )}
      </View>
      <View className="-mt-2 pb-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant={isOpen ? "display" : "hero"}
            tone={isValid ? "primary" : "secondary"}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            className={clsx(
              "max-w-full",
              state === "replaced" && "line-through"
            )}
          >
            {formatMoney(quote.amountCents, quote.currency)}
          </Text>
          <QuotePdfButton quote={quote} requestNumber={requestNumber} />
        </View>
        <Text variant="detail" tone="secondary" className="-mt-1.5 self-start">
          {t("includesVat", {
            amount: formatMoney(quote.vatCents, quote.currency),
          })}
        </Text>
      </View>
      {isOpen && quote.isExtraWork && (
        <Text variant="compact" weight="semibold" tone="waiting">
          {t("extraWorkHint")}
        </Text>
      )}
      {isExpanded && hasLines && <QuoteLines quote={quote} />}
      {isExpanded && hasNotes && (
        <View className="rounded-tile bg-fill px-3 py-2.5">
          <Text selectable variant="compact">
            {quote.notes}
          </Text>
        </View>
      )}
      {!isExpanded && (hasLines || hasNotes) && (
        <ShowMoreButton label={t("showDetails")} onPress={details.open} />
      )}
      {renderActions?.(quote, state)}
    </Card>
  )
}
