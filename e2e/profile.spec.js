import { readFile } from "node:fs/promises"
import { findLatestCode } from "../dev/sentMessage"
import {
  enterCode,
  fillFields,
  getField,
  openProfile,
  pressButton,
  pressDialogButton,
} from "./support/account"
import { expect, test as baseTest } from "./support/fixtures"

const test = baseTest.extend({
  phone: async ({ customer, openPhone }, use) =>
    use(await openPhone({ user: customer })),
})

test("a changed name shows on Profile", async ({ phone: { page } }) => {
  await openProfile(page, "Name and e-mail")
  await fillFields(page, { "Full name": "  Nicolò   D’Angelo " })
  await pressButton(page, "Save")
  await expect(
    page.getByRole("heading", { name: "Nicolò D’Angelo" })
  ).toBeVisible()
})

test("a new e-mail address is confirmed with the mailed code", async ({
  server,
  customer,
  phone: { page },
}) => {
  await openProfile(page, "Name and e-mail")
  await fillFields(page, { "E-mail": "Anna@Example.com" })
  await pressButton(page, "Save")
  await expect(page.getByRole("dialog")).toContainText("anna@example.com")
  await enterCode(page, findLatestCode(server.mails, "anna@example.com"))

  await expect(page.getByRole("dialog")).toBeHidden()
  expect(await customer.call("getMe")).toMatchObject({ isEmailConfirmed: true })
})

test("leaving unsaved text asks first", async ({ phone: { page } }) => {
  await openProfile(page, "Name and e-mail")
  await fillFields(page, { "Full name": "Anna Maria" })

  await pressButton(page, "Back")
  await pressDialogButton(page, "Keep editing")
  await expect(getField(page, "Full name")).toHaveValue("Anna Maria")

  await pressButton(page, "Back")
  await pressDialogButton(page, "Discard")
  await expect(page.getByRole("heading", { name: "Anna Ferri" })).toBeVisible()
})

test("the notification toggle is saved", async ({
  customer,
  phone: { page },
}) => {
  await openProfile(page)
  await page
    .getByRole("switch", { name: "Notifications", checked: true })
    .click()
  await expect
    .poll(() => customer.call("getMe"))
    .toMatchObject({ pushEnabled: false })
})

test("the notification toggle rolls back when it cannot be saved", async ({
  phone,
}) => {
  const toggle = phone.page.getByRole("switch", { name: "Notifications" })
  await openProfile(phone.page)
  await phone.setOnline(false)
  await toggle.click()
  await expect(
    phone.page.getByRole("status").getByText("We couldn't connect")
  ).toBeVisible()
  await expect(toggle).toBeChecked()
})

test("the chosen language survives a restart", async ({ phone }) => {
  const italianTab = phone.page.getByRole("tab", { name: "Profilo" })
  await openProfile(phone.page, "Language")
  await phone.page.getByRole("radio", { name: "Italiano" }).click()
  await expect(italianTab).toBeVisible()
  await phone.restartApp()
  await expect(italianTab).toBeVisible()
})

test("Call us dials the support number", async ({ firm, phone }) => {
  await openProfile(phone.page, "Call us")
  expect(await phone.readAppLaunches()).toMatchObject([
    { app: "Phone", target: firm.supportPhone },
  ])
})

test("signing out warns of an unsent message", async ({ phone }) => {
  const { page } = phone
  await openProfile(page, "Chat with support")
  await getField(page, "Message").fill("Are you open on Saturday?")
  await phone.setOnline(false)
  await pressButton(page, "Send")
  await pressButton(page, "Back")

  await pressButton(page, "Sign out")
  await expect(page.getByRole("dialog")).toContainText(
    "1 item hasn't been sent"
  )
  await pressDialogButton(page, "Sign out")
  await expect(getField(page, "Phone number")).toBeVisible()
})

test("a new address can become the default", async ({ phone: { page } }) => {
  await openProfile(page, "Addresses", "Add an address")
  await fillFields(page, {
    "Address name": "Workshop",
    "Street and number": "Via Marsala 8",
    "Town or city": "Imola",
  })
  await page.getByRole("switch", { name: "Default address" }).click()
  await pressButton(page, "Save address")
  await expect(page.getByRole("button", { name: "Default" })).toContainText(
    "Via Marsala 8, Imola"
  )
})

test("an edited address keeps its other fields", async ({
  phone: { page },
}) => {
  await openProfile(page, "Addresses", "Via dei Tigli")
  await fillFields(page, { "Town or city": "Imola" })
  await pressButton(page, "Save address")
  await expect(page.getByText("Via dei Tigli 14, Imola")).toBeVisible()
})

test("deleting the last address shows the empty state", async ({
  phone: { page },
}) => {
  await openProfile(page, "Addresses", "Via dei Tigli", "Delete address")
  await pressDialogButton(page, "Delete address")
  await expect(page.getByText("No saved addresses")).toBeVisible()
})

test("another phone can be signed out", async ({
  customer,
  phone: { page },
}) => {
  await openProfile(page, "Privacy and Security", "Sign out Unknown phone")
  await pressDialogButton(page, "Sign out")
  await expect(page.getByText("Phone signed out")).toBeVisible()
  expect(await customer.send("getMe")).toMatchObject({ status: 401 })
})

test("the data download holds the customer's address", async ({
  phone: { page },
}) => {
  const download = page.waitForEvent("download")
  await openProfile(page, "Privacy and Security", "Download my data")
  const content = await readFile(await (await download).path(), "utf8")
  expect(content).toContain("Via dei Tigli 14")
})
