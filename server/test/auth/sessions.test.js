import { createHash } from "node:crypto"
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants"
import { afterAll, describe, expect, test } from "vitest"
import { createApiClient } from "../../../dev/apiClient"
import { purgeSignInRecords } from "../../src/auth/purgeSignInRecords"
import { receiveCode, refreshSession, verifyCode } from "../support/signInCalls"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signIn } from "../support/users"

const server = await startSuiteServer()
const peer = await server.startPeer()
afterAll(peer.stop)

async function getProfileStatus(target, { accessToken }) {
  const reply = await createApiClient(target.url, () => accessToken).send(
    "getMe"
  )
  return reply.status
}

function signOut({ refreshToken }) {
  return server.anonymous.send("signOut", { body: { refreshToken } })
}

describe("tokens", () => {
  test("an access token lasts 15 minutes", async () => {
    const { tokens } = await createCustomer(server)
    server.clock.advanceTime(14 * millisecondsInMinute)
    expect(await getProfileStatus(server, tokens)).toBe(200)

    server.clock.advanceTime(millisecondsInMinute)
    expect(await getProfileStatus(server, tokens)).toBe(401)
  })

  test("a refresh gives a new pair", async () => {
    const { tokens } = await createCustomer(server)
    server.clock.advanceTime(millisecondsInDay)
    const { body } = await refreshSession(peer, tokens)

    expect(body.refreshToken).not.toBe(tokens.refreshToken)
    expect(await getProfileStatus(server, body)).toBe(200)
  })

  test("a refresh token is stored as its hash", async () => {
    const { tokens, sessionId } = await createCustomer(server)
    const session = await server.db.queryOne(
      "SELECT refresh_token_hash AS hash FROM sessions WHERE id = $1",
      [sessionId]
    )

    expect(session.hash).toEqual(
      createHash("sha256").update(tokens.refreshToken).digest()
    )
  })

  test("a lost refresh reply can be retried days later", async () => {
    const { tokens } = await createCustomer(server)
    await refreshSession(server, tokens)
    server.clock.advanceTime(3 * millisecondsInDay)
    const retry = await refreshSession(peer, tokens)

    expect((await refreshSession(server, retry.body)).status).toBe(200)
  })

  test("parallel refreshes on two servers agree on the next token", async () => {
    const { tokens } = await createCustomer(server)
    const replies = await Promise.all(
      [server, peer, server, peer].map((target) =>
        refreshSession(target, tokens)
      )
    )

    const refreshTokens = new Set(replies.map(({ body }) => body.refreshToken))
    expect([...refreshTokens]).toEqual([expect.any(String)])
  })

  test("a refresh token is refused once its successor was used", async () => {
    const { tokens } = await createCustomer(server)
    const { body } = await refreshSession(server, tokens)
    await refreshSession(server, body)

    expect(await refreshSession(server, tokens)).toMatchObject({
      status: 401,
      body: { code: "session_expired" },
    })
  })

  test("each refresh extends the session", async () => {
    const { tokens } = await createCustomer(server)
    server.clock.advanceTime(179 * millisecondsInDay)
    const { body } = await refreshSession(server, tokens)
    server.clock.advanceTime(179 * millisecondsInDay)

    expect((await refreshSession(server, body)).status).toBe(200)
  })

  test("a session expires after 180 days unused", async () => {
    const { tokens } = await createCustomer(server)
    server.clock.advanceTime(180 * millisecondsInDay)

    expect((await refreshSession(server, tokens)).body.code).toBe(
      "session_expired"
    )
  })
})

describe("signing out", () => {
  test("ends the access token at once on every server", async () => {
    const { tokens } = await createCustomer(server)
    expect(await getProfileStatus(peer, tokens)).toBe(200)
    await signOut(tokens)

    expect(await getProfileStatus(peer, tokens)).toBe(401)
  })

  test("closes the session's socket on another server", async () => {
    const customer = await createCustomer(server)
    const client = await openSocket(peer, customer)
    await signOut(customer.tokens)

    expect(await client.closeCode).toBe(4401)
  })

  test("works with the token of a lost refresh", async () => {
    const { tokens } = await createCustomer(server)
    const { body } = await refreshSession(server, tokens)
    await signOut(tokens)

    expect((await refreshSession(server, body)).body.code).toBe(
      "session_revoked"
    )
  })

  test("leaves the account's other sessions alone", async () => {
    const customer = await createCustomer(server)
    const otherDevice = await signIn(server, customer.phone)
    await signOut(customer.tokens)

    expect(await getProfileStatus(server, otherDevice.tokens)).toBe(200)
  })

  test("accepts an unknown token", async () => {
    expect((await signOut({ refreshToken: "unknown" })).status).toBe(204)
  })
})

describe("signed-in devices", () => {
  test("the list has the current device first", async () => {
    const customer = await createCustomer(server)
    server.clock.advanceTime(millisecondsInMinute)
    const code = await receiveCode(server, customer.phone)
    await verifyCode(server, customer.phone, code, { deviceName: "Pixel 9" })

    expect((await customer.call("listSessions")).items).toMatchObject([
      { id: customer.sessionId, isCurrent: true },
      { deviceName: "Pixel 9", isCurrent: false },
    ])
  })

  test("the list omits expired and signed-out devices", async () => {
    const { phone } = await createCustomer(server)
    server.clock.advanceTime(180 * millisecondsInDay)
    await signOut((await signIn(server, phone)).tokens)
    const device = await signIn(server, phone)

    expect((await device.call("listSessions")).items).toMatchObject([
      { id: device.sessionId },
    ])
  })

  test("a revoked device learns why at its next refresh", async () => {
    const customer = await createCustomer(server)
    const lostDevice = await signIn(server, customer.phone)
    await customer.call("revokeSession", {
      params: { id: lostDevice.sessionId },
    })

    expect(await refreshSession(peer, lostDevice.tokens)).toMatchObject({
      status: 401,
      body: { code: "session_revoked" },
    })
  })

  test("another user's session is 404", async () => {
    const customer = await createCustomer(server)
    const { sessionId } = await createCustomer(server)

    const reply = await customer.send("revokeSession", {
      params: { id: sessionId },
    })
    expect(reply.status).toBe(404)
  })

  test.each([
    [700, "session_revoked"],
    [740, "session_expired"],
  ])(
    "after %i days and a cleanup, an ended session reads as %s",
    async (dayCount, expected) => {
      const { tokens } = await createCustomer(server)
      await signOut(tokens)
      server.clock.advanceTime(dayCount * millisecondsInDay)
      await purgeSignInRecords(server.context)

      expect((await refreshSession(server, tokens)).body.code).toBe(expected)
    }
  )
})
