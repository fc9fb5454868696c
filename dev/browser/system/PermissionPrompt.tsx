import { PERMISSIONS } from "../device/device"
import type { PermissionRequest } from "./systemUi"

export function PermissionPrompt({ name, onAnswer }: PermissionRequest) {
  const permission = PERMISSIONS.find((candidate) => candidate.name === name)
  const title = `“Fusewell” would like to access your ${permission?.label.toLowerCase()}`

  return (
    <div className="system-backdrop">
      <div className="system-prompt" role="alertdialog" aria-label={title}>
        <p>{title}</p>
        <button onClick={() => onAnswer("denied")}>Deny</button>
        <button onClick={() => onAnswer("granted")}>Allow</button>
      </div>
    </div>
  )
}
