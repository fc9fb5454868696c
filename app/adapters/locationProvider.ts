import Geolocation from "react-native-geolocation-service"
import type {
  LocationProvider,
  LocationResult,
} from "services/ports/LocationProvider"
import { permissions } from "./permissions"

const ERROR_CODE_PERMISSION_DENIED = 1

const POSITION_OPTIONS = {
  // Both default to infinity.
  timeout: 15_000,
  maximumAge: 60_000,
  accuracy: { android: "high", ios: "nearestTenMeters" },
  // Android's own LocationManager, in place of Google's fused provider.
  forceLocationManager: true,
} as const

function readPosition() {
  return new Promise<LocationResult>((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          kind: "located",
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({
          kind:
            code === ERROR_CODE_PERMISSION_DENIED ? "denied" : "unavailable",
        }),
      POSITION_OPTIONS
    )
  })
}

export const locationProvider: LocationProvider = {
  async getCurrentLocation() {
    const status = await permissions.requestPermission("location")
    return status === "granted" ? readPosition() : { kind: "denied" }
  },
}
