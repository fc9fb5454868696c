import type {
  CalendarEvent,
  DeviceCalendar,
} from "services/ports/DeviceCalendar"
import { isArchived, type PlanInput } from "./planReminders"
import { REMINDER_TITLE } from "./reminderEvent"
import { isReminderEnabled, type LocalReminder } from "./reminderStorage"

/** Reads the events that `planReminders` needs, and no other part of the user's calendar. */
export async function readEvents(
  calendar: DeviceCalendar,
  { appointments, reminders, calendarIds, settings }: Omit<PlanInput, "events">
): Promise<CalendarEvent[]> {
  if (calendarIds === null) return []
  const writableIds = new Set(calendarIds)

  function listEvents(calendarId: string | null, start: string, end: string) {
    return calendarId !== null && writableIds.has(calendarId)
      ? calendar.listEvents(calendarId, start, end)
      : []
  }

  async function findCandidates(reminder: LocalReminder) {
    const { eventId, calendarId, start, end } = reminder
    const event = eventId === null ? null : await calendar.findEvent(eventId)
    return event?.title === REMINDER_TITLE
      ? [event]
      : listEvents(calendarId, start, end)
  }

  const events: CalendarEvent[] = []
  const writtenIds = new Set<string>()
  for (const reminder of reminders) {
    if (reminder.calendarId === settings.calendarId) {
      writtenIds.add(reminder.appointmentId)
    }
    if (!isArchived(reminder, settings)) {
      events.push(...(await findCandidates(reminder)))
    }
  }
  for (const [id, appointment] of appointments) {
    if (
      !appointment ||
      writtenIds.has(id) ||
      !isReminderEnabled(settings, id)
    ) {
      continue
    }
    const { start, end } = appointment
    events.push(...(await listEvents(settings.calendarId, start, end)))
  }
  return events.filter(({ calendarId }) => writableIds.has(calendarId))
}
