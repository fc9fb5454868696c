import { foldSearchText, type RequestDetail } from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import { createSharedStatement } from "../../db/sharedStatement"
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

interface RequestInput extends RequestFields {
  takenById: string | undefined
  clientId: string | undefined
  searchText: string
}

const runRequestInsert = createSharedStatement<
  RequestInput,
  { request: InsertedRequest }
>(
  (lockOption) => `
  WITH input AS (
    SELECT fields.*, customer.*, gen_random_uuid() AS request_id, gen_random_uuid() AS thread_id
    FROM json_to_recordset($1) AS fields (
      index integer, "userId" uuid, "takenById" uuid, "clientId" uuid, type text, area text,
      "siteType" text, title text, description text, "isUrgent" boolean, "preferredWindows" jsonb,
      "nextStep" text, "createdAt" timestamptz, "searchText" text, "addressId" uuid, address jsonb,
      lat double precision, lng double precision
    ), LATERAL (
      SELECT ${CUSTOMER_JSON} AS customer, search_text AS customer_search_text FROM users
      WHERE id = "userId" AND role = 'customer' AND deleted_at IS NULL FOR KEY SHARE ${lockOption}
    ) customer
  ), request AS (
    INSERT INTO requests (
      id, user_id, taken_by, seen_by, client_id, type, area, site_type, title, description, is_urgent,
      preferred_windows, next_step, created_at, updated_at, search_text, customer_search_text,
      address_id, lat, lng, address_label, address_line, city, access_notes
    )
    SELECT request_id, "userId", "takenById", "takenById", "clientId", type, area, "siteType", title,
      description, "isUrgent", "preferredWindows", "nextStep", "createdAt", "createdAt",
      concat_ws(' ', "searchText", saved.search_text), customer_search_text,
      saved.id, coalesce(input.lat, saved.lat), coalesce(input.lng, saved.lng),
      coalesce(address ->> 'label', saved.label), coalesce(address ->> 'line', saved.line),
      coalesce(address ->> 'city', saved.city), coalesce(address ->> 'accessNotes', saved.access_notes)
    FROM input LEFT JOIN LATERAL (
      SELECT * FROM addresses WHERE id = "addressId" AND user_id = "userId" FOR KEY SHARE ${lockOption}
    ) saved ON true
    WHERE saved.id IS NOT DISTINCT FROM "addressId"
    ON CONFLICT (coalesce(taken_by, user_id), client_id) WHERE client_id IS NOT NULL DO NOTHING
    RETURNING id, number, lat, lng, ${REQUEST_ADDRESS_JSON} AS address
  ), thread AS (
    INSERT INTO threads (id, request_id, customer_id)
    SELECT thread_id, request_id, "userId" FROM request JOIN input ON request_id = request.id
  )
  SELECT index, json_build_object(
    'id', request.id, 'number', number, 'address', request.address, 'lat', request.lat,
    'lng', request.lng, 'threadId', thread_id, 'customer', customer
  ) AS request
  FROM request JOIN input ON request_id = request.id`
)

/**
 * Stores a request and its thread, with a copy of `fields.address` or of the saved address.
 * Resolves with undefined for a repeated `clientId`, a deleted customer, or an `addressId`
 * that is not the customer's.
 */
export async function insertRequest(
  db: Queryable,
  fields: RequestFields,
  { takenById, clientId }: { takenById?: string; clientId?: string }
) {
  const { title, address } = fields
  const searchText = foldSearchText(
    [title, address?.line, address?.city].join(" ")
  )
  const row = await runRequestInsert(db, {
    takenById,
    clientId,
    searchText,
    ...fields,
  })
  return row?.request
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
