import {
  createRequest,
  sendQuote,
  setRequestStatus,
} from "../server/test/support/requests"
import { createCustomer } from "../server/test/support/users"
import { expect, test } from "./support/fixtures"

function getRows(page) {
  return page.getByRole("button", { name: "· Bologna" })
}

/** The list recycles its rows, so their order in the page is not their order on screen. */
function listRowTitles(page) {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort(
        (first, second) =>
          first.getBoundingClientRect().y - second.getBoundingClientRect().y
      )
      .map((row) => row.ariaLabel.split(", ")[0])
  )
}

test("acceptance check 5: a new emergency appears first in the inbox", async ({
  owner,
  customer,
  openPhone,
}) => {
  await createRequest(customer, { title: "No heating", isUrgent: true })
  const { page } = await openPhone({ user: owner })
  await expect(getRows(page)).toHaveCount(1)

  const { page: customerPage } = await openPhone({ user: customer })
  await customerPage.getByRole("button", { name: "No power, sparks" }).click()
  await customerPage
    .getByRole("textbox", { name: "Title" })
    .fill("Sparks at the panel")
  await customerPage
    .getByRole("textbox", { name: "Description" })
    .fill("The panel sparks and smells.")
  await customerPage.getByRole("button", { name: "Send request" }).click()
  await expect(getRows(page)).toHaveCount(2)
  await createRequest(customer, { title: "Add a socket" })

  await expect
    .poll(() => listRowTitles(page))
    .toEqual(["Sparks at the panel", "No heating", "Add a socket"])
})

test("Needs us hides the requests that wait on the customer", async ({
  owner,
  customer,
  openPhone,
}) => {
  await createRequest(customer, { title: "No heating" })
  await sendQuote(owner, await createRequest(customer))
  const { page } = await openPhone({ user: owner })
  await expect(page.getByRole("radio", { name: "Open 2" })).toBeChecked()
  await page.getByRole("radio", { name: "Needs us 1" }).click()

  await expect(getRows(page)).toHaveText([/No heating/])
})

test("the area filter narrows the list and its counts", async ({
  owner,
  customer,
  openPhone,
}) => {
  await createRequest(customer, { title: "Not cooling", area: "climate" })
  await createRequest(customer)
  const { page } = await openPhone({ user: owner })
  await page.getByRole("button", { name: "Filter by area" }).click()
  await page.getByRole("radio", { name: "Air conditioning 1 request" }).click()

  await expect(getRows(page)).toHaveText([/Not cooling/])
  await expect(page.getByRole("radio", { name: "Open 1" })).toBeVisible()
})

test("search finds a closed request by a name typed without accents", async ({
  server,
  owner,
  customer,
  openPhone,
}) => {
  const caller = await createCustomer(server, "Nicolò D’Angelo")
  await setRequestStatus(caller, await createRequest(caller), "cancelled")
  await createRequest(customer)
  const { page } = await openPhone({ user: owner })
  await page.getByRole("searchbox").fill("nicolo d'angelo")

  await expect(getRows(page)).toHaveText([/Nicolò D’Angelo/])
})

test("a search without results says what to try", async ({
  owner,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  await page.getByRole("searchbox").fill("nobody")

  await expect(
    page.getByRole("heading", { name: "No request found" })
  ).toBeVisible()
})

test("scrolling loads the older pages", async ({
  owner,
  customer,
  openPhone,
}) => {
  await createRequest(customer, { title: "The oldest request" })
  await Promise.all(Array.from({ length: 65 }, () => createRequest(customer)))
  const { page } = await openPhone({ user: owner })
  await getRows(page).first().hover()

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    expect(await page.getByText("The oldest request").count()).toBe(1)
  }).toPass()
})
