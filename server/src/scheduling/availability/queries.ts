import type { Transaction } from "../../db/database"
import type { TechnicianPeriod } from "../periods"
import { buildOverlapCondition } from "../queries"

/** Resolves with undefined when `technicianId` was never a staff member. */
export function selectAvailability(
  tx: Transaction,
  { technicianId, start, end }: TechnicianPeriod,
  requestId: string
) {
  return tx.queryOptional<{ isFree: boolean }>(
    `SELECT is_technician_free(id, tstzrange($2, $3), $4) AS "isFree"
     FROM users WHERE id = $1 AND role = 'staff'`,
    [technicianId, start, end, requestId]
  )
}

export function selectOverlappingOffersForUpdate(
  tx: Transaction,
  { technicianId, start, end }: TechnicianPeriod
) {
  return tx.query<{ requestId: string }>(
    `SELECT id AS "requestId" FROM requests
     WHERE has_open_offer AND id IN (
       SELECT request_id FROM slots
       WHERE ${buildOverlapCondition("slots")} AND technician_id = $3 AND NOT is_replaced
     )
     FOR NO KEY UPDATE`,
    [start, end, technicianId]
  )
}

export function selectOverlappingVisitsForUpdate(
  tx: Transaction,
  { technicianId, start, end }: TechnicianPeriod
) {
  return tx.query<{ requestId: string }>(
    `SELECT id AS "requestId" FROM requests
     WHERE id IN (
       SELECT request_id FROM appointments
       WHERE ${buildOverlapCondition("appointments")} AND technician_id = $3 AND status = 'confirmed'
     )
     FOR NO KEY UPDATE`,
    [start, end, technicianId]
  )
}
