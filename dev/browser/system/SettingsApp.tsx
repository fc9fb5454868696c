import { useEffect } from "react"
import { PERMISSIONS, type Device } from "../device/device"
import { useObservable } from "../device/observable"
import { SwitchRow } from "../SwitchRow"
import { setAppState } from "./appState"

interface SettingsAppProps {
  device: Device
  onClose(): void
}

export function SettingsApp({ device, onClose }: SettingsAppProps) {
  const permissions = useObservable(device.permissions)

  useEffect(() => {
    setAppState("background")
    return () => setAppState("active")
  }, [])

  return (
    <div className="system-settings" role="dialog" aria-label="Settings">
      <button onClick={onClose}>‹ Return to Fusewell</button>
      <h1>Settings</h1>
      <h2>Allow Fusewell to access</h2>
      <div>
        {PERMISSIONS.map(({ name, label }) => (
          <SwitchRow
            key={name}
            label={label}
            isOn={permissions[name] === "granted"}
            onChange={(isOn) =>
              device.setPermission(name, isOn ? "granted" : "denied")
            }
          />
        ))}
      </div>
    </div>
  )
}
