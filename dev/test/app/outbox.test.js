import { randomUUID } from "node:crypto"
import { AxiosError } from "axios"
import { selectMessages } from "services/api/chatApi"
import { describe, expect, test } from "vitest"
import { sweepPhotos } from "../../../server/src/photos/sweepPhotos"
import {
  createImage,
  createRequest,
  getRequest,
  REQUEST_FIELDS,
} from "../../../server/test/support/requests"
import { startSuiteServer } from "../../../server/test/support/testServer"
import { createCustomer, signInOwner } from "../../../server/test/support/users"
import { waitUntil } from "../support/HeadlessPhone"
import { createNetworkError, launchPhone } from "../support/serverPhone"

const DAY_MS = 86_400_000
const server = await startSuiteServer()
const owner = await signInOwner(server)
const jpeg = await createImage().jpeg().toBuffer()

async function launchCustomerPhone() {
  const customer = await createCustomer(server)
  const { id: threadId } = await customer.call("getSupportThread")
  return { customer, threadId, phone: await launchPhone(server, customer) }
}

async function listServerMessages(threadId) {
  const page = await owner.call("listMessages", { params: { id: threadId } })
  return page.items.reverse()
}

function sendRequest(phone, customer, fields) {
  const body = { ...REQUEST_FIELDS, addressId: customer.address.id }
  return phone.enqueueItem({ kind: "request", body, ...fields })
}

async function listRequests(customer) {
  return (await customer.call("listRequests")).items
}

describe("messages", () => {
  test("are stored before enqueueItem returns", async () => {
    const { phone, threadId } = await launchCustomerPhone()

    const { clientId } = phone.sendMessage(threadId, "Hello")

    const record = phone.services.storage.getItem(`account:outbox:${clientId}`)
    expect(JSON.parse(record).text).toBe("Hello")
  })

  test("queued offline survive a cold start and arrive once", async () => {
    const { phone, threadId } = await launchCustomerPhone()
    phone.setOnline(false)
    const { outcome } = phone.sendMessage(threadId, "From the basement")
    expect(await outcome).toEqual({ status: "pending" })

    await phone.launchApp()
    phone.setOnline(true)
    await phone.waitForEmptyOutbox()

    expect(await listServerMessages(threadId)).toMatchObject([
      { text: "From the basement" },
    ])
  })

  test("repeated a day and a restart later keep their id and sentAt", async () => {
    const { phone, threadId } = await launchCustomerPhone()
    const { clientId, outcome } = phone.sendMessage(threadId, "Hello")
    const storageKey = `account:outbox:${clientId}`
    const record = phone.services.storage.getItem(storageKey)
    await outcome
    const expectedMessages = await listServerMessages(threadId)

    phone.services.storage.setItem(storageKey, record)
    server.clock.advanceTime(DAY_MS)
    await phone.launchApp()
    await phone.openThread(threadId)
    await phone.waitForEmptyOutbox()

    expect(await listServerMessages(threadId)).toEqual(expectedMessages)
    expect(selectMessages(phone.state, threadId).items).toEqual(
      expectedMessages
    )
  })

  test("four queued behind a slow photo arrive in order", async () => {
    const { phone, threadId } = await launchCustomerPhone()
    let isUploadReleased = false
    phone.interceptCall = async (call, send) => {
      if (call === "POST /photos") await waitUntil(() => isUploadReleased)
      return send()
    }
    const photos = [await phone.pickPhoto(jpeg, threadId)]

    phone.sendMessage(threadId, "", { photos })
    for (const text of ["1", "2", "3", "4"]) phone.sendMessage(threadId, text)
    await waitUntil(() => phone.calls.includes("POST /photos"))
    isUploadReleased = true
    await phone.waitForEmptyOutbox()

    const messages = await listServerMessages(threadId)
    expect(messages.map(({ text }) => text)).toEqual(["", "1", "2", "3", "4"])
    expect(messages[0].photoId).not.toBeNull()
  })

  test("a slow photo holds back no other thread", async () => {
    const { phone, customer, threadId } = await launchCustomerPhone()
    const request = await createRequest(customer)
    phone.interceptCall = (call, send) =>
      call === "POST /photos" ? new Promise(() => {}) : send()
    phone.sendMessage(threadId, "", { photos: [await phone.pickPhoto(jpeg)] })

    const { outcome } = phone.sendMessage(request.threadId, "Hello")

    expect(await outcome).toMatchObject({ status: "sent" })
  })

  test("a refused one fails, keeps its text and does not block the next", async () => {
    const { phone, threadId } = await launchCustomerPhone()
    const longText = "a".repeat(2001)

    phone.sendMessage(threadId, longText)
    await phone.sendMessage(threadId, "Next").outcome
    await phone.launchApp()

    expect(phone.outboxItems).toMatchObject([
      { text: longText, errorCode: "invalid_input" },
    ])
    expect(await listServerMessages(threadId)).toMatchObject([{ text: "Next" }])
  })

  test("a failed one can be retried", async () => {
    const { phone, threadId } = await launchCustomerPhone()
    const photo = await phone.pickPhoto(jpeg, threadId)
    const { contents } = phone.services.files
    const [path] = contents.keys()
    contents.set(path, Buffer.from("not an image"))
    const { clientId, outcome } = phone.sendMessage(threadId, "Look", {
      photos: [photo],
    })
    expect(await outcome).toEqual({
      status: "failed",
      errorCode: "invalid_photo",
    })

    contents.set(path, jpeg)
    phone.engine.outbox.retryItem(clientId)
    await phone.waitForEmptyOutbox()

    expect(await listServerMessages(threadId)).toMatchObject([{ clientId }])
  })

  test("a failed one can be discarded", async () => {
    const { phone } = await launchCustomerPhone()
    const { clientId, outcome } = phone.sendMessage(randomUUID(), "Hello")
    expect(await outcome).toEqual({ status: "failed", errorCode: "not_found" })

    phone.engine.outbox.discardItem(clientId)
    await phone.launchApp()

    expect(phone.outboxItems).toEqual([])
  })
})

