import { tokenPairSchema } from "@fusewell/contract"
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"
import { createMMKV } from "react-native-mmkv"
import type { Keychain } from "services/ports/Keychain"

const SECRET_NAMES = ["tokens", "storageKey"] as const
type SecretName = (typeof SECRET_NAMES)[number]

export async function readSecret(name: SecretName) {
  const entry = await getGenericPassword({ service: name })
  return entry ? entry.password : null
}

export async function writeSecret(name: SecretName, value: string) {
  const result = await setGenericPassword(name, value, {
    service: name,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  })
  if (!result) throw new Error(`The keychain did not store secret "${name}".`)
}

async function removeSecret(name: SecretName) {
  await resetGenericPassword({ service: name })
}

/** The iOS keychain outlives an uninstall, and would sign a reinstalled app in. */
export async function resetKeychainOnFirstLaunch() {
  // A separate instance, so that wiping the app's storage keeps the marker.
  const installation = createMMKV({ id: "installation" })
  if (installation.getBoolean("hasLaunched")) return

  await Promise.all(SECRET_NAMES.map(removeSecret))
  installation.set("hasLaunched", true)
}

export const keychain: Keychain = {
  async readTokens() {
    const json = await readSecret("tokens")
    return json === null ? null : tokenPairSchema.parse(JSON.parse(json))
  },
  writeTokens: (tokens) => writeSecret("tokens", JSON.stringify(tokens)),
  clearTokens: () => removeSecret("tokens"),
}
