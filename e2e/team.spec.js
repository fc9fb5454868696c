import { createRequest } from "../server/test/support/requests"
import { addTimeOff, bookVisit } from "../server/test/support/scheduling"
import { signIn } from "../server/test/support/users"
import {
  fillFields,
  getField,
  openProfile,
  pressButton,
  pressDialogButton,
} from "./support/account"
import { expect, test as baseTest } from "./support/fixtures"

const test = baseTest.extend({
  /** The owner's app. */
  page: async ({ owner, openPhone }, use) =>
    use((await openPhone({ user: owner })).page),
})

async function fetchMember(owner, { id }) {
  const { items } = await owner.call("listStaff")
  return items.find((member) => member.id === id)
}

async function submitNewMember(page, phoneNumber) {
  await openProfile(page, "Team", "Add a team member")
  await fillFields(page, {
    "Full name": "Sara Monti",
    "Phone number": phoneNumber,
  })
  await pressButton(page, "Add to the team")
}

test("an added member signs in as staff", async ({ server, page }) => {
  await submitNewMember(page, "347 555 0102")
  await expect(page.getByRole("heading", { name: "Sara Monti" })).toBeVisible()
  expect(await signIn(server, "+393475550102")).toMatchObject({ role: "staff" })
})

test("a customer's number is refused and the form is kept", async ({
  customer,
  page,
}) => {
  await createRequest(customer)
  await submitNewMember(page, customer.phone)
  await expect(page.getByRole("alert")).toContainText("another account")
  await expect(getField(page, "Full name")).toHaveValue("Sara Monti")
})

test("changes made in quick succession are all saved", async ({
  owner,
  technician,
  page,
}) => {
  await openProfile(page, "Team", technician.fullName)
  await page.getByRole("checkbox", { name: "Plumbing" }).uncheck()
  await page.getByRole("checkbox", { name: "Photovoltaic" }).uncheck()
  await page.getByRole("switch", { name: "On call" }).check()
  await expect
    .poll(() => fetchMember(owner, technician))
    .toMatchObject({ trades: ["electrical", "climate"], isOnCall: true })
})

test("a day's hours can be applied to another day", async ({
  owner,
  technician,
  page,
}) => {
  await openProfile(page, "Team", technician.fullName, "Saturday")
  await page.getByRole("switch", { name: "Working day" }).check()
  await page
    .getByLabel("Until: hour")
    .getByRole("radio", { name: "12" })
    .click()
  await page.getByRole("radio", { name: "12:30" }).click()
  await page.getByRole("checkbox", { name: "Sunday" }).check()
  await pressButton(page, "Save hours")
  await expect(page.getByRole("dialog")).toBeHidden()

  const { weeklyHours } = await fetchMember(owner, technician)
  expect(weeklyHours.slice(5)).toEqual([
    { weekday: 6, start: "08:00", end: "12:30" },
    { weekday: 7, start: "08:00", end: "12:30" },
  ])
})

test("time off lists the visits that it conflicts with", async ({
  customer,
  technician,
  page,
}) => {
  await bookVisit(technician, await createRequest(customer), "2027-03-03T16:00")
  await bookVisit(technician, await createRequest(customer), "2027-03-04T09:00")

  await openProfile(page, "Team", technician.fullName, "Add time off")
  await page.getByRole("radio", { name: "Tuesday 2 March" }).click()
  await page.getByRole("radio", { name: "Wednesday 3 March" }).click()
  await pressButton(page, "Save time off")

  await expect(page.getByRole("alert")).toHaveText(
    "1 visit needs moving or reassigning"
  )
  await expect(
    page.getByRole("button", { name: "Wednesday 3 March, 16:00" })
  ).toBeVisible()
})

test("time off can be removed", async ({ owner, technician, page }) => {
  await addTimeOff(owner, technician, "2027-03-08T00:00", "2027-03-09T00:00")
  await openProfile(
    page,
    "Team",
    technician.fullName,
    "Remove time off: Mon 8 Mar"
  )
  await pressDialogButton(page, "Remove")
  await expect
    .poll(() => fetchMember(owner, technician))
    .toMatchObject({ timeOff: [] })
})

test("a removed member's phone is signed out", async ({
  technician,
  page,
  openPhone,
}) => {
  const technicianPhone = await openPhone({ user: technician })
  await openProfile(technicianPhone.page)

  await openProfile(page, "Team", technician.fullName, "Remove from the team")
  await pressDialogButton(page, "Remove from the team")

  await expect(page.getByText("1 person")).toBeVisible()
  await expect(technicianPhone.page.getByRole("alert")).toContainText(
    "signed out"
  )
})

test("the last owner cannot resign", async ({ owner, page }) => {
  await openProfile(page, "Team", owner.fullName)
  await page.getByRole("switch", { name: "Owner" }).click()
  await pressDialogButton(page, "Stop being an owner")
  await expect(page.getByRole("alert")).toContainText("The firm needs an owner")
})

test("a technician has no owner settings", async ({
  technician,
  openPhone,
}) => {
  const { page } = await openPhone({ user: technician })
  await openProfile(page)
  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible()
  await expect(page.getByRole("button", { name: /Team|Firm/ })).toHaveCount(0)
})

test("firm details are saved as people type them", async ({ owner, page }) => {
  await openProfile(page, "Firm details")
  await fillFields(page, {
    "VAT rate": "5,5 %",
    "Support number": "02 1234 5678",
  })
  await pressButton(page, "Save")
  await expect
    .poll(() => owner.call("getFirm"))
    .toMatchObject({ vatBasisPoints: 550, supportPhone: "+390212345678" })
})

test("a VAT rate over 100 is explained", async ({ page }) => {
  await openProfile(page, "Firm details")
  await fillFields(page, { "VAT rate": "220" })
  await pressButton(page, "Save")
  await expect(page.getByRole("alert")).toContainText("from 0 to 100")
})
