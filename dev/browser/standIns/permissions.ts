import type { PermissionName, Permissions } from "services/ports/Permissions"
import type { Device } from "../device/device"
import type { SystemUi } from "../system/systemUi"

export function createPermissions(
  device: Device,
  systemUi: SystemUi
): Permissions {
  let lastRequest: Promise<unknown> = Promise.resolve()

  async function resolvePermission(name: PermissionName) {
    const status = device.getPermission(name)
    if (status !== "undetermined") return status

    const answer = await new Promise<"granted" | "denied">((onAnswer) =>
      systemUi.permissionPrompt.set({ name, onAnswer })
    )
    systemUi.permissionPrompt.set(null)
    device.setPermission(name, answer)
    return answer
  }

  return {
    checkPermission: async (name) => device.getPermission(name),
    requestPermission(name) {
      // The system shows one prompt at a time.
      const request = lastRequest.then(() => resolvePermission(name))
      lastRequest = request
      return request
    },
    openSettings: async () => systemUi.isSettingsOpen.set(true),
  }
}
