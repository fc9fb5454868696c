import { AxiosError } from "axios"
import { Platform } from "react-native"

export const isIos = Platform.OS === "ios"

/** The state behind every fake library. Tests arrange it and assert on it. */
export const phone = {}

export function resetPhone() {
  Object.assign(phone, {
    androidApiLevel: 35,
    localeTags: ["en-GB"],

    /** Permission constant to status. An absent permission was never requested. */
    permissionStatuses: new Map(),
    /** The user's answer to each system prompt. */
    promptAnswer: "granted",
    promptedPermissions: [],

    /** Absolute path to `{size, mtime}`. */
    files: new Map(),
    /** Absolute path to the options that `mkdir` received. */
    directories: new Map(),
    /** Takes the download's options. Returns `{statusCode, size, isInterrupted}` or throws. */
    serveDownload: () => ({ statusCode: 200, size: 1000 }),

    /** Service name to `{password, options}`. */
    keychainEntries: new Map(),
    isKeychainLocked: false,
    /** Instance id to `{path, encryptionKey, encryptionType, values}`. */
    mmkvStores: new Map(),

    calendars: [
      {
        id: "1",
        title: "Personal",
        allowsModifications: true,
        isPrimary: true,
      },
      { id: "2", title: "Family", allowsModifications: true },
      { id: "3", title: "Holidays", allowsModifications: false },
    ],
    /** Event id to `{calendarId, title, notes, startDate, endDate, alarmMinutesBefore}`. */
    events: new Map(),
    failsEventRemoval: false,

    /** What the user picks next. With none, they cancel. `bytesPerPixel` is at quality 1. */
    selectedPhotos: [{ width: 4000, height: 3000, bytesPerPixel: 0.4 }],
    pickerErrorCode: null,

    position: { latitude: 45.4642, longitude: 9.19 },
    locationErrorCode: null,

    /** An axios adapter. No test reaches a real network. */
    serveRequest: async (request) => {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request)
    },
    network: { isConnected: true, isInternetReachable: null },
    networkListeners: new Set(),
    reachabilityUrl: "https://clients3.google.com/generate_204",

    sharedFiles: [],
    dismissesShareSheet: false,
  })
}

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code })
}

export function reinstallApp() {
  phone.files.clear()
  phone.directories.clear()
  phone.permissionStatuses.clear()
  if (!isIos) phone.keychainEntries.clear()
}

export function setNetwork(network) {
  phone.network = network
  phone.networkListeners.forEach((listener) => listener(network))
}

Object.defineProperty(Platform, "Version", {
  get: () => (isIos ? "18.2" : phone.androidApiLevel),
})

resetPhone()
