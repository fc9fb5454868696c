import { chatApi, selectMessages } from "services/api/chatApi"
import { expect, test } from "vitest"
import { openSocket } from "../../../server/test/support/socket"
import { startSuiteServer } from "../../../server/test/support/testServer"
import { createCustomer, signInOwner } from "../../../server/test/support/users"
import { waitUntil } from "../support/HeadlessPhone"
import { launchPhone } from "../support/serverPhone"

const server = await startSuiteServer()
const owner = await signInOwner(server)

async function startConversation() {
  const customer = await createCustomer(server)
  const { id: threadId } = await customer.call("getSupportThread")
  const staffSocket = await openSocket(server, owner)
  const phone = await launchPhone(server, customer)
  const sentTexts = []

  async function sendReplies(count) {
    for (let index = 0; index < count; index++) {
      const text = `Reply ${sentTexts.length + 1}`
      sentTexts.push(text)
      await staffSocket.sendMessage({ threadId, text })
    }
  }
  return { phone, threadId, staffSocket, sentTexts, sendReplies }
}

test("a live message joins the open thread without a fetch", async () => {
  const { phone, threadId, sendReplies } = await startConversation()
  await phone.openThread(threadId)
  phone.calls.length = 0

  await sendReplies(2)

  await waitUntil(() => phone.listMessageTexts(threadId).length === 2)
  expect(phone.calls).not.toContain(`GET /threads/${threadId}/messages`)
})

test("120 missed messages each arrive once", async () => {
  const { phone, threadId, sentTexts, sendReplies } = await startConversation()
  await sendReplies(3)
  await phone.openThread(threadId)
  phone.setOnline(false)
  await sendReplies(120)

  phone.setOnline(true)
  await phone.waitForIdle()

  expect(phone.listMessageTexts(threadId)).toEqual(sentTexts)
})

test("a thread truncated for storage pages back to its first message", async () => {
  const { phone, threadId, sentTexts, sendReplies } = await startConversation()
  await phone.openThread(threadId)
  await sendReplies(110)
  await waitUntil(() => phone.listMessageTexts(threadId).length === 110)
  await phone.launchApp()
  expect(phone.listMessageTexts(threadId)).toEqual(sentTexts.slice(-100))

  await phone.openThread(threadId)
  const older = await phone.openQuery(chatApi.endpoints.listOlderMessages, {
    threadId,
    cursor: selectMessages(phone.state, threadId).nextCursor,
  })

  const olderTexts = older.getData().pages[0].items.map(({ text }) => text)
  expect([
    ...olderTexts.reverse(),
    ...phone.listMessageTexts(threadId),
  ]).toEqual(sentTexts)
})

test("a sent message turns read when staff read it", async () => {
  const { phone, threadId, staffSocket } = await startConversation()
  await phone.openThread(threadId)
  await phone.sendMessage(threadId, "First").outcome
  await phone.sendMessage(threadId, "Second").outcome
  function listStates() {
    return selectMessages(phone.state, threadId).items.map(({ state }) => state)
  }

  staffSocket.sendFrame({ type: "message:read", threadId, sequence: 1 })

  await waitUntil(() => listStates().includes("read"))
  expect(listStates()).toEqual(["sent", "read"])
})

test("a receipt given offline is sent after a restart", async () => {
  const { phone, threadId, staffSocket, sendReplies } =
    await startConversation()
  await sendReplies(2)
  phone.setOnline(false)
  phone.engine.readReceipts.markThreadRead(threadId, 2)
  await phone.launchApp()

  phone.setOnline(true)

  expect(await staffSocket.waitForFrame("message:read")).toMatchObject({
    threadId,
    sequence: 2,
  })
})

test("a receipt that the server already had does not stay stored", async () => {
  const { phone, threadId } = await startConversation()
  phone.engine.readReceipts.markThreadRead(threadId, 0)
  expect(phone.dumpStorage()).toContain("account:receipt")

  await phone.launchApp()

  // Each dump returns to the foreground, which pings.
  await waitUntil(() => !phone.dumpStorage().includes("account:receipt"))
})
