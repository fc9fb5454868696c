import { addDays } from "@fusewell/contract"
import { addSeconds } from "date-fns/addSeconds"
import { convertWallTime, formatFirmDate } from "../../firm/firmTime"

/** A further change within this delay replaces the notice, so a burst sends one. */
export const DEBOUNCE_DELAY_SEC = 30
export const UNREAD_REPLY_DELAY_MIN = 10
export const ESCALATION_DELAY_MIN = 5
/**
 * How long a customer's alarm covers their repeats. `otherwise` ends before the alarm
 * escalates, so that the escalation always finds a repeat that raised no alarm.
 */
export const ALARM_COVERAGE_MIN = {
  whileUnseen: 60,
  otherwise: ESCALATION_DELAY_MIN - 1,
}
/** Longer than a send takes. A killed worker's notice is due again afterwards. */
export const LEASE_DURATION_SEC = 60
export const RETRY_PERIOD_HOURS = 24

const FIRST_RETRY_DELAY_SEC = 15
const MAX_RETRY_DELAY_SEC = { timeCritical: 60, routine: 240 }
const DAYTIME = { start: "08:00", end: "21:00" }
const REMINDER_CLOCK_TIME = "16:00"

/** Returns the end of the quiet hours that contain `now`, or undefined in the daytime. */
export function getQuietHoursEnd(
  now: Date,
  timeZone: string
): Date | undefined {
  const today = formatFirmDate(now, timeZone)
  const dayStart = convertWallTime(`${today}T${DAYTIME.start}`, timeZone)
  if (now < dayStart) return dayStart
  if (now < convertWallTime(`${today}T${DAYTIME.end}`, timeZone)) {
    return undefined
  }
  return convertWallTime(`${addDays(today, 1)}T${DAYTIME.start}`, timeZone)
}

export function getReminderTime(visitStart: string, timeZone: string): Date {
  const dayBefore = addDays(formatFirmDate(visitStart, timeZone), -1)
  return convertWallTime(`${dayBefore}T${REMINDER_CLOCK_TIME}`, timeZone)
}

export function getRetryTime(
  now: Date,
  earlierFailureCount: number,
  isTimeCritical: boolean
): Date {
  const maxDelaySec =
    MAX_RETRY_DELAY_SEC[isTimeCritical ? "timeCritical" : "routine"]
  const delaySec = FIRST_RETRY_DELAY_SEC * 2 ** earlierFailureCount
  return addSeconds(now, Math.min(delaySec, maxDelaySec))
}
