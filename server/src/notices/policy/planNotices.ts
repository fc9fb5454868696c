import type {
  RequestEventDetails,
  RequestEventKind,
  Role,
} from "@fusewell/contract"
import { addHours } from "date-fns/addHours"
import { addSeconds } from "date-fns/addSeconds"
import type { NoticeKind } from "./kinds"
import { DEBOUNCE_DELAY_SEC, getReminderTime } from "./timing"

/** A reminder is skipped when it would follow the booking's own notice this closely. */
const MIN_REMINDER_GAP_HOURS = 1

export interface NoticeTrigger {
  kind: RequestEventKind
  details: RequestEventDetails
  actor: { id: string; role: Role }
  now: Date
  timeZone: string
}

interface NoticeDraft {
  kind: NoticeKind
  /** Absent for a notice to the customer. */
  staffId?: string
  previousStart?: string
  /** Defaults to the end of the debounce delay. */
  dueAt?: Date
}

export type PlannedNotice = NoticeDraft & { dueAt: Date }

type Planner = (trigger: NoticeTrigger) => NoticeDraft[]

function planVisitTime({ actor, details }: NoticeTrigger): NoticeDraft[] {
  // A customer who chose the new time gets a plain confirmation.
  const previousStart =
    actor.role === "staff" ? details.previousStart : undefined
  return [{ kind: "visit_change", previousStart }]
}

function planVisitCancellation({
  actor,
  details,
}: NoticeTrigger): NoticeDraft[] {
  if (actor.role === "customer" || !details.start) return []
  return [{ kind: "visit_change", previousStart: details.start }]
}

function planReminder({
  details,
  now,
  timeZone,
}: NoticeTrigger): NoticeDraft[] {
  if (!details.start) return []
  const dueAt = getReminderTime(details.start, timeZone)
  if (dueAt < addHours(now, MIN_REMINDER_GAP_HOURS)) return []
  return [{ kind: "visit_reminder", dueAt }]
}

function planAssignment({ details }: NoticeTrigger): NoticeDraft[] {
  const kind = "assignment_change"
  const {
    technicianId,
    previousTechnicianId = technicianId,
    previousStart,
  } = details
  if (technicianId === previousTechnicianId) {
    return [{ kind, staffId: technicianId, previousStart }]
  }
  return [
    { kind, staffId: technicianId },
    { kind, staffId: previousTechnicianId, previousStart },
  ]
}

function planAssignmentCancellation({ details }: NoticeTrigger): NoticeDraft[] {
  const { technicianId, start } = details
  if (!technicianId) return []
  return [
    { kind: "assignment_change", staffId: technicianId, previousStart: start },
  ]
}

const PLANNERS: Partial<Record<RequestEventKind, Planner[]>> = {
  quote_sent: [() => [{ kind: "quote" }]],
  slots_offered: [() => [{ kind: "slots" }]],
  visit_booked: [planVisitTime, planReminder, planAssignment],
  visit_moved: [planVisitTime, planReminder, planAssignment],
  visit_reassigned: [planAssignment],
  visit_on_way: [({ now }) => [{ kind: "on_way", dueAt: now }]],
  visit_cancelled: [planVisitCancellation, planAssignmentCancellation],
  visit_no_access: [planVisitCancellation, planAssignmentCancellation],
  request_cancelled: [planVisitCancellation, planAssignmentCancellation],
  request_not_carried_out: [planVisitCancellation, planAssignmentCancellation],
  request_completed: [planAssignmentCancellation],
}

function applyDefaultDueTime(draft: NoticeDraft, now: Date): PlannedNotice {
  return { dueAt: addSeconds(now, DEBOUNCE_DELAY_SEC), ...draft }
}

/** Decides who hears of a request's event, and when. Staff never hear of their own actions. */
export function planNotices(trigger: NoticeTrigger): PlannedNotice[] {
  return (PLANNERS[trigger.kind] ?? [])
    .flatMap((planner) => planner(trigger))
    .filter(({ staffId }) => staffId !== trigger.actor.id)
    .map((draft) => applyDefaultDueTime(draft, trigger.now))
}

/** Delivery discards each of these unless its quote, offer or visit is still open. */
export function planRepeatedNotices(now: Date): PlannedNotice[] {
  const kinds = ["quote", "slots", "visit_change"] as const
  return kinds.map((kind) => applyDefaultDueTime({ kind }, now))
}
