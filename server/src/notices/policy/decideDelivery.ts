import { addHours } from "date-fns/addHours"
import { differenceInHours } from "date-fns/differenceInHours"
import { isWithinInterval } from "date-fns/isWithinInterval"
import { subHours } from "date-fns/subHours"
import { deriveContent, type NoticeContent } from "./deriveContent"
import type { Channel } from "./kinds"
import { TEMPLATE_RULES } from "./templates"
import { getQuietHoursEnd } from "./timing"
import type { Notice, NoticeFacts, Recipient } from "./types"

/** A visit stays imminent after its start, since the customer may still be waiting. */
const IMMINENT_VISIT_HOURS = { beforeStart: 24, afterStart: 3 }
const RECENT_EMERGENCY_HOURS = 12
const ABANDONED_RECHECK_HOURS = 1
const PERMANENT_MAIL_ERROR = /^mail_status_5/

export interface DeliveryEnvironment {
  now: Date
  timeZone: string
  canSendMail: boolean
}

export interface Delivery {
  content: NoticeContent
  recipient: Recipient
  channel: Channel
  /** A phone number or an e-mail address, depending on `channel`. */
  to: string
  isTimeCritical: boolean
}

type DeliveryDecision =
  | { action: "discard" }
  | { action: "postpone"; dueAt: Date }
  | { action: "send"; delivery: Delivery }

function isImminent(start: string | null | undefined, now: Date): boolean {
  if (!start) return false
  return isWithinInterval(now, {
    start: subHours(start, IMMINENT_VISIT_HOURS.beforeStart),
    end: addHours(start, IMMINENT_VISIT_HOURS.afterStart),
  })
}

function isContentTimeCritical(
  content: NoticeContent,
  { previousStart }: Notice,
  { request }: NoticeFacts,
  now: Date
): boolean {
  switch (TEMPLATE_RULES[content.template].timeCritical) {
    case "always":
      return true
    case "never":
      return false
    case "imminent_visit":
      return isImminent(content.time, now) || isImminent(previousStart, now)
    case "recent_emergency":
      return (
        request?.area === "emergency_electrical" &&
        differenceInHours(now, request.createdAt) < RECENT_EMERGENCY_HOURS
      )
  }
}

/** Decides whether, when and how a due notice is sent. */
export function decideDelivery(
  notice: Notice,
  facts: NoticeFacts,
  { now, timeZone, canSendMail }: DeliveryEnvironment
): DeliveryDecision {
  const { recipient } = facts
  const content = deriveContent(notice, facts, now)
  if (!recipient || !content) return { action: "discard" }
  if (!recipient.pushEnabled && !TEMPLATE_RULES[content.template].isMandatory) {
    return { action: "discard" }
  }
  // It stays visible to staff until a recheck finds it obsolete.
  if (notice.isAbandoned) {
    return { action: "postpone", dueAt: addHours(now, ABANDONED_RECHECK_HOURS) }
  }

  const isTimeCritical = isContentTimeCritical(content, notice, facts, now)
  const quietHoursEnd = getQuietHoursEnd(now, timeZone)
  if (quietHoursEnd && !isTimeCritical) {
    return { action: "postpone", dueAt: quietHoursEnd }
  }

  const isMailRefused = PERMANENT_MAIL_ERROR.test(notice.errorCode ?? "")
  const email = canSendMail ? recipient.confirmedEmail : null
  const prefersMail = email !== null && !isTimeCritical && !isMailRefused
  const channel = notice.channel ?? (prefersMail ? "email" : "sms")
  const to = channel === "email" ? email : recipient.phone
  if (!to) return { action: "discard" }
  return {
    action: "send",
    delivery: { content, recipient, channel, to, isTimeCritical },
  }
}
