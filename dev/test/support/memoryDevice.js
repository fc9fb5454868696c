const URI_PREFIX = "memory://"

function createStorage(values) {
  return {
    values,
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  }
}

function createKeychain() {
  const keychain = {
    tokens: null,
    readTokens: async () => keychain.tokens,
    writeTokens: async (tokens) => void (keychain.tokens = tokens),
    clearTokens: async () => void (keychain.tokens = null),
  }
  return keychain
}

function createFileStore() {
  const contents = new Map()
  return {
    contents,
    async importFile(sourceUri, path) {
      const sourcePath = sourceUri.slice(URI_PREFIX.length)
      contents.set(path, contents.get(sourcePath))
      contents.delete(sourcePath)
    },
    async downloadFile({ url, headers, path }) {
      const response = await fetch(url, { headers })
      const content = Buffer.from(await response.arrayBuffer())
      if (response.ok) contents.set(path, content)
      return response.status
    },
    getFileUri: async (path) => (contents.has(path) ? URI_PREFIX + path : null),
    async appendToForm(form, path) {
      if (!contents.has(path)) throw new Error(`No file at path ${path}`)
      form.append("file", new Blob([contents.get(path)]), "photo.jpg")
    },
    listFiles: async (directory) =>
      [...contents]
        .map(([path, { length }], index) => ({
          path,
          bytes: length,
          modifiedAtMs: index,
        }))
        .filter(({ path }) => path.startsWith(`${directory}/`)),
    removeFile: async (path) => void contents.delete(path),
    removeAllFiles: async () => contents.clear(),
  }
}

function createConnectivity() {
  const listeners = new Set()
  const connectivity = {
    isOnline: true,
    setOnline(isOnline) {
      connectivity.isOnline = isOnline
      for (const listener of listeners) listener(isOnline)
    },
    subscribe(listener) {
      listeners.add(listener)
      listener(connectivity.isOnline)
      return () => listeners.delete(listener)
    },
  }
  return connectivity
}

/** The device ports that the engine uses, in memory. They outlive an engine's restart. */
export function createMemoryDevice({
  localeTags = ["en-GB"],
  storedValues = {},
} = {}) {
  return {
    storage: createStorage(new Map(Object.entries(storedValues))),
    keychain: createKeychain(),
    files: createFileStore(),
    connectivity: createConnectivity(),
    permissions: { checkPermission: async () => "undetermined" },
    sharing: { shareFile: async () => {} },
    device: { localeTags, modelName: "Test phone", appVersion: "1.0.0" },
  }
}
