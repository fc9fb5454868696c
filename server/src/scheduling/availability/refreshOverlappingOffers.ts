import type { Transaction } from "../../db/database"
import { refreshRequest } from "../../requests/lifecycle/recordRequestChange"
import type { TechnicianPeriod } from "../periods"
import { selectOverlappingOffersForUpdate } from "./queries"

/** Refreshes each request whose open offer lost or regained a slot when `period` was taken or freed. */
export async function refreshOverlappingOffers(
  tx: Transaction,
  period: TechnicianPeriod,
  now: Date
): Promise<void> {
  const offers = await selectOverlappingOffersForUpdate(tx, period)
  for (const { requestId } of offers) await refreshRequest(tx, requestId, now)
}
