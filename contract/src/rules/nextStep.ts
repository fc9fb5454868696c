import type { Role } from "../values/common"

export const STAFF_STEPS = [
  "send_quote",
  "renew_quote",
  "offer_slots",
  "move_visit",
  "check_visit",
  "complete_request",
] as const
export const CUSTOMER_STEPS = ["answer_quote", "choose_slot"] as const
export const NEXT_STEPS = [
  ...STAFF_STEPS,
  ...CUSTOMER_STEPS,
  "await_visit",
  "await_arrival",
  "await_finish",
  "none",
] as const
export type NextStep = (typeof NEXT_STEPS)[number]

/** Returns the role that must act, or null when the request waits for a visit or is closed. */
export function getActingRole(nextStep: NextStep): Role | null {
  if (STAFF_STEPS.some((step) => step === nextStep)) return "staff"
  if (CUSTOMER_STEPS.some((step) => step === nextStep)) return "customer"
  return null
}
