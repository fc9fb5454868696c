import type {
  CalendarEventDraft,
  CalendarInfo,
} from "services/ports/DeviceCalendar"

export interface StoredCalendar extends CalendarInfo {
  isWritable: boolean
}

export interface StoredEvent extends CalendarEventDraft {
  id: string
}

export const DEFAULT_CALENDARS: StoredCalendar[] = [
  {
    id: "personal",
    title: "Personal",
    source: "iCloud",
    color: "#1d5fc4",
    isPrimary: true,
    isWritable: true,
  },
  {
    id: "family",
    title: "Family",
    source: "iCloud",
    color: "#0b7a35",
    isPrimary: false,
    isWritable: true,
  },
  {
    id: "work",
    title: "Work",
    source: "Exchange",
    color: "#c77700",
    isPrimary: false,
    isWritable: true,
  },
  {
    id: "holidays",
    title: "Holidays",
    source: "Subscribed",
    color: "#8e44ad",
    isPrimary: false,
    isWritable: false,
  },
]
