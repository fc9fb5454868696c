import { LIMITS } from "@fusewell/contract"
import type { Transaction } from "../db/database"

/**
 * Serializes changes to technicians' time, since one booking also updates other
 * requests' offers. Take it before `lockRequest`, so that locks have one order.
 */
export async function lockSchedule(tx: Transaction): Promise<void> {
  await tx.query("SELECT pg_advisory_xact_lock(hashtext('schedule'))")
}

/**
 * Builds the condition that a row of `table` overlaps the period from `$1` to `$2`.
 * The longest duration gives `start_at` a lower bound, so its index serves the search.
 */
export function buildOverlapCondition(table: "appointments" | "slots"): string {
  return `${table}.start_at > $1::timestamptz - interval '${LIMITS.durationMin.max} minutes'
    AND ${table}.start_at < $2 AND ${table}.end_at > $1`
}

export function selectQuoteState(tx: Transaction, requestId: string) {
  return tx.queryOne<{ hasOpenQuote: boolean; hasAcceptedQuote: boolean }>(
    `SELECT bool_or(status = 'sent') IS TRUE AS "hasOpenQuote",
       bool_or(status = 'accepted') IS TRUE AS "hasAcceptedQuote"
     FROM quotes WHERE request_id = $1`,
    [requestId]
  )
}
