import { fileURLToPath } from "node:url"
import { fileStore } from "../../../adapters/fileStore"
import { photoPicker } from "../../../adapters/photoPicker"
import { sharing } from "../../../adapters/sharing"
import { phone } from "../fakes/phone"

const PATH = "photos/a.jpg"
const DOWNLOAD = {
  url: "https://fusewell.test/photos/a",
  headers: { Authorization: "Bearer token" },
  path: PATH,
}

async function pickPhotoUri() {
  const { photos } = await photoPicker.pickPhotos("camera", 1)
  return photos[0].uri
}

test("moves a picked photo to its relative path", async () => {
  await fileStore.importFile(await pickPhotoUri(), PATH)

  const uri = await fileStore.getFileUri(PATH)
  expect([...phone.files.keys()]).toEqual([fileURLToPath(uri)])
})

test("gives no URI for a missing file", async () => {
  expect(await fileStore.getFileUri(PATH)).toBeNull()
})

test("appends a file to a form as a JPEG part", async () => {
  await fileStore.importFile(await pickPhotoUri(), PATH)
  const form = new FormData()

  await fileStore.appendToForm(form, PATH)

  expect(form.getParts()).toMatchObject([
    {
      fieldName: "file",
      uri: await fileStore.getFileUri(PATH),
      headers: { "content-type": "image/jpeg" },
    },
  ])
})

test("rejects appending a missing file", async () => {
  await expect(fileStore.appendToForm(new FormData(), PATH)).rejects.toThrow(
    "No file exists"
  )
})

test("downloads with the given headers", async () => {
  phone.serveDownload = ({ headers }) => ({
    statusCode: headers.Authorization ? 200 : 401,
  })

  expect(await fileStore.downloadFile(DOWNLOAD)).toBe(200)
})

test("replaces an existing file with a download", async () => {
  await fileStore.downloadFile(DOWNLOAD)
  phone.serveDownload = () => ({ statusCode: 200, size: 2500 })

  await fileStore.downloadFile(DOWNLOAD)

  expect(await fileStore.listFiles("photos")).toEqual([
    { path: PATH, bytes: 2500, modifiedAtMs: expect.any(Number) },
  ])
})

test.each([204, 401])("stores nothing on status %i", async (statusCode) => {
  phone.serveDownload = () => ({ statusCode })

  expect(await fileStore.downloadFile(DOWNLOAD)).toBe(statusCode)
  expect(phone.files.size).toBe(0)
})

test("rejects an interrupted download and keeps no partial file", async () => {
  phone.serveDownload = () => ({ isInterrupted: true })

  await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toThrow()
  expect(phone.files.size).toBe(0)
})

test("lists no files for a missing directory", async () => {
  expect(await fileStore.listFiles("photos")).toEqual([])
})

test("resolves when the file to remove is missing", async () => {
  await expect(fileStore.removeFile(PATH)).resolves.toBeUndefined()
})

test("removes stored files, shared copies and the picker's copies", async () => {
  await pickPhotoUri()
  await fileStore.downloadFile(DOWNLOAD)
  await sharing.shareFile({
    uri: await fileStore.getFileUri(PATH),
    fileName: "a.jpg",
    mediaType: "image/jpeg",
  })

  await fileStore.removeAllFiles()

  expect(phone.files.size).toBe(0)
})
