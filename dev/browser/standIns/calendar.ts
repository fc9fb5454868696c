import type {
  CalendarEvent,
  DeviceCalendar,
} from "services/ports/DeviceCalendar"
import type { Device } from "../device/device"

export function createCalendar(device: Device): DeviceCalendar {
  const { calendars, events } = device

  function assertAccess() {
    const status = device.getPermission("calendar")
    if (status !== "granted") {
      throw new Error(`The calendar permission is ${status}`)
    }
  }

  function readWritableCalendars() {
    assertAccess()
    return calendars
      .get()
      .flatMap(({ isWritable, ...calendar }) => (isWritable ? [calendar] : []))
  }

  function assertWritable(calendarId: string) {
    if (!readWritableCalendars().some(({ id }) => id === calendarId)) {
      throw new Error(`No writable calendar has id ${calendarId}`)
    }
  }

  function readEvents(): CalendarEvent[] {
    assertAccess()
    return events.get().map(({ alarmMinutesBefore, ...event }) => event)
  }

  return {
    listWritableCalendars: async () => readWritableCalendars(),
    findEvent: async (eventId) =>
      readEvents().find(({ id }) => id === eventId) ?? null,
    listEvents: async (calendarId, start, end) =>
      readEvents().filter(
        (event) =>
          event.calendarId === calendarId &&
          Date.parse(event.start) < Date.parse(end) &&
          Date.parse(event.end) > Date.parse(start)
      ),
    async createEvent(draft) {
      assertWritable(draft.calendarId)
      const id = crypto.randomUUID()
      events.set([...events.get(), { ...draft, id }])
      return id
    },
    async updateEvent(eventId, draft) {
      assertWritable(draft.calendarId)
      const index = events.get().findIndex(({ id }) => id === eventId)
      if (index === -1) throw new Error(`No event has id ${eventId}`)
      events.set(events.get().with(index, { ...draft, id: eventId }))
    },
    async removeEvent(eventId) {
      assertAccess()
      device.removeEvent(eventId)
    },
  }
}
