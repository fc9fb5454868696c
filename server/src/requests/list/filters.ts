import {
  CLOSED_STATUSES,
  OPEN_STATUSES,
  REQUEST_STATUSES,
  type RequestFilter,
  type RequestStatus,
} from "@fusewell/contract"

export function listFilterStatuses(
  filter: RequestFilter
): readonly RequestStatus[] {
  switch (filter) {
    case "all":
      return REQUEST_STATUSES
    case "open":
    case "needs_us":
      return OPEN_STATUSES
    case "closed":
      return CLOSED_STATUSES
    default:
      return [filter]
  }
}
