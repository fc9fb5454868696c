import notifee, {
  AndroidImportance,
  EventType,
  type Event,
} from "@notifee/react-native"
import type { AppNotification, PushService } from "services/ports/PushService"

const CHANNEL_ID = "updates"

const callbacks = new Set<(notification: AppNotification) => void>()

async function handleEvent({ type, detail }: Event) {
  const json = detail.notification?.data?.notification
  if (type !== EventType.PRESS || typeof json !== "string") return

  const notification = JSON.parse(json) as AppNotification
  callbacks.forEach((callback) => callback(notification))
}

// Notifee needs the background handler as soon as the bundle loads.
notifee.onBackgroundEvent(handleEvent)
notifee.onForegroundEvent(handleEvent)

/** Shows local notifications, and uses no remote push network. */
export const notifeePushService: PushService = {
  async register() {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: "Fusewell",
      importance: AndroidImportance.HIGH,
    })
    await notifee.requestPermission()
  },

  onMessage(callback) {
    callbacks.add(callback)
    return () => callbacks.delete(callback)
  },

  async showLocal(notification) {
    await notifee.displayNotification({
      title: notification.title,
      body: notification.body,
      data: { notification: JSON.stringify(notification) },
      // Without pressAction, a tap does not open the app.
      android: { channelId: CHANNEL_ID, pressAction: { id: "default" } },
    })
  },
}
