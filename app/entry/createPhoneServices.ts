import type { Services } from "services/ports/Services"
import { createAuthBackend } from "../adapters/authBackend"
import { createChatSocket } from "../adapters/chatSocket"
import { createConnectivity } from "../adapters/connectivity"
import { deviceCalendar } from "../adapters/deviceCalendar"
import { readDeviceInfo } from "../adapters/deviceInfo"
import { externalApps } from "../adapters/externalApps"
import { fileStore } from "../adapters/fileStore"
import {
  createPrivateDirectory,
  removePickerCopies,
} from "../adapters/fileSystem"
import { createHttpClient } from "../adapters/httpClient"
import { keychain, resetKeychainOnFirstLaunch } from "../adapters/keychain"
import { openKeyValueStorage } from "../adapters/keyValueStorage"
import { locationProvider } from "../adapters/locationProvider"
import { permissions } from "../adapters/permissions"
import { photoPicker } from "../adapters/photoPicker"
import { sharing } from "../adapters/sharing"

export async function createPhoneServices(
  serverUrl: string
): Promise<Services> {
  await Promise.all([
    createPrivateDirectory(),
    removePickerCopies(),
    resetKeychainOnFirstLaunch(),
  ])
  const storage = await openKeyValueStorage()
  const http = createHttpClient(serverUrl)

  return {
    http,
    authBackend: createAuthBackend(http),
    chatSocket: createChatSocket(serverUrl),
    keychain,
    storage,
    files: fileStore,
    calendar: deviceCalendar,
    photoPicker,
    location: locationProvider,
    permissions,
    connectivity: createConnectivity(http.getUri({ url: "/health" })),
    sharing,
    externalApps,
    device: readDeviceInfo(),
  }
}
