import { foldSearchText, type RequestDetail } from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import { CUSTOMER_JSON, REQUEST_ADDRESS_JSON } from "../queries"

export type RequestFields = Pick<
  RequestDetail,
  | "userId"
  | "type"
  | "area"
  | "siteType"
  | "title"
  | "description"
  | "isUrgent"
  | "addressId"
  | "address"
  | "lat"
  | "lng"
  | "preferredWindows"
  | "nextStep"
  | "createdAt"
>

type InsertedRequest = Pick<
  RequestDetail,
  "id" | "number" | "threadId" | "customer" | "address" | "lat" | "lng"
>

const INSERT_REQUEST = `
  WITH customer AS (
    SELECT id, display_name, phone, has_signed_in, search_text FROM users
    WHERE id = $1 AND role = 'customer' AND deleted_at IS NULL FOR KEY SHARE
  ), request AS (
    INSERT INTO requests (
      user_id, taken_by, seen_by, client_id, type, area, site_type, title, description, is_urgent,
      preferred_windows, next_step, created_at, updated_at, search_text, customer_search_text,
      address_id, lat, lng, address_label, address_line, city, access_notes
    )
    SELECT customer.id, $2, $2, $3, $4, $5, $6, $7, $8, $9,
      $10, $11, $12, $12, concat_ws(' ', $13::text, saved.search_text), customer.search_text,
      saved.id, coalesce($15, saved.lat), coalesce($16, saved.lng), coalesce($17, saved.label),
      coalesce($18, saved.line), coalesce($19, saved.city), coalesce($20, saved.access_notes)
    FROM customer LEFT JOIN LATERAL (
      SELECT * FROM addresses WHERE id = $14 AND user_id = customer.id FOR KEY SHARE
    ) saved ON true
    WHERE saved.id IS NOT DISTINCT FROM $14
    ON CONFLICT (coalesce(taken_by, user_id), client_id) WHERE client_id IS NOT NULL DO NOTHING
    RETURNING id, number, user_id, lat, lng, ${REQUEST_ADDRESS_JSON} AS address
  ), thread AS (
    INSERT INTO threads (request_id, customer_id) SELECT id, user_id FROM request RETURNING id
  )
  SELECT request.id, request.number, request.address, request.lat, request.lng, thread.id AS "threadId",
    (SELECT ${CUSTOMER_JSON} FROM customer users) AS customer
  FROM request, thread`

/**
 * Stores a request and its thread, with a copy of `fields.address` or of the saved address.
 * Resolves with undefined for a repeated `clientId`, a deleted customer, or an `addressId`
 * that is not the customer's.
 */
export function insertRequest(
  db: Queryable,
  fields: RequestFields,
  { takenById, clientId }: { takenById?: string; clientId?: string }
) {
  const { title, address } = fields
  return db.queryOptional<InsertedRequest>(INSERT_REQUEST, [
    fields.userId,
    takenById,
    clientId,
    fields.type,
    fields.area,
    fields.siteType,
    title,
    fields.description,
    fields.isUrgent,
    JSON.stringify(fields.preferredWindows),
    fields.nextStep,
    fields.createdAt,
    foldSearchText([title, address?.line, address?.city].join(" ")),
    fields.addressId,
    fields.lat,
    fields.lng,
    address?.label,
    address?.line,
    address?.city,
    address?.accessNotes,
  ])
}

export async function selectRequestIdByClientId(
  db: Queryable,
  authorId: string,
  clientId: string
) {
  const row = await db.queryOptional<{ id: string }>(
    "SELECT id FROM requests WHERE coalesce(taken_by, user_id) = $1 AND client_id = $2",
    [authorId, clientId]
  )
  return row?.id
}
