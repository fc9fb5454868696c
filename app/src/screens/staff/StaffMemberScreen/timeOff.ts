import { addDays } from "@fusewell/contract"
import type { Formatter } from "utils/formatter"
import {
  getClockTime,
  getWallDate,
  joinWallTime,
  type Period,
} from "utils/wallTime"
import type { Shift } from "./weeklyHours"

const MIDNIGHT = "00:00"

export interface DateRange {
  firstDate: string
  /** Null until the second tap. */
  lastDate: string | null
}

/** The first tap starts a range, and a tap on the same or a later day ends it. */
export function selectRangeDate(
  range: DateRange | null,
  date: string
): DateRange {
  if (!range || range.lastDate || date < range.firstDate) {
    return { firstDate: date, lastDate: null }
  }
  return { firstDate: range.firstDate, lastDate: date }
}

/** Returns wall times. Without `hours`, the period lasts through the last date. */
export function createPeriod(
  { firstDate, lastDate }: DateRange,
  hours: Shift | null
): Period {
  const endDate = lastDate ?? firstDate
  return {
    start: joinWallTime(firstDate, hours?.start ?? MIDNIGHT),
    end: hours
      ? joinWallTime(endDate, hours.end)
      : joinWallTime(addDays(endDate, 1), MIDNIGHT),
  }
}

export function describePeriod(
  { start, end }: Period,
  { formatDay, formatDayTime }: Formatter
): string {
  const firstDate = getWallDate(start)
  if (getClockTime(start) === MIDNIGHT && getClockTime(end) === MIDNIGHT) {
    const dates = new Set([firstDate, addDays(end, -1)])
    return [...dates].map((date) => formatDay(date)).join(" – ")
  }
  const endText =
    getWallDate(end) === firstDate ? getClockTime(end) : formatDayTime(end)
  return `${formatDayTime(start)} – ${endText}`
}
