import {
  addDays,
  calculateQuoteTotals,
  DEFAULT_QUOTE_VALIDITY_DAYS,
  LIMITS,
  splitGrossAmount,
  type ParsedRouteInput,
  type Quote,
  type QuoteTotals,
} from "@fusewell/contract"
import type { UserContext } from "../context"
import { convertWallTime, formatFirmDate } from "../firm/firmTime"
import { createFieldError } from "../http/ApiError"
import {
  assertRequestOpen,
  lockRequest,
} from "../requests/lifecycle/lockRequest"
import { recordRequestChange } from "../requests/lifecycle/recordRequestChange"
import { findRepeatedCall } from "../requests/lifecycle/findRepeatedCall"
import { getQuote } from "./getQuote"
import { closeOpenQuote, insertQuote, type NewQuote } from "./queries"

type QuoteInput = ParsedRouteInput<"sendQuote">

function calculateTotals(
  { amountCents, lines }: QuoteInput["body"],
  firmVatBasisPoints: number
): QuoteTotals {
  if (amountCents !== undefined) {
    return splitGrossAmount(amountCents, firmVatBasisPoints)
  }

  const totals = calculateQuoteTotals(lines)
  if (totals.amountCents < 1 || totals.amountCents > LIMITS.maxAmountCents) {
    throw createFieldError(
      "lines",
      `Expected a total from 1 to ${LIMITS.maxAmountCents} cents`
    )
  }
  return totals
}

function prepareQuote(
  { firm, now }: UserContext,
  { params, body }: QuoteInput
): NewQuote {
  const today = formatFirmDate(now, firm.timeZone)
  const validUntil =
    body.validUntil ?? addDays(today, DEFAULT_QUOTE_VALIDITY_DAYS)
  if (validUntil < today) {
    throw createFieldError("validUntil", `Expected ${today} or later`)
  }

  return {
    ...calculateTotals(body, firm.vatBasisPoints),
    requestId: params.id,
    currency: firm.currency,
    lines: body.lines,
    notes: body.notes,
    validUntil,
    expiresAt: convertWallTime(
      `${validUntil}T24:00`,
      firm.timeZone
    ).toISOString(),
    createdAt: now.toISOString(),
  }
}

export function sendQuote(
  context: UserContext,
  input: QuoteInput
): Promise<Quote> {
  const { db, actor } = context
  const { clientId } = input.body
  return db.runTransaction(async (tx) => {
    const request = await lockRequest(tx, actor, input.params.id)
    const repeatedCall = await findRepeatedCall(context, tx, request, clientId)
    if (repeatedCall?.quoteId) return getQuote(tx, actor, repeatedCall.quoteId)
    if (repeatedCall) {
      throw createFieldError("clientId", "Already used for another action")
    }
    assertRequestOpen(request)

    const quote = prepareQuote(context, input)
    await closeOpenQuote(tx, request.id, "replaced")
    const quoteId = await insertQuote(tx, quote)
    await recordRequestChange(context, tx, request, {
      kind: "quote_sent",
      status: request.status === "submitted" ? "quoted" : request.status,
      details: { quoteId, amountCents: quote.amountCents },
      clientId,
    })
    return getQuote(tx, actor, quoteId)
  })
}
