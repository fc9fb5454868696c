import {
  createRequest,
  getRequest,
  sendQuote,
} from "../server/test/support/requests"
import { bookVisit, offerSlots } from "../server/test/support/scheduling"
import { createCustomer } from "../server/test/support/users"
import { pressButton, pressDialogButton } from "./support/account"
import {
  expectCalendar,
  getBookedHeading,
  getConfirmButton,
  openBooking,
} from "./support/booking"
import { test as baseTest, expect } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"

const TUESDAY_START = "2027-03-02T09:00"
const FRIDAY_START = "2027-03-05T14:00"
const BOOKING_URL = "**/slots/*/book"

const test = baseTest.extend({
  /** A request with two offered slots. */
  async job({ customer, technician }, use) {
    const request = await createRequest(customer)
    await offerSlots(technician, request, [TUESDAY_START, FRIDAY_START])
    await use(request)
  },

  /** The customer's phone, on Book appointment. */
  async phone({ customer, job, openPhone }, use) {
    const phone = await openPhone({
      user: customer,
      permissions: { calendar: "undetermined" },
    })
    await openBooking(phone.page, job)
    await use(phone)
  },
})

function getLostSlotAlert(page) {
  return page.getByRole("alert").filter({ hasText: "Slot no longer available" })
}

/** Holds each page's booking call until all of `pages` have made theirs. */
async function synchronizeBookings(pages) {
  const heldRoutes = []
  for (const page of pages) {
    await page.route(BOOKING_URL, async (route) => {
      heldRoutes.push(route)
      if (heldRoutes.length === pages.length) {
        await Promise.all(heldRoutes.map((heldRoute) => heldRoute.continue()))
      }
    })
  }
}

test("acceptance check 7: booking and allowing the calendar gives one event", async ({
  customer,
  job,
  phone,
}) => {
  const { page } = phone
  await page.getByRole("radio", { name: "Friday 5 March" }).click()
  await pressButton(page, "Confirm Fri 5 Mar, 14:00")
  await pressButton(page, "Add to calendar")
  await phone.answerPermissionPrompt("Allow")

  await expect(getVisibleText(page, "Added to Personal")).toBeVisible()
  expect((await getRequest(customer, job)).appointments).toMatchObject([
    { status: "confirmed" },
  ])
  await expectCalendar(phone, [
    {
      title: "Technical service appointment",
      notes: "Via dei Tigli 14, Bologna\nSupport: +39 051 123 4567",
      start: "2027-03-05T13:00:00.000Z",
      end: "2027-03-05T14:00:00.000Z",
      alarmMinutesBefore: 60,
    },
  ])
})

test("acceptance check 10: of two customers who book one slot at once, one is refused", async ({
  server,
  owner,
  technician,
  phone,
  openPhone,
}) => {
  const otherCustomer = await createCustomer(server, "Paolo Conti")
  const otherRequest = await createRequest(otherCustomer)
  await offerSlots(technician, otherRequest, [TUESDAY_START, FRIDAY_START])
  const otherPhone = await openPhone({ user: otherCustomer })
  await openBooking(otherPhone.page, otherRequest)
  const pages = [phone.page, otherPhone.page]
  await synchronizeBookings(pages)

  const statuses = await Promise.all(
    pages.map(async (page) => {
      const response = page.waitForResponse(BOOKING_URL)
      await getConfirmButton(page).click()
      return (await response).status()
    })
  )

  expect(statuses.toSorted()).toEqual([201, 409])
  const refusedPage = pages[statuses.indexOf(409)]
  await expect(getBookedHeading(pages[statuses.indexOf(201)])).toBeVisible()
  await expect(getLostSlotAlert(refusedPage)).toBeVisible()
  await expect(
    refusedPage.getByRole("radio", { name: /^Tuesday 2 March.*Taken/ })
  ).toBeDisabled()
  expect(
    (await owner.call("listAppointments", { query: {} })).items
  ).toHaveLength(1)
})

