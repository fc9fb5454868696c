import type { Appointment, ParsedRouteInput } from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"
import { buildPhotoListSql } from "../../photos/queries"
import { REQUEST_ADDRESS_JSON } from "../../requests/queries"
import type { Period, TechnicianPeriod } from "../periods"
import { buildOverlapCondition } from "../queries"

export type AppointmentRow = Omit<Appointment, "durationMin">

/** An appointment's own columns, with times in UTC. */
export type AppointmentState = Omit<
  AppointmentRow,
  "technicianName" | "report" | "request"
>

export interface AppointmentFilter {
  period: ParsedRouteInput<"listAppointments">["query"]["period"]
  customerId: string | null
  technicianId?: string
  ids?: string[]
  cursorKey?: [start: string, id: string]
  rowCount: number
}

const STATE_COLUMNS = `
  appointments.id, appointments.request_id AS "requestId", slot_id AS "slotId",
  technician_id AS "technicianId", start_at AS start, end_at AS "end", appointments.status, stage,
  estimated_arrival AS "estimatedArrival", outcome, cancel_cause AS "cancelCause",
  is_change_requested AS "isChangeRequested", appointments.updated_at AS "updatedAt"`

const ROW_COLUMNS = `${STATE_COLUMNS},
  (SELECT display_name FROM users WHERE users.id = technician_id) AS "technicianName",
  (SELECT json_build_object(
     'workDone', work_done, 'parts', parts, 'signature', signature,
     'createdAt', work_reports.created_at,
     'photos', ${buildPhotoListSql("photos.appointment_id = appointments.id")}
   ) FROM work_reports WHERE appointment_id = appointments.id) AS report,
  json_build_object(
    'number', requests.number, 'title', requests.title, 'area', requests.area,
    'customerId', requests.user_id, 'lat', requests.lat, 'lng', requests.lng,
    'customerName', (SELECT display_name FROM users WHERE users.id = requests.user_id),
    'address', ${REQUEST_ADDRESS_JSON}
  ) AS request`

const FROM_APPOINTMENTS =
  "FROM appointments JOIN requests ON requests.id = appointments.request_id"
const WHERE_ID_IN_SCOPE =
  "WHERE appointments.id = $1 AND ($2::uuid IS NULL OR requests.user_id = $2)"

/** A visit that runs late stays upcoming for up to a day. `$1` is the current time. */
const IS_UPCOMING = `appointments.status = 'confirmed'
  AND start_at > $1::timestamptz - interval '1 day' AND (end_at > $1 OR stage <> 'planned')`

/** A period is the union of its conditions. Each is one index range, so no scan steps over the future bookings. */
const PERIOD_CONDITIONS: Record<AppointmentFilter["period"], string[]> = {
  all: ["$1::timestamptz IS NOT NULL"],
  upcoming: [IS_UPCOMING],
  past: [
    `start_at <= $1 AND NOT (${IS_UPCOMING})`,
    "start_at > $1 AND appointments.status <> 'confirmed'",
  ],
}

/** A JSON array of `AppointmentRow`, newest first. The enclosing statement must have `requests` in scope. */
export const REQUEST_APPOINTMENTS_JSON = `array_to_json(ARRAY(
  SELECT (SELECT appointment FROM (SELECT ${ROW_COLUMNS}) appointment)
  FROM appointments WHERE appointments.request_id = requests.id ORDER BY appointments.position DESC
))`

export function selectAppointment(
  db: Queryable,
  appointmentId: string,
  customerScope: string | null
) {
  return db.queryOptional<AppointmentRow>(
    `SELECT ${ROW_COLUMNS} ${FROM_APPOINTMENTS} ${WHERE_ID_IN_SCOPE}`,
    [appointmentId, customerScope]
  )
}

