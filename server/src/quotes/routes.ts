import type { RouteHandlers } from "../http/handlers"
import { acceptQuote, declineQuote } from "./answerQuote"
import { getQuotePdf } from "./getQuotePdf"
import { sendQuote } from "./sendQuote"
import { suggestQuoteLines } from "./suggestions/suggestQuoteLines"

export const quoteHandlers = {
  sendQuote,
  acceptQuote,
  declineQuote,
  acceptQuoteByPhone: acceptQuote,
  getQuotePdf,
  suggestQuoteLines,
} satisfies Partial<RouteHandlers>
