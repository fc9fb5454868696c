import {
  isQuoteExpired,
  type Quote,
  type QuoteStatus,
} from "@fusewell/contract"

export type QuoteState = Exclude<QuoteStatus, "sent"> | "open" | "expired"

export function getQuoteState(quote: Quote, nowMs: number): QuoteState {
  if (quote.status !== "sent") return quote.status
  return isQuoteExpired(quote, nowMs) ? "expired" : "open"
}

/** Splits `quotes`, given newest first: the newest and the accepted ones are current. */
export function groupQuotes(quotes: Quote[]) {
  const currentQuotes = quotes.filter(
    (quote, index) => index === 0 || quote.status === "accepted"
  )
  return {
    currentQuotes,
    earlierQuotes: quotes.filter((quote) => !currentQuotes.includes(quote)),
  }
}

/** Sums the accepted quotes, or returns null when there are fewer than two. */
export function sumAcceptedQuotes(quotes: Quote[]) {
  const accepted = quotes.filter(({ status }) => status === "accepted")
  const [first, second] = accepted
  if (!first || !second) return null
  return {
    amountCents: accepted.reduce((sum, quote) => sum + quote.amountCents, 0),
    currency: first.currency,
  }
}
