import type { Appointment } from "@fusewell/contract"
import type { StatusTone } from "theme/tones"

export const VISIT_STATUS_TONES = {
  planned: "good",
  changeRequested: "waiting",
  clash: "accent",
  on_way: "active",
  started: "active",
  done: "good",
  return_needed: "waiting",
  quote_to_follow: "waiting",
  no_access: "accent",
  customer: "secondary",
  staff: "secondary",
} satisfies Record<string, StatusTone>

export type VisitStatusKey = keyof typeof VISIT_STATUS_TONES

/** Returns what staff most need to know about a visit. */
export function getVisitStatusKey(
  appointment: Appointment,
  hasConflict: boolean
): VisitStatusKey {
  const { status, stage, cancelCause, outcome, isChangeRequested } = appointment
  if (status === "cancelled") return cancelCause ?? "staff"
  if (status === "done") return outcome ?? "done"
  if (stage === "started") return "started"
  if (hasConflict) return "clash"
  if (isChangeRequested) return "changeRequested"
  return stage === "on_way" ? "on_way" : "planned"
}
