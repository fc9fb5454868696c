import { expect, test } from "./support/fixtures"
import {
  getSendButton,
  openRequestForm,
  sendRequest,
  startEmergency,
} from "./support/requestForm"

const EMERGENCY_PHONE = "+393471234567"

function getCallButton({ page }) {
  return page.getByRole("button", { name: "Call +39 347 123 4567" })
}

async function readDialledNumbers(phone) {
  const launches = await phone.readAppLaunches()
  return launches.map(({ target }) => target)
}

test.beforeEach(({ owner }) =>
  owner.call("updateFirm", { body: { emergencyPhone: EMERGENCY_PHONE } })
)

for (const [name, expectedNumber] of [
  ["Call us", EMERGENCY_PHONE],
  ["Call 112", "112"],
]) {
  test(`${name}, below the safety advice, dials ${expectedNumber}`, async ({
    customer,
    openPhone,
  }) => {
    const phone = await openPhone({ user: customer })
    await startEmergency(phone)
    await expect(phone.page.getByText("Turn off the main switch")).toBeVisible()

    await phone.page.getByRole("button", { name }).click()

    expect(await readDialledNumbers(phone)).toEqual([expectedNumber])
  })
}

test("a form changed to an emergency sends an intervention without timing", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await openRequestForm(phone)
  await page.getByRole("checkbox", { name: "Tomorrow morning" }).click()
  await page.getByRole("radio", { name: "Quote" }).click()

  await page.getByRole("button", { name: "Change service area" }).click()
  await page.getByRole("radio", { name: "Emergency electrical" }).click()
  await page.getByRole("checkbox", { name: "Sparks" }).click()

  await expect(page.getByRole("radio", { name: "Quote" })).toBeHidden()
  await expect(page.getByText("Preferred times")).toBeHidden()
  expect(await sendRequest(phone, customer)).toMatchObject({
    area: "emergency_electrical",
    type: "intervention",
    preferredWindows: [],
  })
})

test("an emergency that has not reached the server says so, on Home too", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const alert = phone.page
    .getByRole("alert")
    .filter({ hasText: "Your emergency hasn't reached us" })
  await startEmergency(phone)
  await phone.setOnline(false)

  await getSendButton(phone).click()

  await expect(alert).toBeInViewport()
  await phone.page.getByRole("button", { name: "Back" }).click()
  await expect(alert).toBeInViewport()
  await getCallButton(phone).click()
  expect(await readDialledNumbers(phone)).toEqual([EMERGENCY_PHONE])
})

test("an emergency that gets no reply offers the firm's number", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startEmergency(phone)
  await phone.page.route("**/api/requests", () => {})

  await getSendButton(phone).click()

  await expect(getCallButton(phone)).toBeVisible()
})

test("Not yet seen turns into who has the emergency", async ({
  customer,
  technician,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startEmergency(phone)
  const { id } = await sendRequest(phone, customer)
  await expect(phone.page.getByRole("alert")).toContainText("Not yet seen")
  await expect(getCallButton(phone)).toBeVisible()

  await technician.call("markRequestSeen", { params: { id } })

  await expect(phone.page.getByText("Marco has your emergency")).toBeVisible()
  await expect(getCallButton(phone)).toBeHidden()
})
