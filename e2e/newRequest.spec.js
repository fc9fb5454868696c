import { getField } from "./support/account"
import { expect, test } from "./support/fixtures"
import { getVisibleText } from "./support/office"
import {
  attachPhotos,
  getAddressSummary,
  getSendButton,
  openRequestForm,
  sendRequest,
  startRequest,
} from "./support/requestForm"

test("Home to a sent request takes 3 taps", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await phone.page.evaluate(() => {
    window.tapCount = 0
    addEventListener("pointerdown", () => (window.tapCount += 1), true)
  })

  await startRequest(phone)
  const request = await sendRequest(phone, customer)

  expect(await phone.page.evaluate(() => window.tapCount)).toBe(3)
  expect(request).toMatchObject({
    type: "intervention",
    area: "climate",
    title: "Not cooling",
    description: "The unit runs, but the air it blows is not cold.",
    addressId: customer.address.id,
  })
})

test("acceptance check 3: an intervention with 2 photos shows as submitted and reaches the inbox", async ({
  customer,
  owner,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await openRequestForm(phone, "Electrical systems")
  await getField(phone.page, "Title").fill("Scorched socket")
  await getField(phone.page, "Description").fill(
    "The kitchen socket turned brown."
  )
  await attachPhotos(phone, 2)

  await sendRequest(phone, customer)

  await expect(getVisibleText(phone.page, /^Submitted/)).toBeVisible()
  await expect(
    phone.page.getByRole("button", { name: "Open photo" }).locator("img")
  ).toHaveCount(2)
  const { page: staffPage } = await openPhone({ user: owner })
  await expect(
    staffPage.getByRole("button", { name: "Scorched socket" })
  ).toBeVisible()
})

test("acceptance check 4: Send request stays above the keyboard on a small screen", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({
    user: customer,
    size: "small",
    hasKeyboard: true,
  })
  await openRequestForm(phone)

  await getField(phone.page, "Description").click()

  await expect(phone.keyboard).toBeInViewport({ ratio: 1 })
  await expect(async () => {
    const field = await getField(phone.page, "Description").boundingBox()
    const button = await getSendButton(phone).boundingBox()
    const keyboard = await phone.keyboard.boundingBox()
    expect(field.y + field.height).toBeLessThanOrEqual(button.y)
    expect(button.y + button.height).toBeLessThanOrEqual(keyboard.y)
  }).toPass()
  await expect(getSendButton(phone)).toBeInViewport({ ratio: 1 })
})

test("an invalid form explains each field and focuses the first", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await openRequestForm(phone)
  await getField(phone.page, "Title").fill("x".repeat(81))
  await getField(phone.page, "Description").fill("   Broken    ")

  await getSendButton(phone).click()

  await expect(phone.page.getByRole("alert")).toHaveText([
    "Use at most 80 characters.",
    "Use at least 10 characters.",
  ])
  await expect(getField(phone.page, "Title")).toBeFocused()
})

test("a symptom clears the errors of an empty form", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await openRequestForm(phone)
  await getSendButton(phone).click()
  await expect(phone.page.getByRole("alert")).toHaveCount(2)

  await phone.page.getByRole("checkbox", { name: "Noisy" }).click()

  await expect(phone.page.getByRole("alert")).toHaveCount(0)
})

test("a symptom adds to what was typed", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await openRequestForm(phone)
  await getField(phone.page, "Title").fill("Bedroom unit")
  await getField(phone.page, "Description").fill("Since Monday.")

  await phone.page.getByRole("checkbox", { name: "Noisy" }).click()

  await expect(getField(phone.page, "Title")).toHaveValue("Bedroom unit")
  await expect(getField(phone.page, "Description")).toHaveValue(
    "Since Monday.\nThe unit makes an unusual noise."
  )
})

test("changing the area removes its symptoms and keeps what was typed", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await openRequestForm(phone)
  await getField(phone.page, "Description").fill("Since Monday.")
  await page.getByRole("checkbox", { name: "Noisy" }).click()

  await page.getByRole("button", { name: "Change service area" }).click()
  await page.getByRole("radio", { name: "Boiler and plumbing" }).click()

  await expect(page.getByRole("checkbox", { name: "No heating" })).toBeVisible()
  await expect(getField(phone.page, "Title")).toHaveValue("")
  await expect(getField(phone.page, "Description")).toHaveValue("Since Monday.")
})

test("up to 3 preferred times come from quick choices and the calendar, in the firm's zone", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({
    user: customer,
    timeZone: "America/Los_Angeles",
  })
  const { page } = phone
  await startRequest(phone)

  await page.getByRole("button", { name: "Another day" }).click()
  await page.getByRole("radio", { name: "Monday 29 March" }).click()
  await page.getByRole("radio", { name: "Any time" }).click()
  await page.getByRole("button", { name: "Add this time" }).click()
  await page.getByRole("checkbox", { name: "This afternoon" }).click()
  await page.getByRole("checkbox", { name: "Tomorrow morning" }).click()

  await expect(
    page.getByRole("checkbox", { name: "This morning" })
  ).toBeDisabled()
  const { preferredWindows } = await sendRequest(phone, customer)
  expect(preferredWindows).toEqual([
    { start: "2027-03-01T14:00:00+01:00", end: "2027-03-01T18:00:00+01:00" },
    { start: "2027-03-02T08:00:00+01:00", end: "2027-03-02T12:00:00+01:00" },
    { start: "2027-03-29T08:00:00+02:00", end: "2027-03-29T18:00:00+02:00" },
  ])
})

test("a quote request offers common jobs and sends no preferred times", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await openRequestForm(phone)
  await expect(getAddressSummary(phone)).toBeVisible()
  await page.getByRole("checkbox", { name: "Tomorrow morning" }).click()

  await page.getByRole("radio", { name: "Quote" }).click()
  await page.getByRole("checkbox", { name: "Heat pump" }).click()

  expect(await sendRequest(phone, customer)).toMatchObject({
    type: "quote",
    title: "Heat pump",
    preferredWindows: [],
  })
})

test("a request can be marked urgent", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)

  await phone.page.getByRole("switch", { name: "It's urgent" }).click()

  expect(await sendRequest(phone, customer)).toMatchObject({ isUrgent: true })
})

test("the next form starts with the system type of the last request", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const industrialChip = phone.page.getByRole("radio", { name: "Industrial" })
  await startRequest(phone)
  await industrialChip.click()
  const request = await sendRequest(phone, customer)

  await phone.page.getByRole("button", { name: "Back" }).click()
  await openRequestForm(phone)

  expect(request.siteType).toBe("industrial")
  await expect(industrialChip).toBeChecked()
})

test("a request takes at most 5 photos", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)

  await attachPhotos(phone, 6)

  await expect(
    phone.page.getByRole("button", { name: "Add a photo" })
  ).toBeHidden()
  const { photos } = await sendRequest(phone, customer)
  expect(photos).toHaveLength(5)
})

test("denied camera and photo access disables attaching and shows a hint", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({
    user: customer,
    permissions: { camera: "denied", photoLibrary: "denied" },
  })

  await openRequestForm(phone)

  await expect(
    phone.page.getByRole("button", { name: "Add a photo" })
  ).toBeDisabled()
  await expect(phone.page.getByRole("alert")).toContainText(
    "allow access in your phone's settings"
  )
})
