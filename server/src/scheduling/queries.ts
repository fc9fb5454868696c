import type { Transaction } from "../db/database"

/**
 * Serializes changes to technicians' time, since one booking also updates other
 * requests' offers. Take it before `lockRequest`, so that locks have one order.
 */
export async function lockSchedule(tx: Transaction): Promise<void> {
  await tx.query("SELECT pg_advisory_xact_lock(hashtext('schedule'))")
}
