import type { Role } from "../values/common"

export const OPEN_STATUSES = [
  "submitted",
  "quoted",
  "scheduled",
  "in_progress",
] as const
export const CLOSED_STATUSES = ["completed", "cancelled", "declined"] as const
export const REQUEST_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES] as const
export type RequestStatus = (typeof REQUEST_STATUSES)[number]

const TRANSITIONS: Record<RequestStatus, readonly RequestStatus[]> = {
  submitted: ["quoted", "scheduled", "cancelled"],
  quoted: ["scheduled", "declined", "cancelled"],
  // Cancelling the only appointment returns the request to quoted or submitted.
  scheduled: ["in_progress", "quoted", "submitted", "cancelled"],
  in_progress: ["completed"],
  completed: [],
  cancelled: [],
  declined: [],
}

/** The statuses that a role sets directly. The others follow from quotes and bookings. */
const MANUAL_STATUSES: Record<Role, readonly RequestStatus[]> = {
  customer: ["cancelled"],
  staff: ["in_progress", "completed", "cancelled"],
}

export function isOpenStatus(status: RequestStatus): boolean {
  return TRANSITIONS[status].length > 0
}

export function canTransition(from: RequestStatus, to: RequestStatus): boolean {
  return TRANSITIONS[from].includes(to)
}

export function isManualStatus(role: Role, status: RequestStatus): boolean {
  return MANUAL_STATUSES[role].includes(status)
}

export function canSetStatus(
  role: Role,
  from: RequestStatus,
  to: RequestStatus
): boolean {
  return isManualStatus(role, to) && canTransition(from, to)
}
