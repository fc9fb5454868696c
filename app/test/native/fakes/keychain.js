import { createNativeError, phone } from "./phone"

export const { ACCESSIBLE, STORAGE_TYPE } = jest.requireActual(
  "react-native-keychain"
)

function getEntries() {
  if (phone.isKeychainLocked) {
    throw createNativeError("-25308", "User interaction is not allowed.")
  }
  return phone.keychainEntries
}

export async function getGenericPassword({ service }) {
  return getEntries().get(service) ?? false
}

export async function setGenericPassword(username, password, options) {
  getEntries().set(options.service, { username, password, options })
  return { service: options.service }
}

export async function resetGenericPassword({ service }) {
  getEntries().delete(service)
  return true
}
