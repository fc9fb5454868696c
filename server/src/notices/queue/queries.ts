import type { Queryable, Transaction } from "../../db/database"
import { HIGH_PRIORITY_KINDS } from "../policy/kinds"
import type { PlannedNotice } from "../policy/planNotices"
import { IS_UNSEEN_EMERGENCY } from "../queries"

const BATCH_SIZE = 500

export interface NoticeRequest {
  id: string
  number: number
}

/**
 * Stores `notice` in place of the unsent one of the same request, kind and recipient. It keeps
 * that one's `previous_start`, the last time that the recipient was told.
 */
export function replaceNotice(
  tx: Transaction,
  request: NoticeRequest,
  notice: PlannedNotice,
  createdAt: Date
) {
  return tx.queryOne<{ id: string }>(
    `WITH replaced AS (
       DELETE FROM notices WHERE request_id = $1 AND kind = $3 AND staff_id IS NOT DISTINCT FROM $4
       RETURNING previous_start
     )
     INSERT INTO notices (request_id, request_number, kind, staff_id, previous_start, created_at, due_at)
     SELECT $1, $2, $3, $4, coalesce(min(previous_start), $5), $6, $7
     FROM replaced WHERE previous_start > $6
     RETURNING id`,
    [
      request.id,
      request.number,
      notice.kind,
      notice.staffId,
      notice.previousStart,
      createdAt,
      notice.dueAt,
    ]
  )
}

/**
 * Resolves with false when the customer's last alarm is later than its cutoff:
 * `cutoffs.whileUnseen` if another of their emergencies is unseen, else `cutoffs.otherwise`.
 */
export async function upsertAlarm(
  tx: Transaction,
  request: { id: string; userId: string },
  raisedAt: Date,
  cutoffs: { whileUnseen: Date; otherwise: Date }
): Promise<boolean> {
  const rows = await tx.query(
    `INSERT INTO emergency_alarms AS alarm (customer_id, raised_at) VALUES ($1, $3)
     ON CONFLICT (customer_id) DO UPDATE SET raised_at = $3
     WHERE alarm.raised_at <= CASE WHEN EXISTS (
       SELECT FROM requests WHERE user_id = $1 AND id <> $2 AND ${IS_UNSEEN_EMERGENCY}
     ) THEN $4::timestamptz ELSE $5 END
     RETURNING customer_id`,
    [
      request.userId,
      request.id,
      raisedAt,
      cutoffs.whileUnseen,
      cutoffs.otherwise,
    ]
  )
  return rows.length > 0
}

/** Stores a text and a mail for whoever is on call, and another pair for all staff at `escalationTime`. */
export function insertAlarmNotices(
  tx: Transaction,
  request: NoticeRequest,
  now: Date,
  escalationTime: Date
) {
  return tx.query<{ id: string }>(
    `INSERT INTO notices (request_id, request_number, kind, staff_id, channel, created_at, due_at)
     SELECT $1, $2, stage.kind, users.id, channel, $3, stage.due_at
     FROM firm, users, unnest(ARRAY['sms', 'email']) channel,
       (VALUES ('emergency', $3::timestamptz), ('emergency_escalation', $4)) stage (kind, due_at)
     WHERE users.role = 'staff' AND users.deleted_at IS NULL
       AND (stage.kind <> 'emergency' OR coalesce(users.id = firm.on_call_user_id, users.is_owner))
     RETURNING id`,
    [request.id, request.number, now, escalationTime]
  )
}

/** Stores one notice for each thread with an unread reply from `sentBefore` that no notice has covered. */
export async function insertReplyNotices(
  db: Queryable,
  now: Date,
  sentBefore: Date
): Promise<void> {
  await db.query(
    `WITH thread AS (
       UPDATE threads SET notified_sequence = last_sequence
       WHERE id = ANY (ARRAY(
         SELECT id FROM threads
         WHERE customer_unread_count > 0 AND notified_sequence < last_sequence AND $2 >= (
           SELECT sent_at FROM messages
           WHERE thread_id = threads.id AND sender_id <> threads.customer_id
             AND sequence > greatest(customer_read_sequence, notified_sequence)
           ORDER BY sequence LIMIT 1
         )
         LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
       ))
       RETURNING id, request_id
     )
     INSERT INTO notices (kind, thread_id, request_id, request_number, created_at, due_at)
     SELECT 'chat', id, request_id, (SELECT number FROM requests WHERE id = thread.request_id), $1, $1
     FROM thread
     ON CONFLICT (thread_id) DO UPDATE
     SET due_at = $1, is_abandoned = false, first_failed_at = NULL WHERE notices.is_abandoned`,
    [now, sentBefore]
  )
}

/**
 * Adds a job for each notice that is due, among `noticeIds` when they are given.
 * The job key keeps a notice from waiting in the queue twice.
 */
export async function enqueueDueNotices(
  db: Queryable,
  now: Date,
  noticeIds?: string[]
): Promise<void> {
  await db.query(
    `SELECT graphile_worker.add_job(
       'sendNotice', json_build_object('noticeId', id),
       job_key := 'notice:' || id, job_key_mode := 'preserve_run_at',
       priority := CASE WHEN kind = ANY ($2) THEN -1 ELSE 0 END
     )
     FROM (
       SELECT id, kind FROM notices WHERE due_at <= $1 AND ($3::uuid[] IS NULL OR id = ANY ($3))
       ORDER BY kind = ANY ($2) DESC, due_at, id LIMIT ${BATCH_SIZE}
     ) due`,
    [now, HIGH_PRIORITY_KINDS, noticeIds]
  )
}
