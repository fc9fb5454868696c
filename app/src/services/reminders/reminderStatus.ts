import type { CalendarInfo } from "services/ports/DeviceCalendar"
import type { RootState } from "store/types"
import type { LocalReminder } from "./reminderStorage"

/** What keeps the calendar from following the appointments. */
export type ReminderIssue =
  "accessDenied" | "calendarUnchosen" | "calendarMissing" | "writeFailed"

export function isLeftover(reminder: LocalReminder, nowMs: number): boolean {
  const { isDone, isRemoving, end } = reminder
  return isDone || isRemoving || Date.parse(end) <= nowMs
}

/** Leaves out the reminders whose calendar is missing, since they have no event to remove. */
export function selectLeftoverCount(
  { reminders: { items, calendars } }: RootState,
  nowMs: number
): number {
  return items
    .filter((reminder) => isLeftover(reminder, nowMs))
    .filter(({ calendarId }) => calendars?.some(({ id }) => id === calendarId))
    .length
}

export function selectReminderCalendar({
  reminders: { calendars, settings },
}: RootState): CalendarInfo | undefined {
  return calendars?.find(({ id }) => id === settings.calendarId)
}

/** Returns the chosen calendar once it holds the appointment's event. */
export function selectEventCalendar(
  state: RootState,
  appointmentId: string
): CalendarInfo | undefined {
  const calendar = selectReminderCalendar(state)
  const reminder = state.reminders.items.find(
    (item) =>
      item.appointmentId === appointmentId && item.calendarId === calendar?.id
  )
  return reminder?.eventId && !reminder.isRemoving ? calendar : undefined
}

export function selectReminderIssue(state: RootState): ReminderIssue | null {
  const { isDenied, calendars, settings, hasFailed } = state.reminders
  if (isDenied) return "accessDenied"
  if (calendars && !selectReminderCalendar(state)) {
    return settings.calendarId === null ? "calendarUnchosen" : "calendarMissing"
  }
  return hasFailed ? "writeFailed" : null
}

/** True while an event still has to follow its visit, or is waiting to be removed. */
export function selectHasActiveReminders({
  reminders: { items, calendars, settings },
}: RootState): boolean {
  const doneIds = new Set(
    items.filter(({ isDone }) => isDone).map((item) => item.appointmentId)
  )
  const hasPendingRemoval = items.some(
    ({ isRemoving, calendarId }) =>
      isRemoving && (calendars?.some(({ id }) => id === calendarId) ?? true)
  )
  return (
    settings.isAutomatic ||
    (hasPendingRemoval && settings.wasAccessRequested) ||
    Object.entries(settings.choices).some(
      ([id, isEnabled]) => isEnabled && !doneIds.has(id)
    )
  )
}
