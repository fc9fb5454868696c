import { millisecondsInMinute } from "date-fns/constants"
import { afterAll, describe, expect, test, vi } from "vitest"
import {
  createWrongCode,
  receiveCode,
  requestCode,
  verifyCode,
} from "../support/signInCalls"
import { startSuiteServer } from "../support/testServer"
import {
  createCustomer,
  createPhoneNumber,
  signIn,
  signInOwner,
} from "../support/users"

const server = await startSuiteServer()
const peer = await server.startPeer()
afterAll(peer.stop)

async function submitWrongCodes(phone, code, attemptCount) {
  const replies = []
  while (replies.length < attemptCount) {
    replies.push(await verifyCode(server, phone, createWrongCode(code)))
  }
  return replies
}

async function lockNumber(phone = createPhoneNumber()) {
  const code = await receiveCode(server, phone)
  await submitWrongCodes(phone, code, 5)
  return { phone, code }
}

/** Spreads `callCount` simultaneous calls over both servers, and resolves with the sorted statuses. */
async function callInParallel(callCount, sendCall) {
  const replies = await Promise.all(
    Array.from({ length: callCount }, (_, index) =>
      sendCall(index % 2 ? server : peer)
    )
  )
  return replies.map(({ status }) => status).sort()
}

describe("accounts", () => {
  test("a first sign-in creates a new customer", async () => {
    const phone = createPhoneNumber()
    const { body } = await verifyCode(
      server,
      phone,
      await receiveCode(server, phone),
      { language: "it" }
    )

    expect(body.user).toMatchObject({
      phone,
      role: "customer",
      isNew: true,
      isOwner: false,
      pushEnabled: true,
      language: "it",
    })
  })

  test("a later sign-in returns the same account in its own language", async () => {
    const { id, phone } = await createCustomer(server)
    const { body } = await verifyCode(
      server,
      phone,
      await receiveCode(server, phone),
      { language: "it" }
    )

    expect(body.user).toMatchObject({ id, isNew: false, language: "en" })
  })

  test("the owner is staff with a flag", async () => {
    expect(await signInOwner(server)).toMatchObject({
      role: "staff",
      isOwner: true,
      isNew: false,
      fullName: "Giulia Rossi",
    })
  })

  test("the reply is the same with and without an account", async () => {
    const { phone } = await createCustomer(server)
    const expected = { status: 200, body: { resendAfter: 30 } }

    for (const number of [phone, createPhoneNumber()]) {
      const { status, body } = await requestCode(server, number)
      expect({ status, body }).toEqual(expected)
    }
  })
})

describe("numbers", () => {
  test.each([
    ["+39 393 123 4567", "+393931234567"],
    ["0039 393-123-4567", "+393931234567"],
    ["+39 02 1234 5678", "+390212345678"],
    ["+44 07400 123456", "+447400123456"],
  ])("%s signs in as %s", async (input, expected) => {
    await requestCode(server, input)
    const { to, text } = server.texts.at(-1)
    const { body } = await verifyCode(server, input, text.slice(0, 6))

    expect([to, body.user.phone]).toEqual([expected, expected])
  })

  test.each(["393 123 4567", "+39 12", ""])("%j is refused", async (input) => {
    const reply = await requestCode(server, input)
    expect(reply).toMatchObject({
      status: 400,
      body: { fields: { phone: expect.any(String) } },
    })
  })
})

describe("codes", () => {
  test("the text is in the requested language", async () => {
    await requestCode(server, createPhoneNumber(), { language: "it" })
    expect(server.texts.at(-1).text).toMatch(
      /^\d{6} è il tuo codice di accesso per Rossi Impianti/
    )
  })

  test.each([
    [10 * millisecondsInMinute - 1, { status: 200 }],
    [
      10 * millisecondsInMinute,
      { status: 400, body: { code: "code_expired" } },
    ],
  ])("a code aged %i ms gets %j", async (ageMs, expected) => {
    const phone = createPhoneNumber()
    const code = await receiveCode(server, phone)
    server.clock.advanceTime(ageMs)

    expect(await verifyCode(server, phone, code)).toMatchObject(expected)
  })

  test("a code works once, even in parallel on two servers", async () => {
    const phone = createPhoneNumber()
    const code = await receiveCode(server, phone)

    const statuses = await callInParallel(8, (target) =>
      verifyCode(target, phone, code)
    )
    expect(statuses).toEqual([200, ...Array(7).fill(400)])
  })

  test("a resend replaces the previous code", async ({ skip }) => {
    const phone = createPhoneNumber()
    const firstCode = await receiveCode(server, phone)
    server.clock.advanceTime(30_000)
    const secondCode = await receiveCode(server, phone)
    skip(firstCode === secondCode)

    expect((await verifyCode(server, phone, firstCode)).body.code).toBe(
      "wrong_code"
    )
    expect((await verifyCode(server, phone, secondCode)).status).toBe(200)
  })

  test("a server with another secret cannot check a stored code", async () => {
    const phone = createPhoneNumber()
    const code = await receiveCode(server, phone)
    const secret = vi
      .spyOn(peer.context, "tokenSecret", "get")
      .mockReturnValue("another-secret")
    const reply = await verifyCode(peer, phone, code)
    secret.mockRestore()

    expect(reply.status).toBe(400)
  })
})

