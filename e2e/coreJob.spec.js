import { fillFields, pressButton, signInByPhone } from "./support/account"
import { expectCalendar, getConfirmButton } from "./support/booking"
import { expect, test } from "./support/fixtures"
import { getVisibleText } from "./support/office"

test("a new customer's request ends as one event in their calendar", async ({
  server,
  owner,
  openPhone,
}) => {
  test.slow()
  const phone = await openPhone({ permissions: { calendar: "undetermined" } })
  const { page } = phone
  const { page: staffPage } = await openPhone({ user: owner })

  await test.step("the customer signs up", async () => {
    await signInByPhone(page, server, "+393931234567")
    await fillFields(page, {
      "Full name": "Luca Greco",
      "Street and number": "Via Saragozza 71",
      "Town or city": "Bologna",
    })
    await pressButton(page, "Save and continue")
  })

  await test.step("the customer sends a request", async () => {
    await pressButton(page, "Air conditioning")
    await page.getByText("Not cooling", { exact: true }).click()
    await pressButton(page, "Send request")
  })

  await test.step("staff send a quote", async () => {
    await pressButton(staffPage, "Not cooling, Luca Greco")
    await pressButton(staffPage, "Send quote")
    await staffPage.getByRole("textbox", { name: "Amount" }).fill("250")
    await pressButton(staffPage, "Send quote")
  })

  await test.step("the customer accepts it", () => pressButton(page, /^Accept/))

  await test.step("staff offer slots", async () => {
    await expect(
      getVisibleText(staffPage, "accepted, offer slots")
    ).toBeVisible()
    await pressButton(staffPage, "Offer slots")
    await pressButton(staffPage, "Offer 3 slots")
  })

  await test.step("the customer books and adds a reminder", async () => {
    await pressButton(page, /^Choose a time$/)
    await getConfirmButton(page).click()
    await pressButton(page, "Add to calendar")
    await phone.answerPermissionPrompt("Allow")
    await pressButton(page, "Done")
  })

  const {
    items: [visit],
  } = await owner.call("listAppointments", { query: {} })
  await expect(getVisibleText(page, /^Scheduled/)).toBeVisible()
  await expect(getVisibleText(staffPage, /^Scheduled/)).toBeVisible()
  await expectCalendar(phone, [
    {
      title: "Technical service appointment",
      notes: "Via Saragozza 71, Bologna\nSupport: +39 051 123 4567",
      start: new Date(visit.start).toISOString(),
    },
  ])
})
