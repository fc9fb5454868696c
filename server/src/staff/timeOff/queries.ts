import type { TimeOff } from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"
import type { Period, TechnicianPeriod } from "../../scheduling/periods"

const TIME_OFF_COLUMNS = `id, technician_id AS "technicianId", start_at AS start, end_at AS "end"`

export function selectTimeOff(db: Queryable, { start, end }: Period) {
  return db.query<TimeOff>(
    `SELECT ${TIME_OFF_COLUMNS} FROM time_off WHERE end_at > $1 AND start_at < $2 ORDER BY start_at, id`,
    [start, end]
  )
}

/** Resolves with the first row when `clientId` is repeated. */
export function insertTimeOff(
  tx: Transaction,
  { technicianId, start, end }: TechnicianPeriod,
  clientId: string | undefined
) {
  return tx.queryOne<TimeOff>(
    `INSERT INTO time_off (technician_id, start_at, end_at, client_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT (technician_id, client_id) DO UPDATE SET client_id = excluded.client_id
     RETURNING ${TIME_OFF_COLUMNS}`,
    [technicianId, start, end, clientId]
  )
}

export function deleteTimeOff(tx: Transaction, timeOffId: string) {
  return tx.queryOptional<TimeOff>(
    `DELETE FROM time_off WHERE id = $1 RETURNING ${TIME_OFF_COLUMNS}`,
    [timeOffId]
  )
}
