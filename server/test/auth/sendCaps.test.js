import { millisecondsInDay, millisecondsInHour } from "date-fns/constants"
import { beforeEach, expect, test, vi } from "vitest"
import { purgeSignInRecords } from "../../src/auth/purgeSignInRecords"
import { receiveCode, requestCode, verifyCode } from "../support/signInCalls"
import { startSuiteServer } from "../support/testServer"
import { createPhoneNumber, signIn } from "../support/users"

const server = await startSuiteServer({
  trustedProxyCount: 1,
  limits: {
    codesPerRecipientPerDay: 2,
    codesPerNetworkPerHour: 4,
    foreignCodesPerDay: 2,
  },
})

beforeEach(() => server.clock.advanceTime(millisecondsInDay))

/** Requests a code for a new number from each of `clientAddresses` at once, as a proxy would. */
async function requestCodesFrom(clientAddresses) {
  const responses = await Promise.all(
    clientAddresses.map((address) =>
      fetch(`${server.url}/auth/code`, {
        method: "POST",
        headers: { "x-forwarded-for": address },
        body: JSON.stringify({ phone: createPhoneNumber() }),
      })
    )
  )
  return responses.map(({ status }) => status).sort()
}

function listStoredRows() {
  return server.db.query(
    "SELECT key, code_hash FROM one_time_codes UNION ALL SELECT key, NULL FROM quota_counters"
  )
}

test("a number's sends are capped for a day", async () => {
  const phone = createPhoneNumber()
  await signIn(server, phone)
  await signIn(server, phone)
  expect(await requestCode(server, phone)).toMatchObject({
    status: 429,
    body: { code: "rate_limited", retryAfter: 86_400 },
  })

  server.clock.advanceTime(millisecondsInDay)
  expect((await requestCode(server, phone)).status).toBe(200)
})

test("a network address's sends are capped for an hour", async () => {
  expect(await requestCodesFrom(Array(6).fill("192.0.2.1"))).toEqual([
    200, 200, 200, 200, 429, 429,
  ])

  server.clock.advanceTime(millisecondsInHour)
  expect(await requestCodesFrom(["192.0.2.1"])).toEqual([200])
})

test.each([
  ["192.0.2.1", "192.0.2.2", 200],
  ["192.0.2.1", "::ffff:192.0.2.1", 429],
  ["2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429],
  ["2001:db8:0:1::1", "2001:db8:0:2::1", 200],
])(
  "with %s at its cap, %s gets %i",
  async (cappedAddress, otherAddress, expected) => {
    await requestCodesFrom(Array(4).fill(cappedAddress))
    expect(await requestCodesFrom([otherAddress])).toEqual([expected])
  }
)

test("foreign numbers share one cap, which leaves domestic ones alone", async () => {
  const statuses = []
  for (const phone of [
    "+447400123456",
    "+33612345678",
    "+4915123456789",
    createPhoneNumber(),
  ]) {
    statuses.push((await requestCode(server, phone)).status)
  }

  expect(statuses).toEqual([200, 200, 429, 200])
})

test("failed sends count against no cap", async () => {
  const phone = "+447400123456"
  const sendSms = vi
    .spyOn(server.context.smsSender, "sendSms")
    .mockRejectedValue(new Error("Gateway down"))
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await requestCode(server, phone)
  }
  sendSms.mockRestore()

  expect((await requestCode(server, phone)).status).toBe(200)
})

test("codes and counters hold no code, number or network address", async () => {
  const phone = createPhoneNumber()
  const code = await receiveCode(server, phone)

  const storedText = (await listStoredRows()).flatMap(Object.values).join()
  for (const value of [code, phone.slice(3), "127.0.0.1"]) {
    expect(storedText).not.toContain(value)
  }
})

test("the cleanup removes old codes and counters", async () => {
  await requestCode(server, createPhoneNumber())
  server.clock.advanceTime(millisecondsInDay + millisecondsInHour)
  await purgeSignInRecords(server.context)

  expect(await listStoredRows()).toEqual([])
})

test("the cleanup keeps current codes and counters", async () => {
  const { phone } = await signIn(server, createPhoneNumber())
  const code = await receiveCode(server, phone)
  await purgeSignInRecords(server.context)

  expect((await verifyCode(server, phone, code)).status).toBe(200)
  expect((await requestCode(server, phone)).body.code).toBe("rate_limited")
})
