import { Platform } from "react-native"
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as NativeStatus,
} from "react-native-permissions"
import type { PermissionName, Permissions } from "services/ports/Permissions"

const { ANDROID, IOS } = PERMISSIONS

/** Android 11, from which the photo picker needs no storage permission. */
const SCOPED_STORAGE_API_LEVEL = 30

function listNativePermissions(name: PermissionName): Permission[] {
  if (Platform.OS !== "android") {
    return {
      calendar: [IOS.CALENDARS],
      camera: [IOS.CAMERA],
      photoLibrary: [IOS.PHOTO_LIBRARY],
      location: [IOS.LOCATION_WHEN_IN_USE],
    }[name]
  }

  const storage =
    Platform.Version < SCOPED_STORAGE_API_LEVEL
      ? [ANDROID.WRITE_EXTERNAL_STORAGE]
      : []
  return {
    calendar: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
    camera: [ANDROID.CAMERA, ...storage],
    photoLibrary: storage,
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  }[name]
}

function isUsable(status: NativeStatus) {
  return status === "granted" || status === "limited"
}

function isGranted(name: PermissionName, statuses: NativeStatus[]) {
  // Android lets the user grant the approximate location alone.
  return name === "location"
    ? statuses.some(isUsable)
    : statuses.every(isUsable)
}

/** The library's "denied" means requestable. Android reports "blocked" only from a request. */
function isRequestable(status: NativeStatus) {
  return status !== "blocked" && status !== "unavailable"
}

export const permissions: Permissions = {
  async checkPermission(name) {
    const statuses = Object.values(
      await checkMultiple(listNativePermissions(name))
    )
    if (isGranted(name, statuses)) return "granted"
    return statuses.every(isRequestable) ? "undetermined" : "denied"
  },

  async requestPermission(name) {
    const statuses = Object.values(
      await requestMultiple(listNativePermissions(name))
    )
    return isGranted(name, statuses) ? "granted" : "denied"
  },

  openSettings: () => openSettings("application"),
}
