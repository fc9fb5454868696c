import type { Appointment } from "@fusewell/contract"
import type {
  CalendarEvent,
  CalendarEventFields,
} from "services/ports/DeviceCalendar"
import { isUpcomingVisit } from "utils/scheduling"
import { matchEvents, type ClaimEvent, type Match } from "./matchEvents"
import {
  buildEventContent,
  getFingerprint,
  type EventContent,
  type ReminderAccount,
} from "./reminderEvent"
import {
  isReminderEnabled,
  type LocalReminder,
  type ReminderSettings,
} from "./reminderStorage"

/** Null is an appointment that the server does not have. An absent id is unknown. */
export type KnownAppointments = ReadonlyMap<string, Appointment | null>

export interface PlanInput {
  appointments: KnownAppointments
  reminders: LocalReminder[]
  /** What the writable calendars hold at the ids and times of `reminders` and `appointments`. */
  events: CalendarEvent[]
  /** The writable calendars, or null without access. */
  calendarIds: string[] | null
  settings: ReminderSettings
  /** Null while signed out. */
  account: ReminderAccount | null
  nowMs: number
}

type LinkedReminder = LocalReminder & { eventId: string }

/** `create`, `move` and `delete` change the calendar. The others change only storage. */
export type Step =
  | { kind: "create"; reminder: LocalReminder; event: CalendarEventFields }
  | { kind: "move"; reminder: LinkedReminder; event: CalendarEventFields }
  | { kind: "delete"; reminder: LinkedReminder }
  | { kind: "saveRecord" | "removeRecord"; reminder: LocalReminder }
  | { kind: "saveChoice"; appointmentId: string; isEnabled: boolean | null }

interface Target {
  appointmentId: string
  calendarId: string
  content: EventContent
  isDone: boolean
}

/** A finished visit's reminder needs no calendar read, so a long history does not slow a sync. */
export function isArchived(
  reminder: LocalReminder,
  settings: ReminderSettings
): boolean {
  return (
    reminder.isDone &&
    !reminder.isRemoving &&
    reminder.eventId !== null &&
    reminder.calendarId === settings.calendarId &&
    isReminderEnabled(settings, reminder.appointmentId)
  )
}

/** A past visit keeps its event, but gets no new one. */
function belongsInCalendar(
  appointment: Appointment | null,
  hasEvent: boolean,
  { account, nowMs }: PlanInput
): boolean {
  if (!appointment || appointment.status === "cancelled") return false
  const user = account?.user
  if (user?.role === "staff" && user.id !== appointment.technicianId) {
    return false
  }
  if (isUpcomingVisit(appointment, nowMs)) return true
  return hasEvent && Date.parse(appointment.start) <= nowMs
}

function isReadable(reminder: LocalReminder, input: PlanInput): boolean {
  return input.calendarIds?.includes(reminder.calendarId) ?? false
}

function wasDeletedByUser({ reminder, event }: Match, input: PlanInput) {
  const wasWritten = reminder.eventId !== null && !reminder.isRemoving
  return wasWritten && !event && isReadable(reminder, input)
}

function planRemovals(matches: Match[], input: PlanInput): Step[] {
  return matches.flatMap(({ reminder, event }): Step[] => {
    if (event) {
      return [{ kind: "delete", reminder: { ...reminder, eventId: event.id } }]
    }

    // A missing calendar can return with its events, so the record stays until the visit's end.
    const isExpired =
      input.calendarIds !== null && Date.parse(reminder.end) <= input.nowMs
    if (isReadable(reminder, input) || isExpired) {
      return [{ kind: "removeRecord", reminder }]
    }
    if (reminder.isRemoving) return []
    return [{ kind: "saveRecord", reminder: { ...reminder, isRemoving: true } }]
  })
}

