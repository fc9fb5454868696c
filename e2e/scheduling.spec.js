import {
  createRequest,
  getRequest,
  REQUEST_FIELDS,
} from "../server/test/support/requests"
import {
  addTimeOff,
  bookVisit,
  getAppointment,
  requestAnotherTime,
} from "../server/test/support/scheduling"
import { createTechnician } from "../server/test/support/users"
import { expect, test } from "./support/fixtures"

const TITLE_PATTERN = new RegExp(REQUEST_FIELDS.title)

async function openRequest(openPhone, user) {
  const phone = await openPhone({ user })
  await phone.page.getByRole("button", { name: TITLE_PATTERN }).click()
  return phone
}

async function openAgenda(openPhone, options) {
  const phone = await openPhone(options)
  await phone.page.getByRole("tab", { name: "Agenda" }).click()
  return phone
}

test("offering the three best slots takes 2 taps", async ({
  owner,
  customer,
  openPhone,
}) => {
  const preferredWindows = [
    { start: "2027-03-05T09:00", end: "2027-03-05T12:00" },
  ]
  const request = await createRequest(customer, { preferredWindows })
  const { page } = await openRequest(openPhone, owner)
  await page.evaluate(() => {
    window.tapCount = 0
    document.addEventListener("pointerdown", () => window.tapCount++, true)
  })

  await page.getByRole("button", { name: "Offer slots" }).click()
  await expect(
    page.getByRole("checkbox", {
      name: /^Friday 5 March, 09:00.*Customer asked for this time/,
    })
  ).toBeChecked()
  await page.getByRole("button", { name: "Offer 3 slots" }).click()

  await expect(
    page.getByText("Waiting for the customer to choose")
  ).toBeVisible()
  expect(await page.evaluate(() => window.tapCount)).toBe(2)
  expect((await getRequest(customer, request)).slots).toHaveLength(3)
})

test("another time is picked around the technician's busy times", async ({
  owner,
  customer,
  technician,
  openPhone,
}) => {
  await bookVisit(
    technician,
    await createRequest(customer, { title: "New sockets" }),
    "2027-03-10T10:00"
  )
  const request = await createRequest(customer)
  const { page } = await openRequest(openPhone, owner)

  await page.getByRole("button", { name: "Offer slots" }).click()
  await page.getByRole("button", { name: "Pick another time" }).click()
  await page.getByRole("button", { name: "Next week" }).click()
  await page.getByRole("radio", { name: "Wednesday 10 March" }).click()
  await page.getByRole("radio", { name: "10", exact: true }).click()
  await page.getByRole("radio", { name: "Marco Bianchi, Busy" }).click()
  await expect(page.getByText("Marco is busy 10:00 – 11:00")).toBeVisible()
  await expect(
    page.getByRole("button", { name: "Add Wed 10 Mar, 10:00" })
  ).toBeDisabled()

  await page.getByRole("radio", { name: "11", exact: true }).click()
  await page.getByRole("button", { name: "Add Wed 10 Mar, 11:00" }).click()
  await page.getByRole("button", { name: "Offer 4 slots" }).click()
  await expect(page.getByText("Wed 10 Mar, 11:00 – 12:30")).toBeVisible()
  expect((await getRequest(customer, request)).slots.at(-1).technicianId).toBe(
    technician.id
  )
})

test("staff book a technician for right now", async ({
  owner,
  customer,
  technician,
  openPhone,
}) => {
  const request = await createRequest(customer)
  const { page } = await openRequest(openPhone, owner)

  await page.getByRole("button", { name: "Book directly" }).click()
  await page.getByRole("button", { name: "Right now" }).click()
  await page.getByRole("radio", { name: technician.fullName }).click()
  await page.getByRole("button", { name: "Book right now" }).click()

  await expect(page.getByText("Today · Marco Bianchi")).toBeVisible()
  expect((await getRequest(customer, request)).visitStart).toMatch(
    /^2027-03-01T08:0/
  )
})

