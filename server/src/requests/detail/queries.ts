import type { RequestDetail, Role } from "@fusewell/contract"
import { getCustomerScope } from "../../auth/customerScope"
import type { Actor } from "../../auth/queries"
import type { Queryable } from "../../db/database"
import { buildPhotoListSql } from "../../photos/queries"
import { REQUEST_QUOTES_JSON } from "../../quotes/queries"
import {
  REQUEST_APPOINTMENTS_JSON,
  type AppointmentRow,
} from "../../scheduling/appointments/queries"
import {
  REQUEST_SLOTS_JSON,
  type SlotRow,
} from "../../scheduling/slots/queries"
import {
  buildSummaryColumns,
  CUSTOMER_JSON,
  REQUEST_ADDRESS_JSON,
} from "../queries"

/** `history` lacks its first entry, and times are as PostgreSQL writes them. */
export interface DetailRow extends Omit<
  RequestDetail,
  "slots" | "appointments"
> {
  slots: SlotRow[]
  appointments: AppointmentRow[]
  /** The staff member who took a phoned-in request. */
  takenBy: { id: string; fullName: string } | null
}

function buildDetailSql(role: Role): string {
  return `SELECT to_json(detail) AS detail FROM (
    SELECT ${buildSummaryColumns(role)}, description, address_id AS "addressId", lat, lng,
      preferred_windows AS "preferredWindows", has_open_offer AS "hasOpenOffer",
      ${REQUEST_ADDRESS_JSON} AS address,
      (SELECT ${CUSTOMER_JSON} FROM users WHERE users.id = requests.user_id) AS customer,
      (SELECT json_build_object('id', id, 'fullName', display_name)
       FROM users WHERE users.id = requests.taken_by) AS "takenBy",
      (SELECT display_name FROM users WHERE users.id = requests.seen_by) AS "seenByName",
      (SELECT id FROM threads WHERE threads.request_id = requests.id) AS "threadId",
      array_to_json(ARRAY(
        SELECT (
          SELECT json_build_object(
            'id', event.id, 'kind', event.kind, 'reason', event.reason, 'details', event.details,
            'actorId', users.id, 'actorName', users.display_name, 'actorRole', users.role,
            'createdAt', event.created_at
          ) FROM users WHERE users.id = event.actor_id
        ) FROM request_events event WHERE event.request_id = requests.id ORDER BY event.position
      )) AS history,
      ${buildPhotoListSql("photos.request_id = requests.id")} AS photos,
      ${REQUEST_QUOTES_JSON} AS quotes,
      ${REQUEST_SLOTS_JSON} AS slots,
      ${REQUEST_APPOINTMENTS_JSON} AS appointments
    FROM requests WHERE requests.id = $1 AND requests.user_id = coalesce($2, requests.user_id)
  ) detail`
}

const SELECT_DETAIL: Record<Role, string> = {
  customer: buildDetailSql("customer"),
  staff: buildDetailSql("staff"),
}

export async function selectRequestDetail(
  db: Queryable,
  actor: Actor,
  requestId: string
) {
  const row = await db.queryOptional<{ detail: DetailRow }>(
    SELECT_DETAIL[actor.role],
    [requestId, getCustomerScope(actor)]
  )
  return row?.detail
}
