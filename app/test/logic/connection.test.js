import { randomUUID } from "node:crypto"
import { CLOSE_CODE_UNAUTHENTICATED } from "@fusewell/contract"
import { DEFAULT_TIMINGS, getRetryDelayMs } from "services/engine/timings"
import { afterEach, beforeEach, expect, test, vi } from "vitest"
import {
  ANNA,
  launchSignedInPhone,
  SOCKET_DELAY_MS,
} from "../../../dev/test/support/standInPhone"

const {
  heartbeatIntervalMs,
  maxRetryDelayMs,
  minRetryDelayMs,
  replyTimeoutMs,
  tokenRenewalIntervalMs,
} = DEFAULT_TIMINGS

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function launchConnectedPhone() {
  const phone = await launchSignedInPhone()
  await vi.advanceTimersByTimeAsync(SOCKET_DELAY_MS)
  const { chatSocket: socket, authBackend } = phone.services
  return { phone, socket, authBackend }
}

function listFrames(socket, type) {
  return socket.receivedFrames.filter((frame) => frame.type === type)
}

test("keeps one socket open while heartbeats are answered", async () => {
  const { socket } = await launchConnectedPhone()

  await vi.advanceTimersByTimeAsync(4 * heartbeatIntervalMs)

  expect(listFrames(socket, "ping")).toHaveLength(4)
  expect(socket.accessTokens).toHaveLength(1)
})

test("replaces a socket that stays open but silent", async () => {
  const { socket } = await launchConnectedPhone()
  socket.isSilent = true

  await vi.advanceTimersByTimeAsync(
    heartbeatIntervalMs + replyTimeoutMs + minRetryDelayMs
  )

  expect(socket.accessTokens).toHaveLength(2)
})

test("resends an unacknowledged message with the same clientId", async () => {
  const { phone, socket } = await launchConnectedPhone()
  socket.isSilent = true
  const { clientId } = phone.sendMessage(randomUUID(), "Hello")
  await vi.advanceTimersByTimeAsync(replyTimeoutMs)

  socket.isSilent = false
  await vi.advanceTimersByTimeAsync(2 * minRetryDelayMs)

  expect(listFrames(socket, "message:send")).toMatchObject([
    { clientId },
    { clientId },
  ])
  expect(phone.outboxItems).toEqual([])
})

test("waits for retryAfter before resending a rate-limited message", async () => {
  const { phone, socket } = await launchConnectedPhone()
  const { clientId } = phone.sendMessage(randomUUID(), "Hello")
  const error = { clientId, code: "rate_limited", retryAfter: 5 }
  socket.pushFrame({ type: "message:error", ...error })

  await vi.advanceTimersByTimeAsync(4999)
  expect(listFrames(socket, "message:send")).toHaveLength(1)

  await vi.advanceTimersByTimeAsync(1)
  expect(listFrames(socket, "message:send")).toHaveLength(2)
})

test("makes no attempt offline, and connects at once when back online", async () => {
  const { phone, socket } = await launchConnectedPhone()
  phone.setOnline(false)
  await vi.advanceTimersByTimeAsync(10 * maxRetryDelayMs)

  phone.setOnline(true)

  expect(socket.accessTokens).toHaveLength(2)
})

test("pings at once on returning to the foreground", async () => {
  const { phone, socket } = await launchConnectedPhone()

  phone.engine.setForeground(false)
  phone.engine.setForeground(true)

  expect(listFrames(socket, "ping")).toHaveLength(1)
})

test("renews the token on the open socket", async () => {
  const { socket, authBackend } = await launchConnectedPhone()

  await vi.advanceTimersByTimeAsync(tokenRenewalIntervalMs)

  const [{ token }] = listFrames(socket, "token:renew")
  expect(token).not.toBe(socket.accessTokens[0])
  expect(authBackend.findUser(token)).toEqual(ANNA)
})

test("reconnects with a refreshed token after close code 4401", async () => {
  const { socket, authBackend } = await launchConnectedPhone()
  authBackend.expireAccessTokens()

  socket.dropConnection(CLOSE_CODE_UNAUTHENTICATED)
  await vi.advanceTimersByTimeAsync(minRetryDelayMs)

  expect(authBackend.findUser(socket.accessTokens[1])).toEqual(ANNA)
})

test("signs out when the refresh after close code 4401 is refused", async () => {
  const { phone, socket, authBackend } = await launchConnectedPhone()
  authBackend.endSessions("session_revoked")

  socket.dropConnection(CLOSE_CODE_UNAUTHENTICATED)
  await vi.advanceTimersByTimeAsync(maxRetryDelayMs)

  expect(phone.user).toBeNull()
  expect(socket.accessTokens).toHaveLength(1)
})

test("sends a read receipt from an offline period after the reconnect", async () => {
  const { phone, socket } = await launchConnectedPhone()
  const threadId = randomUUID()
  phone.setOnline(false)
  phone.engine.readReceipts.markThreadRead(threadId, 7)

  phone.setOnline(true)
  await vi.advanceTimersByTimeAsync(SOCKET_DELAY_MS)

  expect(listFrames(socket, "message:read")).toMatchObject([
    { threadId, sequence: 7 },
  ])
})

test.each([
  [0, 250, 500],
  [3, 2000, 4000],
  [5000, 15_000, 30_000],
])("after %i failures the delay is %i to %i ms", (failureCount, min, max) => {
  const delays = Array.from({ length: 50 }, () =>
    getRetryDelayMs(failureCount, DEFAULT_TIMINGS)
  )

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(min)
  expect(Math.max(...delays)).toBeLessThanOrEqual(max)
  expect(new Set(delays).size).toBeGreaterThan(1)
})
