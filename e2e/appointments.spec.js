import { createRequest, getRequest } from "../server/test/support/requests"
import {
  bookVisit,
  cancelVisit,
  finishVisit,
  offerSlots,
  updateVisit,
} from "../server/test/support/scheduling"
import { openProfile, pressButton, pressDialogButton } from "./support/account"
import {
  addReminder,
  expectCalendar,
  getConfirmButton,
  getReminderSwitch,
  openTab,
} from "./support/booking"
import { test as baseTest, expect } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"

const test = baseTest.extend({
  visitStart: ["2027-03-02T09:00", { option: true }],
  job: async ({ customer }, use) => use(await createRequest(customer)),
  visit: async ({ technician, job, visitStart }, use) =>
    use(await bookVisit(technician, job, visitStart)),

  /** The customer's phone, on Appointments, with a reminder for `visit`. */
  async phone({ customer, visit, openPhone }, use) {
    const phone = await openPhone({ user: customer })
    await addReminder(phone)
    await expectCalendar(phone, [
      { start: new Date(visit.start).toISOString() },
    ])
    await use(phone)
  },
})

test("acceptance check 8: a visit that staff cancel leaves the calendar", async ({
  owner,
  job,
  phone,
  openPhone,
}) => {
  const { page: staffPage } = await openPhone({ user: owner })
  await openRequest(staffPage, job)

  await pressButton(staffPage, "Cancel visit")
  await pressDialogButton(staffPage, "Cancel visit")

  await expectCalendar(phone, [])
})

test("a visit cancelled while the phone is offline leaves the calendar on reconnect", async ({
  owner,
  visit,
  phone,
}) => {
  await phone.setOnline(false)
  await cancelVisit(owner, visit)
  await phone.restartApp()
  await expect(phone.page.getByRole("tab", { name: "Home" })).toBeVisible()
  expect(await phone.readCalendarEvents()).toHaveLength(1)

  await phone.setOnline(true)

  await expectCalendar(phone, [])
})

test("a customer cancels the visit and keeps the request", async ({
  customer,
  job,
  phone,
}) => {
  const { page } = phone
  await pressButton(page, "Cancel visit")
  await pressDialogButton(page, "Yes, cancel the visit")

  await expect(page.getByText("No upcoming appointments")).toBeVisible()
  await expectCalendar(phone, [])
  expect((await getRequest(customer, job)).status).toBe("submitted")
})

test("a customer's cancellation reaches the calendar without a socket", async ({
  phone,
}) => {
  const { page } = phone
  await page.routeWebSocket("**/ws*", (socket) => socket.close())
  await phone.restartApp()
  await openTab(page, "Appointments")

  await pressButton(page, "Cancel visit")
  await pressDialogButton(page, "Yes, cancel the visit")

  await expectCalendar(phone, [])
})

test("Past lists a cancelled visit with its technician", async ({
  owner,
  visit,
  phone: { page },
}) => {
  await page.getByRole("radio", { name: "Past" }).click()

  await cancelVisit(owner, visit)

  await expect(
    page.getByRole("button", { name: "Marco Bianchi, Cancelled by us" })
  ).toBeVisible()
})

test("a customer who asks for another time books it, and the same event moves", async ({
  technician,
  job,
  phone,
}) => {
  const { page } = phone
  const [{ id }] = await phone.readCalendarEvents()
  await pressButton(page, "Change time")
  await pressDialogButton(page, "Ask for new times")
  await expect(page.getByText("Confirmed · new time requested")).toBeVisible()
  await offerSlots(technician, job, ["2027-03-04T15:00"])

  await pressButton(page, "Scheduled · choose a time")
  await pressButton(page, /^Choose a time$/)
  await getConfirmButton(page).click()

  await expectCalendar(phone, [{ id, start: "2027-03-04T14:00:00.000Z" }])
})

test("an event that the user deleted turns the switch off", async ({
  phone,
}) => {
  await phone.writeCalendarEvents([])

  await phone.reopenApp()

  await expect(getReminderSwitch(phone.page)).not.toBeChecked()
  await expectCalendar(phone, [])
})

test("the picker offers only writable calendars", async ({
  phone: { page },
}) => {
  await openProfile(page, "Privacy and Security", "Reminder calendar")

  await expect(page.getByRole("dialog").getByRole("radio")).toContainText([
    "Personal",
    "Family",
    "Work",
  ])
  await expect(page.getByRole("radio", { name: "Holidays" })).toBeHidden()
})

test("choosing another calendar moves the reminder", async ({ phone }) => {
  await openProfile(phone.page, "Privacy and Security", "Reminder calendar")

  await phone.page.getByRole("radio", { name: "Family" }).click()

  await expectCalendar(phone, [{ calendarId: "family" }])
})

test("Home asks again when the chosen calendar is gone", async ({ phone }) => {
  await phone.removeCalendar("personal")
  await phone.restartApp()

  await pressButton(phone.page, "Choose a calendar")
  await phone.page.getByRole("radio", { name: "Work" }).click()

  await expectCalendar(phone, [{ calendarId: "work" }])
})

test("signing out removes the reminder", async ({ phone }) => {
  await openProfile(phone.page, "Sign out")

  await pressDialogButton(phone.page, "Sign out")

  await expectCalendar(phone, [])
})

test.describe("with a visit right now", () => {
  test.use({ visitStart: "now" })

  test("the customer sees when the technician arrives", async ({
    technician,
    visit,
    phone,
  }) => {
    const { estimatedArrival } = await updateVisit(technician, visit, {
      action: "on_way",
      etaMin: 20,
    })

    await expect(
      getVisibleText(
        phone.page,
        `Arriving around ${estimatedArrival.slice(11, 16)}`
      )
    ).toBeVisible()
  })

  test("a started visit can no longer be cancelled", async ({
    technician,
    visit,
    phone: { page },
  }) => {
    await updateVisit(technician, visit, { action: "start" })

    await expect(page.getByText("Marco has started work")).toBeVisible()
    await expect(
      page.getByRole("button", { name: "Cancel visit" })
    ).toBeHidden()
  })

  test("Remove leftover reminders says how many it removed", async ({
    technician,
    visit,
    phone,
  }) => {
    await openProfile(phone.page, "Privacy and Security")
    await finishVisit(technician, visit)

    await pressButton(phone.page, /Remove leftover reminders.*1 from a past/)

    await expect(phone.page.getByText("1 reminder removed")).toBeVisible()
    await expectCalendar(phone, [])
  })
})