function planWrite(
  { content: { title, notes, start, end }, ...target }: Target,
  match: Match | undefined,
  claimEvent: ClaimEvent
): Step[] {
  const fields = { calendarId: target.calendarId, title, notes, start, end }
  const fingerprint = getFingerprint(fields)
  const intent = { ...target, start, end, fingerprint, isRemoving: false }

  // An identical event is from an earlier install, or another phone on the same calendar.
  const event = match?.event ?? claimEvent(intent)
  if (!event) {
    const reminder = { ...intent, eventId: null }
    return [{ kind: "create", reminder, event: fields }]
  }

  const reminder = { ...intent, eventId: event.id }
  const stored = match?.event && match.reminder
  if (!stored) return [{ kind: "saveRecord", reminder }]

  // The stored fingerprint is compared, so notes that the user added stay until the visit changes.
  const isOutdated =
    stored.fingerprint !== fingerprint ||
    Date.parse(event.start) !== Date.parse(start) ||
    Date.parse(event.end) !== Date.parse(end)
  if (isOutdated) {
    const movedEvent = { ...fields, calendarId: event.calendarId }
    // Until the move is known to have happened, only the id identifies the event.
    const moveIntent = { ...stored, eventId: event.id, fingerprint: null }
    return [
      { kind: "saveRecord", reminder: moveIntent },
      { kind: "move", reminder, event: movedEvent },
    ]
  }

  const isStored =
    stored.eventId === event.id &&
    stored.isDone === target.isDone &&
    !stored.isRemoving
  return isStored ? [] : [{ kind: "saveRecord", reminder }]
}

function planAppointment(
  appointmentId: string,
  matches: Match[],
  claimEvent: ClaimEvent,
  input: PlanInput
): Step[] {
  const { settings, account, calendarIds } = input
  const appointment = input.appointments.get(appointmentId)
  const current = matches.find(
    ({ reminder, event }) => event && !reminder.isRemoving
  )

  function planRelease(isEnabled: false | null): Step[] {
    const removals = planRemovals(matches, input)
    if ((settings.choices[appointmentId] ?? null) === isEnabled) return removals
    return [{ kind: "saveChoice", appointmentId, isEnabled }, ...removals]
  }

  function planRemovalsExcept(kept: Match | undefined): Step[] {
    const others = matches.filter((match) => match !== kept)
    return planRemovals(others, input)
  }

  const archived = matches.find(({ reminder }) =>
    isArchived(reminder, settings)
  )
  if (archived) return planRemovalsExcept(archived)
  if (
    appointment !== undefined &&
    !belongsInCalendar(appointment, current !== undefined, input)
  ) {
    return planRelease(null)
  }
  if (!isReminderEnabled(settings, appointmentId)) {
    return planRemovals(matches, input)
  }
  if (!current && matches.some((match) => wasDeletedByUser(match, input))) {
    return planRelease(false)
  }

  const content =
    appointment && account
      ? buildEventContent(appointment, account)
      : current?.event
  const calendarId =
    calendarIds?.find((id) => id === settings.calendarId) ??
    current?.reminder.calendarId
  if (!content || !calendarId) {
    const pending = matches.filter(({ reminder }) => reminder.isRemoving)
    return planRemovals(pending, input)
  }

  const isDone =
    appointment?.status === "done" || current?.reminder.isDone === true
  const match = matches.find(
    ({ reminder }) => reminder.calendarId === calendarId
  )
  if (!appointment && match === current) return planRemovalsExcept(match)
  const target = { appointmentId, calendarId, content, isDone }
  return [...planWrite(target, match, claimEvent), ...planRemovalsExcept(match)]
}

/**
 * Compares appointments, reminders and device events. Returns one list of steps
 * for each appointment that needs any. A step may run only after those before
 * it in its list have succeeded.
 */
export function planReminders(input: PlanInput): Step[][] {
  const { matches, claimEvent } = matchEvents(input.reminders, input.events)
  const matchesById = new Map<string, Match[]>()
  for (const id of input.appointments.keys()) matchesById.set(id, [])
  for (const match of matches) {
    const id = match.reminder.appointmentId
    matchesById.set(id, [...(matchesById.get(id) ?? []), match])
  }
  return [...matchesById]
    .map(([id, group]) => planAppointment(id, group, claimEvent, input))
    .filter((steps) => steps.length > 0)
}
