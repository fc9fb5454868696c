import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { CalendarInfo } from "services/ports/DeviceCalendar"
import {
  DEFAULT_SETTINGS,
  type LocalReminder,
  type ReminderSettings,
} from "services/reminders/reminderStorage"

interface RemindersState {
  /** `items` and `settings` mirror what is stored. */
  items: LocalReminder[]
  settings: ReminderSettings
  /** The writable calendars, or null without access. */
  calendars: CalendarInfo[] | null
  isDenied: boolean
  /** True when a calendar call of the latest sync failed. */
  hasFailed: boolean
}

const initialState: RemindersState = {
  items: [],
  settings: DEFAULT_SETTINGS,
  calendars: null,
  isDenied: false,
  hasFailed: false,
}

export const remindersSlice = createSlice({
  name: "reminders",
  initialState,
  reducers: {
    remindersChanged(state, action: PayloadAction<Partial<RemindersState>>) {
      Object.assign(state, action.payload)
    },
  },
})

export const { remindersChanged } = remindersSlice.actions
