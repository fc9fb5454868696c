import { createPortal } from "react-dom"
import type { Device } from "../device/device"
import { useObservable } from "../device/observable"
import type { Network } from "../standIns/network"
import { Banner } from "./Banner"
import { PermissionPrompt } from "./PermissionPrompt"
import { SettingsApp } from "./SettingsApp"
import { SystemBars } from "./SystemBars"
import type { SystemUi } from "./systemUi"
import "./system.css"

interface SystemOverlayProps {
  device: Device
  network: Network
  systemUi: SystemUi
  isFramed: boolean
}

export function SystemOverlay({
  device,
  network,
  systemUi,
  isFramed,
}: SystemOverlayProps) {
  const permissionRequest = useObservable(systemUi.permissionPrompt)
  const isSettingsOpen = useObservable(systemUi.isSettingsOpen)

  return createPortal(
    <div className="system-ui">
      {isSettingsOpen && (
        <SettingsApp
          device={device}
          onClose={() => systemUi.isSettingsOpen.set(false)}
        />
      )}
      {isFramed && <SystemBars network={network} />}
      <Banner banner={systemUi.banner} />
      {permissionRequest && <PermissionPrompt {...permissionRequest} />}
    </div>,
    document.body
  )
}
