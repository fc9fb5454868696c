import {
  foldSearchText,
  type Customer,
  type Language,
  type Role,
} from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"
import { CUSTOMER_JSON } from "../queries"

export interface Caller {
  phone: string
  fullName: string
  language: Language
}

export function selectAccountByPhone(db: Queryable, phone: string) {
  return db.queryOptional<{ role: Role; customer: Customer }>(
    `SELECT role, ${CUSTOMER_JSON} AS customer FROM users WHERE phone = $1`,
    [phone]
  )
}

/** Creates the account of `caller.phone`, or locks the existing one and fills in a missing name. */
export function upsertCallerAccount(
  tx: Transaction,
  newUserId: string,
  caller: Caller,
  createdAt: Date
) {
  return tx.queryOne<{ id: string; role: Role }>(
    `INSERT INTO users (id, phone, full_name, search_name, language, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (phone) DO UPDATE SET
       full_name = coalesce(nullif(users.full_name, ''), excluded.full_name),
       search_name = coalesce(nullif(users.search_name, ''), excluded.search_name)
     RETURNING id, role`,
    [
      newUserId,
      caller.phone,
      caller.fullName,
      foldSearchText(caller.fullName),
      caller.language,
      createdAt,
    ]
  )
}

/** The lock makes a concurrent first sign-in wait. */
export async function lockRequestCustomer(tx: Transaction, requestId: string) {
  const row = await tx.queryOptional<{ customer: Customer }>(
    `SELECT ${CUSTOMER_JSON} AS customer FROM users
     WHERE id = (SELECT user_id FROM requests WHERE id = $1) FOR UPDATE`,
    [requestId]
  )
  return row?.customer
}

export async function hasOtherRequests(
  tx: Transaction,
  customerId: string,
  requestId: string
): Promise<boolean> {
  const rows = await tx.query(
    "SELECT FROM requests WHERE user_id = $1 AND id <> $2 LIMIT 1",
    [customerId, requestId]
  )
  return rows.length > 0
}

export async function updateCustomerPhone(
  tx: Transaction,
  customerId: string,
  phone: string
): Promise<void> {
  await tx.query("UPDATE users SET phone = $2 WHERE id = $1", [
    customerId,
    phone,
  ])
}

/** Moves a request with its thread and photos. The request keeps its copy of the address. */
export async function updateRequestCustomer(
  tx: Transaction,
  requestId: string,
  customerId: string
): Promise<void> {
  await tx.query(
    `WITH thread AS (
       UPDATE threads SET customer_id = $2 WHERE request_id = $1 RETURNING id
     ), photo AS (
       UPDATE photos SET customer_id = $2
       WHERE customer_id = (SELECT user_id FROM requests WHERE id = $1) AND (
         request_id = $1 OR thread_id IN (SELECT id FROM thread)
         OR appointment_id IN (SELECT id FROM appointments WHERE request_id = $1)
       )
     )
     UPDATE requests SET user_id = $2, address_id = NULL,
       customer_search_text = (SELECT search_text FROM users WHERE id = $2)
     WHERE id = $1`,
    [requestId, customerId]
  )
}

export async function deleteUnusedAddresses(
  tx: Transaction,
  customerId: string
): Promise<void> {
  await tx.query(
    `DELETE FROM addresses
     WHERE user_id = $1 AND NOT EXISTS (SELECT FROM requests WHERE address_id = addresses.id)`,
    [customerId]
  )
}

/** Only for an account that never signed in and has no requests, which nothing refers to. */
export async function deleteUnusedAccount(
  tx: Transaction,
  customerId: string
): Promise<void> {
  await tx.query("DELETE FROM users WHERE id = $1", [customerId])
}
