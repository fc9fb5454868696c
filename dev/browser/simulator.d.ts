import type { Device } from "./device/device"
import type { setAppState } from "./system/appState"
import type { SystemUi } from "./system/systemUi"

declare global {
  interface Window {
    /** A running phone's controls, for the panel and for browser tests. */
    simulator?: {
      device: Device
      systemUi: SystemUi
      setAppState: typeof setAppState
    }
  }
}
