import { addFile, DocumentDirectoryPath } from "./fileSystem"
import { phone } from "./phone"

const MAX_KEY_BYTES = { "AES-128": 16, "AES-256": 32 }

export function createMMKV({
  id,
  path = `${DocumentDirectoryPath}/mmkv`,
  encryptionKey = "",
  encryptionType = "AES-128",
}) {
  if (Buffer.byteLength(encryptionKey) > MAX_KEY_BYTES[encryptionType]) {
    throw new Error(`encryptionKey is too long for ${encryptionType}.`)
  }
  if (!phone.files.has(`${path}/${id}`)) {
    addFile(`${path}/${id}`)
    phone.mmkvStores.set(id, {
      path,
      encryptionKey,
      encryptionType,
      values: new Map(),
    })
  }

  const store = phone.mmkvStores.get(id)
  if (store.encryptionKey !== encryptionKey) {
    throw new Error(`Instance "${id}" was written with another encryptionKey.`)
  }
  return {
    getString: (key) => store.values.get(key),
    getBoolean: (key) => store.values.get(key),
    set: (key, value) => void store.values.set(key, value),
    remove: (key) => store.values.delete(key),
    getAllKeys: () => [...store.values.keys()],
  }
}
