import { tzOffset } from "@date-fns/tz"
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants"
import { LRUCache } from "lru-cache"
import { ApiError } from "../http/ApiError"

const OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/
const CACHED_DAY_COUNT = 4000

/** Holds only UTC days without a clock change. */
const offsetMinByDay = new LRUCache<string, number>({ max: CACHED_DAY_COUNT })

/** `tzOffset` formats a date through Intl, which is too slow for every time in a list. */
function getOffsetMin(timeZone: string, timeMs: number): number {
  const dayIndex = Math.floor(timeMs / millisecondsInDay)
  const key = `${timeZone} ${dayIndex}`
  const cachedOffsetMin = offsetMinByDay.get(key)
  if (cachedOffsetMin !== undefined) return cachedOffsetMin

  const offsetMin = tzOffset(timeZone, new Date(timeMs))
  const isConstantAllDay = [dayIndex, dayIndex + 1].every(
    (index) =>
      tzOffset(timeZone, new Date(index * millisecondsInDay)) === offsetMin
  )
  if (isConstantAllDay) offsetMinByDay.set(key, offsetMin)
  return offsetMin
}

function formatOffset(offsetMin: number): string {
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, "0")
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, "0")
  return `${offsetMin < 0 ? "-" : "+"}${hours}:${minutes}`
}

/** Formats `instant` with the offset of `timeZone`: `2027-03-29T09:00:00+02:00`. */
export function formatFirmTime(
  instant: Date | string,
  timeZone: string
): string {
  const timeMs = new Date(instant).getTime()
  const offsetMin = getOffsetMin(timeZone, timeMs)
  const wallTime = new Date(timeMs + offsetMin * millisecondsInMinute)
  return wallTime.toISOString().slice(0, 19) + formatOffset(offsetMin)
}

/** Returns the calendar date of `instant` in `timeZone`: `2027-03-29`. */
export function formatFirmDate(
  instant: Date | string,
  timeZone: string
): string {
  return formatFirmTime(instant, timeZone).slice(0, 10)
}

/**
 * Converts `wallTime` (`2027-03-29T09:00`) in `timeZone` to an instant. A time that a
 * clock change repeats is its first occurrence; one that it skips moves forward.
 */
export function convertWallTime(wallTime: string, timeZone: string): Date {
  const wallTimeMs = Date.parse(`${wallTime}Z`)
  const offsetBeforeMin = getOffsetMin(timeZone, wallTimeMs - millisecondsInDay)
  const offsetAfterMin = getOffsetMin(timeZone, wallTimeMs + millisecondsInDay)

  function applyOffset(offsetMin: number) {
    return wallTimeMs - offsetMin * millisecondsInMinute
  }
  const validOffsetMin = [offsetBeforeMin, offsetAfterMin].find(
    (offsetMin) => getOffsetMin(timeZone, applyOffset(offsetMin)) === offsetMin
  )
  return new Date(applyOffset(validOffsetMin ?? offsetBeforeMin))
}

/**
 * Parses a `firmTimeInputSchema` value to whole seconds, the precision that replies have.
 * Throws `nonexistent_time` for a wall time that a clock change skips.
 */
export function parseFirmTime(input: string, timeZone: string): Date {
  const time = input.replace(/\.\d+/, "")
  if (OFFSET_SUFFIX.test(time)) return new Date(time)

  const instant = convertWallTime(time, timeZone)
  if (!formatFirmTime(instant, timeZone).startsWith(time)) {
    throw new ApiError(
      "nonexistent_time",
      `${time} does not exist in ${timeZone}: a clock change skips it`
    )
  }
  return instant
}
