import { isOpenStatus, type RequestDetail } from "@fusewell/contract"
import { isWaitingForQuote } from "utils/scheduling"

/** Says what a request with no visit and no free slot waits for, or null when no visit will follow. */
export function getWaitingReason(request: RequestDetail) {
  const { status, nextStep, area, slots, appointments } = request
  if (!isOpenStatus(status) || nextStep === "complete_request") return null
  if (nextStep === "send_quote") return "quote"
  if (nextStep === "renew_quote") return "newQuote"
  if (isWaitingForQuote(request) || nextStep === "answer_quote") {
    return "acceptance"
  }
  if (status === "in_progress") return "returnVisit"
  if (slots.length > 0 || appointments.length > 0) return "newTimes"
  return area === "emergency_electrical" ? "emergency" : "firstTimes"
}
