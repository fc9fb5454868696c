import type { RequestDetail } from "@fusewell/contract"

type RequestKind = Pick<RequestDetail, "type" | "area">
type RequestTiming = Pick<RequestDetail, "isUrgent" | "preferredWindows">

export function canMarkUrgent({ area }: RequestKind): boolean {
  return area !== "emergency_electrical"
}

export function canPreferWindows({ type, area }: RequestKind): boolean {
  return type === "intervention" && area !== "emergency_electrical"
}

/** Drops the timing choices that the form hides for this type and area. */
export function getApplicableTiming(
  values: RequestKind & RequestTiming
): RequestTiming {
  return {
    isUrgent: canMarkUrgent(values) && values.isUrgent,
    preferredWindows: canPreferWindows(values) ? values.preferredWindows : [],
  }
}
