import type { Quote } from "@fusewell/contract"
import type { AppThunk } from "store/types"
import { api } from "./api"
import { defineMutation, defineQuery } from "./defineEndpoint"
import { replaceItem } from "./paging"
import { updateRequest } from "./requestApi"
import { getRequestTags } from "./tags"

function storeQuote(quote: Quote): AppThunk {
  return updateRequest(quote.requestId, ({ quotes }) => {
    if (replaceItem(quotes, quote)) return
    for (const earlier of quotes) {
      if (earlier.status === "sent") earlier.status = "replaced"
    }
    quotes.unshift(quote)
  })
}

const quoteReplyOptions = {
  invalidates: (_args: unknown, quote?: Quote) =>
    getRequestTags(quote?.requestId),
  storeReply: storeQuote,
}

export const quoteApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendQuote: defineMutation(build, "sendQuote", quoteReplyOptions),
    acceptQuote: defineMutation(build, "acceptQuote", quoteReplyOptions),
    declineQuote: defineMutation(build, "declineQuote", quoteReplyOptions),
    acceptQuoteByPhone: defineMutation(
      build,
      "acceptQuoteByPhone",
      quoteReplyOptions
    ),
    suggestQuoteLines: defineQuery(build, "suggestQuoteLines", {
      provides: () => [],
      keepUnusedDataFor: 0,
    }),
  }),
})

export const {
  useSendQuoteMutation,
  useAcceptQuoteMutation,
  useDeclineQuoteMutation,
  useAcceptQuoteByPhoneMutation,
  useSuggestQuoteLinesQuery,
} = quoteApi