describe("wrong attempts", () => {
  test("the fifth is answered 429 with the length of the lock", async () => {
    const phone = createPhoneNumber()
    const replies = await submitWrongCodes(
      phone,
      await receiveCode(server, phone),
      5
    )

    expect(replies.map(({ status }) => status)).toEqual([
      400, 400, 400, 400, 429,
    ])
    expect(replies[4].body).toMatchObject({
      code: "sign_in_locked",
      retryAfter: 900,
    })
  })

  test("they count across resends", async () => {
    const phone = createPhoneNumber()
    await submitWrongCodes(phone, await receiveCode(server, phone), 3)
    server.clock.advanceTime(30_000)
    const replies = await submitWrongCodes(
      phone,
      await receiveCode(server, phone),
      2
    )

    expect(replies.map(({ status }) => status)).toEqual([400, 429])
  })

  test("they count across parallel calls on two servers", async () => {
    const phone = createPhoneNumber()
    const wrongCode = createWrongCode(await receiveCode(server, phone))

    const statuses = await callInParallel(12, (target) =>
      verifyCode(target, phone, wrongCode)
    )
    expect(statuses).toEqual([...Array(4).fill(400), ...Array(8).fill(429)])
  })

  test("a sign-in resets the count", async () => {
    const phone = createPhoneNumber()
    const code = await receiveCode(server, phone)
    await submitWrongCodes(phone, code, 4)
    await verifyCode(server, phone, code)

    const [reply] = await submitWrongCodes(
      phone,
      await receiveCode(server, phone),
      1
    )
    expect(reply.body.code).toBe("wrong_code")
  })

  test("the right code is refused during the lock", async () => {
    const { phone, code } = await lockNumber()
    expect((await verifyCode(peer, phone, code)).body.code).toBe(
      "sign_in_locked"
    )
  })

  test("no code is sent until 15 minutes have passed", async () => {
    const { phone } = await lockNumber()
    server.clock.advanceTime(15 * millisecondsInMinute - 1)
    expect(await requestCode(peer, phone)).toMatchObject({
      status: 429,
      body: { code: "sign_in_locked", retryAfter: 1 },
    })

    server.clock.advanceTime(1)
    expect(await signIn(server, phone)).toMatchObject({ phone })
  })

  test("a lock ends no live session", async () => {
    const customer = await createCustomer(server)
    await lockNumber(customer.phone)

    expect((await customer.send("getMe")).status).toBe(200)
  })
})

describe("resending", () => {
  test("a resend waits 30 seconds", async () => {
    const phone = createPhoneNumber()
    await requestCode(server, phone)
    server.clock.advanceTime(12_000)

    expect(await requestCode(peer, phone)).toMatchObject({
      status: 429,
      body: { code: "resend_too_soon", retryAfter: 18 },
    })
  })

  test("there is no wait after a code was used", async () => {
    const { phone } = await signIn(server, createPhoneNumber())
    expect((await requestCode(server, phone)).status).toBe(200)
  })

  test("parallel requests on two servers send one text", async () => {
    const phone = createPhoneNumber()
    await callInParallel(8, (target) => requestCode(target, phone))

    expect(server.texts.filter(({ to }) => to === phone)).toHaveLength(1)
  })
})

describe("a failed send", () => {
  function requestCodeWithGatewayDown(phone) {
    vi.spyOn(server.context.smsSender, "sendSms").mockRejectedValueOnce(
      new Error(`No route to ${phone}`)
    )
    return requestCode(server, phone)
  }

  test("is reported", async () => {
    const reply = await requestCodeWithGatewayDown(createPhoneNumber())
    expect(reply).toMatchObject({
      status: 503,
      body: { code: "delivery_failed" },
    })
  })

  test("starts no resend wait", async () => {
    const phone = createPhoneNumber()
    await requestCodeWithGatewayDown(phone)

    expect((await requestCode(server, phone)).status).toBe(200)
  })

  test("leaves the previous code valid", async () => {
    const phone = createPhoneNumber()
    const code = await receiveCode(server, phone)
    server.clock.advanceTime(30_000)
    await requestCodeWithGatewayDown(phone)

    expect((await verifyCode(server, phone, code)).status).toBe(200)
  })

  test("is logged without the gateway's message", async () => {
    await requestCodeWithGatewayDown(createPhoneNumber())

    expect(server.logLines.join("")).toContain("one-time code not delivered")
    expect(server.logLines.join("")).not.toContain("No route to")
  })
})
