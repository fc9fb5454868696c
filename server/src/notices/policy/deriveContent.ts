import { differenceInHours } from "date-fns/differenceInHours"
import { isAfter } from "date-fns/isAfter"
import type { NoticeKind } from "./kinds"
import type { TemplateName } from "./templates"
import type { Notice, NoticeFacts, NoticeVisit } from "./types"

/** Cancelling a visit this long after its start is bookkeeping, which nobody needs to hear of. */
const MAX_CANCELLATION_AGE_HOURS = 24

export interface NoticeContent {
  template: TemplateName
  /** The instant that the text names. */
  time?: string
  amountCents?: number
  technicianName?: string
  requestNumber?: number | null
}

type NoticeState = Notice & NoticeFacts & { now: Date }
type ContentResult = NoticeContent | undefined

function isPending(visit: NoticeVisit, now: Date): boolean {
  return (
    visit.status === "confirmed" &&
    visit.stage !== "started" &&
    isAfter(visit.end, now)
  )
}

function describeCancellation(
  template: TemplateName,
  { previousStart, now }: NoticeState
): ContentResult {
  if (!previousStart) return undefined
  const isRecent =
    differenceInHours(now, previousStart) < MAX_CANCELLATION_AGE_HOURS
  return isRecent ? { template, time: previousStart } : undefined
}

function describeVisitChange(state: NoticeState): ContentResult {
  const { visit, previousStart, now } = state
  if (visit?.cancelCause === "staff") {
    return describeCancellation("visitCancelled", state)
  }
  if (visit?.cancelCause === "no_access") {
    return describeCancellation("visitNoAccess", state)
  }
  if (!visit || !isPending(visit, now)) return undefined

  if (previousStart) return { template: "visitMoved", time: visit.start }
  // A confirmation would arrive after the on-the-way text.
  if (visit.stage === "on_way") return undefined
  return { template: "visitBooked", time: visit.start }
}

function describeAssignmentChange(state: NoticeState): ContentResult {
  const { visit, staffId, previousStart, now } = state
  if (!visit) return describeCancellation("assignmentCancelled", state)
  if (visit.technicianId !== staffId) {
    return describeCancellation("assignmentRemoved", state)
  }

  const isClosedEarly = visit.status === "done" && isAfter(visit.start, now)
  if (visit.status === "cancelled" || isClosedEarly) {
    return describeCancellation("assignmentCancelled", state)
  }
  if (!isPending(visit, now)) return undefined
  return {
    template: previousStart ? "assignmentMoved" : "assignmentAdded",
    time: visit.start,
  }
}

function describeReminder({ visit, now }: NoticeState): ContentResult {
  if (visit?.stage !== "planned" || !isAfter(visit.start, now)) return undefined
  return { template: "visitReminder", time: visit.start }
}

function describeOnWay({ visit, now }: NoticeState): ContentResult {
  if (!visit?.estimatedArrival || isAfter(now, visit.estimatedArrival)) {
    return undefined
  }
  return {
    template: "onWay",
    time: visit.estimatedArrival,
    technicianName: visit.technicianName,
  }
}

function describeQuote({ openQuoteCents }: NoticeState): ContentResult {
  if (openQuoteCents === null) return undefined
  return { template: "quote", amountCents: openQuoteCents }
}

function describeSlots({ hasFreeSlot }: NoticeState): ContentResult {
  return hasFreeSlot ? { template: "slots" } : undefined
}

function describeReply({
  hasUnreadReply,
  request,
}: NoticeState): ContentResult {
  if (!hasUnreadReply) return undefined
  return { template: request ? "requestReply" : "supportReply" }
}

function describeEmergency({
  kind,
  unseenEmergencyNumber,
}: NoticeState): ContentResult {
  if (unseenEmergencyNumber === null) return undefined
  return {
    template: kind === "emergency" ? "emergency" : "emergencyEscalation",
    requestNumber: unseenEmergencyNumber,
  }
}

const DESCRIBERS: Record<NoticeKind, (state: NoticeState) => ContentResult> = {
  quote: describeQuote,
  slots: describeSlots,
  visit_change: describeVisitChange,
  visit_reminder: describeReminder,
  on_way: describeOnWay,
  assignment_change: describeAssignmentChange,
  chat: describeReply,
  emergency: describeEmergency,
  emergency_escalation: describeEmergency,
}

/** Returns what `notice` has to say at `now`, or undefined when it is obsolete. */
export function deriveContent(
  notice: Notice,
  facts: NoticeFacts,
  now: Date
): ContentResult {
  const content = DESCRIBERS[notice.kind]({ ...notice, ...facts, now })
  return content && { requestNumber: notice.requestNumber, ...content }
}
