import {
  acceptQuote,
  createPhonedInRequest,
  createRequest,
  sendQuote,
} from "../server/test/support/requests"
import {
  bookVisit,
  finishVisit,
  offerSlots,
} from "../server/test/support/scheduling"
import { pressButton } from "./support/account"
import { openTab } from "./support/booking"
import { openChat, sendMessages } from "./support/chat"
import { expect, test as baseTest } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"
import { advanceTime } from "./support/pages"

const NINE_HOURS_MS = 9 * 60 * 60_000

const test = baseTest.extend({
  /** Opens a request on the phone of the firm's only staff member. */
  openAsOwner: ({ owner, openPhone }, use) =>
    use(async (request) => {
      const { page } = await openPhone({ user: owner })
      await openRequest(page, request)
      return page
    }),
})

test("a new offer shows why the customer declined the last", async ({
  owner,
  customer,
  openAsOwner,
}) => {
  const reason = "Afternoons are better"
  const request = await createRequest(customer)
  await offerSlots(owner, request, ["2027-03-02T09:00"])
  await customer.call("declineSlots", {
    params: { id: request.id },
    body: { reason },
  })
  const page = await openAsOwner(request)

  await pressButton(page, "Offer slots")

  await expect(page.getByRole("dialog").getByText(reason)).toBeVisible()
})

test("a return visit shows the agreed quote and the earlier report", async ({
  owner,
  customer,
  openAsOwner,
}) => {
  const request = await createRequest(customer, { type: "quote" })
  await finishVisit(owner, await bookVisit(owner, request, "now"), {
    outcome: "quote_to_follow",
    report: { workDone: "Measured the roof." },
  })
  await acceptQuote(customer, await sendQuote(owner, request))
  await bookVisit(owner, request, "2027-03-02T09:00")
  const page = await openAsOwner(request)

  await pressButton(page, "Open visit")

  await expect(getVisibleText(page, /^€250.00$/)).toBeVisible()
  await pressButton(page, "View work report")
  await expect(page.getByText("Measured the roof.")).toBeVisible()
})

test("a caller who has never used the app is booked directly", async ({
  owner,
  openAsOwner,
}) => {
  const page = await openAsOwner(
    await createPhonedInRequest(owner, "+39051234567")
  )

  await expect(page.getByRole("button").last()).toHaveText("Book directly")
})

test("On my way warns of a visit on another day", async ({
  owner,
  customer,
  openAsOwner,
}) => {
  const request = await createRequest(customer)
  await bookVisit(owner, request, "2027-03-02T09:00")
  const page = await openAsOwner(request)

  await pressButton(page, "Open visit")
  await pressButton(page, "On my way")

  await expect(page.getByText("isn't until tomorrow, 09:00")).toBeVisible()
})

test("a request that is deleted while open leads back to the inbox", async ({
  customer,
  openAsOwner,
}) => {
  const page = await openAsOwner(await createRequest(customer))

  await customer.call("deleteMe")
  await pressButton(page, "Close")

  await expect(page.getByText("No open requests")).toBeVisible()
})

test("No answer needed takes a thread off the waiting list", async ({
  server,
  owner,
  customer,
  openPhone,
}) => {
  const { threadId } = await createRequest(customer)
  await sendMessages(server, customer, threadId, ["Thanks!"])
  const { page } = await openPhone({ user: owner })
  await openChat(page, customer.fullName)

  await pressButton(page, "No answer needed")
  await pressButton(page, "Back")

  await expect(
    page.getByRole("radio", { name: "Needs an answer", exact: true })
  ).toBeVisible()
})

test.describe("at night", () => {
  test.use({ startTime: "2027-03-02T02:30:00+01:00" })

  test("a one-person firm goes to an emergency right now", async ({
    customer,
    openAsOwner,
  }) => {
    const page = await openAsOwner(
      await createRequest(customer, { area: "emergency_electrical" })
    )

    await pressButton(page, "Send a technician")
    await pressButton(page, "Right now")
    await pressButton(page, "Book right now")

    await expect(getVisibleText(page, "Scheduled · today, 02:3")).toBeVisible()
  })
})

test("the agenda opens at the time of its first tap, not of the launch", async ({
  server,
  owner,
  technician,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner, size: "small" })
  const [technicianName] = technician.fullName.split(" ")
  await expect(page.getByText(technicianName)).toBeAttached()
  await advanceTime(server.clock, page, NINE_HOURS_MS)
  const nowLine = page.getByLabel(/^Now, 17:/)
  await expect(nowLine).toBeAttached()

  await openTab(page, "Agenda")

  await expect(nowLine).toBeInViewport()
})