test("staff move a visit after reading why the customer asked", async ({
  owner,
  customer,
  technician,
  openPhone,
}) => {
  const appointment = await bookVisit(
    technician,
    await createRequest(customer),
    "2027-03-02T09:00"
  )
  await requestAnotherTime(customer, appointment, {
    reason: "Wednesday is better",
  })
  const { page } = await openRequest(openPhone, owner)
  await expect(page.getByText("Wednesday is better").first()).toBeVisible()

  await page.getByRole("button", { name: "Reschedule" }).click()
  await page.getByRole("radio", { name: "Wednesday 3 March" }).click()
  await page.getByRole("button", { name: "Move to Wed 3 Mar" }).click()

  await expect(page.getByText("Visit moved", { exact: true })).toBeVisible()
  expect((await getAppointment(customer, appointment)).start).toMatch(
    /^2027-03-03/
  )
})

test("the agenda leads from a clash with time off to a reassigned visit", async ({
  owner,
  customer,
  technician,
  openPhone,
}) => {
  await bookVisit(technician, await createRequest(customer), "2027-03-01T14:00")
  const { page } = await openAgenda(openPhone, { user: owner })
  const conflictAlert = page.getByRole("button", {
    name: "1 visit clashes with time off",
  })

  await addTimeOff(owner, technician, "2027-03-01T00:00", "2027-03-03T00:00")
  await conflictAlert.click()
  await page.getByRole("button", { name: "Reassign" }).click()
  await page.getByRole("radio", { name: "Giulia Rossi, Free" }).click()
  await page.getByRole("button", { name: "Reassign to Giulia" }).click()
  await expect(page.getByText("Today · Giulia Rossi")).toBeVisible()
  await page.getByRole("button", { name: "Back" }).click()

  await expect(
    page.getByRole("button", { name: "14:00 – 15:00, Giulia Rossi, Confirmed" })
  ).toBeVisible()
  await expect(conflictAlert).toBeHidden()
})

test("My day pages by week and shows the firm's times on a phone in another zone", async ({
  customer,
  technician,
  openPhone,
}) => {
  await bookVisit(technician, await createRequest(customer), "2027-03-08T00:30")
  const { page } = await openAgenda(openPhone, {
    user: technician,
    timeZone: "America/Los_Angeles",
  })
  await expect(page.getByText("No visits on this day")).toBeVisible()

  await page.getByRole("button", { name: "Next week" }).click()
  await expect(
    page.getByRole("radio", { name: "Monday 8 March, 1 visit" })
  ).toBeChecked()
  await expect(
    page.getByRole("button", { name: "00:30 – 01:30" })
  ).toBeVisible()
})

test("a swipe on the week strip moves to the next week", async ({
  technician,
  openPhone,
}) => {
  const { page } = await openAgenda(openPhone, { user: technician })
  await page
    .getByRole("radio", { name: "Saturday 6 March" })
    .dragTo(page.getByRole("radio", { name: "Tuesday 2 March" }), { steps: 10 })
  await expect(
    page.getByRole("radio", { name: "Monday 8 March" })
  ).toBeChecked()
})

test("the team's timeline reaches a seventh technician on a small phone", async ({
  server,
  owner,
  customer,
  openPhone,
}) => {
  let lastTechnician
  for (const firstName of [
    "Marco",
    "Sara",
    "Davide",
    "Chiara",
    "Youssef",
    "Andrea",
  ]) {
    lastTechnician = await createTechnician(server, owner, {
      fullName: `${firstName} Neri`,
    })
  }
  await bookVisit(
    lastTechnician,
    await createRequest(customer),
    "2027-03-01T09:00"
  )
  const phone = await openAgenda(openPhone, { user: owner, size: "small" })

  await phone.page
    .getByRole("button", { name: "09:00 – 10:00, Andrea Neri" })
    .scrollIntoViewIfNeeded()
  await expect(phone.page.getByText("Andrea", { exact: true })).toBeInViewport()
  await expect(phone.page.getByText("09:00", { exact: true })).toBeInViewport()
})
