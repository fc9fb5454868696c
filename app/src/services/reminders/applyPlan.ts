import type { DeviceCalendar } from "services/ports/DeviceCalendar"
import type { Step } from "./planReminders"
import { ALARM_MINUTES_BEFORE } from "./reminderEvent"
import type { ReminderStorage } from "./reminderStorage"

const ALARM = { alarmMinutesBefore: ALARM_MINUTES_BEFORE }

export interface PlanResult {
  deletedCount: number
  hasFailed: boolean
}

/** Stores the intent before a create or delete, so that the next plan can finish it after a crash. */
async function applyStep(
  step: Step,
  calendar: DeviceCalendar,
  storage: ReminderStorage
): Promise<void> {
  switch (step.kind) {
    case "create": {
      storage.saveReminder(step.reminder)
      const eventId = await calendar.createEvent({ ...step.event, ...ALARM })
      return storage.saveReminder({ ...step.reminder, eventId })
    }
    case "move": {
      const { eventId } = step.reminder
      await calendar.updateEvent(eventId, { ...step.event, ...ALARM })
      return storage.saveReminder(step.reminder)
    }
    case "delete":
      storage.saveReminder({ ...step.reminder, isRemoving: true })
      await calendar.removeEvent(step.reminder.eventId)
      return storage.removeReminder(step.reminder)
    case "saveRecord":
      return storage.saveReminder(step.reminder)
    case "removeRecord":
      return storage.removeReminder(step.reminder)
    case "saveChoice":
      return storage.saveChoice(step.appointmentId, step.isEnabled)
  }
}

/** A failed step ends its appointment's steps, and the other appointments go on. */
export async function applyPlan(
  plan: Step[][],
  calendar: DeviceCalendar,
  storage: ReminderStorage
): Promise<PlanResult> {
  const result = { deletedCount: 0, hasFailed: false }
  for (const steps of plan) {
    try {
      for (const step of steps) {
        await applyStep(step, calendar, storage)
        if (step.kind === "delete") result.deletedCount += 1
      }
    } catch {
      result.hasFailed = true
    }
  }
  return result
}
