import { Platform } from "react-native"
import CalendarEvents, {
  type CalendarEventReadable,
  type CalendarEventWritable,
} from "react-native-calendar-events"
import type {
  CalendarEvent,
  CalendarEventDraft,
  CalendarInfo,
  DeviceCalendar,
} from "services/ports/DeviceCalendar"

const NOTES_FIELD = Platform.OS === "ios" ? "notes" : "description"

/** iOS takes an alarm as an offset from the start, Android as minutes before it. */
const ALARM_SIGN = Platform.OS === "ios" ? -1 : 1

/** The library parses only this format: UTC, with milliseconds. */
function toNativeDate(instant: string) {
  return new Date(instant).toISOString()
}

function toNativeEvent(draft: CalendarEventDraft): CalendarEventWritable {
  return {
    calendarId: draft.calendarId,
    startDate: toNativeDate(draft.start),
    endDate: toNativeDate(draft.end),
    [NOTES_FIELD]: draft.notes,
    alarms: [{ date: ALARM_SIGN * draft.alarmMinutesBefore }],
  }
}

function fromNativeEvent(event: CalendarEventReadable): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendar?.id ?? "",
    // Android reports null for an empty title or description.
    title: event.title ?? "",
    notes: event[NOTES_FIELD] ?? "",
    start: event.startDate,
    // Android reports "" as the end of a recurring event.
    end: event.endDate || event.startDate,
  }
}

async function listWritableCalendars(): Promise<CalendarInfo[]> {
  const calendars = await CalendarEvents.findCalendars()
  return calendars
    .filter((calendar) => calendar.allowsModifications)
    .map(({ id, title, source, color, isPrimary = false }) => ({
      id,
      title,
      source,
      color,
      isPrimary,
    }))
}

async function findEvent(eventId: string) {
  const event = await CalendarEvents.findEventById(eventId)
  return event ? fromNativeEvent(event) : null
}

export const deviceCalendar: DeviceCalendar = {
  listWritableCalendars,
  findEvent,

  async listEvents(calendarId, start, end) {
    const events = await CalendarEvents.fetchAllEvents(
      toNativeDate(start),
      toNativeDate(end),
      [calendarId]
    )
    // On iOS an unknown calendarId leaves the query without a calendar filter.
    return events
      .map(fromNativeEvent)
      .filter((event) => event.calendarId === calendarId)
  },

  async createEvent(draft) {
    // The library writes to another calendar when calendarId is unknown.
    const calendars = await listWritableCalendars()
    if (!calendars.some((calendar) => calendar.id === draft.calendarId)) {
      throw new Error(`No writable calendar has id "${draft.calendarId}".`)
    }
    return CalendarEvents.saveEvent(draft.title, toNativeEvent(draft))
  },

  async updateEvent(eventId, draft) {
    // The library can report success for a missing event, and ignores calendarId on update.
    const event = await findEvent(eventId)
    if (event?.calendarId !== draft.calendarId) {
      throw new Error(
        `Calendar "${draft.calendarId}" has no event with id "${eventId}".`
      )
    }
    await CalendarEvents.saveEvent(draft.title, {
      ...toNativeEvent(draft),
      id: eventId,
    })
  },

  async removeEvent(eventId) {
    // The library's result does not distinguish a missing event from a failure.
    if (!(await findEvent(eventId))) return
    await CalendarEvents.removeEvent(eventId)
    if (await findEvent(eventId)) {
      throw new Error(`The event with id "${eventId}" was not removed.`)
    }
  },
}
