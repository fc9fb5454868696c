import type { Keychain } from "services/ports/Keychain"
import type { Device } from "../device/device"

export function createKeychain({ tokens }: Device): Keychain {
  return {
    readTokens: async () => tokens.get(),
    writeTokens: async (tokenPair) => tokens.set(tokenPair),
    clearTokens: async () => tokens.set(null),
  }
}
