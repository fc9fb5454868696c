import type { Message } from "@fusewell/contract"
import { SELECT_THREAD_MESSAGES } from "../../chat/messages/queries"
import type { Queryable } from "../../db/database"

export function selectRequestIds(db: Queryable, customerId: string) {
  return db.query<{ id: string }>(
    "SELECT id FROM requests WHERE user_id = $1 ORDER BY number",
    [customerId]
  )
}

export function selectConversations(db: Queryable, customerId: string) {
  return db.query<{ requestId: string | null; messages: Message[] }>(
    `SELECT request_id AS "requestId",
       (SELECT json_agg(message ORDER BY sequence) FROM (${SELECT_THREAD_MESSAGES}) message) AS messages
     FROM threads WHERE customer_id = $1 AND last_message_at IS NOT NULL ORDER BY last_message_at`,
    [customerId]
  )
}
