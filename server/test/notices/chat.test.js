import { beforeEach, expect, test } from "vitest"
import {
  listNotices,
  listNoticeTexts,
  runDueNotices,
  startNoticeServer,
} from "../support/notices"
import { createRequest } from "../support/requests"
import { openSocket } from "../support/socket"
import { createCustomer, signInOwner } from "../support/users"

const server = await startNoticeServer()
const owner = await signInOwner(server)
let customer
let request

beforeEach(async () => {
  customer = await createCustomer(server)
  request = await createRequest(customer)
})

async function sendMessage(sender, threadId = request.threadId) {
  const socket = await openSocket(server, sender)
  await socket.sendMessage({ threadId, text: "Is the meter outside?" })
}

async function readThread() {
  const socket = await openSocket(server, customer)
  socket.sendFrame({ type: "message:read", threadId: request.threadId })
  await socket.waitForFrame("message:read")
}

test("a reply is announced once it has been unread for 10 minutes", async () => {
  await sendMessage(owner)
  await runDueNotices(server, 9)
  expect(listNotices(server, customer)).toEqual([])

  await runDueNotices(server, 1)
  expect(listNoticeTexts(server, customer)).toEqual([
    `Rossi Impianti: We sent you a message about request #${request.number}. Open the app to read it.`,
  ])
})

test("a reply in the support thread is announced", async () => {
  const thread = await customer.call("getSupportThread")
  await sendMessage(owner, thread.id)
  await runDueNotices(server, 10)

  expect(listNoticeTexts(server, customer)).toEqual([
    expect.stringContaining("in the support chat"),
  ])
})

test("several unread replies give one notice", async () => {
  for (const delayMin of [4, 4, 4]) {
    await sendMessage(owner)
    await runDueNotices(server, delayMin)
  }
  await runDueNotices(server, 60)

  expect(listNotices(server, customer)).toHaveLength(1)
})

test("a reply after a notice gets its own 10 minutes", async () => {
  await sendMessage(owner)
  await runDueNotices(server, 60)
  await sendMessage(owner)
  await runDueNotices(server, 9)
  expect(listNotices(server, customer)).toHaveLength(1)

  await runDueNotices(server, 1)
  expect(listNotices(server, customer)).toHaveLength(2)
})

test("a reply that was read is not announced", async () => {
  await sendMessage(owner)
  await readThread()
  await runDueNotices(server, 10)

  expect(listNotices(server, customer)).toEqual([])
})

test("the customer's own message does not start the 10 minutes", async () => {
  await sendMessage(customer)
  await runDueNotices(server, 10)
  await sendMessage(owner)
  await runDueNotices(server, 1)

  expect(listNotices(server, customer)).toEqual([])
})
