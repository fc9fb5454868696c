import type { PhotoSize } from "@fusewell/contract"
import type { EngineContext } from "services/engine/types"
import { clearDirectory, downloadRoute } from "services/files/downloadRoute"

const PHOTO_DIRECTORY = "photos"
export const MAX_PHOTO_CACHE_BYTES = 100 * 1024 * 1024

export type PhotoCache = ReturnType<typeof createPhotoCache>

function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `${PHOTO_DIRECTORY}/${photoId}-${size}.jpg`
}

/** Keeps server photos as files: `<Image>` cannot refresh a bearer token, and its cache cannot be wiped. */
export function createPhotoCache(context: EngineContext) {
  const { files } = context.services
  const knownUris = new Map<string, string>()
  const runningLoads = new Map<string, Promise<string>>()
  const runningAdoptions = new Set<Promise<void>>()
  let runningEviction: Promise<void> | undefined

  async function evictOldestFiles(): Promise<void> {
    const newestFirst = (await files.listFiles(PHOTO_DIRECTORY)).sort(
      (first, second) => second.modifiedAtMs - first.modifiedAtMs
    )
    let totalBytes = 0
    for (const { path, bytes } of newestFirst) {
      totalBytes += bytes
      if (totalBytes <= MAX_PHOTO_CACHE_BYTES) continue
      knownUris.clear()
      await files.removeFile(path)
    }
  }

  function startEviction(): void {
    runningEviction ??= Promise.allSettled([evictOldestFiles()]).then(() => {
      runningEviction = undefined
    })
  }

  async function readOrDownload(photoId: string, size: PhotoSize) {
    await Promise.allSettled(runningAdoptions)
    const path = getPhotoPath(photoId, size)
    const storedUri =
      (await files.getFileUri(path)) ??
      (await files.getFileUri(getPhotoPath(photoId, "full")))
    if (storedUri) return storedUri

    const input = { params: { id: photoId }, query: { size } }
    const uri = await downloadRoute(context, "getPhoto", input, path)
    startEviction()
    return uri
  }

  /** Resolves with a local URI. Concurrent callers share one download. */
  async function loadPhoto(photoId: string, size: PhotoSize): Promise<string> {
    const path = getPhotoPath(photoId, size)
    const load =
      runningLoads.get(path) ??
      readOrDownload(photoId, size).finally(() => runningLoads.delete(path))
    runningLoads.set(path, load)
    const uri = await load
    knownUris.set(path, uri)
    return uri
  }

  /** Returns the URI of a photo loaded earlier, so that a recycled row draws it at once. */
  function peekPhoto(photoId: string, size: PhotoSize): string | undefined {
    return knownUris.get(getPhotoPath(photoId, size))
  }

  async function moveFile(photoId: string, sourcePath: string): Promise<void> {
    const uri = await files.getFileUri(sourcePath)
    if (uri) await files.importFile(uri, getPhotoPath(photoId, "full"))
    startEviction()
  }

  /** Takes the file at `sourcePath` as the photo's copy. */
  function adoptFile(photoId: string, sourcePath: string): Promise<void> {
    const move = moveFile(photoId, sourcePath)
    runningAdoptions.add(move)
    return move.finally(() => runningAdoptions.delete(move))
  }

  /** A file's name does not tell whose photo it is, so all of them go. */
  function forgetCustomers(): Promise<void> {
    knownUris.clear()
    return clearDirectory(files, PHOTO_DIRECTORY)
  }

  return {
    loadPhoto,
    peekPhoto,
    adoptFile,
    forgetCustomers,
    stop: () => knownUris.clear(),
  }
}
