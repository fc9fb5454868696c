import type { Slot } from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"
import type { TechnicianPeriod } from "../periods"

export type SlotRow = Omit<Slot, "durationMin">

export interface BookableSlot extends TechnicianPeriod {
  requestId: string
  /** False when the slot is replaced, taken or past. */
  isAvailable: boolean
}

/** The latest offer as a JSON array of `SlotRow`. The enclosing statement must have `requests` in scope. */
export const REQUEST_SLOTS_JSON = `(
  SELECT coalesce(json_agg(slot ORDER BY slot.start, slot."technicianName"), '[]')
  FROM (
    SELECT id, request_id AS "requestId", start_at AS start, end_at AS "end", is_taken AS taken,
      technician_id AS "technicianId",
      (SELECT display_name FROM users WHERE users.id = technician_id) AS "technicianName",
      EXISTS (
        SELECT FROM jsonb_to_recordset(requests.preferred_windows)
          AS preferred (start timestamptz, "end" timestamptz)
        WHERE preferred.start <= start_at AND start_at < preferred."end"
      ) AS "isPreferred"
    FROM offered_slots WHERE request_id = requests.id
  ) slot
)`

export function selectOffer(
  db: Queryable,
  requestId: string,
  customerScope: string | null
) {
  return db.queryOptional<{ slots: SlotRow[] }>(
    `SELECT ${REQUEST_SLOTS_JSON} AS slots
     FROM requests WHERE id = $1 AND ($2::uuid IS NULL OR user_id = $2)`,
    [requestId, customerScope]
  )
}

export function selectCustomerSlot(
  tx: Transaction,
  slotId: string,
  customerId: string,
  now: Date
) {
  return tx.queryOptional<BookableSlot>(
    `SELECT request_id AS "requestId", technician_id AS "technicianId",
       start_at AS start, end_at AS "end",
       start_at >= $3 AND EXISTS (SELECT FROM offered_slots WHERE id = $1 AND NOT is_taken)
         AS "isAvailable"
     FROM slots JOIN requests ON requests.id = slots.request_id
     WHERE slots.id = $1 AND requests.user_id = $2`,
    [slotId, customerId, now]
  )
}

export async function replaceOffer(
  tx: Transaction,
  requestId: string,
  periods: TechnicianPeriod[]
): Promise<void> {
  await tx.query(
    `WITH replaced AS (UPDATE slots SET is_replaced = true WHERE request_id = $1 AND NOT is_replaced),
       opened AS (UPDATE requests SET has_open_offer = true WHERE id = $1)
     INSERT INTO slots (request_id, technician_id, start_at, end_at)
     SELECT DISTINCT $1::uuid, "technicianId", start, "end"
     FROM jsonb_to_recordset($2) AS period ("technicianId" uuid, start timestamptz, "end" timestamptz)`,
    [requestId, JSON.stringify(periods)]
  )
}

export async function closeOffer(
  tx: Transaction,
  requestId: string
): Promise<void> {
  await tx.query(
    "UPDATE requests SET has_open_offer = false WHERE id = $1 AND has_open_offer",
    [requestId]
  )
}

export async function markSlotsDeclined(
  tx: Transaction,
  requestId: string
): Promise<void> {
  await tx.query(
    "UPDATE slots SET is_declined = true WHERE request_id = $1 AND NOT is_replaced",
    [requestId]
  )
}
