import type { Area } from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import type { Period, TechnicianPeriod } from "../periods"
import { buildOverlapCondition } from "../queries"

export interface RequestNeeds {
  area: Area
  isUrgent: boolean
  city: string | null
  preferredWindows: Period[]
  /** Slots that the customer declined, and a visit that they asked to move. */
  declinedPeriods: Period[]
}

export interface BookedVisit extends TechnicianPeriod {
  city: string | null
}

export function selectRequestNeeds(db: Queryable, requestId: string) {
  return db.queryOptional<RequestNeeds>(
    `SELECT area, is_urgent AS "isUrgent", city, preferred_windows AS "preferredWindows",
       (SELECT coalesce(json_agg(period), '[]') FROM (
          SELECT start_at AS start, end_at AS "end" FROM slots WHERE request_id = $1 AND is_declined
          UNION ALL
          SELECT start_at, end_at FROM appointments WHERE request_id = $1 AND is_change_requested
        ) period) AS "declinedPeriods"
     FROM requests WHERE id = $1`,
    [requestId]
  )
}

export function selectOtherVisits(
  db: Queryable,
  { start, end }: Period,
  requestId: string
) {
  return db.query<BookedVisit>(
    `SELECT technician_id AS "technicianId", start_at AS start, end_at AS "end",
       (SELECT city FROM requests WHERE requests.id = request_id)
     FROM appointments
     WHERE ${buildOverlapCondition("appointments")} AND status = 'confirmed' AND request_id <> $3`,
    [start, end, requestId]
  )
}

export function selectOtherOffers(
  db: Queryable,
  { start, end }: Period,
  requestId: string
) {
  return db.query<TechnicianPeriod>(
    `SELECT DISTINCT technician_id AS "technicianId", start_at AS start, end_at AS "end"
     FROM slots JOIN requests ON requests.id = slots.request_id
     WHERE ${buildOverlapCondition("slots")} AND NOT is_replaced
       AND has_open_offer AND request_id <> $3`,
    [start, end, requestId]
  )
}
