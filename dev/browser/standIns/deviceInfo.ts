import type { DeviceInfo } from "services/ports/DeviceInfo"
import { version } from "../../../app/package.json"
import type { Device } from "../device/device"

export function createDeviceInfo(device: Device): DeviceInfo {
  const localeTag = device.localeTag.get()
  return {
    localeTags: localeTag ? [localeTag] : [...navigator.languages],
    modelName: "Browser",
    appVersion: version,
  }
}
