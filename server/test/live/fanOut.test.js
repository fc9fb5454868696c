import { afterAll, expect, test } from "vitest"
import { openSupportChat } from "../support/chat"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { signInOwner } from "../support/users"

const server = await startSuiteServer()
const peer = await server.startPeer()
afterAll(peer.stop)
const owner = await signInOwner(server)

const STAFF_EVENT = {
  kind: "frame",
  audience: { kind: "staff" },
  frame: { type: "staff:changed" },
}

test("a message reaches the sender's other device and no other customer", async () => {
  const { customer, client, threadId } = await openSupportChat(server)
  const secondDevice = await openSocket(server, customer)
  const { client: otherClient } = await openSupportChat(server)

  await client.sendMessage({ threadId, text: "Hello" })
  await Promise.all([secondDevice.flushFrames(), otherClient.flushFrames()])

  expect(secondDevice.listFrames("message:new")).toHaveLength(1)
  expect(otherClient.listFrames("message:new")).toEqual([])
})

test("a message larger than one NOTIFY payload reaches another server", async () => {
  const { client, threadId } = await openSupportChat(server)
  const staffClient = await openSocket(peer, owner)
  const text = "🔥".repeat(2000)

  await client.sendMessage({ threadId, text })

  expect(await staffClient.waitForFrame("message:new")).toMatchObject({
    message: { text },
  })
})

test("signing out on one server closes the socket on another", async () => {
  const { customer } = await openSupportChat(server)
  const peerClient = await openSocket(peer, customer)

  await customer.call("signOut", {
    body: { refreshToken: customer.tokens.refreshToken },
  })

  expect(await peerClient.closeCode).toBe(4401)
})

test("a rolled-back transaction publishes nothing", async () => {
  const staffClient = await openSocket(server, owner)

  const transaction = server.db.runTransaction(async (tx) => {
    tx.publish(STAFF_EVENT)
    throw new Error("rollback")
  })
  await expect(transaction).rejects.toThrow("rollback")
  await staffClient.flushFrames()

  expect(staffClient.listFrames("staff:changed")).toEqual([])
})

test("a connection that fails during a transaction makes clients resync", async () => {
  const staffClient = await openSocket(server, owner)

  const transaction = server.db.runTransaction((tx) =>
    tx.query("SELECT pg_terminate_backend(pg_backend_pid())")
  )
  await expect(transaction).rejects.toThrow()

  expect(await staffClient.waitForFrame("resync")).toEqual({ type: "resync" })
})

test("a server that loses its listener tells its clients to resync", async () => {
  const staffClient = await openSocket(peer, owner)

  await server.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE '%live_events%' AND pid <> pg_backend_pid()`
  )

  expect(await staffClient.waitForFrame("resync")).toEqual({ type: "resync" })
})
