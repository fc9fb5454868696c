import {
  acceptQuote,
  createQuoteLine,
  createRequest,
  getRequest,
  sendQuote,
} from "../server/test/support/requests"
import { test as baseTest, expect } from "./support/fixtures"
import { getVisibleText, openRequest } from "./support/office"

const test = baseTest.extend({
  job: async ({ customer }, use) =>
    use(
      await createRequest(customer, { type: "quote", title: "New split unit" })
    ),

  /** Opens the quote form of `job` on the owner's phone, through the button named `buttonName`. */
  openQuoteForm: ({ owner, job, openPhone }, use) =>
    use(async (buttonName = "Send quote", phoneOptions = {}) => {
      const phone = await openPhone({ user: owner, ...phoneOptions })
      await openRequest(phone.page, job)
      await phone.page.getByRole("button", { name: buttonName }).click()
      return phone
    }),

  /** Sends the form, and resolves with the quote that the server stored. */
  submitQuote: ({ owner, job }, use) =>
    use(async (page) => {
      await page.getByRole("button", { name: "Send quote" }).click()
      await expect(
        page.getByRole("heading", { name: `#${job.number}` })
      ).toBeVisible()
      return (await getRequest(owner, job)).quotes[0]
    }),
})

async function listDraftKeys(phone) {
  return Object.keys(await phone.readStorage()).filter((key) =>
    key.includes("draft")
  )
}

function getField(page, name) {
  return page.getByRole("textbox", { name })
}

test("acceptance check 6: the customer accepts a quote of 25000 cents", async ({
  customer,
  job,
  openQuoteForm,
  submitQuote,
  openPhone,
}) => {
  const { page } = await openQuoteForm()
  await getField(page, "Amount").fill("250,00")
  await getField(page, "Notes").fill("Includes the refill.")
  expect(await submitQuote(page)).toMatchObject({
    amountCents: 25_000,
    notes: "Includes the refill.",
  })

  const { page: customerPage } = await openPhone({ user: customer })
  await openRequest(customerPage, job)
  await expect(getVisibleText(customerPage, /^Quoted/)).toBeVisible()
  await customerPage.getByRole("button", { name: "Accept" }).click()

  await expect(getVisibleText(customerPage, /^Accepted$/)).toBeVisible()
  await expect(page.getByRole("button", { name: "Offer slots" })).toBeVisible()
})

test("1.234 asks which amount is meant", async ({
  openQuoteForm,
  submitQuote,
}) => {
  const { page } = await openQuoteForm()
  await getField(page, "Amount").fill("1.234")
  await page.getByRole("button", { name: "Send quote" }).click()
  await expect(page.getByText("Do you mean €1,234.00 or €1.23?")).toBeVisible()
  await page.getByRole("button", { name: "€1,234.00" }).click()

  expect((await submitQuote(page)).amountCents).toBe(123_400)
})

test("lines total up as they are typed", async ({
  openQuoteForm,
  submitQuote,
}) => {
  const { page } = await openQuoteForm()
  await page.getByRole("radio", { name: "Line by line" }).click()
  await getField(page, "Description").fill("Bracket")
  await getField(page, "Unit price").fill("10,02")
  await getField(page, "Quantity").fill("3")
  await expect(
    page.getByRole("button", { name: "Send quote · €36.67" })
  ).toBeVisible()

  await page.getByRole("button", { name: "Add a line" }).click()
  await getField(page, "Description").fill("Labour")
  await getField(page, "Unit price").fill("100")
  await getField(page, "VAT rate").fill("10")

  expect(await submitQuote(page)).toMatchObject({
    amountCents: 14_667,
    vatCents: 1661,
  })
})

test("an unfinished line reopens with its error", async ({ openQuoteForm }) => {
  const { page } = await openQuoteForm()
  await page.getByRole("radio", { name: "Line by line" }).click()
  await getField(page, "Description").fill("Bracket")
  await page.getByRole("button", { name: "Add a line" }).click()
  await page.getByRole("button", { name: "Send quote" }).click()

  await expect(
    page.getByRole("group", { name: "Line 1" }).getByRole("alert")
  ).toContainText("Enter an amount")
})

