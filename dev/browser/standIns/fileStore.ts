import type { FileStore, StoredFile } from "services/ports/FileStore"
import type { Network } from "./network"

const MODIFIED_AT_HEADER = "x-modified-at-ms"

/** Keeps files in Cache Storage, which needs no network and survives a reload. */
export function createFileStore(
  cacheName: string,
  network: Network
): FileStore {
  const objectUrls = new Map<string, string>()

  function revokeObjectUrl(path: string) {
    const objectUrl = objectUrls.get(path)
    if (objectUrl) URL.revokeObjectURL(objectUrl)
    objectUrls.delete(path)
  }

  async function readFile(path: string) {
    const entry = await caches.match(`/${path}`, { cacheName })
    if (!entry) return null
    return {
      blob: await entry.blob(),
      modifiedAtMs: Number(entry.headers.get(MODIFIED_AT_HEADER)),
    }
  }

  async function writeFile(path: string, blob: Blob) {
    const cache = await caches.open(cacheName)
    const headers = { [MODIFIED_AT_HEADER]: String(Date.now()) }
    await cache.put(`/${path}`, new Response(blob, { headers }))
    revokeObjectUrl(path)
  }

  return {
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri)
      await writeFile(path, await response.blob())
      URL.revokeObjectURL(sourceUri)
    },
    async downloadFile({ url, headers, path }) {
      const response = await network.runExchange(() => fetch(url, { headers }))
      if (response.status === 200) await writeFile(path, await response.blob())
      return response.status
    },
    async getFileUri(path) {
      const file = await readFile(path)
      if (!file) return null
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(file.blob)
      objectUrls.set(path, objectUrl)
      return objectUrl
    },
    async appendToForm(form, path) {
      const file = await readFile(path)
      if (!file) throw new Error(`No file at path ${path}`)
      form.append("file", file.blob, "photo.jpg")
    },
    async listFiles(directory) {
      const cache = await caches.open(cacheName)
      const files: StoredFile[] = []
      for (const { url } of await cache.keys()) {
        const path = decodeURIComponent(new URL(url).pathname.slice(1))
        const file = path.startsWith(`${directory}/`) && (await readFile(path))
        if (file) {
          files.push({
            path,
            bytes: file.blob.size,
            modifiedAtMs: file.modifiedAtMs,
          })
        }
      }
      return files
    },
    async removeFile(path) {
      const cache = await caches.open(cacheName)
      await cache.delete(`/${path}`)
      revokeObjectUrl(path)
    },
    async removeAllFiles() {
      await caches.delete(cacheName)
      for (const path of objectUrls.keys()) revokeObjectUrl(path)
    },
  }
}
