import { Linking, Platform } from "react-native"
import type { ExternalApps } from "services/ports/ExternalApps"

const MAPS_QUERY_URL =
  Platform.OS === "ios" ? "https://maps.apple.com/?q=" : "geo:0,0?q="

export const externalApps: ExternalApps = {
  dialPhone: (phone) => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, "")}`),
  openMaps: (destination) =>
    Linking.openURL(MAPS_QUERY_URL + encodeURIComponent(destination)),
  openUrl: (url) => Linking.openURL(url),
}
