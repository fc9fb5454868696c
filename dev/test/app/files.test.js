import { MAX_PHOTO_CACHE_BYTES } from "services/photos/createPhotoCache"
import { getAttachmentPath } from "services/photos/localPhoto"
import { expect, test, vi } from "vitest"
import {
  createRequest,
  sendQuote,
  uploadPhoto,
} from "../../../server/test/support/requests"
import { startSuiteServer } from "../../../server/test/support/testServer"
import { createCustomer, signInOwner } from "../../../server/test/support/users"
import { waitUntil } from "../support/HeadlessPhone"
import { launchPhone } from "../support/serverPhone"

const server = await startSuiteServer()
const customer = await createCustomer(server)
const { id: photoId } = await uploadPhoto(customer)
const request = await createRequest(customer, { photoIds: [photoId] })

test("a photo is downloaded once, across callers and restarts", async () => {
  const phone = await launchPhone(server, customer)
  const downloadFile = vi.spyOn(phone.services.files, "downloadFile")

  await Promise.all(
    [1, 2].map(() => phone.engine.photoCache.loadPhoto(photoId, "full"))
  )
  await phone.launchApp()
  await phone.engine.photoCache.loadPhoto(photoId, "full")

  expect(downloadFile).toHaveBeenCalledTimes(1)
})

test("a download refreshes an expired token", async () => {
  const phone = await launchPhone(server, customer)
  server.clock.advanceTime(3_600_000)

  const uri = await phone.engine.photoCache.loadPhoto(photoId, "thumbnail")

  expect(uri).toContain(photoId)
})

test("a full photo cache drops its oldest file", async () => {
  const phone = await launchPhone(server, customer)
  const { contents } = phone.services.files
  contents.set("photos/oldest.jpg", { length: MAX_PHOTO_CACHE_BYTES / 2 })
  contents.set("photos/newer.jpg", { length: MAX_PHOTO_CACHE_BYTES / 2 })

  await phone.engine.photoCache.loadPhoto(photoId, "full")

  await waitUntil(() => contents.size === 2)
  expect([...contents.keys()]).toEqual([
    "photos/newer.jpg",
    `photos/${photoId}-full.jpg`,
  ])
})

test("a launch removes the attachments that no draft holds", async () => {
  const phone = await launchPhone(server, customer)
  const { contents } = phone.services.files
  const photo = await phone.pickPhoto(Buffer.from("kept"))
  await phone.pickPhoto(Buffer.from("abandoned"))
  phone.engine.drafts.saveDraft("form", { photos: [photo] })

  await phone.launchApp()

  await waitUntil(() => contents.size < 2)
  expect([...contents.keys()]).toEqual([getAttachmentPath(photo.id)])
})

test("a quote's PDF is shared under a safe file name", async () => {
  const { id } = await sendQuote(await signInOwner(server), request)
  const { engine, services } = await launchPhone(server, customer)
  const shareFile = vi.spyOn(services.sharing, "shareFile")

  await engine.documents.shareDocument(
    "getQuotePdf",
    { params: { id } },
    "Quote 1001/1.pdf"
  )

  expect(shareFile.mock.calls).toMatchObject([
    [{ fileName: "Quote-1001-1.pdf", mediaType: "application/pdf" }],
  ])
  const content = services.files.contents.get("documents/Quote-1001-1.pdf")
  expect(content.toString("latin1", 0, 5)).toBe("%PDF-")
})
