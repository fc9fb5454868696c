import type { Quote } from "../schemas/quotes"

export const DEFAULT_QUOTE_VALIDITY_DAYS = 30

export function isQuoteExpired(quote: Quote, nowMs: number): boolean {
  return quote.status === "sent" && Date.parse(quote.expiresAt) <= nowMs
}
