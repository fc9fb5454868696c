import { setTimeout as sleep } from "node:timers/promises"
import { expect, onTestFinished, test } from "vitest"
import { openSupportChat } from "../support/chat"
import { connectSocket, openSocket } from "../support/socket"
import { startTestServer } from "../support/testServer"

async function openChatWithLimits(limits) {
  const server = await startTestServer({ limits })
  onTestFinished(server.stop)
  return { server, ...(await openSupportChat(server)) }
}

test("an oversized frame closes the socket with 1009", async () => {
  const { server, client } = await openChatWithLimits({})

  client.socket.send("x".repeat(server.context.limits.maxFrameBytes + 1))

  expect(await client.closeCode).toBe(1009)
})

test("messages past the frame rate are refused with retryAfter", async () => {
  const { client, threadId } = await openChatWithLimits({ framesPerSecond: 1 })

  const replies = await Promise.all(
    Array.from({ length: 10 }, () =>
      client.sendMessage({ threadId, text: "Hello" })
    )
  )

  expect(replies).toContainEqual(
    expect.objectContaining({ code: "rate_limited", retryAfter: 1 })
  )
})

test("frames on one process count on another", async () => {
  const { server, customer, client, threadId } = await openChatWithLimits({
    framesPerSecond: 5,
  })
  const peer = await server.startPeer()
  onTestFinished(peer.stop)
  const peerClient = await openSocket(peer, customer)

  // The peer itself gets one message a second. A round that straddles two windows is repeated.
  async function sendRound() {
    await Promise.all(
      Array.from({ length: 5 }, () =>
        client.sendMessage({ threadId, text: "Hello" })
      )
    )
    await sleep(50)
    return peerClient.sendMessage({ threadId, text: "Hello" })
  }

  await expect
    .poll(sendRound, { interval: 1000, timeout: 30_000 })
    .toMatchObject({ code: "rate_limited" })
})

test("a socket past the per-user limit is closed with 1013", async () => {
  const { server, customer } = await openChatWithLimits({
    maxSocketsPerUser: 1,
  })

  const extraClient = connectSocket(server, await customer.getAccessToken())

  expect(await extraClient.closeCode).toBe(1013)
})

test("a socket that answers no ping is dropped", async () => {
  const { server, customer } = await openChatWithLimits({
    socketPingIntervalMs: 200,
  })

  const silentClient = connectSocket(server, await customer.getAccessToken(), {
    autoPong: false,
  })

  expect(await silentClient.closeCode).toBe(1006)
})

test("a reader that falls behind the buffer limit is dropped", async () => {
  const { server, client } = await openChatWithLimits({})
  const frame = { type: "account:changed", padding: "x".repeat(500_000) }

  for (let index = 0; index < 40; index += 1) {
    server.context.bus.publish({
      kind: "frame",
      audience: { kind: "everyone" },
      frame,
    })
  }

  expect(await client.closeCode).toBe(1006)
})
