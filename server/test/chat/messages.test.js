import { randomUUID } from "node:crypto"
import { millisecondsInDay } from "date-fns/constants"
import { expect, onTestFinished, test } from "vitest"
import { listAllItems, openSupportChat } from "../support/chat"
import { uploadPhoto } from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)

async function listTexts(threadId, query) {
  const messages = await listAllItems(owner, "listMessages", {
    params: { id: threadId },
    query,
  })
  return messages.map((message) => message.text)
}

test("a message is acknowledged and pushed to staff", async () => {
  const { client, threadId } = await openSupportChat(server)
  const staffClient = await openSocket(server, owner)

  const ack = await client.sendMessage({ threadId, text: "Hello" })

  const { message } = await staffClient.waitForFrame("message:new")
  expect(message).toMatchObject({
    id: ack.id,
    sentAt: ack.sentAt,
    sequence: 1,
    text: "Hello",
    senderName: "Anna Ferri",
  })
})

test("the same clientId a day later on another server gives the same id and sentAt", async () => {
  const { customer, client, threadId } = await openSupportChat(server)
  const message = { threadId, text: "Once", clientId: randomUUID() }
  const firstAck = await client.sendMessage(message)

  server.clock.advanceTime(millisecondsInDay)
  const peer = await server.startPeer()
  onTestFinished(peer.stop)
  const peerClient = await openSocket(peer, customer)

  expect(await peerClient.sendMessage(message)).toEqual(firstAck)
  expect(await listTexts(threadId)).toEqual(["Once"])
})

test("one clientId on parallel sockets stores one message and leaves no gap", async () => {
  const { customer, client, threadId } = await openSupportChat(server)
  const clients = await Promise.all(
    Array.from({ length: 6 }, () => openSocket(server, customer))
  )
  const message = { threadId, text: "Once", clientId: randomUUID() }

  const acks = await Promise.all(
    clients.map((each) => each.sendMessage(message))
  )

  expect(acks.map((ack) => ack.sequence)).toEqual(Array(6).fill(1))
  expect(await client.sendMessage({ threadId, text: "Next" })).toMatchObject({
    sequence: 2,
  })
})

test("120 messages sent without waiting are paged once each, in order", async () => {
  const { client, threadId } = await openSupportChat(server)
  const texts = Array.from({ length: 120 }, (_, index) => `Message ${index}`)

  await Promise.all(texts.map((text) => client.sendMessage({ threadId, text })))

  expect(await listTexts(threadId)).toEqual(texts.toReversed())
})

test("afterSequence lists only later messages", async () => {
  const { client, threadId } = await openSupportChat(server)
  await Promise.all(
    ["a", "b", "c"].map((text) => client.sendMessage({ threadId, text }))
  )

  expect(await listTexts(threadId, { afterSequence: 1 })).toEqual(["c", "b"])
})

test.each([
  ["no text or photo", { text: "  " }, "invalid_input"],
  ["2001 characters", { text: "x".repeat(2001) }, "invalid_input"],
  ["a missing photo", { photoId: randomUUID() }, "photo_not_found"],
  ["a missing thread", { text: "Hello", threadId: randomUUID() }, "not_found"],
])(
  "a message with %s is refused and does not block the next",
  async (_name, fields, code) => {
    const { client, threadId } = await openSupportChat(server)

    const replies = await Promise.all([
      client.sendMessage({ threadId, ...fields }),
      client.sendMessage({ threadId, text: "Next" }),
    ])

    expect(replies).toMatchObject([
      { type: "message:error", code },
      { type: "message:ack", sequence: 1 },
    ])
  }
)

test("a customer cannot write to another customer's thread", async () => {
  const { threadId } = await openSupportChat(server)
  const { client: otherClient } = await openSupportChat(server)

  expect(
    await otherClient.sendMessage({ threadId, text: "Hello" })
  ).toMatchObject({ code: "not_found" })
})

test("sending a photo lets the thread's customer download it", async () => {
  const { customer, threadId } = await openSupportChat(server)
  const staffClient = await openSocket(server, owner)
  const photo = await uploadPhoto(owner)

  await staffClient.sendMessage({ threadId, photoId: photo.id })

  expect(
    await customer.send("getPhoto", { params: { id: photo.id } })
  ).toMatchObject({ status: 200 })
})

test("another user's photo cannot be sent", async () => {
  const { client, threadId } = await openSupportChat(server)
  const photo = await uploadPhoto(await createCustomer(server))

  expect(
    await client.sendMessage({ threadId, photoId: photo.id })
  ).toMatchObject({ code: "photo_not_found" })
})
