import { CUSTOMERS } from "../../../dev/demo/customers"
import { OWNER, TECHNICIANS } from "../../../dev/demo/staff"
import {
  createPhonedInRequest,
  createRequest,
} from "../../../server/test/support/requests"
import {
  addTimeOff,
  bookVisit,
  updateVisit,
} from "../../../server/test/support/scheduling"
import {
  createCustomer,
  createPhoneNumber,
  signIn,
} from "../../../server/test/support/users"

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

export async function showVisitChanges({ server, labels, openApp }) {
  const { agenda, booking, requests } = labels
  const owner = await signIn(server, OWNER.phone)
  const technician = await signIn(server, TECHNICIANS.youssef.phone)
  const customer = await createCustomer(server, "Rosa Martini")
  const request = await createRequest(customer)
  const visit = await bookVisit(technician, request, "2027-03-04T13:00")
  await updateVisit(technician, visit, { action: "on_way", etaMin: 30 })

  const app = await openApp({ user: customer })
  await app.captureScreen("history-empty", requests.closed.title)
  await app.goBack()
  await app.pressButton(request.title)
  await app.revealText(booking.visit.arrival)
  await app.captureState("request-on-the-way")

  await addTimeOff(owner, technician, "2027-03-04T15:00", "2027-03-04T18:00")
  const staffApp = await openApp({ user: technician })
  await staffApp.openTab("Agenda")
  await staffApp.revealText(agenda.day.clashCount_one)
  await staffApp.captureState("agenda-clash", { isScrollable: true })
}
