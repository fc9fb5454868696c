import { getField } from "./support/account"
import { expect, test } from "./support/fixtures"
import { getVisibleText } from "./support/office"
import {
  attachPhotos,
  getSendButton,
  sendRequest,
  startRequest,
  waitForOnlyRequest,
} from "./support/requestForm"

const OFFLINE_STATUS = "Pending · sends when you're online"

async function queueRequestOffline(phone) {
  await startRequest(phone)
  await phone.setOnline(false)
  await attachPhotos(phone, 1)
  await getSendButton(phone).click()
  await expect(getVisibleText(phone.page, OFFLINE_STATUS)).toBeVisible()
}

/** Attaches a photo whose upload waits until the resolved function is called. */
async function attachHeldPhoto(phone) {
  const heldRoutes = []
  await phone.page.route("**/api/photos", (route) => heldRoutes.push(route))
  await attachPhotos(phone, 1)
  await expect.poll(() => heldRoutes.length).toBe(1)
  const [route] = heldRoutes
  return () => Promise.all([route.continue(), route.request().response()])
}

async function discardRequest({ page }) {
  await page.getByRole("button", { name: "Discard request" }).click()
  await page.getByRole("button", { name: "Discard", exact: true }).click()
}

test("a double tap on Send request makes one request", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)

  // Both clicks arrive before React can disable the button.
  await getSendButton(phone).evaluate((button) => {
    button.click()
    button.click()
  })

  await waitForOnlyRequest(phone, customer)
  await phone.page.getByRole("button", { name: "Back" }).click()
  await expect(
    phone.page.getByRole("button", { name: "Not cooling" })
  ).toHaveCount(1)
})

test("a lost reply makes one request", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  let lostReply
  await phone.page.route(
    "**/api/requests",
    async (route) => {
      lostReply = await (await route.fetch()).json()
      await route.abort()
    },
    { times: 1 }
  )

  const request = await sendRequest(phone, customer)

  expect(request.id).toBe(lostReply.id)
})

test("an upload shows its progress", async ({ customer, openPhone }) => {
  const phone = await openPhone({ user: customer })
  const progressBar = phone.page.getByRole("progressbar", {
    name: "Uploading photo",
  })
  await startRequest(phone)

  const releaseUpload = await attachHeldPhoto(phone)

  await expect(progressBar).toBeVisible()
  await releaseUpload()
  await expect(progressBar).toBeHidden()
})

test("a failed upload stays attached and is retried on send", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  await phone.page.route("**/api/photos", (route) => route.abort(), {
    times: 1,
  })

  await attachPhotos(phone, 1)

  await expect(
    phone.page.getByText("We'll try again when you send")
  ).toBeVisible()
  const { photos } = await sendRequest(phone, customer)
  expect(photos).toHaveLength(1)
})

test("a request queued offline waits on Home through a restart, and is sent on reconnect", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await queueRequestOffline(phone)

  await phone.restartApp()
  await phone.page.getByRole("button", { name: OFFLINE_STATUS }).click()
  await expect(
    phone.page.getByText("the air it blows is not cold")
  ).toBeVisible()
  await phone.setOnline(true)

  const { photos } = await waitForOnlyRequest(phone, customer)
  expect(photos).toHaveLength(1)
})

test("a queued request is discarded after a confirmation", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await queueRequestOffline(phone)

  await discardRequest(phone)
  await phone.setOnline(true)
  await phone.restartApp()

  await expect(phone.page.getByText("No requests yet")).toBeVisible()
})

test("a refused request says why, and is sent again with what was typed", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  const { page } = phone
  await queueRequestOffline(phone)
  await customer.call("deleteAddress", { params: { id: customer.address.id } })

  await phone.setOnline(true)

  await expect(page.getByRole("alert")).toContainText(
    "That address has been removed"
  )
  await page.getByRole("button", { name: "Edit and send again" }).click()
  await expect(getField(phone.page, "Title")).toHaveValue("Not cooling")
  await page.getByRole("switch", { name: "Use my location" }).click()
  const { photos } = await sendRequest(phone, customer)
  expect(photos).toHaveLength(1)
})

test("a request discarded during its upload is not sent", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  const releaseUpload = await attachHeldPhoto(phone)
  await getSendButton(phone).click()

  await discardRequest(phone)
  await releaseUpload()

  await startRequest(phone)
  const laterRequest = await sendRequest(phone, customer)
  expect(laterRequest.photos).toEqual([])
})
