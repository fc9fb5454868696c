/** A `DeviceCalendar` whose `events`, `calendarIds` and `permission` a test can change. */
export function createMemoryCalendar() {
  let createdCount = 0

  function assertAccess(calendarId) {
    if (calendar.permission !== "granted") throw new Error("No calendar access")
    if (calendarId && !calendar.calendarIds.includes(calendarId)) {
      throw new Error(`No writable calendar has id ${calendarId}`)
    }
  }

  /** A calendar that is left out of `calendarIds` hides its events until it returns. */
  function listVisibleEvents() {
    assertAccess()
    return calendar.events.filter(({ calendarId }) =>
      calendar.calendarIds.includes(calendarId)
    )
  }

  const calendar = {
    permission: "granted",
    calendarIds: ["personal", "work"],
    events: [],
    port: {
      async listWritableCalendars() {
        assertAccess()
        return calendar.calendarIds.map((id) => ({
          id,
          title: id,
          isPrimary: id === "personal",
        }))
      },
      findEvent: async (eventId) =>
        listVisibleEvents().find(({ id }) => id === eventId) ?? null,
      listEvents: async (calendarId, start, end) =>
        listVisibleEvents().filter(
          (event) =>
            event.calendarId === calendarId &&
            Date.parse(event.start) < Date.parse(end) &&
            Date.parse(event.end) > Date.parse(start)
        ),
      async createEvent(draft) {
        assertAccess(draft.calendarId)
        const id = `event-${++createdCount}`
        calendar.events = [...calendar.events, { ...draft, id }]
        return id
      },
      async updateEvent(id, draft) {
        const event = await calendar.port.findEvent(id)
        if (event?.calendarId !== draft.calendarId) {
          throw new Error(`Calendar ${draft.calendarId} has no event ${id}`)
        }
        calendar.events = calendar.events.with(calendar.events.indexOf(event), {
          ...draft,
          id,
        })
      },
      async removeEvent(eventId) {
        assertAccess()
        calendar.events = calendar.events.filter(({ id }) => id !== eventId)
      },
    },
  }
  return calendar
}
