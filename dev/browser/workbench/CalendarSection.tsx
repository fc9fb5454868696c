import { DEMO_FIRM } from "../../demo/firm"
import { DEFAULT_CALENDARS, type StoredEvent } from "../device/calendars"
import { useObservable } from "../device/observable"
import type { WorkbenchPhone } from "./workbenchPhone"

// In the firm's zone, so that an event reads the same as its visit in the app.
const eventTimeFormat = new Intl.DateTimeFormat("en-GB", {
  weekday: "short",
  day: "numeric",
  month: "short",
  hour: "2-digit",
  minute: "2-digit",
  timeZone: DEMO_FIRM.timeZone,
  timeZoneName: "short",
})

function formatEventTime({ start, end }: StoredEvent) {
  return eventTimeFormat.formatRange(new Date(start), new Date(end))
}

export function CalendarSection({ phone }: { phone: WorkbenchPhone }) {
  const { device } = phone
  const calendars = useObservable(device.calendars)
  const events = useObservable(device.events).toSorted((first, second) =>
    first.start.localeCompare(second.start)
  )

  function editCalendar(applyEdit: () => void) {
    applyEdit()
    phone.reopenApp()
  }

  return (
    <section aria-label="Calendar">
      <h2>Calendar</h2>
      {events.length === 0 && (
        <p className="empty">
          No events yet. Book a visit and add its reminder.
        </p>
      )}
      {events.map((event) => {
        const calendar = calendars.find(({ id }) => id === event.calendarId)
        return (
          <article
            key={event.id}
            className="card event"
            style={{ borderLeftColor: calendar?.color }}
          >
            <strong>{event.title}</strong>
            <span>{formatEventTime(event)}</span>
            <small>{event.notes}</small>
            <div className="row">
              <small>
                {calendar?.title} · alert {event.alarmMinutesBefore} min before
              </small>
              <button
                className="link"
                onClick={() => editCalendar(() => device.removeEvent(event.id))}
              >
                Delete event
              </button>
            </div>
          </article>
        )
      })}
      <div className="calendars">
        {calendars.map(({ id, title, color, isWritable }) => (
          <span key={id}>
            <i style={{ background: color }} />
            {isWritable ? title : `${title} (read-only)`}
            <button
              aria-label={`Remove the ${title} calendar`}
              onClick={() => editCalendar(() => device.removeCalendar(id))}
            >
              ×
            </button>
          </span>
        ))}
        {calendars.length < DEFAULT_CALENDARS.length && (
          <button
            className="link"
            onClick={() =>
              editCalendar(() => device.calendars.set(DEFAULT_CALENDARS))
            }
          >
            Restore calendars
          </button>
        )}
      </div>
    </section>
  )
}
