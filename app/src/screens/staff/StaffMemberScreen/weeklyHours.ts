import { workingPeriodSchema, type WorkingPeriod } from "@fusewell/contract"
import { toClockTime, toMinuteOfDay } from "utils/wallTime"

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

const MAX_SHIFTS_PER_DAY = 3
const BREAK_MIN = 60
const ADDED_SHIFT_MIN = 240
const LATEST_END_MIN = toMinuteOfDay("23:45")

export type Shift = Pick<WorkingPeriod, "start" | "end">

export const DEFAULT_SHIFT: Shift = { start: "08:00", end: "18:00" }

function sortShifts(shifts: Shift[]): Shift[] {
  return [...shifts].sort(
    (first, second) => toMinuteOfDay(first.start) - toMinuteOfDay(second.start)
  )
}

export function listShifts(
  weeklyHours: WorkingPeriod[],
  weekday: number
): Shift[] {
  return sortShifts(weeklyHours.filter((period) => period.weekday === weekday))
}

/** Returns `weeklyHours` with `shifts` on each of `weekdays`. */
export function replaceShifts(
  weeklyHours: WorkingPeriod[],
  weekdays: number[],
  shifts: Shift[]
): WorkingPeriod[] {
  return WEEKDAYS.flatMap((weekday) => {
    const dayShifts = weekdays.includes(weekday)
      ? sortShifts(shifts)
      : listShifts(weeklyHours, weekday)
    return dayShifts.map(({ start, end }) => ({ weekday, start, end }))
  })
}

/** Returns a shift that starts after a break, or null when the day has no room for one. */
export function suggestNextShift(shifts: Shift[]): Shift | null {
  const startMin =
    Math.max(0, ...shifts.map(({ end }) => toMinuteOfDay(end))) + BREAK_MIN
  if (shifts.length >= MAX_SHIFTS_PER_DAY || startMin >= LATEST_END_MIN) {
    return null
  }
  return {
    start: toClockTime(startMin),
    end: toClockTime(Math.min(startMin + ADDED_SHIFT_MIN, LATEST_END_MIN)),
  }
}

export function findShiftError(
  shifts: Shift[]
): "endBeforeStart" | "overlap" | null {
  const periods = replaceShifts([], [1], shifts)
  if (
    periods.some((period) => !workingPeriodSchema.safeParse(period).success)
  ) {
    return "endBeforeStart"
  }
  const hasOverlap = periods.some(
    ({ end }, index) => end > (periods[index + 1]?.start ?? end)
  )
  return hasOverlap ? "overlap" : null
}
