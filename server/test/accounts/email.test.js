import { afterEach, describe, expect, test, vi } from "vitest"
import { findLatestCode } from "../../../dev/sentMessage"
import {
  createWrongCode,
  receiveCode,
  requestCode,
  saveConfirmedEmail,
  verifyCode,
} from "../support/signInCalls"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, createPhoneNumber } from "../support/users"

const server = await startSuiteServer()
afterEach(() => vi.restoreAllMocks())

async function createUnconfirmedCustomer() {
  const customer = await createCustomer(server)
  const email = `${customer.id}@example.com`
  await customer.call("updateMe", { body: { email } })
  return { ...customer, email }
}

async function createConfirmedCustomer() {
  const customer = await createUnconfirmedCustomer()
  await saveConfirmedEmail(server, customer, customer.email)
  return customer
}

async function receiveConfirmationCode(customer) {
  await customer.call("sendEmailCode")
  return findLatestCode(server.mails, customer.email)
}

function requestMailedCode(phone) {
  return requestCode(server, phone, { channel: "email" })
}

async function receiveMailedCode({ phone, email }) {
  const mailCount = server.mails.length
  await requestMailedCode(phone)
  return vi.waitFor(
    () => findLatestCode(server.mails.slice(mailCount), email),
    30_000
  )
}

describe("confirming an address", () => {
  test("the mailed code confirms it", async () => {
    const customer = await createConfirmedCustomer()
    expect(await customer.call("getMe")).toMatchObject({
      isEmailConfirmed: true,
    })
  })

  test("a repeated confirmation succeeds", async () => {
    const customer = await createConfirmedCustomer()
    const code = findLatestCode(server.mails, customer.email)

    expect(
      (await customer.send("confirmEmail", { body: { code } })).status
    ).toBe(200)
  })

  test("a code confirms only the address that it was mailed to", async () => {
    const customer = await createUnconfirmedCustomer()
    const code = await receiveConfirmationCode(customer)
    await customer.call("updateMe", {
      body: { email: "someone.else@example.com" },
    })

    const reply = await customer.send("confirmEmail", { body: { code } })
    expect(reply.body.code).toBe("wrong_code")
  })

  test("five wrong codes lock the confirmation, and not the sign-in", async () => {
    const customer = await createUnconfirmedCustomer()
    const code = await receiveConfirmationCode(customer)
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await customer.send("confirmEmail", {
        body: { code: createWrongCode(code) },
      })
    }

    expect(
      (await customer.send("confirmEmail", { body: { code } })).status
    ).toBe(429)
    expect((await requestCode(server, customer.phone)).status).toBe(200)
  })

  test("a changed address is unconfirmed", async () => {
    const customer = await createConfirmedCustomer()
    const user = await customer.call("updateMe", {
      body: { email: "new@example.com" },
    })

    expect(user.isEmailConfirmed).toBe(false)
  })

  test("the same address in another case stays confirmed", async () => {
    const customer = await createConfirmedCustomer()
    const user = await customer.call("updateMe", {
      body: { email: ` ${customer.email.toUpperCase()} ` },
    })

    expect(user.isEmailConfirmed).toBe(true)
  })

  test("an account without an address gets no code", async () => {
    const customer = await createCustomer(server)
    expect((await customer.send("sendEmailCode")).status).toBe(409)
  })

  test("a failed mail is reported", async () => {
    const customer = await createUnconfirmedCustomer()
    vi.spyOn(server.context.mailSender, "sendMail").mockRejectedValue(
      new Error("Mail server down")
    )

    expect((await customer.send("sendEmailCode")).body.code).toBe(
      "delivery_failed"
    )
  })
})

describe("signing in by e-mail", () => {
  test("a confirmed address receives a working code", async () => {
    const customer = await createConfirmedCustomer()
    const { body } = await verifyCode(
      server,
      customer.phone,
      await receiveMailedCode(customer)
    )

    expect(body.user.id).toBe(customer.id)
  })

  test("an unconfirmed address receives nothing", async () => {
    const { phone, email } = await createUnconfirmedCustomer()
    await requestMailedCode(phone)
    await receiveMailedCode(await createConfirmedCustomer())

    expect(server.mails.map(({ to }) => to)).not.toContain(email)
  })

  test("without a confirmed address, the texted code stays valid", async () => {
    const phone = createPhoneNumber()
    const code = await receiveCode(server, phone)
    server.clock.advanceTime(30_000)
    await requestMailedCode(phone)

    expect((await verifyCode(server, phone, code)).status).toBe(200)
  })

  test("no reply tells a confirmed address from an unknown number", async () => {
    const customer = await createConfirmedCustomer()
    const unknownPhone = createPhoneNumber()
    const wrongCode = createWrongCode(await receiveMailedCode(customer))
    await requestMailedCode(unknownPhone)

    async function collectReplies(phone) {
      const replies = [
        await requestMailedCode(phone),
        await verifyCode(server, phone, wrongCode),
      ]
      return replies.map(({ status, body }) => ({ status, body }))
    }
    expect(await collectReplies(unknownPhone)).toEqual(
      await collectReplies(customer.phone)
    )
  })

  test.each([
    ["hangs", () => new Promise(() => {})],
    ["fails", () => Promise.reject(new Error("Mail server down"))],
  ])(
    "the reply is the usual one when the mail server %s",
    async (_behavior, sendMail) => {
      const { phone } = await createConfirmedCustomer()
      vi.spyOn(server.context.mailSender, "sendMail").mockImplementation(
        sendMail
      )

      expect(await requestMailedCode(phone)).toMatchObject({
        status: 200,
        body: { resendAfter: 30 },
      })
    }
  )

  test("a server without a mail server says so", async () => {
    vi.spyOn(server.context, "mailSender", "get").mockReturnValue(undefined)
    expect((await requestMailedCode(createPhoneNumber())).body.code).toBe(
      "delivery_failed"
    )
  })
})
