/**
 * Arithmetic on dates (`2027-03-29`) and wall times (`2027-03-29T09:00`, with or
 * without an offset) as written. Only `toDeviceTime` depends on the device's zone.
 */

import { addDays, getIsoWeekday, toUtcMidnightMs } from "@fusewell/contract"

const MINUTE_MS = 60_000
const QUARTER_HOUR_MIN = 15

/** `end` is exclusive. */
export interface Period {
  start: string
  end: string
}

export function getWallDate(time: string): string {
  return time.slice(0, 10)
}

export function getClockTime(time: string): string {
  return time.slice(11, 16)
}

export function joinWallTime(date: string, clockTime: string): string {
  return `${date}T${clockTime}`
}

/** `09:30` gives 570. */
export function toMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5))
}

/** 570 gives `09:30`. */
export function toClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":")
}

/** Returns the wall time of `epochMs` at `utcOffsetMin`. */
export function toWallTime(epochMs: number, utcOffsetMin: number): string {
  return new Date(epochMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 16)
}

/** Rewrites `instant` with the device's offset at that moment. */
export function toDeviceTime(instant: string | number): string {
  const date = new Date(instant)
  const offsetMin = -date.getTimezoneOffset()
  const sign = offsetMin < 0 ? "-" : "+"
  return `${toWallTime(date.getTime(), offsetMin)}:00${sign}${toClockTime(Math.abs(offsetMin))}`
}

/** Returns the offset written in `time`, or null when it has none. */
export function getUtcOffsetMin(time: string): number | null {
  if (time.endsWith("Z")) return 0
  const [, sign, clockTime] = /([+-])(\d\d:\d\d)$/.exec(time) ?? []
  if (!clockTime) return null
  return (sign === "-" ? -1 : 1) * toMinuteOfDay(clockTime)
}

/** Moves the written clock time, ignoring any daylight saving change. The result has no offset. */
export function addMinutes(time: string, minuteCount: number): string {
  return toWallTime(
    toUtcMidnightMs(time),
    toMinuteOfDay(getClockTime(time)) + minuteCount
  )
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date))
}

/** Lists Monday to Sunday of the week of `date`. */
export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date)
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index))
}

/** Returns the first day of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(toUtcMidnightMs(date))
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1)
  return getWallDate(monthStart.toISOString())
}

/** Returns the first quarter hour after `time`. */
export function getNextQuarterHour(time: string): string {
  const elapsedMin = toMinuteOfDay(getClockTime(time)) % QUARTER_HOUR_MIN
  return addMinutes(time, QUARTER_HOUR_MIN - elapsedMin)
}

/** All times must carry an offset. */
export function findOverlapping<Item extends Period>(
  items: Item[],
  period: Period
): Item[] {
  return items.filter(
    ({ start, end }) =>
      Date.parse(start) < Date.parse(period.end) &&
      Date.parse(period.start) < Date.parse(end)
  )
}
