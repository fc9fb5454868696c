import type { EngineContext } from "services/engine/types"
import type { CalendarInfo } from "services/ports/DeviceCalendar"
import { remindersChanged } from "store/remindersSlice"
import { selectLanguage } from "store/selectors"
import { applyPlan, type PlanResult } from "./applyPlan"
import { planReminders, type KnownAppointments } from "./planReminders"
import { readEvents } from "./readEvents"
import type { ReminderAccount } from "./reminderEvent"
import type { ReminderStorage } from "./reminderStorage"

/** Returns undefined when the user has to choose: Android has a primary calendar for each account. */
function findDefaultCalendar(calendars: CalendarInfo[]) {
  const candidates =
    calendars.length > 1
      ? calendars.filter(({ isPrimary }) => isPrimary)
      : calendars
  return candidates.length === 1 ? candidates[0] : undefined
}

/** Returns a function that reads the calendar, plans, applies the plan and updates the store. */
export function createReconciler(
  { services, store }: EngineContext,
  storage: ReminderStorage
) {
  const { calendar, permissions, device } = services

  function getAccount(): ReminderAccount | null {
    const state = store.getState()
    const { user, firm } = state.session
    return (
      user && firm && { user, firm, language: selectLanguage(state, device) }
    )
  }

  /** Resolves with the ids of the writable calendars, or with null without access. */
  async function loadCalendars(): Promise<string[] | null> {
    const status = await permissions.checkPermission("calendar")
    const calendars =
      status === "granted" ? await calendar.listWritableCalendars() : null
    const { calendarId, wasAccessRequested } = storage.readSettings()
    const isDenied = status === "denied" || (!calendars && wasAccessRequested)

    if (calendars && calendarId === null && wasAccessRequested) {
      const defaultCalendar = findDefaultCalendar(calendars)
      storage.updateSettings({ calendarId: defaultCalendar?.id ?? null })
    }
    const settings = storage.readSettings()
    store.dispatch(remindersChanged({ calendars, isDenied, settings }))
    return calendars && calendars.map(({ id }) => id)
  }

  async function updateCalendar(appointments: KnownAppointments) {
    const input = {
      appointments,
      calendarIds: await loadCalendars(),
      reminders: storage.listReminders(),
      settings: storage.readSettings(),
      account: getAccount(),
      nowMs: Date.now(),
    }
    const events = await readEvents(calendar, input)
    return applyPlan(planReminders({ ...input, events }), calendar, storage)
  }

  return async function reconcileCalendar(
    appointments: KnownAppointments = new Map()
  ): Promise<PlanResult> {
    const result = await updateCalendar(appointments).catch(() => ({
      deletedCount: 0,
      hasFailed: true,
    }))
    store.dispatch(
      remindersChanged({
        items: storage.listReminders(),
        settings: storage.readSettings(),
        hasFailed: result.hasFailed,
      })
    )
    return result
  }
}
