import type { Services } from "services/ports/Services"
import type { Device } from "./device/device"
import type { setAppState } from "./system/appState"
import type { SystemUi } from "./system/systemUi"

declare global {
  interface Window {
    /** A running phone's controls, for the panel and for browser tests. */
    simulator?: {
      device: Device
      services: Services
      systemUi: SystemUi
      setAppState: typeof setAppState
    }
  }
}
