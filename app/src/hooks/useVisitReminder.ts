import type { Appointment } from "@fusewell/contract"
import { selectEventCalendar } from "services/reminders/reminderStatus"
import { isReminderEnabled } from "services/reminders/reminderStorage"
import { useAppSelector } from "./useAppStore"
import { useEngine } from "./useEngine"

/** `isEnabled` is the user's choice. `calendar` is set once it holds the event. */
export function useVisitReminder(appointment: Appointment) {
  const { reminders } = useEngine()
  const { id } = appointment
  return {
    isEnabled: useAppSelector((state) =>
      isReminderEnabled(state.reminders.settings, id)
    ),
    calendar: useAppSelector((state) => selectEventCalendar(state, id)),
    addReminder: () => reminders.addReminder(appointment),
    removeReminder: () => reminders.removeReminder(id),
  }
}
