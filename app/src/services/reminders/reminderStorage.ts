import type { KeyValueStorage } from "services/ports/KeyValueStorage"
import {
  createAccountRecords,
  createRecords,
} from "services/storage/accountRecords"
import * as z from "zod"

const FORMAT_VERSION = "v1"

/** One calendar event of ours. It holds no personal data, so it can outlive its account. */
const localReminderSchema = z.object({
  appointmentId: z.string(),
  calendarId: z.string(),
  /** Null from the intent to create the event until the calendar has returned its id. */
  eventId: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  /** A hash of the event as written, which finds it when its id is unknown. Null during a move. */
  fingerprint: z.string().nullable(),
  /** True once the appointment is done, after which it cannot change. */
  isDone: z.boolean(),
  /** True from the intent to delete the event until it is gone. */
  isRemoving: z.boolean(),
})
export type LocalReminder = z.infer<typeof localReminderSchema>

const settingsSchema = z.object({
  calendarId: z.string().nullable(),
  /** Whether an appointment gets a reminder, by its id. */
  choices: z.record(z.string(), z.boolean()),
  /** Gives a reminder to each of a technician's visits that has no entry in `choices`. */
  isAutomatic: z.boolean(),
  /** Android reports a refused permission as undetermined. */
  wasAccessRequested: z.boolean(),
})
export type ReminderSettings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: ReminderSettings = {
  calendarId: null,
  choices: {},
  isAutomatic: false,
  wasAccessRequested: false,
}

export function isReminderEnabled(
  { choices, isAutomatic }: ReminderSettings,
  appointmentId: string
): boolean {
  return choices[appointmentId] ?? isAutomatic
}

/** An appointment has two reminders while it moves between calendars. */
function getReminderKey({ appointmentId, calendarId }: LocalReminder): string {
  return `${appointmentId}:${calendarId}`
}

export type ReminderStorage = ReturnType<typeof createReminderStorage>

export function createReminderStorage(storage: KeyValueStorage) {
  const settings = createAccountRecords(storage, "reminders", settingsSchema)
  const reminders = createRecords(
    storage,
    `reminder:${FORMAT_VERSION}:`,
    localReminderSchema
  )

  function readSettings(): ReminderSettings {
    return settings.read(FORMAT_VERSION) ?? DEFAULT_SETTINGS
  }

  function updateSettings(changes: Partial<ReminderSettings>): void {
    settings.write(FORMAT_VERSION, { ...readSettings(), ...changes })
  }

  /** Null for `isEnabled` removes the choice. */
  function saveChoice(appointmentId: string, isEnabled: boolean | null): void {
    const choices = new Map(Object.entries(readSettings().choices))
    if (isEnabled === null) choices.delete(appointmentId)
    else choices.set(appointmentId, isEnabled)
    updateSettings({ choices: Object.fromEntries(choices) })
  }

  return {
    readSettings,
    updateSettings,
    saveChoice,
    removeSettings: () => settings.remove(FORMAT_VERSION),
    listReminders: reminders.readAll,
    saveReminder: (reminder: LocalReminder) =>
      reminders.write(getReminderKey(reminder), reminder),
    removeReminder: (reminder: LocalReminder) =>
      reminders.remove(getReminderKey(reminder)),
  }
}
