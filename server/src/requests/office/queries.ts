import type { PrivateNote, RequestSummary } from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"
import { buildSummaryColumns } from "../queries"

const MAX_EARLIER_REQUESTS = 20

const NOTE_COLUMNS = `id, text, created_at AS "createdAt",
  (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName"`

export function selectRequestReference(db: Queryable, requestId: string) {
  return db.queryOptional<Pick<RequestSummary, "userId" | "number">>(
    `SELECT user_id AS "userId", number FROM requests WHERE id = $1`,
    [requestId]
  )
}

export function selectEarlierRequests(
  db: Queryable,
  request: Pick<RequestSummary, "userId" | "number">
) {
  return db.query<RequestSummary>(
    `SELECT ${buildSummaryColumns("staff")} FROM requests
     WHERE user_id = $1 AND number < $2 ORDER BY number DESC LIMIT ${MAX_EARLIER_REQUESTS}`,
    [request.userId, request.number]
  )
}

export function selectNotes(db: Queryable, requestId: string) {
  return db.query<PrivateNote>(
    `SELECT ${NOTE_COLUMNS} FROM request_notes WHERE request_id = $1 ORDER BY position DESC`,
    [requestId]
  )
}

/** A repeated `clientId` changes nothing and resolves with the first note. */
export function insertNote(
  tx: Transaction,
  note: {
    requestId: string
    authorId: string
    text: string
    clientId?: string
  },
  createdAt: Date
) {
  return tx.queryOne<PrivateNote>(
    `INSERT INTO request_notes (request_id, author_id, client_id, text, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (author_id, client_id) DO UPDATE SET client_id = excluded.client_id
     RETURNING ${NOTE_COLUMNS}`,
    [note.requestId, note.authorId, note.clientId, note.text, createdAt]
  )
}

export async function updateUrgency(
  tx: Transaction,
  requestId: string,
  isUrgent: boolean
): Promise<void> {
  await tx.query("UPDATE requests SET is_urgent = $2 WHERE id = $1", [
    requestId,
    isUrgent,
  ])
}