/** Each combination of filters is its own statement, so that it gets its own plan and index. */
export function selectAppointments(
  db: Queryable,
  filter: AppointmentFilter,
  now: Date
) {
  const { period, customerId, technicianId, ids, cursorKey, rowCount } = filter
  const [direction, comparison] =
    period === "upcoming" ? ["ASC", ">"] : ["DESC", "<"]
  const pageClause = `ORDER BY start_at ${direction}, appointments.id ${direction} LIMIT $7`
  const scans = PERIOD_CONDITIONS[period].map(
    (condition) => `(
      SELECT appointments.* FROM appointments
      WHERE ${condition}
        AND ${customerId ? "request_id IN (SELECT id FROM requests WHERE user_id = $2)" : "$2::uuid IS NULL"}
        AND ${technicianId ? "technician_id = $3" : "$3::uuid IS NULL"}
        AND ${ids ? "id = ANY($4)" : "$4::uuid[] IS NULL"}
        AND ${cursorKey ? `(start_at, id) ${comparison} ($5, $6)` : "($5::timestamptz, $6::uuid) IS NULL"}
      ${pageClause}
    )`
  )
  return db.query<AppointmentRow>(
    `SELECT ${ROW_COLUMNS}
     FROM (SELECT * FROM (${scans.join(" UNION ALL ")}) appointments ${pageClause}) appointments
     JOIN requests ON requests.id = appointments.request_id ${pageClause}`,
    [
      now,
      customerId,
      technicianId,
      ids,
      cursorKey?.[0],
      cursorKey?.[1],
      rowCount,
    ]
  )
}

/** Selects the visits that overlap `period`, without those that were called off beforehand. */
export function selectAgendaAppointments(
  db: Queryable,
  { start, end }: Period
) {
  return db.query<AppointmentRow>(
    `SELECT ${ROW_COLUMNS} ${FROM_APPOINTMENTS}
     WHERE ${buildOverlapCondition("appointments")}
       AND (appointments.status <> 'cancelled' OR cancel_cause = 'no_access')
     ORDER BY start_at, appointments.id`,
    [start, end]
  )
}

export function selectAppointmentState(
  tx: Transaction,
  appointmentId: string,
  customerScope: string | null
) {
  return tx.queryOptional<AppointmentState>(
    `SELECT ${STATE_COLUMNS} ${FROM_APPOINTMENTS} ${WHERE_ID_IN_SCOPE}`,
    [appointmentId, customerScope]
  )
}

export function selectConfirmedAppointment(db: Queryable, requestId: string) {
  return db.queryOptional<AppointmentState>(
    `SELECT ${STATE_COLUMNS} FROM appointments WHERE request_id = $1 AND status = 'confirmed'`,
    [requestId]
  )
}

export function insertAppointment(
  tx: Transaction,
  booking: TechnicianPeriod & Pick<Appointment, "requestId" | "slotId">,
  now: Date
) {
  return tx.queryOne<AppointmentState>(
    `INSERT INTO appointments (request_id, slot_id, technician_id, start_at, end_at, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6) RETURNING ${STATE_COLUMNS}`,
    [
      booking.requestId,
      booking.slotId,
      booking.technicianId,
      booking.start,
      booking.end,
      now,
    ]
  )
}

/** `updated_at` is the version that stale screens are checked against, so it always advances. */
export function updateAppointment(
  tx: Transaction,
  state: AppointmentState,
  now: Date
) {
  return tx.queryOne<AppointmentState>(
    `UPDATE appointments SET slot_id = $2, technician_id = $3, start_at = $4, end_at = $5,
       status = $6, stage = $7, estimated_arrival = $8, outcome = $9, cancel_cause = $10,
       is_change_requested = $11, updated_at = greatest($12, updated_at + interval '1 millisecond')
     WHERE id = $1 RETURNING ${STATE_COLUMNS}`,
    [
      state.id,
      state.slotId,
      state.technicianId,
      state.start,
      state.end,
      state.status,
      state.stage,
      state.estimatedArrival,
      state.outcome,
      state.cancelCause,
      state.isChangeRequested,
      now,
    ]
  )
}
