import { getWallDate, toWallTime } from "utils/wallTime"
import { useFirm } from "./useFirm"
import { useNow } from "./useNow"

/** Returns the firm's current wall time (`2027-03-29T09:00`) and date. */
export function useFirmClock(): { now: string; today: string } {
  const nowMs = useNow()
  const utcOffsetMin =
    useFirm()?.utcOffsetMin ?? -new Date(nowMs).getTimezoneOffset()
  const now = toWallTime(nowMs, utcOffsetMin)
  return { now, today: getWallDate(now) }
}
