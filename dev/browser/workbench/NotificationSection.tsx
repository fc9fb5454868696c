import type { Device } from "../device/device"
import { useObservable } from "../device/observable"

const VISIBLE_NOTIFICATION_COUNT = 2

export function NotificationSection({ device }: { device: Device }) {
  const notifications = useObservable(device.notifications)
  if (notifications.length === 0) return null

  return (
    <section>
      <h2>Latest notifications</h2>
      {notifications
        .slice(0, VISIBLE_NOTIFICATION_COUNT)
        .map(({ id, title, body }) => (
          <button
            key={id}
            className="card"
            onClick={() => device.openNotification(id)}
          >
            <strong>{title}</strong>
            <small>{body}</small>
          </button>
        ))}
    </section>
  )
}
