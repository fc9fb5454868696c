import type { PermissionStatus } from "services/ports/Permissions"
import { PERMISSIONS } from "../device/device"
import { useObservable } from "../device/observable"
import { SwitchRow } from "../SwitchRow"
import { Segments, type Segment } from "./Segments"
import type { WorkbenchPhone } from "./workbenchPhone"

const PERMISSION_OPTIONS: Segment<PermissionStatus>[] = [
  { value: "undetermined", label: "Ask" },
  { value: "granted", label: "Allow" },
  { value: "denied", label: "Deny" },
]

const LOCALE_OPTIONS: Segment<string | null>[] = [
  { value: null, label: "Auto" },
  { value: "en-GB", label: "English" },
  { value: "it-IT", label: "Italiano" },
]

export function PhoneSettings({ phone }: { phone: WorkbenchPhone }) {
  const { device } = phone
  const isNetworkEnabled = useObservable(device.isNetworkEnabled)
  const isKeyboardEnabled = useObservable(device.isKeyboardEnabled)
  const localeTag = useObservable(device.localeTag)
  const permissions = useObservable(device.permissions)

  return (
    <>
      <section>
        <h2>Device</h2>
        <SwitchRow
          label="Network"
          isOn={isNetworkEnabled}
          onChange={device.isNetworkEnabled.set}
        />
        <SwitchRow
          label="On-screen keyboard"
          isOn={isKeyboardEnabled}
          onChange={device.isKeyboardEnabled.set}
        />
        <div className="row">
          Language
          <Segments
            label="Language"
            options={LOCALE_OPTIONS}
            value={localeTag}
            onChange={(tag) => {
              device.localeTag.set(tag)
              phone.restartApp()
            }}
          />
        </div>
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSIONS.map(({ name, label }) => (
          <div key={name} className="row">
            {label}
            <Segments
              label={`${label} permission`}
              options={PERMISSION_OPTIONS}
              value={permissions[name] ?? "undetermined"}
              onChange={(status) => {
                device.setPermission(name, status)
                phone.reopenApp()
              }}
            />
          </div>
        ))}
      </section>
      <footer>
        <button onClick={phone.restartApp}>Restart app</button>
        <button onClick={phone.eraseData}>Erase phone</button>
      </footer>
    </>
  )
}
