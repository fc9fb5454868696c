import { isIos, phone } from "./phone"

export const { PERMISSIONS } = require("react-native-permissions/mock")

export const openSettings = jest.fn(async () => {})

/** Not in the library: the check that other native modules make. */
export function hasPermission(permission) {
  return phone.permissionStatuses.get(permission) === "granted"
}

function checkStatus(permission) {
  const status = phone.permissionStatuses.get(permission) ?? "denied"
  return status === "blocked" && !isIos ? "denied" : status
}

function requestStatus(permission) {
  if (!phone.permissionStatuses.has(permission)) {
    phone.promptedPermissions.push(permission)
    phone.permissionStatuses.set(permission, phone.promptAnswer)
  }
  return phone.permissionStatuses.get(permission)
}

function mapStatuses(permissions, getStatus) {
  return Object.fromEntries(
    permissions.map((permission) => [permission, getStatus(permission)])
  )
}

export async function checkMultiple(permissions) {
  return mapStatuses(permissions, checkStatus)
}

export async function requestMultiple(permissions) {
  return mapStatuses(permissions, requestStatus)
}
