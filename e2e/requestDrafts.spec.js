import { sweepPhotos } from "../server/src/photos/sweepPhotos"
import { getField } from "./support/account"
import { expect, test } from "./support/fixtures"
import {
  attachPhotos,
  openRequestForm,
  sendRequest,
  startRequest,
} from "./support/requestForm"

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000

function getDraftRows({ page }) {
  return page.getByRole("button", { name: "Draft · not sent yet" })
}

test("a draft survives a restart with its photos", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  await getField(phone.page, "Title").fill("Bedroom unit")
  await attachPhotos(phone, 2)

  await phone.restartApp()
  await getDraftRows(phone).click()

  await expect(phone.page.getByRole("img", { name: "Photo 2" })).toBeVisible()
  const request = await sendRequest(phone, customer)
  expect(request.title).toBe("Bedroom unit")
  expect(request.photos).toHaveLength(2)
})

test("each area's tile resumes its own draft", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const backButton = phone.page.getByRole("button", { name: "Back" })
  await startRequest(phone)
  await backButton.click()
  await openRequestForm(phone, "Photovoltaic")
  await expect(getField(phone.page, "Title")).toHaveValue("")
  await getField(phone.page, "Title").fill("Roof panels")
  await backButton.click()
  await expect(getDraftRows(phone)).toHaveCount(2)

  await openRequestForm(phone, "Air conditioning")

  await expect(getField(phone.page, "Title")).toHaveValue("Not cooling")
})

test("an untouched form leaves no draft", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await openRequestForm(phone)

  await phone.page.getByRole("button", { name: "Back" }).click()

  await expect(phone.page.getByText("No requests yet")).toBeVisible()
})

test("a sent request leaves no draft", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  await sendRequest(phone, customer)

  await phone.page.getByRole("button", { name: "Back" }).click()

  await expect(
    phone.page.getByRole("button", { name: "Not cooling" })
  ).toHaveText([/Submitted/])
})

test("a draft is discarded after a confirmation", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await startRequest(phone)

  await page.getByRole("button", { name: "Discard draft" }).click()
  await page.getByRole("button", { name: "Discard", exact: true }).click()

  await expect(page.getByText("No requests yet")).toBeVisible()
})

test("a photo that the server swept is uploaded again", async ({
  server,
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  const upload = phone.page.waitForResponse("**/api/photos")
  await attachPhotos(phone, 1)
  const sweptPhoto = await (await upload).json()
  server.clock.advanceTime(TWO_DAYS_MS)
  await sweepPhotos(server.context)

  const { photos } = await sendRequest(phone, customer)

  expect(photos).toHaveLength(1)
  expect(photos[0].id).not.toBe(sweptPhoto.id)
})

test("a draft whose address was deleted asks for another", async ({
  customer,
  openPhone,
}) => {
  const office = await customer.call("createAddress", {
    body: { label: "Office", line: "Via Rizzoli 3", city: "Bologna" },
  })
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await startRequest(phone)
  await customer.call("deleteAddress", { params: { id: customer.address.id } })

  await phone.restartApp()
  await getDraftRows(phone).click()

  await expect(page.getByRole("alert")).toContainText(
    "That address has been removed"
  )
  await page.getByRole("button", { name: "Choose an address" }).click()
  await page.getByRole("radio", { name: "Office" }).click()
  expect(await sendRequest(phone, customer)).toMatchObject({
    title: "Not cooling",
    addressId: office.id,
  })
})
