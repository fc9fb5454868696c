import { createRequest } from "../server/test/support/requests"
import {
  addTimeOff,
  bookVisit,
  getAppointment,
} from "../server/test/support/scheduling"
import { createCustomer, createTechnician } from "../server/test/support/users"
import { pressButton, pressDialogButton } from "./support/account"
import { addReminder, expectCalendar, openTab } from "./support/booking"
import { expect, test } from "./support/fixtures"

const VISIT_STARTS = [
  "2027-03-01T09:00:00.000Z",
  "2027-03-01T13:00:00.000Z",
  "2027-03-01T15:00:00.000Z",
]

async function openTechnicianPhone(openPhone, user) {
  const phone = await openPhone({ user })
  const reminderSwitch = phone.page.getByRole("switch", {
    name: "Add my visits to my calendar",
  })
  await openTab(phone.page, "Agenda")
  await reminderSwitch.click()
  await expect(reminderSwitch).toBeChecked()
  return phone
}

/** Opens the first of `conflictCount` conflicts from the agenda, and submits one of its sheets. */
async function resolveConflict(page, conflictCount, { action, option }) {
  await pressButton(page, new RegExp(`^${conflictCount} visits? clash`))
  await pressButton(page, action)
  await page
    .getByRole("dialog")
    .getByRole("radio", { name: option })
    .first()
    .click()
  await pressDialogButton(page, /^(Move|Reassign) to/)
  await expect(page.getByRole("dialog")).toBeHidden()
  await pressButton(page, "Back")
}

test("when a technician falls ill, every calendar follows the three changed visits", async ({
  server,
  owner,
  technician,
  openPhone,
}) => {
  test.slow()
  const substitute = await createTechnician(server, owner, {
    fullName: "Sara Monti",
  })
  const bookings = []
  for (const start of VISIT_STARTS) {
    const customer = await createCustomer(server)
    const visit = await bookVisit(
      technician,
      await createRequest(customer),
      start
    )
    const phone = await openPhone({ user: customer })
    await addReminder(phone)
    const [event] = await phone.readCalendarEvents()
    bookings.push({ visit, phone, event })
  }
  const technicianPhone = await openTechnicianPhone(openPhone, technician)
  const substitutePhone = await openTechnicianPhone(openPhone, substitute)
  await expectCalendar(
    technicianPhone,
    VISIT_STARTS.map((start) => ({ start }))
  )
  const { page } = await openPhone({ user: owner })
  await openTab(page, "Agenda")

  await addTimeOff(owner, technician, "2027-03-01T00:00", "2027-03-02T00:00")
  await resolveConflict(page, 3, { action: "Reassign", option: "Sara Monti" })
  await resolveConflict(page, 2, {
    action: "Reschedule",
    option: "Tuesday 2 March",
  })
  await resolveConflict(page, 1, {
    action: "Reschedule",
    option: "Wednesday 3 March",
  })

  const [reassigned, ...moved] = bookings
  await expect(
    reassigned.phone.page.getByText("Today · Sara Monti")
  ).toBeVisible()
  await expectCalendar(reassigned.phone, [reassigned.event])
  for (const { visit, phone, event } of moved) {
    const { start } = await getAppointment(owner, visit)
    expect(start).not.toBe(visit.start)
    await expectCalendar(phone, [
      {
        id: event.id,
        notes: event.notes,
        start: new Date(start).toISOString(),
      },
    ])
  }
  for (const [user, phone] of [
    [technician, technicianPhone],
    [substitute, substitutePhone],
  ]) {
    const { items } = await owner.call("listAppointments", {
      query: { period: "upcoming", technicianId: user.id },
    })
    await expectCalendar(
      phone,
      items.map(({ start, request }) => ({
        start: new Date(start).toISOString(),
        notes: `Request #${request.number}\nSupport: +39 051 123 4567`,
      }))
    )
  }
})
