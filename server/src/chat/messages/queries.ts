import type { ClientFrameOf, Message } from "@fusewell/contract"
import type { Actor } from "../../auth/queries"
import type { Queryable } from "../../db/database"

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

/**
 * Numbers and stores a message in one statement. Resolves with undefined when `sender`
 * may not write to the thread or has already sent `clientId`.
 */
export function insertMessage(
  db: Queryable,
  sender: Actor,
  message: ClientFrameOf<"message:send">,
  sentAt: Date
) {
  return db.queryOptional<InsertedMessage>(
    `WITH thread AS (
       UPDATE threads SET last_sequence = last_sequence + 1,
         last_message_at = greatest(last_message_at, $7), is_awaiting_reply = NOT $3,
         customer_unread_count = customer_unread_count + $3::boolean::integer,
         staff_unread_count = staff_unread_count + (NOT $3)::integer
       WHERE id = $1 AND ($3 OR customer_id = $2) AND NOT is_erased
         AND NOT EXISTS (SELECT FROM messages WHERE sender_id = $2 AND client_id = $4)
       RETURNING id, customer_id, request_id, last_sequence, last_message_at
     ), message AS (
       INSERT INTO messages (thread_id, sequence, sender_id, client_id, text, photo_id, sent_at)
       SELECT id, last_sequence, $2, $4, $5, $6, last_message_at FROM thread
       RETURNING id, sequence, sent_at
     )
     SELECT message.id, message.sequence, message.sent_at AS "sentAt",
       thread.customer_id AS "customerId", thread.request_id AS "requestId"
     FROM message, thread`,
    [
      message.threadId,
      sender.id,
      sender.role === "staff",
      message.clientId,
      message.text,
      message.photoId,
      sentAt,
    ]
  )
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
