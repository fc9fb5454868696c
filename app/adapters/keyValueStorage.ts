import { mkdir } from "@dr.pogodin/react-native-fs"
import { createMMKV } from "react-native-mmkv"
import type { KeyValueStorage } from "services/ports/KeyValueStorage"
import { PRIVATE_DIRECTORY, removePath } from "./fileSystem"
import { readSecret, writeSecret } from "./keychain"

// From Hermes and react-native-get-random-values. React Native's types omit both.
declare function btoa(binary: string): string
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array }

const STORAGE_DIRECTORY = `${PRIVATE_DIRECTORY}/storage`

/** In Base64 these fill the 32 bytes that MMKV allows for an AES-256 key. */
const KEY_BYTE_COUNT = 24

async function createEncryptionKey() {
  // Data written under a lost key cannot be decrypted.
  await removePath(STORAGE_DIRECTORY)
  await mkdir(STORAGE_DIRECTORY)

  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT))
  const encryptionKey = btoa(String.fromCharCode(...bytes))
  await writeSecret("storageKey", encryptionKey)
  return encryptionKey
}

export async function openKeyValueStorage(): Promise<KeyValueStorage> {
  const encryptionKey =
    (await readSecret("storageKey")) ?? (await createEncryptionKey())
  const mmkv = createMMKV({
    id: "storage",
    path: STORAGE_DIRECTORY,
    encryptionKey,
    encryptionType: "AES-256",
  })

  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  }
}
