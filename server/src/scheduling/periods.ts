import { addMinutes } from "date-fns/addMinutes"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { startOfMinute } from "date-fns/startOfMinute"
import type { UserContext } from "../context"
import { formatFirmTime, parseFirmTime } from "../firm/firmTime"
import { ApiError } from "../http/ApiError"

/** A half-open period between two ISO 8601 instants. */
export interface Period {
  start: string
  end: string
}

export interface TechnicianPeriod extends Period {
  technicianId: string
}

export function createPeriod(start: Date, durationMin: number): Period {
  return {
    start: start.toISOString(),
    end: addMinutes(start, durationMin).toISOString(),
  }
}

export function getDurationMin({ start, end }: Period): number {
  return differenceInMinutes(end, start)
}

/** Returns `period` with its `start` and `end` in the offset of `timeZone`. */
export function formatPeriod<Row extends Period>(
  period: Row,
  timeZone: string
): Row {
  return {
    ...period,
    start: formatFirmTime(period.start, timeZone),
    end: formatFirmTime(period.end, timeZone),
  }
}

/** Parses the start of a slot or visit. A past time is refused unless it is `currentStart`. */
export function parseStart(
  { firm, now }: UserContext,
  input: string,
  currentStart?: string
): Date {
  if (input === "now") return startOfMinute(now)

  const start = parseFirmTime(input, firm.timeZone)
  const isUnchanged =
    currentStart !== undefined && Date.parse(currentStart) === start.getTime()
  if (start < now && !isUnchanged) {
    throw new ApiError("start_in_past", `start ${input} is in the past`)
  }
  return start
}
