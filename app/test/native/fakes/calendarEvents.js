import { hasPermission, PERMISSIONS } from "./permissions"
import { createNativeError, isIos, phone } from "./phone"

const DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/
const NOTES_FIELD = isIos ? "notes" : "description"
const REQUIRED_PERMISSIONS = isIos
  ? [PERMISSIONS.IOS.CALENDARS]
  : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR]

let lastEventId = 100

function assertAccess() {
  if (!REQUIRED_PERMISSIONS.every(hasPermission)) {
    throw createNativeError("error", "unauthorized to access calendar")
  }
}

function assertDates(...dates) {
  if (!dates.every((date) => DATE_PATTERN.test(date))) {
    throw createNativeError("error", `Unparseable date in ${dates}`)
  }
}

function hasCalendar(calendarId) {
  return phone.calendars.some((calendar) => calendar.id === calendarId)
}

function serializeEvent(id) {
  const { calendarId, title, notes, startDate, endDate } = phone.events.get(id)
  const emptyText = isIos ? "" : null
  return {
    id,
    calendar: { id: calendarId },
    title: title || emptyText,
    [NOTES_FIELD]: notes || emptyText,
    startDate,
    endDate,
  }
}

export default {
  async findCalendars() {
    assertAccess()
    return phone.calendars.map((calendar) => ({
      source: "Account",
      color: "#1D5FC4",
      ...calendar,
    }))
  },

  async findEventById(id) {
    assertAccess()
    return phone.events.has(id) ? serializeEvent(id) : null
  },

  async fetchAllEvents(startDate, endDate, calendarIds) {
    assertAccess()
    assertDates(startDate, endDate)
    const isUnfiltered = isIos && !calendarIds.some(hasCalendar)
    return [...phone.events.keys()]
      .map(serializeEvent)
      .filter(
        (event) => isUnfiltered || calendarIds.includes(event.calendar.id)
      )
      .filter(
        (event) => event.startDate < endDate && event.endDate >= startDate
      )
  },

  async saveEvent(title, details) {
    assertAccess()
    assertDates(details.startDate, details.endDate)
    const fields = {
      title,
      notes: details[NOTES_FIELD],
      startDate: details.startDate,
      endDate: details.endDate,
      alarmMinutesBefore: details.alarms.map(({ date }) =>
        isIos ? -date : date
      ),
    }

    // An update keeps the calendar, and resolves also when the event is missing.
    if (details.id) {
      Object.assign(phone.events.get(details.id) ?? {}, fields)
      return details.id
    }

    const id = String(++lastEventId)
    const calendarId = hasCalendar(details.calendarId)
      ? details.calendarId
      : phone.calendars[0].id
    phone.events.set(id, { ...fields, calendarId })
    return id
  },

  async removeEvent(id) {
    assertAccess()
    return !phone.failsEventRemoval && phone.events.delete(id)
  },
}
