import {
  createRequest,
  sendQuote,
  setRequestStatus,
} from "../server/test/support/requests"
import { bookVisit } from "../server/test/support/scheduling"
import { openProfile, pressButton, signInByPhone } from "./support/account"
import { addReminder, expectCalendar, openTab } from "./support/booking"
import { expect, test } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"
import { advanceTime } from "./support/pages"

test.describe("when midnight passes", () => {
  const TEN_MINUTES_MS = 10 * 60_000
  test.use({ startTime: "2027-03-01T23:50:00+01:00" })

  test("a quote expires on the open screen", async ({
    server,
    owner,
    customer,
    openPhone,
  }) => {
    const request = await createRequest(customer)
    await sendQuote(owner, request, {
      amountCents: 25_000,
      validUntil: "2027-03-01",
    })
    const { page } = await openPhone({ user: customer })
    await openRequest(page, request)

    await advanceTime(server.clock, page, TEN_MINUTES_MS)

    await expect(getVisibleText(page, "Quoted · quote expired")).toBeVisible()
    await expect(page.getByRole("button", { name: "Accept" })).toBeHidden()
  })

  test("tomorrow's visit becomes today's, also offline", async ({
    server,
    owner,
    customer,
    openPhone,
  }) => {
    await bookVisit(owner, await createRequest(customer), "2027-03-02T09:00")
    const phone = await openPhone({ user: customer })
    await openTab(phone.page, "Appointments")
    await expect(getVisibleText(phone.page, /^Tomorrow ·/)).toBeVisible()
    await phone.setOnline(false)

    await advanceTime(server.clock, phone.page, TEN_MINUTES_MS)

    await expect(getVisibleText(phone.page, /^Today ·/)).toBeVisible()
  })
})

test("an acceptance whose reply is lost shows as accepted, with no error", async ({
  owner,
  customer,
  openPhone,
}) => {
  const request = await createRequest(customer)
  await sendQuote(owner, request)
  const { page } = await openPhone({ user: customer })
  await openRequest(page, request)
  await page.route("**/accept", async (route) => {
    await route.fetch()
    await route.abort()
  })

  await Promise.all([
    page.waitForEvent("requestfailed"),
    pressButton(page, "Accept"),
  ])

  await expect(getVisibleText(page, /^Accepted$/)).toBeVisible()
  expect(await page.getByText("We couldn't connect").count()).toBe(0)
})

test("a customer reads why the firm closed a job without the work", async ({
  owner,
  customer,
  openPhone,
}) => {
  const request = await createRequest(customer)
  await bookVisit(owner, request, "now")
  await setRequestStatus(owner, request, "in_progress")
  const { page } = await openPhone({ user: customer })
  await openRequest(page, request)

  await setRequestStatus(owner, request, "completed", {
    isNotCarriedOut: true,
    reason: "Beyond repair",
  })

  await expect(page.getByText("Completed · work not carried out")).toBeVisible()
  await expect(
    page.getByText("Beyond repair", { exact: true })
  ).toBeInViewport()
})

test("a deletion wipes the customer's other phone", async ({
  owner,
  customer,
  openPhone,
}) => {
  await bookVisit(owner, await createRequest(customer), "2027-03-02T09:00")
  const phone = await openPhone({ user: customer })
  await addReminder(phone)

  await customer.call("deleteMe")

  await expect(phone.page.getByText("have been deleted")).toBeVisible()
  await expectCalendar(phone, [])
})

test("an owner who loses the flag leaves the owner's screens", async ({
  owner,
  technician,
  openPhone,
}) => {
  function setOwnerFlag(isOwner) {
    return owner.call("updateStaffMember", {
      params: { id: technician.id },
      body: { isOwner },
    })
  }
  await setOwnerFlag(true)
  const { page } = await openPhone({ user: technician })
  await openProfile(page, "Team")

  await setOwnerFlag(false)

  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible()
  await expect(page.getByRole("button", { name: "Team" })).toBeHidden()
})

test("a customer who is made staff signs in again to the staff tabs", async ({
  server,
  owner,
  customer,
  openPhone,
}) => {
  const { page } = await openPhone({ user: customer })
  await expect(page.getByText("No requests yet")).toBeVisible()

  await owner.call("addStaffMember", {
    body: { phone: customer.phone, fullName: customer.fullName },
  })
  await signInByPhone(page, server, customer.phone)

  await expect(page.getByRole("tab", { name: "Inbox" })).toBeVisible()
})