test("a quote without any line is explained", async ({ openQuoteForm }) => {
  const { page } = await openQuoteForm()
  await page.getByRole("radio", { name: "Line by line" }).click()
  await page.getByRole("button", { name: "Send quote" }).click()

  await expect(page.getByText("The total must be above zero")).toBeVisible()
})

test("a suggested line brings its last price", async ({
  owner,
  customer,
  openQuoteForm,
  submitQuote,
}) => {
  const lines = [
    createQuoteLine("Refrigerant refill", 8000, { vatBasisPoints: 1000 }),
  ]
  await sendQuote(owner, await createRequest(customer), { lines })
  const { page } = await openQuoteForm()
  await page.getByRole("radio", { name: "Line by line" }).click()
  await getField(page, "Description").fill("refri")
  await page.getByRole("button", { name: "Refrigerant refill €80.00" }).click()

  expect((await submitQuote(page)).lines).toEqual(lines)
})

test("a revision starts from the open quote", async ({
  owner,
  job,
  openQuoteForm,
  submitQuote,
}) => {
  const lines = [
    createQuoteLine("Bracket", 2000),
    createQuoteLine("Labour", 123_400, { quantityThousandths: 1125 }),
  ]
  await sendQuote(owner, job, { lines, notes: "Two days." })
  const { page } = await openQuoteForm("Revise quote")
  await page.getByRole("button", { name: "Bracket" }).click()
  await page.getByRole("button", { name: "Remove line" }).click()

  expect(await submitQuote(page)).toMatchObject({
    revision: 2,
    lines: [lines[1]],
    notes: "Two days.",
  })
})

test("a quote after an accepted one is for extra work", async ({
  owner,
  customer,
  job,
  openQuoteForm,
  submitQuote,
}) => {
  await acceptQuote(customer, await sendQuote(owner, job))
  const { page } = await openQuoteForm("Quote extra work")
  await getField(page, "Amount").fill("40")

  expect(await submitQuote(page)).toMatchObject({
    isExtraWork: true,
    amountCents: 4000,
  })
})

test("the validity is chosen from a calendar", async ({
  openQuoteForm,
  submitQuote,
}) => {
  const { page } = await openQuoteForm()
  await getField(page, "Amount").fill("40")
  await page.getByRole("button", { name: "Valid until" }).click()
  await page.getByRole("dialog").getByLabel("15 March").click()

  expect((await submitQuote(page)).validUntil).toBe("2027-03-15")
})

test("a draft survives a restart", async ({ job, openQuoteForm }) => {
  const phone = await openQuoteForm()
  const { page } = phone
  await getField(page, "Amount").fill("99")
  await phone.restartApp()
  await openRequest(page, job)
  await page.getByRole("button", { name: "Send quote" }).click()
  await expect(getField(page, "Amount")).toHaveValue("99")
})

test("an untouched revision leaves no draft", async ({
  owner,
  job,
  openQuoteForm,
}) => {
  await sendQuote(owner, job, { lines: [createQuoteLine("Bracket", 2000)] })
  const phone = await openQuoteForm("Revise quote")
  await expect(
    phone.page.getByRole("button", { name: "Bracket" })
  ).toBeVisible()
  await phone.page.getByRole("button", { name: "Back" }).click()

  expect(await listDraftKeys(phone)).toEqual([])
})

test("a sent quote with lines leaves no draft", async ({
  openQuoteForm,
  submitQuote,
}) => {
  const phone = await openQuoteForm()
  await phone.page.getByRole("radio", { name: "Line by line" }).click()
  await getField(phone.page, "Description").fill("Bracket")
  await getField(phone.page, "Unit price").fill("10")
  await submitQuote(phone.page)

  expect(await listDraftKeys(phone)).toEqual([])
})

test("the send button stays above the keyboard on a small phone", async ({
  openQuoteForm,
}) => {
  const { page, keyboard } = await openQuoteForm("Send quote", {
    size: "small",
    hasKeyboard: true,
  })
  await getField(page, "Notes").focus()
  await expect(keyboard).toBeInViewport({ ratio: 1 })

  await expect(async () => {
    const button = await page
      .getByRole("button", { name: "Send quote" })
      .boundingBox()
    expect(button.y + button.height).toBeLessThanOrEqual(
      (await keyboard.boundingBox()).y
    )
  }).toPass()
})
