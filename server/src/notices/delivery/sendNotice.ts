import { addSeconds } from "date-fns/addSeconds"
import { differenceInHours } from "date-fns/differenceInHours"
import { requireMailSender } from "../../auth/codes/codeMessages"
import type { ServerContext } from "../../context"
import type { FirmRecord } from "../../firm/queries"
import { DeliveryError } from "../../senders/DeliveryError"
import { decideDelivery, type Delivery } from "../policy/decideDelivery"
import {
  getRetryTime,
  LEASE_DURATION_SEC,
  RETRY_PERIOD_HOURS,
} from "../policy/timing"
import type { Notice } from "../policy/types"
import { composeNoticeMail, composeNoticeText } from "./composeNotice"
import {
  deleteNotice,
  leaseNotice,
  selectNoticeFacts,
  updateDueTime,
  updateFailure,
} from "./queries"

function publishOfficeChange({ bus }: ServerContext, { requestId }: Notice) {
  if (!requestId) return
  bus.publish({
    kind: "frame",
    audience: { kind: "staff" },
    frame: { type: "office:changed", requestId },
  })
}

async function removeNotice(context: ServerContext, notice: Notice) {
  await deleteNotice(context.db, notice.id)
  if (notice.failureCount > 0) publishOfficeChange(context, notice)
}

async function recordFailure(
  context: ServerContext,
  notice: Notice,
  { channel, isTimeCritical }: Delivery,
  error: unknown
) {
  const failedAt = context.clock.now()
  const isAbandoned =
    differenceInHours(failedAt, notice.firstFailedAt ?? failedAt) >=
    RETRY_PERIOD_HOURS
  context.logger.warn(
    { err: error, noticeId: notice.id, kind: notice.kind, isAbandoned },
    "notice not delivered"
  )
  await updateFailure(context.db, notice.id, {
    channel,
    errorCode: error instanceof DeliveryError ? error.code : "internal_error",
    failedAt,
    retryAt: getRetryTime(failedAt, notice.failureCount, isTimeCritical),
    isAbandoned,
  })
  if (!notice.firstFailedAt || isAbandoned) publishOfficeChange(context, notice)
}

function deliverMessage(
  context: ServerContext,
  firm: FirmRecord,
  delivery: Delivery
) {
  return delivery.channel === "email"
    ? requireMailSender(context).sendMail(composeNoticeMail(firm, delivery))
    : context.smsSender.sendSms(composeNoticeText(firm, delivery))
}

/** Makes one attempt. The notice's row schedules the next, since the queue's own backoff grows to hours. */
export async function sendNotice(
  context: ServerContext,
  { noticeId }: { noticeId: string }
): Promise<void> {
  const { db, clock, mailSender } = context
  const firm = await context.getFirm()
  const now = clock.now()
  const notice = await leaseNotice(
    db,
    noticeId,
    now,
    addSeconds(now, LEASE_DURATION_SEC)
  )
  const facts = notice && (await selectNoticeFacts(db, noticeId, now))
  if (!notice || !facts) return

  const decision = decideDelivery(notice, facts, {
    now,
    timeZone: firm.timeZone,
    canSendMail: mailSender !== undefined,
  })
  if (decision.action === "discard") return removeNotice(context, notice)
  if (decision.action === "postpone") {
    return updateDueTime(db, noticeId, decision.dueAt)
  }

  try {
    await deliverMessage(context, firm, decision.delivery)
  } catch (error) {
    return recordFailure(context, notice, decision.delivery, error)
  }
  await removeNotice(context, notice)
}
