import { addMinutes } from "date-fns/addMinutes"
import { subMinutes } from "date-fns/subMinutes"
import type { ServerContext, UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import {
  planNotices,
  planRepeatedNotices,
  type NoticeTrigger,
  type PlannedNotice,
} from "../policy/planNotices"
import {
  ALARM_COVERAGE_MIN,
  ESCALATION_DELAY_MIN,
  UNREAD_REPLY_DELAY_MIN,
} from "../policy/timing"
import {
  enqueueDueNotices,
  insertAlarmNotices,
  insertReplyNotices,
  replaceNotice,
  upsertAlarm,
  type NoticeRequest,
} from "./queries"

async function storeNotices(
  tx: Transaction,
  request: NoticeRequest,
  notices: PlannedNotice[],
  now: Date
) {
  for (const notice of notices) {
    const { id } = await replaceNotice(tx, request, notice, now)
    if (notice.dueAt <= now) await enqueueDueNotices(tx, now, [id])
  }
}

/** Stores the notices for an event of `request`, which `tx` has locked. */
export function queueEventNotices(
  { actor, firm, now }: UserContext,
  tx: Transaction,
  request: NoticeRequest,
  event: Pick<NoticeTrigger, "kind" | "details">
): Promise<void> {
  const notices = planNotices({ ...event, actor, now, timeZone: firm.timeZone })
  return storeNotices(tx, request, notices, now)
}

/** Tells the customer of `request` again what is open on it, since earlier texts went to a wrong number. */
export function repeatCustomerNotices(
  { now }: UserContext,
  tx: Transaction,
  request: NoticeRequest
): Promise<void> {
  return storeNotices(tx, request, planRepeatedNotices(now), now)
}

/**
 * Alerts staff to a new emergency, unless the customer's last alarm covers it:
 * that alarm has yet to escalate, or it has and nobody has reacted.
 */
export async function raiseEmergencyAlarm(
  { now }: UserContext,
  tx: Transaction,
  request: NoticeRequest & { userId: string }
): Promise<void> {
  const isRaised = await upsertAlarm(tx, request, now, {
    whileUnseen: subMinutes(now, ALARM_COVERAGE_MIN.whileUnseen),
    otherwise: subMinutes(now, ALARM_COVERAGE_MIN.otherwise),
  })
  if (!isRaised) return

  const escalationTime = addMinutes(now, ESCALATION_DELAY_MIN)
  const notices = await insertAlarmNotices(tx, request, now, escalationTime)
  await enqueueDueNotices(
    tx,
    now,
    notices.map(({ id }) => id)
  )
}

/** Unread replies are found here, so that sending a message costs no extra statement. */
export async function dispatchDueNotices({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now()
  await insertReplyNotices(db, now, subMinutes(now, UNREAD_REPLY_DELAY_MIN))
  await enqueueDueNotices(db, now)
}
