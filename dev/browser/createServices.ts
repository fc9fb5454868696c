import type { Services } from "services/ports/Services"
import { createAuthBackend } from "../../app/adapters/authBackend"
import { createChatSocket } from "../../app/adapters/chatSocket"
import { createHttpClient } from "../../app/adapters/httpClient"
import type { Device } from "./device/device"
import { SERVER_URL } from "./gateway"
import { createCalendar } from "./standIns/calendar"
import { createDeviceInfo } from "./standIns/deviceInfo"
import { createExternalApps } from "./standIns/externalApps"
import { createFileStore } from "./standIns/fileStore"
import { createKeychain } from "./standIns/keychain"
import { createLocationProvider } from "./standIns/location"
import {
  bindHttpToNetwork,
  bindSocketToNetwork,
  type Network,
} from "./standIns/network"
import { createPermissions } from "./standIns/permissions"
import { createPhotoPicker } from "./standIns/photoPicker"
import { createPushService } from "./standIns/pushService"
import { sharing } from "./standIns/sharing"
import { showIncomingCodes } from "./system/incomingCodes"
import type { SystemUi } from "./system/systemUi"

/** Pairs the app's real server adapters with a stand-in for each part of the phone. */
export function createServices(
  device: Device,
  network: Network,
  systemUi: SystemUi
): Services {
  const http = createHttpClient(SERVER_URL)
  showIncomingCodes(http, systemUi)
  bindHttpToNetwork(http, network)
  const permissions = createPermissions(device, systemUi)

  return {
    http,
    authBackend: createAuthBackend(http),
    chatSocket: bindSocketToNetwork(createChatSocket(SERVER_URL), network),
    keychain: createKeychain(device),
    storage: device.storage,
    files: createFileStore(device.fileCacheName, network),
    calendar: createCalendar(device),
    photoPicker: createPhotoPicker(permissions),
    location: createLocationProvider(device, permissions),
    permissions,
    connectivity: network,
    sharing,
    externalApps: createExternalApps(systemUi),
    device: createDeviceInfo(device),
    push: createPushService(device),
  }
}
