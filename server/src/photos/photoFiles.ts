import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { photoSizeSchema, type PhotoSize } from "@fusewell/contract"

const FILE_SUFFIXES: Record<PhotoSize, string> = {
  full: ".jpg",
  thumbnail: ".thumbnail.jpg",
}

/** Spreads the files over 256 subdirectories. */
export function createStorageKey(photoId: string): string {
  return `${photoId.slice(0, 2)}/${photoId}`
}

function getFilePath(
  photoDirectory: string,
  storageKey: string,
  size: PhotoSize
) {
  return path.join(photoDirectory, storageKey + FILE_SUFFIXES[size])
}

async function syncDirectory(directory: string) {
  const handle = await open(directory)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

/** Resolves once the files and their directory entries would survive a power loss. */
export async function writePhotoFiles(
  photoDirectory: string,
  storageKey: string,
  contents: Record<PhotoSize, Buffer>
): Promise<void> {
  const subdirectory = path.join(photoDirectory, path.dirname(storageKey))
  await mkdir(subdirectory, { recursive: true, mode: 0o750 })
  for (const size of photoSizeSchema.options) {
    await writeFile(
      getFilePath(photoDirectory, storageKey, size),
      contents[size],
      { mode: 0o640, flush: true }
    )
  }
  await syncDirectory(subdirectory)
  await syncDirectory(photoDirectory)
}

export function readPhotoFile(
  photoDirectory: string,
  storageKey: string,
  size: PhotoSize
): Promise<Buffer> {
  return readFile(getFilePath(photoDirectory, storageKey, size))
}

/** Skips files that are already gone, so the job can be retried. */
export async function removePhotoFiles(
  { photoDirectory }: { photoDirectory: string },
  { storageKeys }: { storageKeys: string[] }
): Promise<void> {
  for (const storageKey of storageKeys) {
    for (const size of photoSizeSchema.options) {
      await rm(getFilePath(photoDirectory, storageKey, size), { force: true })
    }
  }
}
