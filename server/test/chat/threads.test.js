import { expect, test } from "vitest"
import { listAllItems, openSupportChat } from "../support/chat"
import { createRequest } from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)

function getThread(user, id) {
  return user.call("getThread", { params: { id } })
}

async function createUnreadThread(messageCount) {
  const chat = await openSupportChat(server)
  for (let index = 0; index < messageCount; index += 1) {
    await chat.client.sendMessage({
      threadId: chat.threadId,
      text: `Message ${index}`,
    })
  }
  return { ...chat, staffClient: await openSocket(server, owner) }
}

test("parallel first calls create one support thread", async () => {
  const customer = await createCustomer(server)

  const threads = await Promise.all(
    Array.from({ length: 5 }, () => customer.call("getSupportThread"))
  )

  expect(new Set(threads.map((thread) => thread.id)).size).toBe(1)
})

test("a customer's list has their threads with messages, latest first", async () => {
  const { customer, client, threadId } = await createUnreadThread(1)
  await createRequest(customer)
  const request = await createRequest(customer)
  server.clock.advanceTime(1000)
  await client.sendMessage({
    threadId: request.threadId,
    text: "About the request",
  })

  expect(
    await listAllItems(customer, "listThreads", { query: { limit: 1 } })
  ).toMatchObject([
    {
      id: request.threadId,
      request: { number: request.number },
      lastMessage: { text: "About the request" },
    },
    { id: threadId, request: null },
  ])
})

test("messages are unread for the other side only", async () => {
  const { customer, threadId } = await createUnreadThread(3)

  expect(await getThread(owner, threadId)).toMatchObject({ unreadCount: 3 })
  expect(await getThread(customer, threadId)).toMatchObject({ unreadCount: 0 })
})

test("reading through a sequence leaves later messages unread", async () => {
  const { customer, client, staffClient, threadId } =
    await createUnreadThread(3)

  staffClient.sendFrame({ type: "message:read", threadId, sequence: 2 })

  expect(await client.waitForFrame("message:read")).toMatchObject({
    readerRole: "staff",
    sequence: 2,
  })
  const { items } = await customer.call("listMessages", {
    params: { id: threadId },
  })
  expect(items.map((message) => message.state)).toEqual([
    "sent",
    "read",
    "read",
  ])
  expect(await getThread(owner, threadId)).toMatchObject({ unreadCount: 1 })
})

test("the read position neither passes the last message nor moves back", async () => {
  const { staffClient, threadId } = await createUnreadThread(2)

  staffClient.sendFrame({ type: "message:read", threadId, sequence: 99 })
  staffClient.sendFrame({ type: "message:read", threadId, sequence: 1 })
  await staffClient.flushFrames()

  expect(staffClient.listFrames("message:read")).toMatchObject([
    { sequence: 2 },
  ])
})

test("a customer cannot mark another customer's thread read", async () => {
  const { customer, staffClient, threadId } = await createUnreadThread(0)
  await staffClient.sendMessage({ threadId, text: "Hello" })
  const { client: otherClient } = await openSupportChat(server)

  otherClient.sendFrame({ type: "message:read", threadId })
  await otherClient.flushFrames()

  expect(await customer.call("countThreads")).toEqual({
    unread: 1,
    awaitingReply: 0,
  })
})

test("a thread awaits a reply until staff write", async () => {
  const { staffClient, threadId } = await createUnreadThread(1)
  async function listAwaitingIds() {
    const threads = await listAllItems(owner, "listThreads", {
      query: { filter: "awaiting_reply" },
    })
    return threads.map((thread) => thread.id)
  }
  expect(await listAwaitingIds()).toContain(threadId)

  await staffClient.sendMessage({ threadId, text: "Good morning" })

  expect(await listAwaitingIds()).not.toContain(threadId)
})

test.each([
  ["its last message ends the wait for a reply", 2, false],
  ["an earlier message leaves it waiting", 1, true],
])(
  "resolving a thread at %s",
  async (_description, sequence, isAwaitingReply) => {
    const { threadId } = await createUnreadThread(2)

    await owner.call("resolveThread", {
      params: { id: threadId },
      body: { sequence },
    })

    expect(await getThread(owner, threadId)).toMatchObject({ isAwaitingReply })
  }
)

test("a customer who joins the staff leaves no unread or waiting thread", async () => {
  const initialCounts = await owner.call("countThreads")
  const { customer } = await createUnreadThread(1)

  await owner.call("addStaffMember", {
    body: { phone: customer.phone, fullName: customer.fullName },
  })

  expect(await owner.call("countThreads")).toEqual(initialCounts)
})
