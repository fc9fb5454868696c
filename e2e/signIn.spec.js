import { findLatestCode } from "../dev/sentMessage"
import { signIn } from "../server/test/support/users"
import {
  enterCode,
  fillFields,
  getField,
  pressButton,
  requestCode,
  signInByPhone,
} from "./support/account"
import { expect, test } from "./support/fixtures"

const PHONE_NUMBER = "+393931234567"
const RESEND_DELAY_MS = 30_000
const LOCK_DURATION_MS = 15 * 60_000
const SETUP_FIELDS = {
  "Full name": "Anna Ferri",
  "Street and number": "Via dei Tigli 14",
  "Town or city": "Bologna",
}

async function advanceClocks(page, server, durationMs) {
  server.clock.advanceTime(durationMs)
  await page.evaluate((offsetMs) => {
    const getTime = Date.now
    Date.now = () => getTime() + offsetMs
  }, durationMs)
}

async function enterWrongCodes(page, server, attemptCount) {
  const code = findLatestCode(server.texts, PHONE_NUMBER)
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(getField(page, "Six-digit code")).toHaveValue("")
    await enterCode(page, code === "000000" ? "111111" : "000000")
  }
}

test("acceptance check 1: a new customer signs in, sets up a profile and has no requests", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await signInByPhone(page, server, PHONE_NUMBER)
  await expect(page.getByText("Set up your profile")).toBeVisible()

  await fillFields(page, SETUP_FIELDS)
  await pressButton(page, "Save and continue")

  await expect(page.getByText("No requests yet")).toBeVisible()
})

test("acceptance check 2: five wrong codes block new codes for 15 minutes", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await requestCode(page, PHONE_NUMBER)
  await enterWrongCodes(page, server, 5)
  await expect(page.getByRole("alert")).toContainText("Too many wrong codes")

  await pressButton(page, "Back")
  await expect(page.getByRole("timer")).toHaveText(/Try again in 1\d:\d\d/)
  await expect(page.getByRole("button", { name: "Send code" })).toBeDisabled()

  await advanceClocks(page, server, LOCK_DURATION_MS)
  await signInByPhone(page, server, PHONE_NUMBER)
  await expect(page.getByText("Set up your profile")).toBeVisible()
})

test("a lock survives restarting the app", async ({ server, openPhone }) => {
  const phone = await openPhone()
  const { page } = phone
  await requestCode(page, PHONE_NUMBER)
  await enterWrongCodes(page, server, 5)
  await expect(page.getByRole("alert")).toContainText("locked")

  await phone.restartApp()
  await getField(page, "Phone number").fill(PHONE_NUMBER)
  await pressButton(page, "Send code")

  await expect(page.getByRole("alert")).toContainText("locked")
  expect(server.texts).toHaveLength(1)
})

test("a wrong code is explained", async ({ server, openPhone }) => {
  const { page } = await openPhone()
  await requestCode(page, PHONE_NUMBER)
  await enterWrongCodes(page, server, 1)
  await expect(page.getByRole("alert")).toContainText("That code isn't right")
})

test("a number reads the same however it is typed or pasted", async ({
  openPhone,
}) => {
  const { page } = await openPhone()
  const field = getField(page, "Phone number")
  await expect(page.getByLabel("Country code +39")).toBeVisible()

  for (const text of ["3931234567", "+39 393 123 4567", "0039 393-123-4567"]) {
    await field.fill(text)
    await expect(field).toHaveValue("393 123 4567")
    await field.clear()
    await field.pressSequentially(text)
    await expect(field).toHaveValue("393 123 4567")
    await field.clear()
  }
})

test("a number is read in the chosen country", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await pressButton(page, "Country code")
  await page.getByRole("searchbox").fill("kingdom")
  await page.getByRole("radio", { name: "United Kingdom" }).click()
  await requestCode(page, "07400 123456")
  expect(server.texts.map(({ to }) => to)).toEqual(["+447400123456"])
})

