import type { RequestStatus } from "@fusewell/contract"

export const PROGRESS_STATUSES: readonly RequestStatus[] = [
  "submitted",
  "quoted",
  "scheduled",
  "in_progress",
  "completed",
]

/** Returns 0 for a cancelled or declined request. */
export function countReachedSteps(status: RequestStatus): number {
  return PROGRESS_STATUSES.indexOf(status) + 1
}
