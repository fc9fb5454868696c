import type { Quote } from "@fusewell/contract"
import { getCustomerScope } from "../auth/customerScope"
import type { Actor } from "../auth/queries"
import type { Queryable } from "../db/database"
import { requireRecord } from "../http/ApiError"
import { selectQuote } from "./queries"

export async function getQuote(
  db: Queryable,
  actor: Actor,
  quoteId: string
): Promise<Quote> {
  return requireRecord(
    await selectQuote(db, quoteId, getCustomerScope(actor)),
    "Quote"
  )
}
