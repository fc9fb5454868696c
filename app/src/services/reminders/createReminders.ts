import type { Appointment } from "@fusewell/contract"
import type { EngineContext } from "services/engine/types"
import type { RootState } from "store/types"
import type { PlanResult } from "./applyPlan"
import { createReconciler } from "./createReconciler"
import { fetchAppointments } from "./fetchAppointments"
import type { KnownAppointments } from "./planReminders"
import { isLeftover } from "./reminderStatus"
import { createReminderStorage } from "./reminderStorage"

/** Returns a function that runs its tasks one at a time, in order. */
function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve()
  return function enqueueTask<Result>(task: () => Promise<Result>) {
    const result = lastTask.then(task, task)
    lastTask = result
    return result
  }
}

/** Detects the changes that no engine trigger follows. */
function needsSync(state: RootState, previousState: RootState): boolean {
  // The notes depend on the session's firm and language.
  if (state.session !== previousState.session) return true
  // Without a socket, the user's own booking or cancellation causes no change event.
  return (
    !state.device.isConnected &&
    state.api.mutations !== previousState.api.mutations
  )
}

/** Keeps the device calendar in step with the appointments. A calendar failure is reported in the store. */
export function createReminders(context: EngineContext) {
  const { services, store, http } = context
  const storage = createReminderStorage(services.storage)
  const reconcileCalendar = createReconciler(context, storage)
  // Two queues, so that a tap waits for the calendar but never for a sync's fetch.
  const enqueueSync = createTaskQueue()
  const enqueueCalendarTask = createTaskQueue()
  let waitingSync: Promise<PlanResult> | undefined
  let unsubscribeFromStore: (() => void) | undefined

  /** Runs `changeStorage` between two plans, then updates the calendar to match. */
  function applyChange(
    changeStorage: () => void,
    appointments?: KnownAppointments
  ): Promise<PlanResult> {
    return enqueueCalendarTask(() => {
      changeStorage()
      return reconcileCalendar(appointments)
    })
  }

  function fetchTrackedAppointments(): Promise<KnownAppointments> {
    const { choices, isAutomatic } = storage.readSettings()
    const ids = new Set(Object.keys(choices))
    for (const reminder of storage.listReminders()) {
      if (reminder.isDone) ids.delete(reminder.appointmentId)
      else if (!reminder.isRemoving) ids.add(reminder.appointmentId)
    }
    const { user } = store.getState().session
    return fetchAppointments(http, [...ids], isAutomatic ? user?.id : undefined)
  }

  /** Calls made while a sync runs share the one sync that follows it. */
  function sync(): Promise<PlanResult> {
    waitingSync ??= enqueueSync(async () => {
      waitingSync = undefined
      const appointments = await fetchTrackedAppointments().catch(
        () => undefined
      )
      return enqueueCalendarTask(() => reconcileCalendar(appointments))
    })
    return waitingSync
  }

  /** Shows the system's prompt if it still can, and resolves with whether access is granted. */
  async function requestAccess(): Promise<boolean> {
    const status = await services.permissions.requestPermission("calendar")
    await applyChange(() =>
      storage.updateSettings({ wasAccessRequested: true })
    )
    return status === "granted"
  }

  /** Works offline. Without access or a calendar, the event is written once there is one. */
  async function addReminder(appointment: Appointment): Promise<void> {
    await requestAccess()
    await applyChange(
      () => storage.saveChoice(appointment.id, true),
      new Map([[appointment.id, appointment]])
    )
    // `appointment` may be an outdated copy from the cache.
    void sync()
  }

  async function removeReminder(appointmentId: string): Promise<void> {
    await applyChange(() => storage.saveChoice(appointmentId, false))
  }

  /** Adds or removes the reminders for all of a technician's own visits. */
  async function setAutomatic(isAutomatic: boolean): Promise<void> {
    if (isAutomatic) await requestAccess()
    await applyChange(() =>
      storage.updateSettings({ isAutomatic, choices: {} })
    )
    void sync()
  }

  async function chooseCalendar(calendarId: string): Promise<void> {
    await applyChange(() => storage.updateSettings({ calendarId }))
    // The events of a missing calendar cannot be copied, only rebuilt from their appointments.
    void sync()
  }

  async function removeLeftovers(): Promise<PlanResult> {
    // A visit that looks past may have been moved since the last sync.
    const synced = await sync()
    const removed = await applyChange(() => {
      for (const reminder of storage.listReminders()) {
        if (!reminder.isRemoving && isLeftover(reminder, Date.now())) {
          storage.saveChoice(reminder.appointmentId, false)
        }
      }
    })
    return {
      ...removed,
      deletedCount: synced.deletedCount + removed.deletedCount,
    }
  }

  function start(): void {
    void enqueueCalendarTask(() => reconcileCalendar())
    let state = store.getState()
    unsubscribeFromStore = store.subscribe(() => {
      const previousState = state
      state = store.getState()
      if (needsSync(state, previousState)) void sync()
    })
  }

  async function wipe(): Promise<void> {
    await applyChange(() => {
      // A plan that was running at the sign-out may have stored the settings again.
      storage.removeSettings()
      for (const reminder of storage.listReminders()) {
        storage.saveReminder({ ...reminder, isRemoving: true })
      }
    })
  }

  return {
    start,
    stop: () => unsubscribeFromStore?.(),
    sync: async (): Promise<void> => void (await sync()),
    wipe,
    requestAccess,
    addReminder,
    removeReminder,
    setAutomatic,
    chooseCalendar,
    removeLeftovers,
  }
}
