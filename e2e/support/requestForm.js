import { expect } from "@playwright/test"
import { getRequest } from "../../server/test/support/requests"
import { createPhotoFile } from "./photos"

export async function openRequestForm({ page }, area = "Air conditioning") {
  await page.getByRole("button", { name: area, exact: true }).click()
}

/** Opens the form from Home and makes it valid with a common symptom. */
export async function startRequest(phone) {
  await openRequestForm(phone)
  await phone.page.getByRole("checkbox", { name: "Not cooling" }).click()
  await expect(getAddressSummary(phone)).toBeVisible()
}

export async function startEmergency(phone) {
  await phone.page.getByRole("button", { name: "No power, sparks" }).click()
  await phone.page.getByRole("checkbox", { name: "Sparks" }).click()
  await expect(getAddressSummary(phone)).toBeVisible()
}

export function getAddressSummary({ page }) {
  return page.getByRole("button", { name: "Change address" })
}

export function getSendButton({ page }) {
  return page.getByRole("button", { name: "Send request" })
}

export async function attachPhotos(phone, photoCount) {
  const { page } = phone
  await page.getByRole("button", { name: "Add a photo" }).click()
  await phone.pickPhotos(
    page.getByRole("button", { name: "Choose from your photos" }),
    Array(photoCount).fill(await createPhotoFile())
  )
  await expect(
    page.getByRole("button", { name: "Remove photo 1" })
  ).toBeVisible()
}

/** Waits for Request detail, and resolves with the customer's only request as the server has it. */
export async function waitForOnlyRequest({ page }, customer) {
  await expect(page.getByRole("heading", { name: /^Request #/ })).toBeVisible()
  const { items } = await customer.call("listRequests")
  expect(items).toHaveLength(1)
  return getRequest(customer, items[0])
}

export async function sendRequest(phone, customer) {
  await getSendButton(phone).click()
  return waitForOnlyRequest(phone, customer)
}
