import { millisecondsInHour } from "date-fns/constants"
import { expect, onTestFinished, test } from "vitest"
import { uploadPhoto } from "../support/requests"
import { startSuiteServer } from "../support/testServer"
import { createPhoneNumber, signIn } from "../support/users"

const server = await startSuiteServer({
  limits: { writesPerMinute: 2, uploadsPerHour: 1 },
})

function sendWrite(user) {
  return user.send("updateMe", { body: { language: "it" } })
}

async function createThrottledUser() {
  const user = await signIn(server, createPhoneNumber())
  await Promise.all([sendWrite(user), sendWrite(user)])
  return user
}

test("a write past writesPerMinute is refused with retryAfter", async () => {
  const user = await createThrottledUser()

  expect(await sendWrite(user)).toMatchObject({
    status: 429,
    body: { code: "rate_limited", retryAfter: expect.any(Number) },
  })
})

test("one user's writes do not count against another", async () => {
  await createThrottledUser()
  const otherUser = await signIn(server, createPhoneNumber())

  expect(await sendWrite(otherUser)).toMatchObject({ status: 200 })
})

test("writes on one process count on another", async () => {
  const peer = await server.startPeer()
  onTestFinished(peer.stop)
  const receivedEvents = []
  peer.context.bus.subscribe((event) => receivedEvents.push(event))

  const { id, phone } = await createThrottledUser()
  await expect
    .poll(() => receivedEvents.filter(({ userId }) => userId === id))
    .toHaveLength(2)

  expect(await sendWrite(await signIn(peer, phone))).toMatchObject({
    status: 429,
  })
})

async function createUserAtUploadLimit() {
  const user = await signIn(server, createPhoneNumber())
  await uploadPhoto(user)
  return user
}

test("an upload past uploadsPerHour is refused", async () => {
  const user = await createUserAtUploadLimit()

  await expect(uploadPhoto(user)).rejects.toThrow("rate_limited")
})

test("uploads count on a process that starts later", async () => {
  const { phone } = await createUserAtUploadLimit()
  const peer = await server.startPeer()
  onTestFinished(peer.stop)

  await expect(uploadPhoto(await signIn(peer, phone))).rejects.toThrow(
    "rate_limited"
  )
})

test("uploads are accepted again after an hour", async () => {
  const user = await createUserAtUploadLimit()

  server.clock.advanceTime(millisecondsInHour)

  await expect(uploadPhoto(user)).resolves.toHaveProperty("id")
})
