import type { UndeliveredNotice } from "@fusewell/contract"
import type { Queryable } from "../db/database"
import { NOTICE_TOPICS } from "./policy/kinds"

/**
 * A condition on `requests`: an open emergency that staff do not know of. Whoever opens one
 * of a customer's emergencies also knows of the repeats sent before then.
 */
export const IS_UNSEEN_EMERGENCY = `
  requests.area = 'emergency_electrical' AND requests.status = 'submitted'
  AND requests.seen_by IS NULL AND NOT EXISTS (
    SELECT FROM requests seen
    WHERE seen.user_id = requests.user_id AND seen.area = requests.area AND requests.created_at < (
      SELECT min(created_at) FROM request_events WHERE request_id = seen.id AND actor_id = seen.seen_by
    )
  )`

export function selectUndeliveredNotices(db: Queryable, requestId: string) {
  return db.query<UndeliveredNotice>(
    `SELECT notices.id, $2::jsonb ->> kind AS topic, failed_channel AS channel,
       users.display_name AS "recipientName", NOT is_abandoned AS "isRetrying",
       notices.created_at AS "createdAt"
     FROM notices
     JOIN requests ON requests.id = notices.request_id
     JOIN users ON users.id = coalesce(notices.staff_id, requests.user_id)
     WHERE notices.request_id = $1 AND failure_count > 0 AND users.deleted_at IS NULL
     ORDER BY notices.created_at DESC, notices.id`,
    [requestId, NOTICE_TOPICS]
  )
}
