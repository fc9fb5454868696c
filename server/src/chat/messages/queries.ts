import type { ClientFrameOf, Message } from "@fusewell/contract"
import type { Actor } from "../../auth/queries"
import type { Queryable } from "../../db/database"
import { createSharedStatement } from "../../db/sharedStatement"

export type MessageReceipt = Pick<Message, "id" | "sequence" | "sentAt">

export interface InsertedMessage extends MessageReceipt {
  customerId: string
  requestId: string | null
}

/** Selects `Message` rows. The enclosing statement must have `threads` in scope. */
export const SELECT_THREAD_MESSAGES = `
  SELECT messages.id, messages.thread_id AS "threadId", messages.sequence,
    messages.sender_id AS "senderId", sender.display_name AS "senderName",
    sender.role AS "senderRole", messages.text, messages.photo_id AS "photoId",
    messages.client_id AS "clientId", messages.sent_at AS "sentAt",
    CASE WHEN messages.sequence <= CASE sender.role
      WHEN 'staff' THEN threads.customer_read_sequence ELSE threads.staff_read_sequence END
    THEN 'read' ELSE 'sent' END AS state
  FROM messages JOIN users sender ON sender.id = messages.sender_id
  WHERE messages.thread_id = threads.id`

export function selectMessages(
  db: Queryable,
  threadId: string,
  customerScope: string | null,
  range: { afterSequence: number; beforeSequence: number; rowCount: number }
) {
  return db.query<Message>(
    `SELECT message.* FROM threads, LATERAL (
       ${SELECT_THREAD_MESSAGES} AND messages.sequence > $2 AND messages.sequence < $3
       ORDER BY messages.sequence DESC LIMIT $4
     ) message
     WHERE threads.id = $1 AND ($5::uuid IS NULL OR threads.customer_id = $5)
     ORDER BY message.sequence DESC`,
    [
      threadId,
      range.afterSequence,
      range.beforeSequence,
      range.rowCount,
      customerScope,
    ]
  )
}

type MessageInput = Omit<ClientFrameOf<"message:send">, "type"> & {
  senderId: string
  isStaff: boolean
  sentAt: Date
}

// An UPDATE changes a row once, so a second message to one thread gets no row and runs alone.
const runMessageInsert = createSharedStatement<MessageInput, InsertedMessage>(
  (lockOption) => `
  WITH input AS MATERIALIZED (
    SELECT fields.* FROM json_to_recordset($1) AS fields (
      index integer, "threadId" uuid, "senderId" uuid, "isStaff" boolean, "clientId" uuid, text text,
      "photoId" uuid, "sentAt" timestamptz
    ), LATERAL (
      SELECT FROM threads WHERE id = "threadId" AND ("isStaff" OR customer_id = "senderId") AND NOT is_erased
      FOR NO KEY UPDATE ${lockOption}
    ) writable_thread
    WHERE NOT EXISTS (SELECT FROM messages WHERE sender_id = "senderId" AND client_id = "clientId")
  ), thread AS (
    UPDATE threads SET last_sequence = last_sequence + 1,
      last_message_at = greatest(last_message_at, "sentAt"), is_awaiting_reply = NOT "isStaff",
      customer_unread_count = customer_unread_count + "isStaff"::integer,
      staff_unread_count = staff_unread_count + (NOT "isStaff")::integer
    FROM input WHERE threads.id = "threadId"
    RETURNING input.*, gen_random_uuid() AS message_id, customer_id, request_id, last_sequence, last_message_at
  ), message AS (
    INSERT INTO messages (id, thread_id, sequence, sender_id, client_id, text, photo_id, sent_at)
    SELECT message_id, "threadId", last_sequence, "senderId", "clientId", text, "photoId", last_message_at
    FROM thread
  )
  SELECT index, message_id AS id, last_sequence AS sequence, last_message_at AS "sentAt",
    customer_id AS "customerId", request_id AS "requestId"
  FROM thread`
)

/**
 * Numbers and stores a message in one statement. Resolves with undefined when `sender`
 * may not write to the thread or has already sent `clientId`.
 */
export function insertMessage(
  db: Queryable,
  sender: Actor,
  { threadId, clientId, text, photoId }: ClientFrameOf<"message:send">,
  sentAt: Date
) {
  return runMessageInsert(db, {
    senderId: sender.id,
    isStaff: sender.role === "staff",
    sentAt,
    threadId,
    clientId,
    text,
    photoId,
  })
}

export function selectReceipt(
  db: Queryable,
  senderId: string,
  clientId: string
) {
  return db.queryOptional<MessageReceipt>(
    `SELECT id, sequence, sent_at AS "sentAt" FROM messages WHERE sender_id = $1 AND client_id = $2`,
    [senderId, clientId]
  )
}

/** Resolves with false unless `uploaderId` uploaded the photo and nothing else shows it. */
export async function attachMessagePhoto(
  db: Queryable,
  photo: {
    id: string
    uploaderId: string
    threadId: string
    customerId: string
  }
): Promise<boolean> {
  const rows = await db.query(
    `UPDATE photos SET thread_id = $3, customer_id = $4
     WHERE id = $1 AND uploader_id = $2 AND (customer_id IS NULL OR thread_id = $3)
     RETURNING id`,
    [photo.id, photo.uploaderId, photo.threadId, photo.customerId]
  )
  return rows.length > 0
}
