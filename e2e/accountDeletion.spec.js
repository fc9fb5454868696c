import {
  createMarkedCustomer,
  createTracePattern,
  listMatchingTables,
} from "../server/test/support/erasure"
import {
  getField,
  openProfile,
  pressButton,
  fillFields,
  signInByPhone,
} from "./support/account"
import { addReminder, expectCalendar } from "./support/booking"
import { expect, test } from "./support/fixtures"

async function typeConfirmation(page, word) {
  await openProfile(page, "Privacy and Security", "Delete Account")
  await getField(page, "Type DELETE to confirm").fill(word)
}

async function deleteAccount(page) {
  await typeConfirmation(page, "DELETE")
  await pressButton(page, "Delete my account")
}

test("acceptance check 11: deletion removes the reminders, and signing in again starts an empty account", async ({
  server,
  owner,
  openPhone,
}) => {
  const customer = await createMarkedCustomer(server, owner)
  const phone = await openPhone({ user: customer })
  await addReminder(phone)

  await deleteAccount(phone.page)

  await expectCalendar(phone, [])
  await signInByPhone(phone.page, server, customer.phone)
  await fillFields(phone.page, {
    "Full name": "Anna Ferri",
    "Street and number": "Via Marsala 8",
    "Town or city": "Imola",
  })
  await pressButton(phone.page, "Save and continue")
  await expect(phone.page.getByText("No requests yet")).toBeVisible()
})

test("deletion leaves no trace on the phone or in the database", async ({
  server,
  owner,
  openPhone,
}) => {
  const customer = await createMarkedCustomer(server, owner)
  const tracePattern = createTracePattern(customer)
  const phone = await openPhone({ user: customer })
  const storage = expect.poll(async () =>
    JSON.stringify(await phone.readStorage())
  )
  await addReminder(phone)
  const download = phone.page.waitForEvent("download")
  await openProfile(phone.page, "Privacy and Security", "Download my data")
  await download
  await pressButton(phone.page, "Back")
  await storage.toMatch(tracePattern)

  await deleteAccount(phone.page)

  await storage.not.toMatch(tracePattern)
  await storage.not.toContain(customer.upcomingVisit.id)
  await storage.not.toContain(customer.id)
  await expect.poll(() => phone.listFilePaths()).toEqual([])
  await expect.poll(() => phone.readTokens()).toBeNull()
  expect(await listMatchingTables(server, tracePattern)).toEqual([])
})

test("deletion needs the whole word", async ({ customer, openPhone }) => {
  const { page } = await openPhone({ user: customer })
  await typeConfirmation(page, "DELET")
  await expect(
    page.getByRole("button", { name: "Delete my account" })
  ).toBeDisabled()
})

test("deletion is disabled offline, with the reason", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await typeConfirmation(phone.page, "DELETE")
  await phone.setOnline(false)
  await expect(
    phone.page.getByText("Connect to delete your account")
  ).toBeVisible()
  await expect(
    phone.page.getByRole("button", { name: "Delete my account" })
  ).toBeDisabled()
})

test("the last owner is told why they cannot leave", async ({
  owner,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  await deleteAccount(page)
  await expect(page.getByRole("alert")).toContainText("The firm needs an owner")
})
