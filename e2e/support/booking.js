import { expect } from "@playwright/test"
import { pressButton } from "./account"
import { openRequest } from "./office"

export async function openBooking(page, request) {
  await openRequest(page, request)
  await pressButton(page, "Choose a time")
  await expect(getConfirmButton(page)).toBeVisible()
}

export function getConfirmButton(page) {
  return page.getByRole("button", { name: /^Confirm / })
}

export function getBookedHeading(page) {
  return page.getByRole("heading", { name: "You're booked" })
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click()
}

export function getReminderSwitch(page) {
  return page.getByRole("switch", { name: "Calendar reminder" })
}

/** Adds a reminder for the customer's only upcoming visit, from the Appointments tab. */
export async function addReminder({ page }) {
  await openTab(page, "Appointments")
  await getReminderSwitch(page).click()
  await expect(getReminderSwitch(page)).toContainText("Added to Personal")
}

/** Waits until the phone's calendar holds one event for each of `expectedEvents`, and no other. */
export function expectCalendar(phone, expectedEvents) {
  return expect
    .poll(() => phone.readCalendarEvents())
    .toMatchObject(expectedEvents)
}
