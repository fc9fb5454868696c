import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import { ApiError } from "../http/ApiError"
import { assertRequestOpen } from "../requests/lifecycle/lockRequest"
import type { LockedRequest } from "../requests/lifecycle/queries"
import { lockSchedule, selectQuoteState } from "./queries"

/** Runs `work` in a transaction that holds the schedule lock. */
export function changeSchedule<Result>(
  { db }: UserContext,
  work: (tx: Transaction) => Promise<Result>
): Promise<Result> {
  return db.runTransaction(async (tx) => {
    await lockSchedule(tx)
    return work(tx)
  })
}

/** Refuses a request that is closed, or that still waits for its first accepted quote. */
export async function assertSchedulable(
  tx: Transaction,
  request: LockedRequest
): Promise<void> {
  assertRequestOpen(request)
  if (request.status !== "quoted") return

  const { hasAcceptedQuote } = await selectQuoteState(tx, request.id)
  if (!hasAcceptedQuote) {
    throw new ApiError(
      "quote_not_accepted",
      "A request with status quoted needs an accepted quote first"
    )
  }
}
