import type { RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import {
  QuoteCard,
  type RenderQuoteActions,
} from "components/QuoteCard/QuoteCard"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useTranslation } from "react-i18next"
import { groupQuotes, sumAcceptedQuotes } from "utils/quotes"

interface QuoteListProps {
  request: RequestDetail
  /** Called for the newest quote and for each accepted one. */
  renderActions?: RenderQuoteActions
}

/** A request's quotes as sibling cards, with the superseded ones behind a button. */
export function QuoteList({ request, renderActions }: QuoteListProps) {
  const { t } = useTranslation("quotes")
  const { formatMoney } = useFormat()
  const earlier = useDisclosure()
  const { currentQuotes, earlierQuotes } = groupQuotes(request.quotes)
  const agreedTotal = sumAcceptedQuotes(request.quotes)

  return (
    <>
      {currentQuotes.map((quote) => (
        <QuoteCard
          key={quote.id}
          quote={quote}
          requestNumber={request.number}
          renderActions={renderActions}
        />
      ))}
      {agreedTotal && (
        <Card accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text weight="semibold">{t("agreedTotal")}</Text>
          <Text variant="title">
            {formatMoney(agreedTotal.amountCents, agreedTotal.currency)}
          </Text>
        </Card>
      )}
      {earlierQuotes.length > 0 && !earlier.isOpen && (
        <Button
          variant="text"
          size="compact"
          label={t("showEarlier", { count: earlierQuotes.length })}
          onPress={earlier.open}
          className="-my-2"
        />
      )}
      {earlier.isOpen &&
        earlierQuotes.map((quote) => (
          <QuoteCard
            key={quote.id}
            quote={quote}
            requestNumber={request.number}
          />
        ))}
    </>
  )
}
