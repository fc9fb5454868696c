import type { RequestEvent, RequestStatus } from "@fusewell/contract"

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

/** Finds the event that closed a request before its work was done. */
export function findEarlyClosure(
  history: RequestEvent[]
): RequestEvent | undefined {
  return history.find(
    ({ kind }) =>
      kind === "request_cancelled" || kind === "request_not_carried_out"
  )
}
