import type { KeyValueStorage } from "services/ports/KeyValueStorage"

export function createStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(keyPrefix + key),
    setItem: (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: (key) => localStorage.removeItem(keyPrefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
  }
}
