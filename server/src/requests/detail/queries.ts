import type { RequestDetail, Role } from "@fusewell/contract"
import { getCustomerScope } from "../../auth/customerScope"
import type { Actor } from "../../auth/queries"
import type { Queryable } from "../../db/database"
import { createSharedStatement } from "../../db/sharedStatement"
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
  return `SELECT input.index, to_json(detail) AS detail
  FROM json_to_recordset($1) AS input (index integer, "requestId" uuid, "customerScope" uuid), LATERAL (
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
    FROM requests
    WHERE requests.id = input."requestId"
      AND requests.user_id = coalesce(input."customerScope", requests.user_id)
  ) detail`
}

function createDetailStatement(role: Role) {
  type Input = { requestId: string; customerScope: string | null }
  return createSharedStatement<Input, { detail: DetailRow }>(() =>
    buildDetailSql(role)
  )
}

const DETAIL_STATEMENTS = {
  customer: createDetailStatement("customer"),
  staff: createDetailStatement("staff"),
}

export async function selectRequestDetail(
  db: Queryable,
  actor: Actor,
  requestId: string
) {
  const row = await DETAIL_STATEMENTS[actor.role](db, {
    requestId,
    customerScope: getCustomerScope(actor),
  })
  return row?.detail
}
