import { createPhonedInRequest } from "../server/test/support/requests"
import { signIn } from "../server/test/support/users"
import { expect, test } from "./support/fixtures"
import { chooseMenuAction, openRequest } from "./support/office"

async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole("textbox", { name }).fill(text)
  }
}

async function startCall(page, phone) {
  await page.getByRole("button", { name: "Add a phoned-in request" }).click()
  await fillFields(page, {
    "Phone number": phone,
    Title: "No hot water",
    Description: "The boiler shows an error.",
  })
}

async function listRequests(user) {
  return (await user.call("listRequests")).items
}

test("a new caller finds the request at their first sign-in", async ({
  server,
  owner,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  await startCall(page, "335 765 4321")
  await fillFields(page, {
    "Full name": "Elena Conti",
    "Street and number": "Via Marsala 8",
    "Town or city": "Imola",
  })
  await page.getByRole("button", { name: "Create request" }).click()
  await page
    .getByRole("dialog", { name: "+39 335 765 4321" })
    .getByRole("button", { name: "The number is right" })
    .click()

  await expect(page.getByText("Request taken by phone")).toBeVisible()
  expect(
    await listRequests(await signIn(server, "+393357654321"))
  ).toMatchObject([{ title: "No hot water", city: "Imola" }])
})

test("a known caller's name and address need no typing", async ({
  owner,
  customer,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  await startCall(page, customer.phone)
  await expect(
    page.getByRole("radio", { name: "Via dei Tigli 14" })
  ).toBeChecked()
  await page.getByRole("button", { name: "Create request" }).click()

  await expect(page.getByText("Request taken by phone")).toBeVisible()
  expect(await listRequests(customer)).toMatchObject([
    { customerName: "Anna Ferri", city: "Bologna" },
  ])
})

test("a known caller can give another address", async ({
  owner,
  customer,
  openPhone,
}) => {
  const { page } = await openPhone({ user: owner })
  await startCall(page, customer.phone)
  await page.getByRole("radio", { name: "Another address" }).click()
  await fillFields(page, {
    "Street and number": "Via Marsala 8",
    "Town or city": "Imola",
  })
  await page.getByRole("button", { name: "Create request" }).click()

  await expect(
    page.getByRole("button", { name: "Open in Maps: Via Marsala 8, Imola" })
  ).toBeVisible()
})

test("leaving a half-filled form asks first", async ({ owner, openPhone }) => {
  const { page } = await openPhone({ user: owner })
  await startCall(page, "335")
  await page.getByRole("button", { name: "Back" }).click()

  await expect(
    page.getByRole("dialog", { name: "Discard your changes?" })
  ).toBeVisible()
})

test("correcting a number to a known customer's says so and moves the request", async ({
  owner,
  customer,
  openPhone,
}) => {
  const request = await createPhonedInRequest(owner, "+393357654321")
  const { page } = await openPhone({ user: owner })
  await openRequest(page, request)
  await chooseMenuAction(page, "Correct the phone number")
  await fillFields(page, { "Phone number": customer.phone })
  await expect(page.getByText("already a customer's: Anna Ferri")).toBeVisible()
  await page.getByRole("button", { name: "Save number" }).click()

  await expect
    .poll(() => listRequests(customer))
    .toMatchObject([{ id: request.id }])
})
