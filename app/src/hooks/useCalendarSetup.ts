import { selectReminderCalendar } from "services/reminders/reminderStatus"
import { useAsyncAction } from "./useAsyncAction"
import { useDisclosure } from "./useDisclosure"
import { useEngine } from "./useEngine"
import { useToast } from "./useToast"

/** Runs `enableReminders`, then opens `picker` if the user still has to choose a calendar. */
export function useCalendarSetup(enableReminders: () => Promise<void>) {
  const { store } = useEngine()
  const { showError } = useToast()
  const picker = useDisclosure()
  const { runAction, isBusy } = useAsyncAction(async () => {
    await enableReminders().catch(showError)
    const state = store.getState()
    if (state.reminders.calendars && !selectReminderCalendar(state)) {
      picker.open()
    }
  })
  return { runAction, isBusy, picker }
}
