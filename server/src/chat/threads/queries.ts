import type { Role, RouteResponse, Thread } from "@fusewell/contract"
import { getCustomerScope } from "../../auth/customerScope"
import type { Actor } from "../../auth/queries"
import type { Queryable } from "../../db/database"
import { SELECT_THREAD_MESSAGES } from "../messages/queries"

/** The columns of a `Thread`. `$1` is the caller's customer scope. */
const THREAD_COLUMNS = `
  threads.id, threads.request_id AS "requestId", threads.customer_id AS "customerId",
  customer.display_name AS "customerName", customer.phone AS "customerPhone",
  threads.last_message_at AS "lastMessageAt", threads.is_awaiting_reply AS "isAwaitingReply",
  CASE WHEN $1::uuid IS NULL THEN threads.staff_unread_count
    ELSE threads.customer_unread_count END AS "unreadCount",
  (SELECT json_build_object('number', number, 'title', title, 'area', area)
   FROM requests WHERE requests.id = threads.request_id) AS request,
  (SELECT to_json(message)
   FROM (${SELECT_THREAD_MESSAGES} AND messages.sequence = threads.last_sequence) message
  ) AS "lastMessage"`

/** Separate conditions give each role's statement its own plan and index. */
const SCOPE_CONDITIONS: Record<Role, string> = {
  customer: "threads.customer_id = $1",
  staff: "$1::uuid IS NULL",
}

export function selectThread(db: Queryable, actor: Actor, threadId: string) {
  return db.queryOptional<Thread>(
    `SELECT ${THREAD_COLUMNS} FROM threads JOIN users customer ON customer.id = threads.customer_id
     WHERE threads.id = $2 AND ${SCOPE_CONDITIONS[actor.role]}`,
    [getCustomerScope(actor), threadId]
  )
}

export function selectThreads(
  db: Queryable,
  actor: Actor,
  page: {
    isAwaitingReplyOnly: boolean
    before: [lastMessageAt: string, id: string]
    rowCount: number
  }
) {
  return db.query<Thread & { lastMessageAt: string }>(
    `SELECT ${THREAD_COLUMNS} FROM threads JOIN users customer ON customer.id = threads.customer_id
     WHERE ${SCOPE_CONDITIONS[actor.role]} AND threads.last_message_at IS NOT NULL
       AND (threads.last_message_at, threads.id) < ($2, $3)
       ${page.isAwaitingReplyOnly ? "AND threads.is_awaiting_reply" : ""}
     ORDER BY threads.last_message_at DESC, threads.id DESC LIMIT $4`,
    [getCustomerScope(actor), ...page.before, page.rowCount]
  )
}

export function countThreads(db: Queryable, actor: Actor) {
  const isUnread = `${actor.role}_unread_count > 0`
  return db.queryOne<RouteResponse<"countThreads">>(
    `SELECT count(*) FILTER (WHERE ${isUnread}) AS unread,
       count(*) FILTER (WHERE is_awaiting_reply) AS "awaitingReply"
     FROM threads
     WHERE ${SCOPE_CONDITIONS[actor.role]} AND last_message_at IS NOT NULL
       AND (is_awaiting_reply OR ${isUnread})`,
    [getCustomerScope(actor)]
  )
}

export function selectSupportThread(db: Queryable, customerId: string) {
  return db.queryOptional<Thread>(
    `SELECT ${THREAD_COLUMNS} FROM threads JOIN users customer ON customer.id = threads.customer_id
     WHERE threads.customer_id = $1 AND threads.request_id IS NULL`,
    [customerId]
  )
}

export async function insertSupportThread(
  db: Queryable,
  customerId: string
): Promise<void> {
  await db.query(
    `INSERT INTO threads (customer_id)
     SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [customerId]
  )
}

/**
 * Advances the read position of `reader`'s role. Resolves with undefined when it did not move.
 * The unread count is decremented, not recounted, so a concurrent message stays unread.
 */
export function advanceReadSequence(
  db: Queryable,
  reader: Actor,
  threadId: string,
  sequence: number | undefined
) {
  const readSequence = `${reader.role}_read_sequence`
  const unreadCount = `${reader.role}_unread_count`
  return db.queryOptional<{
    sequence: number
    customerId: string
    requestId: string | null
  }>(
    `WITH target AS (SELECT least($3, last_sequence) AS sequence FROM threads WHERE id = $2)
     UPDATE threads SET ${readSequence} = target.sequence,
       ${unreadCount} = greatest(0, ${unreadCount} - (
         SELECT count(*) FROM messages
         WHERE thread_id = $2 AND sequence > threads.${readSequence} AND sequence <= target.sequence
           AND (sender_id = threads.customer_id) = ($1::uuid IS NULL)
       ))
     FROM target
     WHERE threads.id = $2 AND ${SCOPE_CONDITIONS[reader.role]} AND ${readSequence} < target.sequence
     RETURNING target.sequence, customer_id AS "customerId", request_id AS "requestId"`,
    [getCustomerScope(reader), threadId, sequence]
  )
}

/** Resolves with undefined for a missing thread. */
export function clearAwaitingReply(
  db: Queryable,
  threadId: string,
  sequence: number
) {
  return db.queryOptional<{ id: string }>(
    `UPDATE threads SET is_awaiting_reply = is_awaiting_reply AND last_sequence > $2
     WHERE id = $1 RETURNING id`,
    [threadId, sequence]
  )
}

/** Takes the user's support thread out of every list and count. */
export async function archiveSupportThread(
  db: Queryable,
  userId: string
): Promise<void> {
  await db.query(
    `UPDATE threads SET last_message_at = NULL, is_awaiting_reply = false,
       customer_unread_count = 0, staff_unread_count = 0
     WHERE customer_id = $1 AND request_id IS NULL`,
    [userId]
  )
}
