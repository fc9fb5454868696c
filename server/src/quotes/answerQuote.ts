import {
  isQuoteExpired,
  type ParsedRouteInput,
  type Quote,
} from "@fusewell/contract"
import type { Actor } from "../auth/queries"
import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import { ApiError } from "../http/ApiError"
import { lockRequest } from "../requests/lifecycle/lockRequest"
import { recordRequestChange } from "../requests/lifecycle/recordRequestChange"
import { changeSchedule } from "../scheduling/changeSchedule"
import { cancelRequestSchedule } from "../scheduling/followRequestStatus"
import { getQuote } from "./getQuote"
import { closeOpenQuote } from "./queries"

async function lockOpenQuote(tx: Transaction, actor: Actor, quoteId: string) {
  const { requestId } = await getQuote(tx, actor, quoteId)
  const request = await lockRequest(tx, actor, requestId)
  // The quote may have been answered or replaced while this call waited for the lock.
  const quote = await getQuote(tx, actor, quoteId)
  if (quote.status !== "sent")
    throw new ApiError(
      "quote_not_open",
      `The quote's status is ${quote.status}`
    )
  return { request, quote }
}

/** When the caller is staff, records an acceptance that the customer gave by phone. */
export function acceptQuote(
  context: UserContext,
  { params }: ParsedRouteInput<"acceptQuote">
): Promise<Quote> {
  const { db, actor, now } = context
  const isAcceptedByPhone = actor.role === "staff"
  return db.runTransaction(async (tx) => {
    const { request, quote } = await lockOpenQuote(tx, actor, params.id)
    if (isQuoteExpired(quote, now.getTime()))
      throw new ApiError(
        "quote_expired",
        `The quote was valid until ${quote.validUntil}`
      )

    await closeOpenQuote(tx, request.id, "accepted", { isAcceptedByPhone })
    await recordRequestChange(context, tx, request, {
      kind: isAcceptedByPhone ? "quote_accepted_by_phone" : "quote_accepted",
      details: { quoteId: quote.id, amountCents: quote.amountCents },
    })
    return { ...quote, status: "accepted", isAcceptedByPhone }
  })
}

export function declineQuote(
  context: UserContext,
  { params, body }: ParsedRouteInput<"declineQuote">
): Promise<Quote> {
  return changeSchedule(context, async (tx) => {
    const { request, quote } = await lockOpenQuote(tx, context.actor, params.id)
    const closesRequest = request.status === "quoted" && !quote.isExtraWork

    await closeOpenQuote(tx, request.id, "declined")
    if (closesRequest) await cancelRequestSchedule(context, tx, request)
    await recordRequestChange(context, tx, request, {
      kind: "quote_declined",
      status: closesRequest ? "declined" : request.status,
      reason: body.reason,
      details: { quoteId: quote.id, amountCents: quote.amountCents },
    })
    return { ...quote, status: "declined" }
  })
}
