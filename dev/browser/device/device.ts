import type { TokenPair } from "@fusewell/contract"
import type { Coordinates } from "services/ports/LocationProvider"
import type {
  PermissionName,
  PermissionStatus,
} from "services/ports/Permissions"
import type { AppNotification } from "services/ports/PushService"
import { createStorage } from "../standIns/storage"
import { DEFAULT_CALENDARS, type StoredEvent } from "./calendars"
import { createPersistentObservable } from "./observable"
import { getStorageKey } from "./storageKey"

export interface StoredNotification extends AppNotification {
  id: string
  isOpened: boolean
}

export const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: "calendar", label: "Calendar" },
  { name: "camera", label: "Camera" },
  { name: "photoLibrary", label: "Photos" },
  { name: "location", label: "Location" },
]

const PIAZZA_MAGGIORE: Coordinates = { lat: 44.49381, lng: 11.34305 }

export type Device = ReturnType<typeof openDevice>

/** Opens the persistent state of one simulated phone, which the stand-ins, the panel and tests share. */
export function openDevice(phoneId: string) {
  function persist<Value>(name: string, defaultValue: Value) {
    return createPersistentObservable(
      getStorageKey(phoneId, name),
      defaultValue
    )
  }

  const storage = createStorage(getStorageKey(phoneId, "storage/"))
  const fileCacheName = getStorageKey(phoneId, "files")
  const tokens = persist<TokenPair | null>("tokens", null)
  const permissions = persist<
    Partial<Record<PermissionName, PermissionStatus>>
  >("permissions", {})
  const calendars = persist("calendars", DEFAULT_CALENDARS)
  const events = persist<StoredEvent[]>("events", [])
  const notifications = persist<StoredNotification[]>("notifications", [])

  return {
    phoneId,
    storage,
    fileCacheName,
    tokens,
    permissions,
    calendars,
    events,
    notifications,
    isNetworkEnabled: persist("isNetworkEnabled", true),
    isKeyboardEnabled: persist("isKeyboardEnabled", false),
    /** Takes effect at the next launch. */
    fontScale: persist("fontScale", 1),
    /** Null follows the browser's languages. */
    localeTag: persist<string | null>("localeTag", null),
    /** Null when the phone has no position fix. */
    coordinates: persist<Coordinates | null>("coordinates", PIAZZA_MAGGIORE),

    getPermission(name: PermissionName): PermissionStatus {
      return permissions.get()[name] ?? "undetermined"
    },
    setPermission(name: PermissionName, status: PermissionStatus) {
      permissions.set({ ...permissions.get(), [name]: status })
    },
    removeEvent(eventId: string) {
      events.set(events.get().filter(({ id }) => id !== eventId))
    },
    removeCalendar(calendarId: string) {
      calendars.set(calendars.get().filter(({ id }) => id !== calendarId))
      events.set(
        events.get().filter((event) => event.calendarId !== calendarId)
      )
    },
    openNotification(notificationId: string) {
      notifications.set(
        notifications.get().map((notification) => ({
          ...notification,
          isOpened: notification.id === notificationId,
        }))
      )
    },
    /** Erases the app's data, its permissions and the calendar, and keeps the phone's switches. */
    async eraseData() {
      storage.listKeys().forEach(storage.removeItem)
      tokens.set(null)
      permissions.set({})
      calendars.set(DEFAULT_CALENDARS)
      events.set([])
      notifications.set([])
      await caches.delete(fileCacheName)
    },
  }
}
