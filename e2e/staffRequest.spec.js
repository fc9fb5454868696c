import { millisecondsInMinute } from "date-fns/constants"
import { dispatchDueNotices } from "../server/src/notices/queue/queueNotices"
import { DeliveryError } from "../server/src/senders/DeliveryError"
import {
  createRequest,
  getRequest,
  sendQuote,
  setRequestStatus,
} from "../server/test/support/requests"
import { bookVisit } from "../server/test/support/scheduling"
import { test as baseTest, expect } from "./support/fixtures"
import { chooseMenuAction, getVisibleText, openRequest } from "./support/office"

const test = baseTest.extend({
  job: async ({ customer }, use) => use(await createRequest(customer)),

  /** The owner's phone, open at `job`. */
  async phone({ owner, job, openPhone }, use) {
    const phone = await openPhone({ user: owner })
    await openRequest(phone.page, job)
    await use(phone)
  },
})

test("opening a request marks it seen", async ({ customer, job, phone }) => {
  await expect(phone.page.getByText("Request seen")).toBeVisible()

  expect((await getRequest(customer, job)).seenByName).toBe("Giulia Rossi")
})

test("Call dials the customer", async ({ customer, phone }) => {
  await phone.page.getByRole("button", { name: "Call" }).click()

  await expect
    .poll(() => phone.readAppLaunches())
    .toEqual([{ app: "Phone", target: customer.phone }])
})

test("the address opens in the maps app", async ({ phone }) => {
  await phone.page.getByRole("button", { name: "Open in Maps" }).click()

  await expect
    .poll(() => phone.readAppLaunches())
    .toEqual([{ app: "Maps", target: "Via dei Tigli 14, Bologna" }])
})

test("Chat opens the request's thread", async ({ phone: { page } }) => {
  await page.getByRole("button", { name: "Chat", exact: true }).click()

  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible()
})

test("an intervention's main action offers slots", async ({
  phone: { page },
}) => {
  await page.getByRole("button", { name: "Offer slots" }).click()

  await expect(page.getByRole("dialog", { name: "Offer slots" })).toBeVisible()
})

test("a private note survives a restart as a draft and is then saved", async ({
  job,
  phone,
}) => {
  const { page } = phone
  await page.getByRole("button", { name: "Add a private note" }).click()
  await page
    .getByRole("textbox", { name: "Note" })
    .fill("Bring the long ladder")
  await phone.restartApp()
  await openRequest(page, job)
  await page.getByRole("button", { name: "Add a private note" }).click()
  await page.getByRole("button", { name: "Save note" }).click()

  await expect(page.getByRole("dialog")).toBeHidden()
  await expect(page.getByText("Bring the long ladder")).toBeVisible()
})

test("an earlier job opens from the request", async ({
  owner,
  customer,
  job,
  openPhone,
}) => {
  const newerJob = await createRequest(customer, { title: "No heating" })
  const { page } = await openPhone({ user: owner })
  await openRequest(page, newerJob)
  await openRequest(page, job)

  await expect(page.getByRole("heading", { name: job.title })).toBeVisible()
})

test("a notice that the gateway refused shows on the request", async ({
  server,
  owner,
  job,
  phone: { page },
}) => {
  server.context.smsSender.sendSms = () =>
    Promise.reject(new DeliveryError("sms_unreachable"))
  await sendQuote(owner, job)
  server.clock.advanceTime(millisecondsInMinute)
  await dispatchDueNotices(server.context)

  await expect(
    page.getByText("Our text hasn't reached Anna Ferri")
  ).toBeVisible()
})

test("urgency is raised and lowered", async ({ phone: { page } }) => {
  await chooseMenuAction(page, "Mark as urgent")
  await expect(page.getByText("Marked as urgent")).toBeVisible()
  await chooseMenuAction(page, "Mark as not urgent")

  await expect(page.getByText("No longer marked as urgent")).toBeVisible()
})

test("an acceptance by phone shows in the history", async ({
  owner,
  job,
  phone: { page },
}) => {
  await sendQuote(owner, job)
  await page.getByRole("button", { name: "Accept by phone" }).click()
  await page.getByRole("button", { name: "Record acceptance" }).click()

  await expect(page.getByRole("list", { name: "History" })).toContainText(
    "Quote accepted by phone · €250.00"
  )
})

test("cancelling records the reason", async ({ phone: { page } }) => {
  await chooseMenuAction(page, "Cancel request")
  await page.getByRole("radio", { name: "Outside our area" }).click()
  await page.getByRole("button", { name: "Yes, cancel it" }).click()

  await expect(page.getByRole("listitem").first()).toContainText(
    /Request cancelled.*Outside our area/
  )
})

test("a scheduled request is set to in progress, then completed", async ({
  owner,
  job,
  phone: { page },
}) => {
  await bookVisit(owner, job, "now")
  await chooseMenuAction(page, "Set to in progress")
  await page.getByRole("button", { name: "Yes, work has started" }).click()
  await expect(page.getByRole("dialog")).toBeHidden()
  await chooseMenuAction(page, "Set to completed")
  await page.getByRole("button", { name: "Complete request" }).click()

  await expect(getVisibleText(page, /^Completed$/)).toBeVisible()
})

test("a job in progress is closed as not carried out", async ({
  owner,
  job,
  phone: { page },
}) => {
  await bookVisit(owner, job, "now")
  await setRequestStatus(owner, job, "in_progress")
  await chooseMenuAction(page, "Close as not carried out")
  await page.getByRole("button", { name: "Close request" }).click()

  await expect(page.getByText("Closed, work not carried out")).toBeVisible()
})

test("the owner erases a customer after typing DELETE", async ({
  customer,
  phone: { page },
}) => {
  await chooseMenuAction(page, "Erase this customer")
  const eraseButton = page.getByRole("button", { name: "Erase for good" })
  await expect(eraseButton).toBeDisabled()
  await page.getByRole("textbox", { name: "Type DELETE" }).fill("DELETE")
  await eraseButton.click()

  await expect(
    page.getByRole("heading", { name: "No open requests" })
  ).toBeVisible()
  expect((await customer.send("getMe")).status).toBe(401)
})

test("a technician is not offered erasure", async ({
  technician,
  job,
  openPhone,
}) => {
  const { page } = await openPhone({ user: technician })
  await openRequest(page, job)
  await page.getByRole("button", { name: "More actions" }).click()

  await expect(
    page.getByRole("button", { name: "Cancel request" })
  ).toBeVisible()
  await expect(
    page.getByRole("button", { name: "Erase this customer" })
  ).toBeHidden()
})
