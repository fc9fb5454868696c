import type { Queryable } from "../../db/database"
import type { Channel } from "../policy/kinds"
import type { Notice, NoticeFacts } from "../policy/types"
import { IS_UNSEEN_EMERGENCY } from "../queries"

/** Resolves with undefined unless the notice is due, so only one of several callers gets it. */
export function leaseNotice(
  db: Queryable,
  noticeId: string,
  now: Date,
  leaseEnd: Date
) {
  return db.queryOptional<Notice>(
    `UPDATE notices SET due_at = $3 WHERE id = $1 AND due_at <= $2
     RETURNING id, kind, request_id AS "requestId", request_number AS "requestNumber",
       staff_id AS "staffId", channel, previous_start AS "previousStart",
       failure_count AS "failureCount", first_failed_at AS "firstFailedAt",
       error_code AS "errorCode", is_abandoned AS "isAbandoned"`,
    [noticeId, now, leaseEnd]
  )
}

/** Resolves with undefined when the notice was replaced after it was leased. */
export function selectNoticeFacts(db: Queryable, noticeId: string, now: Date) {
  return db.queryOptional<NoticeFacts>(
    `SELECT
       (SELECT json_build_object(
          'phone', phone, 'confirmedEmail', CASE WHEN is_email_confirmed THEN email END,
          'language', language, 'pushEnabled', push_enabled, 'hasSignedIn', has_signed_in
        ) FROM users
        WHERE id = coalesce(notices.staff_id, request.user_id, thread.customer_id)
          AND deleted_at IS NULL) AS recipient,
       (SELECT json_build_object('title', title, 'area', area, 'createdAt', created_at)
        FROM requests WHERE id = request.id) AS request,
       (SELECT amount_cents FROM quotes
        WHERE request_id = request.id AND status = 'sent' AND expires_at > $2) AS "openQuoteCents",
       EXISTS (
         SELECT FROM offered_slots
         WHERE request_id = request.id AND request.has_open_offer AND start_at > $2 AND NOT is_taken
       ) AS "hasFreeSlot",
       (SELECT json_build_object(
          'start', start_at, 'end', end_at, 'status', status, 'stage', stage,
          'cancelCause', cancel_cause, 'estimatedArrival', estimated_arrival,
          'technicianId', technician_id,
          'technicianName', (SELECT display_name FROM users WHERE id = technician_id)
        ) FROM appointments WHERE request_id = request.id ORDER BY position DESC LIMIT 1) AS visit,
       coalesce(thread.customer_unread_count, 0) > 0 AS "hasUnreadReply",
       (SELECT number FROM requests WHERE user_id = request.user_id AND ${IS_UNSEEN_EMERGENCY}
        ORDER BY id = request.id DESC, number DESC LIMIT 1) AS "unseenEmergencyNumber"
     FROM notices
     LEFT JOIN requests request ON request.id = notices.request_id
     LEFT JOIN threads thread ON thread.id = notices.thread_id
     WHERE notices.id = $1`,
    [noticeId, now]
  )
}

export async function deleteNotice(
  db: Queryable,
  noticeId: string
): Promise<void> {
  await db.query("DELETE FROM notices WHERE id = $1", [noticeId])
}

export async function updateDueTime(
  db: Queryable,
  noticeId: string,
  dueAt: Date
): Promise<void> {
  await db.query("UPDATE notices SET due_at = $2 WHERE id = $1", [
    noticeId,
    dueAt,
  ])
}

export async function updateFailure(
  db: Queryable,
  noticeId: string,
  failure: {
    channel: Channel
    errorCode: string
    failedAt: Date
    retryAt: Date
    isAbandoned: boolean
  }
): Promise<void> {
  await db.query(
    `UPDATE notices SET failure_count = failure_count + 1, failed_channel = $2, error_code = $3,
       first_failed_at = coalesce(first_failed_at, $4), due_at = $5, is_abandoned = $6
     WHERE id = $1`,
    [
      noticeId,
      failure.channel,
      failure.errorCode,
      failure.failedAt,
      failure.retryAt,
      failure.isAbandoned,
    ]
  )
}
