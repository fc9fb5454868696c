import {
  countDaysBetween,
  getIsoWeekday,
  getTrade,
  type Appointment,
  type Area,
  type RouteResponse,
  type StaffMember,
  type TimeOff,
  type Trade,
} from "@fusewell/contract"
import { getFirstName } from "./names"
import {
  findOverlapping,
  getClockTime,
  toClockTime,
  toMinuteOfDay,
} from "./wallTime"

const MINUTES_PER_DAY = 24 * 60
const DEFAULT_VISIBLE_SPAN: Span = { startMin: 8 * 60, endMin: 18 * 60 }

export type Agenda = RouteResponse<"getAgenda">
export type Availability =
  "free" | "otherTrade" | "offDuty" | "busy" | "timeOff"

/** A half-open range of minutes since the start of a day. */
export interface Span {
  startMin: number
  endMin: number
}

export interface VisitSpan extends Span {
  appointment: Appointment
}

/** A time that staff are considering for a request. */
export interface PlannedVisit extends Span {
  requestId: string
  area: Area
}

export interface TechnicianDay {
  technicianId: string
  fullName: string
  /** The first name, unless a colleague shares it. */
  shortName: string
  trades: Trade[]
  shifts: Span[]
  visits: VisitSpan[]
  timeOff: Span[]
}

export function haveOverlap(first: Span, second: Span): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin
}

export function isWholeDay({ startMin, endMin }: Span): boolean {
  return endMin - startMin === MINUTES_PER_DAY
}

export function formatSpan({ startMin, endMin }: Span): string {
  return `${toClockTime(startMin)} – ${toClockTime(endMin)}`
}

export function sortSpans<Item extends Span>(spans: Item[]): Item[] {
  return [...spans].sort((first, second) => first.startMin - second.startMin)
}

export function createSpan(start: string, durationMin: number): Span {
  const startMin = toMinuteOfDay(getClockTime(start))
  return { startMin, endMin: startMin + durationMin }
}

function getMinuteWithin(date: string, time: string): number {
  const dayOffset = countDaysBetween(date, time)
  if (dayOffset === 0) return toMinuteOfDay(getClockTime(time))
  return dayOffset < 0 ? 0 : MINUTES_PER_DAY
}

function clipToDate({ start, end }: Appointment | TimeOff, date: string): Span {
  return {
    startMin: getMinuteWithin(date, start),
    endMin: getMinuteWithin(date, end),
  }
}

function hasDuration({ startMin, endMin }: Span): boolean {
  return startMin < endMin
}

/** Returns the parts of one technician's visits and time off that fall on `date`. */
export function getDayEntries(
  agenda: Agenda,
  technicianId: string,
  date: string
): Pick<TechnicianDay, "visits" | "timeOff"> {
  return {
    visits: agenda.appointments
      .filter((appointment) => appointment.technicianId === technicianId)
      .map((appointment) => ({ ...clipToDate(appointment, date), appointment }))
      .filter(hasDuration),
    timeOff: agenda.timeOff
      .filter((period) => period.technicianId === technicianId)
      .map((period) => clipToDate(period, date))
      .filter(hasDuration),
  }
}

/** Lists everyone who has a trade or a visit on `date`, former staff included. */
export function listTechnicianDays(
  agenda: Agenda,
  team: StaffMember[],
  date: string
): TechnicianDay[] {
  const namesById = new Map(
    team
      .filter(({ trades }) => trades.length > 0)
      .map(({ id, fullName }) => [id, fullName])
  )
  for (const appointment of agenda.appointments) {
    if (hasDuration(clipToDate(appointment, date))) {
      namesById.set(appointment.technicianId, appointment.technicianName)
    }
  }
  const firstNames = [...namesById.values()].map(getFirstName)

  return [...namesById].map(([technicianId, fullName]) => {
    const firstName = getFirstName(fullName)
    const isFirstNameShared =
      firstNames.filter((name) => name === firstName).length > 1
    const { trades = [], weeklyHours = [] } =
      team.find(({ id }) => id === technicianId) ?? {}
    return {
      technicianId,
      fullName,
      shortName: isFirstNameShared ? fullName : firstName,
      trades,
      shifts: weeklyHours
        .filter(({ weekday }) => weekday === getIsoWeekday(date))
        .map(({ start, end }) => ({
          startMin: toMinuteOfDay(start),
          endMin: toMinuteOfDay(end),
        })),
      ...getDayEntries(agenda, technicianId, date),
    }
  })
}

/** The visit of `requestId` blocks nothing, because a new time replaces it. */
export function listBlockingVisits(
  { visits }: TechnicianDay,
  requestId: string
): VisitSpan[] {
  return visits.filter(
    ({ appointment }) =>
      appointment.status === "confirmed" && appointment.requestId !== requestId
  )
}

export function hasTrade({ trades }: TechnicianDay, area: Area): boolean {
  return trades.includes(getTrade(area))
}

export function getAvailability(
  day: TechnicianDay,
  plan: PlannedVisit
): Availability {
  if (day.timeOff.some((period) => haveOverlap(period, plan))) return "timeOff"
  const visits = listBlockingVisits(day, plan.requestId)
  if (visits.some((visit) => haveOverlap(visit, plan))) return "busy"
  const isOnDuty = day.shifts.some(
    ({ startMin, endMin }) => startMin <= plan.startMin && plan.endMin <= endMin
  )
  if (!isOnDuty) return "offDuty"
  return hasTrade(day, plan.area) ? "free" : "otherTrade"
}

/** Staff may book outside working hours and trades, as for an emergency. */
export function isBookable(availability: Availability): boolean {
  return availability !== "busy" && availability !== "timeOff"
}

export function hasTimeOffConflict(
  appointment: Appointment,
  timeOff: TimeOff[]
): boolean {
  return (
    appointment.status === "confirmed" &&
    findOverlapping(timeOff, appointment).some(
      ({ technicianId }) => technicianId === appointment.technicianId
    )
  )
}

/** Returns the whole hours that hold the working day and all of `spans`. */
export function getVisibleSpan(spans: Span[]): Span {
  const allSpans = [DEFAULT_VISIBLE_SPAN, ...spans]
  const earliestMin = Math.min(...allSpans.map(({ startMin }) => startMin))
  const latestMin = Math.max(...allSpans.map(({ endMin }) => endMin))
  return {
    startMin: Math.floor(earliestMin / 60) * 60,
    endMin: Math.min(Math.ceil(latestMin / 60) * 60, MINUTES_PER_DAY),
  }
}
