import { readFile } from "node:fs/promises"
import {
  acceptQuote,
  createRequest,
  getRequest,
  sendQuote,
} from "../server/test/support/requests"
import { getField } from "./support/account"
import { expect, test as baseTest } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"

const test = baseTest.extend({
  /** One request, with what the office does to it and the customer's view of it. */
  async job({ customer, owner, openPhone }, use) {
    const request = await createRequest(customer)
    await use({
      number: request.number,
      sendQuote: (body) => sendQuote(owner, request, body),
      getRequest: () => getRequest(owner, request),
      listMessages: () =>
        owner.call("listMessages", { params: { id: request.threadId } }),
      async openDetail() {
        const phone = await openPhone({ user: customer })
        await openRequest(phone.page, request)
        return phone
      },
    })
  },
})

function getButton({ page }, name) {
  return page.getByRole("button", { name, exact: true })
}

test("a quote appears on the open request, and Accept marks it accepted", async ({
  job,
}) => {
  const phone = await job.openDetail()
  await job.sendQuote({ amountCents: 25_000 })
  await expect(
    getVisibleText(phone.page, "Quoted · €250.00 to review")
  ).toBeVisible()

  await getButton(phone, "Accept").click()

  await expect(getVisibleText(phone.page, /^Accepted$/)).toBeVisible()
  const { quotes } = await job.getRequest()
  expect(quotes).toMatchObject([{ status: "accepted" }])
})

test("the card shows total, VAT, lines, notes and validity", async ({
  job,
}) => {
  await job.sendQuote({
    lines: [
      {
        description: "Socket",
        quantityThousandths: 3000,
        unitPriceCents: 1002,
        vatBasisPoints: 2200,
      },
    ],
    notes: "Parts are in stock.",
    validUntil: "2027-03-20",
  })

  const { page } = await job.openDetail()

  for (const text of [
    "€36.67",
    "includes €6.61 VAT",
    "Socket",
    "3 × €10.02",
    "€30.06",
    "VAT 22%",
    "Parts are in stock.",
    "Valid until 20 Mar",
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible()
  }
})

test("declining a quote closes the request with the reason", async ({
  job,
}) => {
  await job.sendQuote()
  const phone = await job.openDetail()

  await getButton(phone, "Decline").click()
  await phone.page.getByRole("radio", { name: "Too expensive" }).click()
  await getButton(phone, "Decline quote").click()

  await expect(getButton(phone, "Request again")).toBeVisible()
  const { status, history } = await job.getRequest()
  expect(status).toBe("declined")
  expect(history.at(-1).reason).toBe("Too expensive")
})

test("Ask for changes posts to the chat and leaves the quote open", async ({
  job,
}) => {
  await job.sendQuote()
  const phone = await job.openDetail()

  await getButton(phone, "Ask for changes").click()
  await expect(getField(phone.page, "Message")).toBeFocused()
  await phone.page.keyboard.type("the brand")
  await getButton(phone, "Send message").click()

  await expect.poll(job.listMessages).toMatchObject({
    items: [{ text: "About the €250.00 quote, I'd like to change: the brand" }],
  })
  const { quotes } = await job.getRequest()
  expect(quotes).toMatchObject([{ status: "sent" }])
})

test("an expired quote cannot be accepted, and offers to ask for a new one", async ({
  server,
  job,
}) => {
  await job.sendQuote({
    amountCents: 25_000,
    validUntil: "2027-03-02",
  })
  server.clock.setTime("2027-03-03T08:00:00Z")

  const phone = await job.openDetail()

  await expect(phone.page.getByText("Expired on 2 Mar")).toBeVisible()
  await expect(getButton(phone, "Ask for a new quote")).toBeVisible()
  await expect(getButton(phone, "Accept")).toBeHidden()
})

test("a replaced quote can be read but not answered", async ({ job }) => {
  await job.sendQuote({ amountCents: 25_000 })
  await job.sendQuote({ amountCents: 22_000 })
  const phone = await job.openDetail()

  await getButton(phone, "Show 1 earlier quote").click()

  await expect(phone.page.getByText("Replaced by a newer quote")).toBeVisible()
  await expect(getButton(phone, "Accept")).toHaveCount(1)
})

test("an accepted quote for extra work adds to the agreed total", async ({
  customer,
  job,
}) => {
  await acceptQuote(customer, await job.sendQuote())
  await job.sendQuote({ amountCents: 8000 })
  const phone = await job.openDetail()
  await expect(
    phone.page.getByText("on top of what was already agreed")
  ).toBeVisible()

  await getButton(phone, "Accept").click()

  await expect(getVisibleText(phone.page, /^€330\.00$/)).toBeVisible()
})

test("a quote cannot be answered offline, and says so", async ({ job }) => {
  await job.sendQuote()
  const phone = await job.openDetail()

  await phone.setOnline(false)

  await expect(
    phone.page.getByText("Connect to accept or decline")
  ).toBeVisible()
  await expect(getButton(phone, "Accept")).toBeDisabled()
  await expect(getButton(phone, "Decline")).toBeDisabled()
})

test("a failed acceptance is explained and can be repeated", async ({
  job,
}) => {
  await job.sendQuote()
  const phone = await job.openDetail()
  await phone.page.route("**/accept", (route) => route.abort(), { times: 1 })

  await getButton(phone, "Accept").click()

  await expect(phone.page.getByText("We couldn't connect")).toBeVisible()
  await getButton(phone, "Accept").click()
  await expect(getVisibleText(phone.page, /^Accepted$/)).toBeVisible()
})

test("a quote is shared as a PDF", async ({ job }) => {
  await job.sendQuote()
  const phone = await job.openDetail()

  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    getButton(phone, "Save or share as PDF").click(),
  ])

  expect(download.suggestedFilename()).toBe(`Quote-${job.number}-1.pdf`)
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/)
})
