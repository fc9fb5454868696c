import type { Root } from "react-dom/client"
import { App } from "../../app/src/App"
import { createServices } from "./createServices"
import { openDevice } from "./device/device"
import { DrawnKeyboardProvider } from "./keyboard/DrawnKeyboardProvider"
import { createNetwork } from "./standIns/network"
import { StartFailure } from "./StartFailure"
import { setAppState } from "./system/appState"
import { applyFontScale } from "./system/fontScale"
import { SystemOverlay } from "./system/SystemOverlay"
import { createSystemUi } from "./system/systemUi"

interface PhoneOptions {
  phoneId: string
  /** Draws a status bar and a home bar, and reports their safe-area insets. */
  isFramed: boolean
  hasStartFailure: boolean
}

export function renderPhone(
  root: Root,
  { phoneId, isFramed, hasStartFailure }: PhoneOptions
) {
  const device = openDevice(phoneId)
  const network = createNetwork(device)
  const systemUi = createSystemUi()
  const services = createServices(device, network, systemUi)

  document.documentElement.toggleAttribute("data-framed", isFramed)
  applyFontScale(device.fontScale.get())
  window.simulator = { device, services, systemUi, setAppState }
  // A phone bundles its fonts, so none may be left to load once the browser is offline.
  for (const font of document.fonts) void font.load()

  root.render(
    <DrawnKeyboardProvider device={device}>
      {hasStartFailure ? <StartFailure /> : <App services={services} />}
      <SystemOverlay
        device={device}
        network={network}
        systemUi={systemUi}
        isFramed={isFramed}
      />
    </DrawnKeyboardProvider>
  )
}
