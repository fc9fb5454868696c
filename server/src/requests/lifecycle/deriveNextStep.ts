import {
  isOpenStatus,
  type NextStep,
  type RequestStatus,
  type RequestType,
  type VisitOutcome,
  type VisitStage,
} from "@fusewell/contract"
import { isAfter } from "date-fns/isAfter"
import { min } from "date-fns/min"

export interface RequestFacts {
  status: RequestStatus
  type: RequestType
  /** When the unanswered quote expires, or null without one. */
  quoteExpiresAt: string | null
  isQuoteForExtraWork: boolean
  /** The start of the open offer's last free slot, or null without one. */
  lastFreeSlotStart: string | null
  /** True once a slot was offered or a visit was booked. */
  wasVisitProposed: boolean
  /** The stage of the confirmed appointment, or null without one. */
  visitStage: VisitStage | null
  visitOverdueAt: string | null
  isChangeRequested: boolean
  hasTimeOffConflict: boolean
  lastVisitOutcome: VisitOutcome | null
  /** Whether any quote was accepted since the last finished visit. Null when none was answered. */
  isFollowUpAccepted: boolean | null
}

export interface DerivedStep {
  nextStep: NextStep
  /** When the passing of time can next change `nextStep`. */
  expiresAt: Date | null
}

function isUpcoming(deadline: string | null, now: Date): boolean {
  return deadline !== null && isAfter(deadline, now)
}

export function deriveFirstStep(type: RequestType): NextStep {
  return type === "quote" ? "send_quote" : "offer_slots"
}

function deriveUnscheduledStep(facts: RequestFacts, now: Date): NextStep {
  if (isUpcoming(facts.quoteExpiresAt, now)) return "answer_quote"
  // Work that was already agreed goes on when a quote for extra work expires.
  if (facts.quoteExpiresAt && !facts.isQuoteForExtraWork) return "renew_quote"
  if (isUpcoming(facts.lastFreeSlotStart, now)) return "choose_slot"
  if (facts.lastVisitOutcome === "quote_to_follow") {
    if (facts.isFollowUpAccepted === null) return "send_quote"
    if (!facts.isFollowUpAccepted) return "complete_request"
  }
  const isUnanswered = facts.status === "submitted" && !facts.wasVisitProposed
  return isUnanswered ? deriveFirstStep(facts.type) : "offer_slots"
}

function deriveScheduledStep(facts: RequestFacts, now: Date): NextStep {
  const isOverdue = !isUpcoming(facts.visitOverdueAt, now)
  const hasFreeSlot = isUpcoming(facts.lastFreeSlotStart, now)
  if (facts.visitStage === "on_way" && !isOverdue) return "await_arrival"
  // These precede an unanswered quote, which would hide them from staff.
  if (!hasFreeSlot) {
    if (facts.isChangeRequested) return "offer_slots"
    if (facts.hasTimeOffConflict) return "move_visit"
    if (isOverdue) return "check_visit"
  }
  if (isUpcoming(facts.quoteExpiresAt, now)) return "answer_quote"
  if (hasFreeSlot) return "choose_slot"
  return facts.visitStage === "started" ? "await_finish" : "await_visit"
}

export function deriveNextStep(facts: RequestFacts, now: Date): DerivedStep {
  if (!isOpenStatus(facts.status)) return { nextStep: "none", expiresAt: null }

  const deadlines = [
    facts.quoteExpiresAt,
    facts.lastFreeSlotStart,
    facts.visitOverdueAt,
  ]
    .filter((deadline) => deadline !== null)
    .filter((deadline) => isUpcoming(deadline, now))
  return {
    nextStep: facts.visitStage
      ? deriveScheduledStep(facts, now)
      : deriveUnscheduledStep(facts, now),
    expiresAt: deadlines.length > 0 ? min(deadlines) : null,
  }
}
