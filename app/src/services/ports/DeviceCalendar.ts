export interface CalendarInfo {
  id: string
  title: string
  /** The account that holds the calendar, such as iCloud. */
  source: string
  color: string
  isPrimary: boolean
}

export interface CalendarEventFields {
  calendarId: string
  title: string
  notes: string
  /** ISO 8601 instants in UTC. */
  start: string
  end: string
}

export interface CalendarEvent extends CalendarEventFields {
  id: string
}

export interface CalendarEventDraft extends CalendarEventFields {
  alarmMinutesBefore: number
}

/** Every method needs the `calendar` permission, and rejects when it did not take effect. */
export interface DeviceCalendar {
  listWritableCalendars(): Promise<CalendarInfo[]>
  findEvent(eventId: string): Promise<CalendarEvent | null>
  /** Lists the events of `calendarId` that overlap `start` to `end`. */
  listEvents(
    calendarId: string,
    start: string,
    end: string
  ): Promise<CalendarEvent[]>
  /** Resolves with the new event's id. */
  createEvent(draft: CalendarEventDraft): Promise<string>
  updateEvent(eventId: string, draft: CalendarEventDraft): Promise<void>
  /** Resolves when the event is gone, also when it already was. */
  removeEvent(eventId: string): Promise<void>
}
