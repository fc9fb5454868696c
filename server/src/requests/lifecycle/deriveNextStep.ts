import {
  isOpenStatus,
  type NextStep,
  type RequestStatus,
  type RequestType,
  type VisitOutcome,
  type VisitStage,
} from "@fusewell/contract"

export interface RequestFacts {
  status: RequestStatus
  type: RequestType
  /** When the open quote expires, or null without one. */
  quoteExpiresAt: string | null
  /** The start of the open offer's last free slot, or null without one. */
  lastFreeSlotStart: string | null
  wereSlotsOffered: boolean
  /** The stage of the confirmed appointment, or null without one. */
  visitStage: VisitStage | null
  isChangeRequested: boolean
  lastVisitOutcome: VisitOutcome | null
  /** The latest answer to a quote since the last finished visit. */
  followUpAnswer: "accepted" | "declined" | null
}

export interface DerivedStep {
  nextStep: NextStep
  /** When the customer's turn lapses and the request returns to staff. */
  expiresAt: string | null
}

export function deriveFirstStep(type: RequestType): NextStep {
  return type === "quote" ? "send_quote" : "offer_slots"
}

function deriveUnscheduledStep(facts: RequestFacts): NextStep {
  if (facts.lastVisitOutcome === "quote_to_follow") {
    if (facts.followUpAnswer === null) return "send_quote"
    if (facts.followUpAnswer === "declined") return "complete_request"
  }
  const isUnanswered = facts.status === "submitted" && !facts.wereSlotsOffered
  return isUnanswered ? deriveFirstStep(facts.type) : "offer_slots"
}

function deriveFirmStep(facts: RequestFacts): NextStep {
  if (facts.visitStage === null) return deriveUnscheduledStep(facts)
  if (facts.visitStage === "started") return "await_finish"
  return facts.isChangeRequested ? "offer_slots" : "await_visit"
}

export function deriveNextStep(facts: RequestFacts): DerivedStep {
  if (!isOpenStatus(facts.status)) return { nextStep: "none", expiresAt: null }
  if (facts.visitStage === "on_way")
    return { nextStep: "await_arrival", expiresAt: null }
  if (facts.quoteExpiresAt)
    return { nextStep: "answer_quote", expiresAt: facts.quoteExpiresAt }
  if (facts.lastFreeSlotStart)
    return { nextStep: "choose_slot", expiresAt: facts.lastFreeSlotStart }
  return { nextStep: deriveFirmStep(facts), expiresAt: null }
}
