import {
  addDays,
  foldSearchText,
  getIsoWeekday,
  type StaffMember,
} from "@fusewell/contract"
import { millisecondsInMinute } from "date-fns/constants"
import { convertWallTime, formatFirmDate } from "../../firm/firmTime"
import type { Period, TechnicianPeriod } from "../periods"
import type { BookedVisit, RequestNeeds } from "./queries"

const HORIZON_DAYS = 28
const MAX_DAYS_PER_WINDOW = 7

export type Technician = Pick<
  StaffMember,
  "id" | "fullName" | "trades" | "weeklyHours"
>

export interface SuggestionInput {
  now: Date
  timeZone: string
  durationMin: number
  request: RequestNeeds
  technicians: Technician[]
  /** The confirmed visits of other requests. */
  visits: BookedVisit[]
  timeOff: TechnicianPeriod[]
  /** The slots of other requests' open offers. */
  offeredSlots: TechnicianPeriod[]
}

export interface StartRules {
  /** The least notice that a visit needs. */
  leadMin: number
  /** The distance between possible starts. */
  stepMin: number
  /** The least gap before and after another visit. */
  travelMin: number
}

export interface Interval {
  startMs: number
  endMs: number
}

/** A time at which a technician is free and at work. */
export interface Candidate extends Interval {
  technician: Technician
  date: string
  /** Minutes since the start of `date`. */
  minuteOfDay: number
  /** The technician's visits on `date`. */
  visitCount: number
  isPreferred: boolean
  isSameTown: boolean
  isOfferedElsewhere: boolean
}

interface Day extends Interval {
  date: string
}

export function haveOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs
}

function padInterval(
  { startMs, endMs }: Interval,
  paddingMin: number
): Interval {
  const paddingMs = paddingMin * millisecondsInMinute
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs }
}

function parsePeriod<Row extends Period>(period: Row): Row & Interval {
  return {
    ...period,
    startMs: Date.parse(period.start),
    endMs: Date.parse(period.end),
  }
}

function listDatesFrom(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index)
  )
}

/** Lists the next four weeks and the days of the preferred windows, in order. */
export function listSearchDays(
  preferredWindows: Period[],
  now: Date,
  timeZone: string
): Day[] {
  const today = formatFirmDate(now, timeZone)
  const preferredDates = preferredWindows.flatMap(({ start, end }) => {
    const lastDate = formatFirmDate(end, timeZone)
    return listDatesFrom(
      formatFirmDate(start, timeZone),
      MAX_DAYS_PER_WINDOW
    ).filter((date) => today <= date && date <= lastDate)
  })
  const dates = new Set([
    ...listDatesFrom(today, HORIZON_DAYS),
    ...preferredDates,
  ])
  return [...dates].sort().map((date) => ({
    date,
    startMs: convertWallTime(`${date}T00:00`, timeZone).getTime(),
    endMs: convertWallTime(`${date}T24:00`, timeZone).getTime(),
  }))
}

/** Lists every visit-long interval inside the technician's working hours on `date`. */
function listWorkingIntervals(
  { now, timeZone, durationMin }: SuggestionInput,
  { leadMin, stepMin }: StartRules,
  technician: Technician,
  date: string
): Interval[] {
  const durationMs = durationMin * millisecondsInMinute
  const earliestStartMs = now.getTime() + leadMin * millisecondsInMinute
  const weekday = getIsoWeekday(date)
  const intervals: Interval[] = []

  for (const hours of technician.weeklyHours) {
    if (hours.weekday !== weekday) continue
    const workStartMs = convertWallTime(
      `${date}T${hours.start}`,
      timeZone
    ).getTime()
    const workEndMs = convertWallTime(
      `${date}T${hours.end}`,
      timeZone
    ).getTime()
    for (
      let startMs = workStartMs;
      startMs + durationMs <= workEndMs;
      startMs += stepMin * millisecondsInMinute
    ) {
      if (startMs >= earliestStartMs) {
        intervals.push({ startMs, endMs: startMs + durationMs })
      }
    }
  }
  return intervals
}

export function listCandidates(
  input: SuggestionInput,
  rules: StartRules,
  technician: Technician,
  days: Day[]
): Candidate[] {
  function listOwnIntervals<Row extends TechnicianPeriod>(periods: Row[]) {
    return periods
      .filter(({ technicianId }) => technicianId === technician.id)
      .map(parsePeriod)
  }
  const { request } = input
  const town = foldSearchText(request.city ?? "")
  const windows = request.preferredWindows.map(parsePeriod)
  const visits = listOwnIntervals(input.visits)
  const offers = listOwnIntervals(input.offeredSlots)
  const exclusions = [
    ...listOwnIntervals(input.timeOff),
    ...request.declinedPeriods.map(parsePeriod),
  ]

  return days.flatMap((day) => {
    const dayVisits = visits.filter((visit) => haveOverlap(visit, day))
    const dayOffers = offers.filter((offer) => haveOverlap(offer, day))
    const conflicts = [
      ...dayVisits.map((visit) => padInterval(visit, rules.travelMin)),
      ...exclusions,
    ]
    const isSameTown = dayVisits.some(
      ({ city }) => city !== null && foldSearchText(city) === town
    )

    return listWorkingIntervals(input, rules, technician, day.date)
      .filter(
        (interval) =>
          !conflicts.some((conflict) => haveOverlap(conflict, interval))
      )
      .map(({ startMs, endMs }) => ({
        startMs,
        endMs,
        technician,
        date: day.date,
        minuteOfDay: (startMs - day.startMs) / millisecondsInMinute,
        visitCount: dayVisits.length,
        isPreferred: windows.some(
          (window) => window.startMs <= startMs && startMs < window.endMs
        ),
        isSameTown,
        isOfferedElsewhere: dayOffers.some((offer) =>
          haveOverlap(offer, { startMs, endMs })
        ),
      }))
  })
}
