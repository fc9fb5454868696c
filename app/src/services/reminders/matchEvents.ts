import type { CalendarEvent } from "services/ports/DeviceCalendar"
import { getFingerprint, REMINDER_TITLE } from "./reminderEvent"
import type { LocalReminder } from "./reminderStorage"

export interface Match {
  reminder: LocalReminder
  event: CalendarEvent | undefined
}

export type ClaimEvent = (
  reminder: Pick<LocalReminder, "calendarId" | "fingerprint">
) => CalendarEvent | undefined

/**
 * Pairs each reminder with its event: by id, or else by fingerprint, since a
 * crash can lose an id and a calendar's full resync can change it.
 * `claimEvent` hands out each of the unpaired events at most once.
 */
export function matchEvents(
  reminders: LocalReminder[],
  events: CalendarEvent[]
): { matches: Match[]; claimEvent: ClaimEvent } {
  const unclaimedEvents = new Map(
    events
      .filter(({ title }) => title === REMINDER_TITLE)
      .map((event) => [event.id, event])
  )

  function claimEventById(eventId: string | null | undefined) {
    const event = eventId ? unclaimedEvents.get(eventId) : undefined
    if (event) unclaimedEvents.delete(event.id)
    return event
  }

  const claimEvent: ClaimEvent = ({ calendarId, fingerprint }) =>
    claimEventById(
      [...unclaimedEvents.values()].find(
        (event) =>
          event.calendarId === calendarId &&
          getFingerprint(event) === fingerprint
      )?.id
    )

  const matches = reminders
    .map((reminder) => ({ reminder, event: claimEventById(reminder.eventId) }))
    .map(({ reminder, event }) => ({
      reminder,
      event: event ?? claimEvent(reminder),
    }))
  return { matches, claimEvent }
}
