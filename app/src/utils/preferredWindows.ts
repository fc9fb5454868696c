import { addDays, type TimeWindow } from "@fusewell/contract"
import { addMinutes, getClockTime, getWallDate, joinWallTime } from "./wallTime"

export const DAY_PARTS = ["morning", "afternoon", "allDay"] as const
export type DayPart = (typeof DAY_PARTS)[number]

const DAY_PART_HOURS: Record<DayPart, TimeWindow> = {
  morning: { start: "08:00", end: "12:00" },
  afternoon: { start: "14:00", end: "18:00" },
  allDay: { start: "08:00", end: "18:00" },
}

/** A window that ends sooner than this leaves no time to send a technician. */
const MIN_NOTICE_MIN = 120
const QUICK_WINDOW_COUNT = 3

export function createWindow(date: string, dayPart: DayPart): TimeWindow {
  const { start, end } = DAY_PART_HOURS[dayPart]
  return { start: joinWallTime(date, start), end: joinWallTime(date, end) }
}

export function findDayPart({ start, end }: TimeWindow): DayPart | undefined {
  if (getWallDate(start) !== getWallDate(end)) return undefined
  return DAY_PARTS.find(
    (dayPart) =>
      DAY_PART_HOURS[dayPart].start === getClockTime(start) &&
      DAY_PART_HOURS[dayPart].end === getClockTime(end)
  )
}

/** `now` is the firm's wall time. */
export function isSelectableWindow({ end }: TimeWindow, now: string): boolean {
  return end >= addMinutes(now, MIN_NOTICE_MIN)
}

export function getFirstSelectableDate(now: string): string {
  const today = getWallDate(now)
  return isSelectableWindow(createWindow(today, "allDay"), now)
    ? today
    : addDays(today, 1)
}

export function getWindowKey({ start, end }: TimeWindow): string {
  return `${start}/${end}`
}

/** Returns the distinct windows in chronological order. */
export function normalizeWindows(windows: TimeWindow[]): TimeWindow[] {
  const windowsByKey = new Map(
    windows.map((item) => [getWindowKey(item), item])
  )
  return [...windowsByKey.values()].sort((first, second) =>
    getWindowKey(first) < getWindowKey(second) ? -1 : 1
  )
}

/** Lists the next mornings and afternoons after `now`. */
export function listQuickWindows(now: string): TimeWindow[] {
  const firstDate = getFirstSelectableDate(now)
  return [firstDate, addDays(firstDate, 1)]
    .flatMap((date) => [
      createWindow(date, "morning"),
      createWindow(date, "afternoon"),
    ])
    .filter((timeWindow) => isSelectableWindow(timeWindow, now))
    .slice(0, QUICK_WINDOW_COUNT)
}
