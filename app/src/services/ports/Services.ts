import type { AxiosInstance } from "axios"
import type { AuthBackend } from "./AuthBackend"
import type { ChatSocket } from "./ChatSocket"
import type { Connectivity } from "./Connectivity"
import type { DeviceCalendar } from "./DeviceCalendar"
import type { DeviceInfo } from "./DeviceInfo"
import type { ExternalApps } from "./ExternalApps"
import type { FileStore } from "./FileStore"
import type { Keychain } from "./Keychain"
import type { KeyValueStorage } from "./KeyValueStorage"
import type { LocationProvider } from "./LocationProvider"
import type { Permissions } from "./Permissions"
import type { PhotoPicker } from "./PhotoPicker"
import type { PushService } from "./PushService"
import type { Sharing } from "./Sharing"

/** Everything that an entry point hands to the app. */
export interface Services {
  /** An unauthenticated client whose `baseURL` is the server's address. */
  http: AxiosInstance
  authBackend: AuthBackend
  chatSocket: ChatSocket
  keychain: Keychain
  storage: KeyValueStorage
  files: FileStore
  calendar: DeviceCalendar
  photoPicker: PhotoPicker
  location: LocationProvider
  permissions: Permissions
  connectivity: Connectivity
  sharing: Sharing
  externalApps: ExternalApps
  device: DeviceInfo
  push?: PushService
}
