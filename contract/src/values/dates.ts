const DAY_MS = 86_400_000

export function toUtcMidnightMs(date: string): number {
  return Date.parse(`${date.slice(0, 10)}T00:00:00Z`)
}

/** Adds `dayCount` days to the calendar date, such as `2027-03-29`, that `date` starts with. */
export function addDays(date: string, dayCount: number): string {
  const midnightMs = toUtcMidnightMs(date) + dayCount * DAY_MS
  return new Date(midnightMs).toISOString().slice(0, 10)
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (toUtcMidnightMs(endDate) - toUtcMidnightMs(startDate)) / DAY_MS
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(toUtcMidnightMs(date)).getUTCDay() || 7
}
