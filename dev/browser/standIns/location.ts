import type { LocationProvider } from "services/ports/LocationProvider"
import type { Permissions } from "services/ports/Permissions"
import type { Device } from "../device/device"

export function createLocationProvider(
  device: Device,
  permissions: Permissions
): LocationProvider {
  return {
    async getCurrentLocation() {
      const status = await permissions.requestPermission("location")
      if (status === "denied") return { kind: "denied" }

      const coordinates = device.coordinates.get()
      return coordinates
        ? { kind: "located", coordinates }
        : { kind: "unavailable" }
    },
  }
}
