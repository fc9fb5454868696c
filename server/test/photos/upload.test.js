import { randomUUID } from "node:crypto"
import { rename, rm, writeFile } from "node:fs/promises"
import { LIMITS } from "@fusewell/contract"
import sharp from "sharp"
import { expect, test } from "vitest"
import { listPhotoFiles } from "../support/photoFiles"
import {
  createImage,
  createRequest,
  getRequest,
  uploadPhoto,
} from "../support/requests"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
const stranger = await createCustomer(server)
const JPEG = await createImage(1600, 1200).jpeg().toBuffer()

function downloadPhoto(user, { id }, size) {
  return user.send("getPhoto", { params: { id }, query: { size } })
}

async function readMetadata(photo, size) {
  return sharp((await downloadPhoto(customer, photo, size)).body).metadata()
}

function postPhoto(content, body) {
  return customer.send("uploadPhoto", { body, file: new Blob([content]) })
}

async function readStorage() {
  return {
    files: await listPhotoFiles(server),
    rows: await server.db.query("SELECT id FROM photos ORDER BY id"),
  }
}

function padFile(content, byteCount) {
  return Buffer.concat([content], byteCount)
}

test("1600×1200 with orientation 6 and GPS is stored 1200×1600 without metadata", async () => {
  const content = await createImage(1600, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "44/1 29/1 41/1" },
    })
    .jpeg()
    .toBuffer()
  const photo = await uploadPhoto(customer, {}, content)
  const metadata = await readMetadata(photo)

  expect([photo, metadata]).toMatchObject(
    Array(2).fill({ width: 1200, height: 1600 })
  )
  expect(metadata.exif).toBeUndefined()
})

test("the thumbnail keeps the photo's proportions", async () => {
  const photo = await uploadPhoto(customer, {}, JPEG)

  expect(await readMetadata(photo, "thumbnail")).toMatchObject({
    width: 480,
    height: 360,
  })
})

test.each(["jpeg", "png", "webp"])(
  "a 2400 px %s is stored as a 1600 px JPEG",
  async (format) => {
    const photo = await uploadPhoto(
      customer,
      {},
      await createImage(2400, 600).toFormat(format).toBuffer()
    )

    expect(await readMetadata(photo)).toMatchObject({
      format: "jpeg",
      width: 1600,
      height: 400,
    })
  }
)

test("a file of exactly 1.5 MB is accepted", async () => {
  expect((await postPhoto(padFile(JPEG, LIMITS.maxPhotoBytes))).status).toBe(
    201
  )
})

test.each([
  ["a truncated JPEG", "invalid_photo", JPEG.subarray(0, JPEG.length / 2)],
  ["a JPEG signature alone", "invalid_photo", JPEG.subarray(0, 4)],
  ["a text file", "invalid_photo", "not an image"],
  [
    "an SVG",
    "invalid_photo",
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  [
    "a 25-megapixel PNG",
    "invalid_photo",
    await createImage(5000, 5000).png().toBuffer(),
  ],
  [
    "a 9-megapixel progressive JPEG",
    "invalid_photo",
    await createImage(3000, 3000).jpeg({ progressive: true }).toBuffer(),
  ],
  [
    "a file over 1.5 MB",
    "payload_too_large",
    padFile(JPEG, LIMITS.maxPhotoBytes + 1),
  ],
])(
  "%s is refused as %s and leaves nothing behind",
  async (_description, code, content) => {
    const storageBefore = await readStorage()

    expect((await postPhoto(content)).body.code).toBe(code)
    expect(await readStorage()).toEqual(storageBefore)
  }
)

test.each([
  ["requestId", "id"],
  ["threadId", "threadId"],
])(
  "someone else's %s is a 404 and leaves nothing behind",
  async (field, requestKey) => {
    const request = await createRequest(stranger)
    const storageBefore = await readStorage()

    expect(
      (await postPhoto(JPEG, { [field]: request[requestKey] })).status
    ).toBe(404)
    expect(await readStorage()).toEqual(storageBefore)
  }
)

test("an upload that the disk refused is a 503 and can be retried", async () => {
  const { photoDirectory } = server
  const body = { clientId: randomUUID() }
  await rename(photoDirectory, `${photoDirectory}-moved`)
  await writeFile(photoDirectory, "")
  const { status } = await postPhoto(JPEG, body)
  await rm(photoDirectory)
  await rename(`${photoDirectory}-moved`, photoDirectory)

  expect(status).toBe(503)
  expect(
    (await downloadPhoto(customer, await uploadPhoto(customer, body))).status
  ).toBe(200)
})

test("concurrent uploads with one clientId store one photo", async () => {
  const fileCount = (await listPhotoFiles(server)).length
  const body = { clientId: randomUUID() }
  const photos = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(customer, body, JPEG))
  )

  expect(photos).toEqual(Array(3).fill(photos[0]))
  expect(await listPhotoFiles(server)).toHaveLength(fileCount + 2)
})

test("a photo uploaded with a requestId follows the request's others", async () => {
  const first = await uploadPhoto(customer)
  const request = await createRequest(customer, { photoIds: [first.id] })
  const second = await uploadPhoto(customer, { requestId: request.id })

  expect((await getRequest(owner, request)).photos).toEqual([first, second])
})

test("a request takes at most five photos", async () => {
  const { id: requestId } = await createRequest(customer)
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => postPhoto(JPEG, { requestId }))
  )

  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 201, 201, 201, 201, 409,
  ])
})

test("a request's photo is served to its customer and staff only", async () => {
  const request = await createRequest(customer)
  const photo = await uploadPhoto(owner, { requestId: request.id })
  const replies = await Promise.all(
    [customer, owner, stranger, server.anonymous].map((user) =>
      downloadPhoto(user, photo)
    )
  )

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 401])
})

test("an unattached photo is hidden from other customers", async () => {
  expect(
    (await downloadPhoto(stranger, await uploadPhoto(customer))).status
  ).toBe(404)
})
