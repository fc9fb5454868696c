import { millisecondsInDay } from "date-fns/constants"

/** Adds `dayCount` days to a calendar date such as `2027-03-29`. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10)
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7
}
