import {
  foldSearchText,
  type Address,
  type ParsedRouteInput,
} from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"

export type NewAddress = ParsedRouteInput<"createAddress">["body"]

const ADDRESS_COLUMNS = `id, user_id AS "userId", label, line, city,
  access_notes AS "accessNotes", lat, lng, is_default AS "isDefault"`

function foldAddress({ line, city }: Pick<Address, "line" | "city">): string {
  return foldSearchText(`${line} ${city}`)
}

/** The default address comes first, then the others from the oldest. */
export function selectAddresses(db: Queryable, userId: string) {
  return db.query<Address>(
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE user_id = $1
     ORDER BY is_default DESC, position`,
    [userId]
  )
}

export function selectAddress(
  db: Queryable,
  userId: string,
  addressId: string
) {
  return db.queryOptional<Address>(
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE user_id = $1 AND id = $2`,
    [userId, addressId]
  )
}

export function selectAddressByClientId(
  db: Queryable,
  userId: string,
  clientId: string
) {
  return db.queryOptional<Address>(
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE user_id = $1 AND client_id = $2`,
    [userId, clientId]
  )
}

export function insertAddress(
  tx: Transaction,
  userId: string,
  address: NewAddress,
  createdAt: Date
) {
  return tx.queryOne<Address>(
    `INSERT INTO addresses
       (user_id, client_id, label, line, city, access_notes, lat, lng, is_default, created_at,
        search_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING ${ADDRESS_COLUMNS}`,
    [
      userId,
      address.clientId,
      address.label,
      address.line,
      address.city,
      address.accessNotes ?? "",
      address.lat,
      address.lng,
      address.isDefault ?? false,
      createdAt,
      foldAddress(address),
    ]
  )
}

export async function updateAddressRow(
  tx: Transaction,
  address: Address
): Promise<void> {
  await tx.query(
    `UPDATE addresses SET label = $2, line = $3, city = $4, access_notes = $5, lat = $6, lng = $7,
       is_default = $8, search_text = $9
     WHERE id = $1`,
    [
      address.id,
      address.label,
      address.line,
      address.city,
      address.accessNotes,
      address.lat,
      address.lng,
      address.isDefault,
      foldAddress(address),
    ]
  )
}

export function deleteAddressRow(
  tx: Transaction,
  userId: string,
  addressId: string
) {
  return tx.queryOptional<Address>(
    `DELETE FROM addresses WHERE user_id = $1 AND id = $2 RETURNING ${ADDRESS_COLUMNS}`,
    [userId, addressId]
  )
}

export async function clearDefaultAddress(
  tx: Transaction,
  userId: string
): Promise<void> {
  await tx.query(
    "UPDATE addresses SET is_default = false WHERE user_id = $1 AND is_default",
    [userId]
  )
}

export async function promoteOldestAddress(
  tx: Transaction,
  userId: string
): Promise<void> {
  await tx.query(
    `UPDATE addresses SET is_default = true
     WHERE id = (SELECT id FROM addresses WHERE user_id = $1 ORDER BY position LIMIT 1)`,
    [userId]
  )
}
