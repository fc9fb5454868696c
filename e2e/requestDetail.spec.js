import {
  createRequest,
  getRequest,
  REQUEST_FIELDS,
  sendQuote,
  setRequestStatus,
} from "../server/test/support/requests"
import { bookVisit } from "../server/test/support/scheduling"
import { getField } from "./support/account"
import { expect, test } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"
import { sendRequest } from "./support/requestForm"

async function openCancelledRequest(openPhone, customer, request) {
  await setRequestStatus(customer, request, "cancelled")
  const phone = await openPhone({ user: customer })
  await phone.page.getByRole("button", { name: "History" }).click()
  await openRequest(phone.page, request)
  return phone
}

test("the history says who did what, latest first", async ({
  customer,
  owner,
  openPhone,
}) => {
  const request = await createRequest(customer)
  const { id } = await sendQuote(owner, request)
  await owner.call("acceptQuoteByPhone", { params: { id } })
  const phone = await openPhone({ user: customer })

  await openRequest(phone.page, request)

  await expect(
    phone.page.getByRole("list", { name: "History" }).getByRole("listitem")
  ).toContainText([
    /Quote accepted by phone.*Giulia · Today/,
    /Quote sent · €250\.00.*Giulia · Today/,
    /Request sent.*You · Today/,
  ])
})

test("cancelling a scheduled request takes a reason and cancels its visit", async ({
  customer,
  owner,
  openPhone,
}) => {
  const request = await createRequest(customer)
  await bookVisit(owner, request, "2027-03-02T09:00")
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await openRequest(phone.page, request)

  await page.getByRole("button", { name: "Cancel request" }).click()
  await expect(
    page.getByText("Your appointment will be cancelled too")
  ).toBeVisible()
  await page.getByRole("radio", { name: "The problem is solved" }).click()
  await getField(phone.page, "Details").fill("It was the kettle")
  await page.getByRole("button", { name: "Yes, cancel it" }).click()

  await expect(
    page.getByText("“The problem is solved. It was the kettle”")
  ).toBeVisible()
  expect(await getRequest(customer, request)).toMatchObject({
    status: "cancelled",
    appointments: [{ status: "cancelled" }],
  })
})

test("a request in progress cannot be cancelled", async ({
  customer,
  owner,
  openPhone,
}) => {
  const request = await createRequest(customer)
  await bookVisit(owner, request, "now")
  const phone = await openPhone({ user: customer })
  await openRequest(phone.page, request)

  await setRequestStatus(owner, request, "in_progress")

  await expect(
    phone.page.getByRole("img", { name: "Step 4 of 5" })
  ).toBeVisible()
  await expect(
    phone.page.getByRole("button", { name: "Cancel request" })
  ).toBeDisabled()
})

test("a closed request moves from Home to History", async ({
  customer,
  owner,
  openPhone,
}) => {
  const request = await createRequest(customer)
  const { page } = await openPhone({ user: customer })
  const row = page.getByRole("button", { name: `${request.title}, #` })
  await expect(row).toContainText("Submitted")

  await setRequestStatus(owner, request, "cancelled")

  await expect(page.getByText("No open requests")).toBeVisible()
  await page.getByRole("button", { name: "History" }).click()
  await expect(row).toContainText("Cancelled")
})

test("Request again sends a new request with the same details", async ({
  customer,
  openPhone,
}) => {
  const request = await createRequest(customer)
  const phone = await openCancelledRequest(openPhone, customer, request)

  await phone.page.getByRole("button", { name: "Request again" }).click()

  expect(await sendRequest(phone, customer)).toMatchObject({
    ...REQUEST_FIELDS,
    status: "submitted",
    addressId: customer.address.id,
  })
})

test("Request again restores an address that was deleted since", async ({
  customer,
  openPhone,
}) => {
  const request = await createRequest(customer)
  await customer.call("deleteAddress", { params: { id: customer.address.id } })
  const phone = await openCancelledRequest(openPhone, customer, request)

  await phone.page.getByRole("button", { name: "Request again" }).click()

  expect(await sendRequest(phone, customer)).toMatchObject({
    address: request.address,
  })
})

test("a request seen before opens offline, with its last update", async ({
  customer,
  openPhone,
}) => {
  const request = await createRequest(customer)
  const phone = await openPhone({ user: customer })
  await openRequest(phone.page, request)
  await phone.setOnline(false)
  await phone.setAppState("background")

  await phone.restartApp()
  await openRequest(phone.page, request)

  await expect(phone.page.getByText(request.description)).toBeVisible()
  await expect(
    getVisibleText(phone.page, "Offline · last updated")
  ).toBeVisible()
})

test("a request that fails to load offers a retry", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await page.route("**/api/requests/*", (route) => route.abort())
  const request = await createRequest(customer)
  await page.getByRole("button", { name: `${request.title}, #` }).click()
  await expect(page.getByText("No connection")).toBeVisible()
  await page.unrouteAll()

  await page.getByRole("button", { name: "Try again" }).click()

  await expect(page.getByText(request.description)).toBeVisible()
})