describe("requests", () => {
  test("queued offline arrive with their photos and new address", async () => {
    const { phone, customer } = await launchCustomerPhone()
    const newAddress = { label: "Shop", line: "Via Emilia 3", city: "Imola" }
    phone.setOnline(false)
    const photos = [await phone.pickPhoto(jpeg), await phone.pickPhoto(jpeg)]
    const { clientId } = sendRequest(phone, customer, { photos, newAddress })

    await phone.launchApp()
    phone.setOnline(true)
    await phone.waitForEmptyOutbox()

    const id = phone.state.outbox.sentRequestIds[clientId]
    const request = await getRequest(customer, { id })
    expect(request.photos).toHaveLength(2)
    expect(request.address).toMatchObject(newAddress)
  })

  test("a lost reply makes one request", async () => {
    const { phone, customer } = await launchCustomerPhone()
    let lostReplyCount = 0
    phone.interceptCall = async (call, send) => {
      const response = await send()
      if (call !== "POST /requests" || lostReplyCount === 2) return response
      lostReplyCount += 1
      throw createNetworkError()
    }

    sendRequest(phone, customer, { photos: [await phone.pickPhoto(jpeg)] })
    await phone.waitForEmptyOutbox()

    expect(await listRequests(customer)).toHaveLength(1)
  })

  test("a double tap makes one request", async () => {
    const { phone, customer } = await launchCustomerPhone()
    const clientId = randomUUID()

    sendRequest(phone, customer, { clientId })
    await sendRequest(phone, customer, { clientId }).outcome

    expect(await listRequests(customer)).toHaveLength(1)
  })

  test("a photo that the server swept is uploaded again", async () => {
    const { phone, customer } = await launchCustomerPhone()
    const photo = await phone.pickPhoto(jpeg)
    const sweptId = await phone.engine.attachments.uploadPhoto(photo)
    server.clock.advanceTime(2 * DAY_MS)
    await sweepPhotos(server.context)

    const { outcome } = sendRequest(phone, customer, { photos: [photo] })

    const request = await getRequest(customer, { id: (await outcome).recordId })
    expect(request.photos).toHaveLength(1)
    expect(request.photos[0].id).not.toBe(sweptId)
  })

  test("a sent photo moves to the cache and is never downloaded", async () => {
    const { phone, customer } = await launchCustomerPhone()
    const photo = await phone.pickPhoto(jpeg)
    const photoId = await phone.engine.attachments.uploadPhoto(photo)
    await sendRequest(phone, customer, { photos: [photo] }).outcome

    await phone.engine.photoCache.loadPhoto(photoId, "thumbnail")

    expect([...phone.services.files.contents]).toEqual([
      [`photos/${photoId}-full.jpg`, jpeg],
    ])
  })

  test("one that the server keeps failing on turns failed", async () => {
    const { phone, customer } = await launchCustomerPhone()
    const data = { code: "internal_error", message: "Internal error" }
    phone.interceptCall = () => {
      throw new AxiosError("", "", undefined, undefined, { status: 500, data })
    }

    sendRequest(phone, customer)

    await waitUntil(() => phone.outboxItems[0].errorCode)
    expect(phone.outboxItems).toMatchObject([
      { errorCode: "internal_error", body: REQUEST_FIELDS },
    ])
  })
})