test("a slot that is taken while chosen is reported, and no other is chosen in its place", async ({
  server,
  technician,
  phone: { page },
}) => {
  const otherRequest = await createRequest(await createCustomer(server))

  await bookVisit(technician, otherRequest, TUESDAY_START)

  await expect(getLostSlotAlert(page)).toBeVisible()
  await expect(page.getByRole("button", { name: "Pick a time" })).toBeDisabled()
})

test("a slot of a replacing offer can be booked from the open screen", async ({
  technician,
  job,
  phone: { page },
}) => {
  await offerSlots(technician, job, ["2027-03-08T09:00"])
  await expect(getLostSlotAlert(page)).toBeVisible()

  await page.getByRole("radio", { name: "Monday 8 March" }).click()
  await getConfirmButton(page).click()

  await expect(getBookedHeading(page)).toBeVisible()
})

test("a booking whose reply is lost is confirmed, once", async ({
  customer,
  job,
  phone: { page },
}) => {
  await page.route(BOOKING_URL, async (route) => {
    await route.fetch()
    await route.abort()
  })

  await getConfirmButton(page).click()

  await expect(getBookedHeading(page)).toBeVisible()
  expect((await getRequest(customer, job)).appointments).toHaveLength(1)
})

test("a booking that did not reach the server can be retried", async ({
  phone: { page },
}) => {
  await page.route(BOOKING_URL, (route) => route.abort(), { times: 1 })
  await getConfirmButton(page).click()
  await expect(page.getByRole("alert")).toContainText("We couldn't connect")

  await getConfirmButton(page).click()

  await expect(getBookedHeading(page)).toBeVisible()
})

test("booking is disabled offline, with the reason", async ({ phone }) => {
  await phone.setOnline(false)

  await expect(phone.page.getByText("Booking needs a connection")).toBeVisible()
  await expect(getConfirmButton(phone.page)).toBeDisabled()
})

test("a time that the customer asked for is marked and chosen, in the firm's zone", async ({
  customer,
  technician,
  openPhone,
}) => {
  const request = await createRequest(customer, {
    preferredWindows: [{ start: "2027-03-05T13:00", end: "2027-03-05T18:00" }],
  })
  await offerSlots(technician, request, [TUESDAY_START, FRIDAY_START])
  const { page } = await openPhone({ user: customer, timeZone: "Asia/Tokyo" })

  await openBooking(page, request)

  await expect(
    page.getByRole("radio", { name: /14:00 – 15:00.*A time you asked for/ })
  ).toBeChecked()
})

test("None of these work sends the reason and returns to the request", async ({
  customer,
  job,
  phone: { page },
}) => {
  await pressButton(page, "None of these work")
  await page.getByRole("radio", { name: "Mornings are better" }).click()
  await pressDialogButton(page, "Ask for new times")

  await expect(
    page.getByRole("heading", { name: `#${job.number}` })
  ).toBeVisible()
  expect((await getRequest(customer, job)).history.at(-1)).toMatchObject({
    kind: "slots_declined",
    reason: "Mornings are better",
  })
})

test("offered times wait for an open quote", async ({
  owner,
  customer,
  job,
  openPhone,
}) => {
  await sendQuote(owner, job)
  const { page } = await openPhone({ user: customer })

  await openRequest(page, job)

  await expect(
    page.getByText("We'll offer times once you accept.")
  ).toBeVisible()
})

test("a denied calendar keeps the booking, and the reminder follows from settings", async ({
  phone,
}) => {
  const { page } = phone
  await getConfirmButton(page).click()
  await pressButton(page, "Add to calendar")
  await phone.answerPermissionPrompt("Deny")
  await expect(page.getByRole("alert")).toContainText("Calendar access is off")
  await expect(getBookedHeading(page)).toBeVisible()
  await expectCalendar(phone, [])

  await pressButton(page, "Open settings")
  await page.getByRole("dialog").getByText("Calendar").click()
  await pressDialogButton(page, "Return to Fusewell")

  await expectCalendar(phone, [{ calendarId: "personal" }])
})
