import { CUSTOMERS } from "../../../dev/demo/customers"
import { TECHNICIANS } from "../../../dev/demo/staff"
import { createPhonedInRequest } from "../../../server/test/support/requests"
import { bookVisit } from "../../../server/test/support/scheduling"
import { createPhoneNumber, signIn } from "../../../server/test/support/users"

async function bookCompetingVisit(server, start) {
  const technician = await signIn(server, TECHNICIANS.marco.phone)
  const request = await createPhonedInRequest(technician, createPhoneNumber())
  await bookVisit(technician, request, start)
}

export async function showAppointments({ labels, openApp }) {
  const { booking, reminders } = labels
  const app = await openApp({
    user: CUSTOMERS.anna,
    permissions: { calendar: "denied" },
  })
  await app.openTab("Appointments")
  await app.captureState("appointments")
  await app.pressControl("switch", reminders.visit.label)
  await app.revealText(reminders.issues.accessDenied.title)
  await app.captureState("appointments-calendar-denied")
  await app.selectOption(booking.list.past.label)
  await app.captureState("appointments-past")
}

export async function showBooking({ server, labels, openApp }) {
  const { booking, errors, reminders } = labels
  const app = await openApp({ user: CUSTOMERS.nicolo })
  await app.openTab("Appointments")
  await app.revealText(booking.list.toBook)
  await app.captureState("appointments-to-book")
  await app.openTab("Home")
  await app.pressButton("Flickering lights")
  await app.captureState("request-offered")

  await app.pressButton(booking.card.choose)
  await app.selectOption(/14:00/)
  await app.captureState("book-appointment")
  await app.captureOverlay("book-other-times", booking.book.none)

  await app.selectOption(/11:00/)
  await bookCompetingVisit(server, "2027-03-09T11:00")
  await app.revealText(errors.slot_unavailable)
  await app.captureState("book-slot-taken")

  await app.selectOption(/14:00/)
  await app.pressButton(booking.book.confirm)
  await app.revealText(booking.confirmed.title)
  await app.captureState("booked")
  await app.pressButton(reminders.offer.add)
  await app.revealText(reminders.visit.on)
  await app.captureState("booked-reminder")
}
