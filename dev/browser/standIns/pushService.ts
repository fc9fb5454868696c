import type { PushService } from "services/ports/PushService"
import type { Device } from "../device/device"

const MAX_NOTIFICATION_COUNT = 20

/** Keeps notifications in the phone's tray, which the panel lists and opens. */
export function createPushService({ notifications }: Device): PushService {
  return {
    register: () => Promise.resolve(),
    onMessage: (callback) =>
      notifications.subscribe(() => {
        const opened = notifications.get().find(({ isOpened }) => isOpened)
        if (!opened) return
        notifications.set(
          notifications.get().filter(({ id }) => id !== opened.id)
        )
        callback(opened)
      }),
    async showLocal(notification) {
      const stored = {
        ...notification,
        id: crypto.randomUUID(),
        isOpened: false,
      }
      notifications.set(
        [stored, ...notifications.get()].slice(0, MAX_NOTIFICATION_COUNT)
      )
    },
  }
}
