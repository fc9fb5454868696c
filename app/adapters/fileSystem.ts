import {
  DocumentDirectoryPath,
  exists,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from "@dr.pogodin/react-native-fs"
import { v4 as createUuid } from "uuid"

/** Holds everything that the app persists outside the keychain. */
export const PRIVATE_DIRECTORY = `${DocumentDirectoryPath}/private`

export function createPrivateDirectory() {
  return mkdir(PRIVATE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
}

export function createTemporaryPath() {
  // The constant ends with a slash on iOS only.
  return `${TemporaryDirectoryPath.replace(/\/$/, "")}/${createUuid()}`
}

/** Resolves with no entries when `directory` is missing. */
export async function listDirectory(directory: string) {
  return (await exists(directory)) ? readDir(directory) : []
}

/** Removes a file or a directory tree. Resolves also when `path` is missing. */
export async function removePath(path: string) {
  try {
    await unlink(path)
  } catch (error) {
    if (await exists(path)) throw error
  }
}

/** On Android the picker keeps full-size originals where neither the system nor its clean() removes them. */
export async function removePickerCopies() {
  if (ExternalDirectoryPath) {
    await removePath(`${ExternalDirectoryPath}/Pictures`)
  }
}

/** Removes shared copies, partial downloads and picked photos that were not imported. */
export async function removeTemporaryFiles() {
  // The external path is empty on iOS.
  const directories = [TemporaryDirectoryPath, ExternalCachesDirectoryPath]
  const entries = await Promise.all(
    directories.filter(Boolean).map(listDirectory)
  )
  await Promise.all(entries.flat().map((entry) => removePath(entry.path)))
}
