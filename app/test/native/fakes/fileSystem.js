import { posix } from "node:path"
import { createNativeError, isIos, phone } from "./phone"

export const DocumentDirectoryPath = isIos ? "/app/Documents" : "/app/files"
export const CachesDirectoryPath = isIos ? "/app/Library/Caches" : "/app/cache"
export const TemporaryDirectoryPath = isIos ? "/app/tmp/" : "/app/cache"
export const ExternalDirectoryPath = isIos ? "" : "/external/files"
export const ExternalCachesDirectoryPath = isIos ? "" : "/external/cache"

const SYSTEM_DIRECTORIES = [
  DocumentDirectoryPath,
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  ExternalDirectoryPath,
  ExternalCachesDirectoryPath,
]
  .filter(Boolean)
  .map(normalizePath)

/** The library strips the scheme, and does not percent-decode. */
function normalizePath(path) {
  return path.replace(/^file:\/\//, "").replace(/\/$/, "")
}

function listAllPaths() {
  return [
    ...new Set([
      ...SYSTEM_DIRECTORIES,
      ...phone.directories.keys(),
      ...phone.files.keys(),
    ]),
  ]
}

function assertExists(path) {
  if (!listAllPaths().includes(path)) {
    throw createNativeError("ENOENT", `No such file or directory: ${path}`)
  }
}

function addDirectory(path) {
  if (path === "/" || phone.directories.has(path)) return
  phone.directories.set(path, {})
  addDirectory(posix.dirname(path))
}

/** Not in the library: writes a file as native code does, with its parent directories. */
export function addFile(path, size = 1000) {
  addDirectory(posix.dirname(posix.normalize(path)))
  phone.files.set(posix.normalize(path), { size, mtime: new Date() })
}

export async function exists(path) {
  return listAllPaths().includes(normalizePath(path))
}

export async function mkdir(path, options = {}) {
  addDirectory(normalizePath(path))
  Object.assign(phone.directories.get(normalizePath(path)), options)
}

export async function readDir(path) {
  const directory = normalizePath(path)
  assertExists(directory)
  return listAllPaths()
    .filter((child) => posix.dirname(child) === directory)
    .map((child) => ({
      ...phone.files.get(child),
      name: posix.basename(child),
      path: child,
      isFile: () => phone.files.has(child),
    }))
}

export async function unlink(path) {
  const root = normalizePath(path)
  assertExists(root)
  for (const entry of listAllPaths()) {
    if (entry === root || entry.startsWith(`${root}/`)) {
      phone.files.delete(entry)
      phone.directories.delete(entry)
    }
  }
}

export async function copyFile(from, to) {
  const [source, destination] = [from, to].map(normalizePath)
  assertExists(source)
  assertExists(posix.dirname(destination))
  if (isIos && phone.files.has(destination)) throw createNativeError("EEXIST")
  phone.files.set(destination, phone.files.get(source))
}

export async function moveFile(from, to) {
  await copyFile(from, to)
  phone.files.delete(normalizePath(from))
}

async function transferFile(options) {
  const { statusCode, size, isInterrupted } = await phone.serveDownload(options)
  if (isInterrupted && isIos) {
    options.resumable?.()
    return new Promise(() => {})
  }
  if (isInterrupted) {
    addFile(options.toFile, 1)
    throw createNativeError("EUNSPECIFIED", "unexpected end of stream")
  }
  if (statusCode < 300) addFile(options.toFile, size)
  return { statusCode }
}

export function downloadFile(options) {
  return { jobId: 1, promise: transferFile(options) }
}
