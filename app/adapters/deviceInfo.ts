import { getModel, getVersion } from "react-native-device-info"
import { getLocales } from "react-native-localize"
import type { DeviceInfo } from "services/ports/DeviceInfo"

export function readDeviceInfo(): DeviceInfo {
  return {
    localeTags: getLocales().map((locale) => locale.languageTag),
    modelName: getModel(),
    appVersion: getVersion(),
  }
}
