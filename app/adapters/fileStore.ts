import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from "@dr.pogodin/react-native-fs"
import type { FileDownload, FileStore } from "services/ports/FileStore"
import {
  createTemporaryPath,
  listDirectory,
  PRIVATE_DIRECTORY,
  removePath,
  removePickerCopies,
  removeTemporaryFiles,
} from "./fileSystem"

const FILES_DIRECTORY = `${PRIVATE_DIRECTORY}/files`
const DOWNLOAD_TIMEOUT_MS = 20_000

function resolvePath(path: string) {
  return `${FILES_DIRECTORY}/${path}`
}

function toFileUri(path: string) {
  return `file://${resolvePath(path)}`
}

async function importFile(source: string, path: string) {
  const destination = resolvePath(path)
  await mkdir(destination.slice(0, destination.lastIndexOf("/")))
  // On iOS, moveFile rejects when the destination exists.
  await removePath(destination)
  await moveFile(source, destination)
}

function downloadToPath({ url, headers }: FileDownload, toFile: string) {
  return new Promise<number>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS an interrupted transfer calls this and leaves the promise pending.
      resumable: () => reject(new Error("The download was interrupted.")),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject)
  })
}

export const fileStore: FileStore = {
  importFile,

  async downloadFile(download) {
    // Android streams into the destination, so a failure leaves a truncated file.
    const temporaryPath = createTemporaryPath()
    try {
      const statusCode = await downloadToPath(download, temporaryPath)
      if (statusCode === 200) await importFile(temporaryPath, download.path)
      return statusCode
    } finally {
      await removePath(temporaryPath)
    }
  },

  async getFileUri(path) {
    return (await exists(resolvePath(path))) ? toFileUri(path) : null
  },

  async appendToForm(form, path) {
    // The HTTP stack would report a missing file as a network failure, which callers retry.
    if (!(await exists(resolvePath(path)))) {
      throw new Error(`No file exists at path "${path}".`)
    }
    form.append("file", {
      uri: toFileUri(path),
      name: "photo.jpg",
      type: "image/jpeg",
    })
  },

  async listFiles(directory) {
    const entries = await listDirectory(resolvePath(directory))
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, size, mtime }) => ({
        path: `${directory}/${name}`,
        bytes: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }))
  },

  removeFile: (path) => removePath(resolvePath(path)),

  async removeAllFiles() {
    await Promise.all([
      removePath(FILES_DIRECTORY),
      removePickerCopies(),
      removeTemporaryFiles(),
    ])
  },
}
