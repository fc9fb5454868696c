import type { Erasure } from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"

const CUSTOMER_REQUEST_IDS = "SELECT id FROM requests WHERE user_id = $1"

/** Two branches, because no single index covers all of a customer's threads. */
const CUSTOMER_THREAD_IDS = `
  SELECT id FROM threads WHERE request_id IN (${CUSTOMER_REQUEST_IDS})
  UNION ALL SELECT id FROM threads WHERE customer_id = $1 AND request_id IS NULL`

/**
 * Waits for the writes under way about a customer, and makes later ones wait for `tx`.
 * Resolves with undefined unless `customerId` is a customer.
 *
 * The user's row is locked fully only at the end. A writer that holds a request or thread
 * still needs a key share of that row for its foreign keys, and would otherwise deadlock.
 */
export async function lockCustomerRecords(tx: Transaction, customerId: string) {
  const customer = await tx.queryOptional<{ isDeleted: boolean }>(
    `SELECT deleted_at IS NOT NULL AS "isDeleted" FROM users
     WHERE id = $1 AND role = 'customer' FOR NO KEY UPDATE`,
    [customerId]
  )
  if (!customer) return undefined

  await tx.query(`${CUSTOMER_REQUEST_IDS} FOR NO KEY UPDATE`, [customerId])
  await tx.query(
    `SELECT FROM threads WHERE id IN (${CUSTOMER_THREAD_IDS}) FOR NO KEY UPDATE`,
    [customerId]
  )
  await tx.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [customerId])
  // A request may have been created before that lock was granted.
  await tx.query(`${CUSTOMER_REQUEST_IDS} FOR NO KEY UPDATE`, [customerId])
  return customer
}

export function selectRequestsWithVisit(tx: Transaction, customerId: string) {
  return tx.query<{ id: string }>(
    `SELECT request_id AS id FROM appointments
     WHERE request_id IN (${CUSTOMER_REQUEST_IDS}) AND status = 'confirmed'`,
    [customerId]
  )
}

/** Closing the threads first means that no message can arrive after the blanking. */
export async function eraseThreads(
  tx: Transaction,
  customerId: string
): Promise<void> {
  await tx.query(
    `UPDATE threads SET is_erased = true, is_awaiting_reply = false,
       customer_unread_count = 0, staff_unread_count = 0
     WHERE id IN (${CUSTOMER_THREAD_IDS})`,
    [customerId]
  )
  await tx.query(
    `UPDATE messages SET text = '', photo_id = NULL WHERE thread_id IN (${CUSTOMER_THREAD_IDS})`,
    [customerId]
  )
}

/** Resolves with the storage keys of the photos that the customer uploaded or that staff attached. */
export async function deleteCustomerPhotos(
  tx: Transaction,
  customerId: string
): Promise<string[]> {
  const photos = await tx.query<{ storageKey: string }>(
    `DELETE FROM photos WHERE uploader_id = $1 OR customer_id = $1
     RETURNING storage_key AS "storageKey"`,
    [customerId]
  )
  return photos.map(({ storageKey }) => storageKey)
}

export async function deleteUncompletedRequests(
  tx: Transaction,
  customerId: string
): Promise<void> {
  await tx.query(
    "DELETE FROM requests WHERE user_id = $1 AND status <> 'completed'",
    [customerId]
  )
}

/** Leaves each request its number, area, site type, dates, amounts and technician. */
export async function anonymizeRequests(
  tx: Transaction,
  customerId: string
): Promise<void> {
  await tx.query(
    `WITH job AS (
       UPDATE requests SET is_erased = true, title = '', description = '', search_text = '',
         address_id = NULL, address_label = NULL, address_line = NULL, city = NULL,
         access_notes = NULL, lat = NULL, lng = NULL, preferred_windows = DEFAULT
       WHERE user_id = $1 RETURNING id
     ), event AS (
       UPDATE request_events SET reason = '' WHERE request_id IN (SELECT id FROM job)
     ), note AS (
       DELETE FROM request_notes WHERE request_id IN (SELECT id FROM job)
     ), quote AS (
       UPDATE quotes SET notes = '' WHERE request_id IN (SELECT id FROM job) RETURNING id
     ), quote_line AS (
       DELETE FROM quote_lines WHERE quote_id IN (SELECT id FROM quote)
     )
     DELETE FROM work_reports
     WHERE appointment_id IN (SELECT id FROM appointments WHERE request_id IN (SELECT id FROM job))`,
    [customerId]
  )
}

export async function anonymizeUser(
  tx: Transaction,
  customerId: string,
  deletedAt: Date
): Promise<void> {
  await tx.query(
    `WITH address AS (DELETE FROM addresses WHERE user_id = $1),
       erasure AS (INSERT INTO erasures (customer_id) VALUES ($1))
     UPDATE users SET deleted_at = $2, phone = NULL, full_name = '', search_name = '',
       email = NULL, is_email_confirmed = false, language = DEFAULT, push_enabled = false
     WHERE id = $1`,
    [customerId, deletedAt]
  )
}

export function selectErasures(
  db: Queryable,
  beforePosition: number,
  rowCount: number
) {
  return db.query<Erasure & { position: number }>(
    `SELECT position, customer_id AS "customerId", users.deleted_at AS "erasedAt"
     FROM erasures JOIN users ON users.id = erasures.customer_id
     WHERE position < $1 ORDER BY position DESC LIMIT $2`,
    [beforePosition, rowCount]
  )
}