test("an invalid number gets no code", async ({ server, openPhone }) => {
  const { page } = await openPhone()
  await getField(page, "Phone number").fill("333 12")
  await pressButton(page, "Send code")
  await expect(page.getByRole("alert")).toHaveText(
    "Enter a valid phone number."
  )
  expect(server.texts).toEqual([])
})

test("pasting the whole text message signs in", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await requestCode(page, PHONE_NUMBER)
  await enterCode(page, `Service 24: ${server.texts[0].text}`)
  await expect(page.getByText("Set up your profile")).toBeVisible()
})

test("a new code can be requested after the countdown", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await requestCode(page, PHONE_NUMBER)
  await advanceClocks(page, server, RESEND_DELAY_MS)
  await pressButton(page, "Text me a new code")
  await expect(page.getByText("New code sent")).toBeVisible()
  expect(server.texts).toHaveLength(2)
})

test("a confirmed e-mail address receives a sign-in code", async ({
  server,
  customer,
  openPhone,
}) => {
  const email = "anna@example.com"
  await customer.call("updateMe", { body: { email } })
  await customer.call("sendEmailCode")
  await customer.call("confirmEmail", {
    body: { code: findLatestCode(server.mails, email) },
  })
  const { page } = await openPhone()

  await requestCode(page, customer.phone)
  await advanceClocks(page, server, RESEND_DELAY_MS)
  await pressButton(page, "Get the code by e-mail")
  await expect.poll(() => server.mails.length).toBe(2)
  await expect(page.getByText("we've sent the code there")).toBeVisible()
  await enterCode(page, findLatestCode(server.mails, email))

  await expect(page.getByText("No requests yet")).toBeVisible()
})

test("a code obtained elsewhere signs in without another text", async ({
  server,
  openPhone,
}) => {
  await server.anonymous.call("requestCode", { body: { phone: PHONE_NUMBER } })
  const { page } = await openPhone()
  await getField(page, "Phone number").fill(PHONE_NUMBER)
  await pressButton(page, "I already have a code")
  await enterCode(page, findLatestCode(server.texts, PHONE_NUMBER))
  await expect(page.getByText("Set up your profile")).toBeVisible()
  expect(server.texts).toHaveLength(1)
})

test("sign-in is disabled offline, with the reason", async ({ openPhone }) => {
  const phone = await openPhone()
  await phone.setOnline(false)
  await expect(phone.page.getByRole("alert")).toContainText("You're offline")
  await expect(
    phone.page.getByRole("button", { name: "Send code" })
  ).toBeDisabled()
})

test("a setup retried after a lost reply saves one address, as last typed", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await signInByPhone(page, server, PHONE_NUMBER)
  await fillFields(page, SETUP_FIELDS)
  await page.route("**/addresses", async (route) => {
    await route.fetch()
    await route.abort()
  })
  await pressButton(page, "Save and continue")
  await expect(page.getByRole("alert")).toContainText("We couldn't connect")

  await page.unrouteAll({ behavior: "ignoreErrors" })
  await fillFields(page, { "Town or city": "Imola" })
  await pressButton(page, "Save and continue")
  await expect(page.getByText("No requests yet")).toBeVisible()

  const customer = await signIn(server, PHONE_NUMBER)
  const { items } = await customer.call("listAddresses")
  expect(items).toMatchObject([{ city: "Imola", isDefault: true }])
})

test("a setup that fails after saving the address keeps the typed name", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone()
  await signInByPhone(page, server, PHONE_NUMBER)
  await fillFields(page, SETUP_FIELDS)
  await page.route("**/me", (route) => route.abort())
  await pressButton(page, "Save and continue")

  await expect(page.getByRole("alert")).toContainText("We couldn't connect")
  await expect(getField(page, "Full name")).toHaveValue("Anna Ferri")
})
