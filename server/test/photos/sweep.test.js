import { millisecondsInDay } from "date-fns/constants"
import { expect, test } from "vitest"
import { sweepPhotos } from "../../src/photos/sweepPhotos"
import { listPhotoFiles } from "../support/photoFiles"
import { createRequest, uploadPhoto } from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer } from "../support/users"

const server = await startSuiteServer()
const customer = await createCustomer(server)
const { id: requestId, threadId } = await createRequest(customer)

function sweepAfter(delayMs) {
  server.clock.advanceTime(delayMs)
  return sweepPhotos(server.context)
}

async function getDownloadStatus({ id }) {
  return (await customer.send("getPhoto", { params: { id } })).status
}

test("an unattached photo's files are removed after a day", async () => {
  const photo = await uploadPhoto(customer)
  await sweepAfter(millisecondsInDay)

  await expect
    .poll(async () => (await listPhotoFiles(server)).join(), {
      timeout: 30_000,
    })
    .not.toContain(photo.id)
})

test("a request with a swept photo is told to upload it again", async () => {
  const photo = await uploadPhoto(customer)
  await sweepAfter(millisecondsInDay)

  await expect(
    createRequest(customer, { photoIds: [photo.id] })
  ).rejects.toThrow("photo_not_found")
})

test("an unattached photo stays for a day", async () => {
  const photo = await uploadPhoto(customer)
  await sweepAfter(millisecondsInDay - 1)

  expect(await getDownloadStatus(photo)).toBe(200)
})

test("a request's photo stays", async () => {
  const photo = await uploadPhoto(customer, { requestId })
  await sweepAfter(millisecondsInDay)

  expect(await getDownloadStatus(photo)).toBe(200)
})

test("a thread's photo stays only if a message shows it", async () => {
  const sentPhoto = await uploadPhoto(customer, { threadId })
  const unsentPhoto = await uploadPhoto(customer, { threadId })
  const socket = await openSocket(server, customer)
  await socket.sendMessage({ threadId, photoId: sentPhoto.id })
  await sweepAfter(millisecondsInDay)

  expect(await getDownloadStatus(sentPhoto)).toBe(200)
  expect(await getDownloadStatus(unsentPhoto)).toBe(404)
})
