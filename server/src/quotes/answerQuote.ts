import {
  isQuoteExpired,
  type ParsedRouteInput,
  type Quote,
} from "@fusewell/contract"
import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import { ApiError, createFieldError } from "../http/ApiError"
import { lockRequest } from "../requests/lifecycle/lockRequest"
import { recordRequestChange } from "../requests/lifecycle/recordRequestChange"
import { findRepeatedCall } from "../requests/lifecycle/findRepeatedCall"
import { changeSchedule } from "../scheduling/changeSchedule"
import { cancelRequestSchedule } from "../scheduling/followRequestStatus"
import { getQuote } from "./getQuote"
import { closeOpenQuote } from "./queries"

/** Refuses a quote that is not open, unless the call with `clientId` is the one that answered it. */
async function lockQuote(
  context: UserContext,
  tx: Transaction,
  { params, body: { clientId } }: ParsedRouteInput<"acceptQuote">
) {
  const { actor } = context
  const { requestId } = await getQuote(tx, actor, params.id)
  const request = await lockRequest(tx, actor, requestId)
  // The quote may have been answered or replaced while this call waited for the lock.
  const quote = await getQuote(tx, actor, params.id)
  const repeatedCall = await findRepeatedCall(context, tx, request, clientId)
  const isRepeated =
    repeatedCall?.quoteId === quote.id && quote.status !== "sent"
  if (repeatedCall && !isRepeated) {
    throw createFieldError("clientId", "Already used for another action")
  }
  if (quote.status !== "sent" && !isRepeated) {
    throw new ApiError(
      "quote_not_open",
      `The quote's status is ${quote.status}`
    )
  }
  return { request, quote, isRepeated }
}

/** When the caller is staff, records an acceptance that the customer gave by phone. */
export function acceptQuote(
  context: UserContext,
  input: ParsedRouteInput<"acceptQuote">
): Promise<Quote> {
  const { db, actor, now } = context
  const isAcceptedByPhone = actor.role === "staff"
  return db.runTransaction(async (tx) => {
    const { request, quote, isRepeated } = await lockQuote(context, tx, input)
    if (isRepeated) return quote
    if (isQuoteExpired(quote, now.getTime())) {
      throw new ApiError(
        "quote_expired",
        `The quote was valid until ${quote.validUntil}`
      )
    }

    await closeOpenQuote(tx, request.id, "accepted", { isAcceptedByPhone })
    await recordRequestChange(context, tx, request, {
      kind: isAcceptedByPhone ? "quote_accepted_by_phone" : "quote_accepted",
      clientId: input.body.clientId,
      details: { quoteId: quote.id, amountCents: quote.amountCents },
    })
    return { ...quote, status: "accepted", isAcceptedByPhone }
  })
}

export function declineQuote(
  context: UserContext,
  input: ParsedRouteInput<"declineQuote">
): Promise<Quote> {
  return changeSchedule(context, async (tx) => {
    const { request, quote, isRepeated } = await lockQuote(context, tx, input)
    if (isRepeated) return quote
    const closesRequest = request.status === "quoted" && !quote.isExtraWork

    await closeOpenQuote(tx, request.id, "declined")
    if (closesRequest) await cancelRequestSchedule(context, tx, request)
    await recordRequestChange(context, tx, request, {
      kind: "quote_declined",
      status: closesRequest ? "declined" : request.status,
      ...input.body,
      details: { quoteId: quote.id, amountCents: quote.amountCents },
    })
    return { ...quote, status: "declined" }
  })
}
