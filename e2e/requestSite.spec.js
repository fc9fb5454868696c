import { getField } from "./support/account"
import { expect, test } from "./support/fixtures"
import {
  getAddressSummary,
  getSendButton,
  openRequestForm,
  sendRequest,
  startRequest,
} from "./support/requestForm"

const COORDINATES = { lat: 44.35, lng: 11.71 }
const WORKSHOP = {
  label: "Workshop",
  line: "Via Emilia 210",
  city: "Imola",
  accessNotes: "Ask for Piero",
}

function getLocationSwitch({ page }) {
  return page.getByRole("switch", { name: "Use my location" })
}

async function startRequestWithLocation(openPhone, customer) {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)
  await phone.setCoordinates(COORDINATES)
  await getLocationSwitch(phone).click()
  await expect(phone.page.getByText("Location added")).toBeVisible()
  return phone
}

async function typeAddress(phone, { label, line, city, accessNotes }) {
  await getField(phone.page, "Address name").fill(label)
  await getField(phone.page, "Street and number").fill(line)
  await getField(phone.page, "Town or city").fill(city)
  await getField(phone.page, "Access notes").fill(accessNotes)
}

async function chooseAddress(phone, name) {
  await getAddressSummary(phone).click()
  await phone.page.getByRole("radio", { name }).click()
  await expect(phone.page.getByRole("dialog")).toBeHidden()
}

async function startRequestWithoutAddress(openPhone, customer, options) {
  await customer.call("deleteAddress", { params: { id: customer.address.id } })
  const phone = await openPhone({ user: customer, ...options })
  await openRequestForm(phone)
  await phone.page.getByRole("checkbox", { name: "Noisy" }).click()
  return phone
}

test("another saved address can be chosen", async ({ customer, openPhone }) => {
  const workshop = await customer.call("createAddress", { body: WORKSHOP })
  const phone = await openPhone({ user: customer })
  await startRequest(phone)

  await chooseAddress(phone, "Workshop")

  expect(await sendRequest(phone, customer)).toMatchObject({
    addressId: workshop.id,
  })
})

test("a new address is sent with its access notes and saved", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await startRequest(phone)

  await chooseAddress(phone, "New address")
  await typeAddress(phone, WORKSHOP)
  const request = await sendRequest(phone, customer)

  expect(request.address).toEqual(WORKSHOP)
  const { items: addresses } = await customer.call("listAddresses")
  expect(addresses).toMatchObject([{ label: "Home" }, WORKSHOP])
})

test("the location replaces the preselected address", async ({
  customer,
  openPhone,
}) => {
  const phone = await startRequestWithLocation(openPhone, customer)

  expect(await sendRequest(phone, customer)).toMatchObject({
    addressId: null,
    ...COORDINATES,
  })
})

test("an address can be added to the location", async ({
  customer,
  openPhone,
}) => {
  const phone = await startRequestWithLocation(openPhone, customer)

  await phone.page.getByRole("button", { name: "Add an address" }).click()
  await phone.page.getByRole("radio", { name: "Via dei Tigli" }).click()

  expect(await sendRequest(phone, customer)).toMatchObject({
    addressId: customer.address.id,
    ...COORDINATES,
  })
})

test("turning the location off restores the default address", async ({
  customer,
  openPhone,
}) => {
  const phone = await startRequestWithLocation(openPhone, customer)

  await getLocationSwitch(phone).click()

  expect(await sendRequest(phone, customer)).toMatchObject({
    addressId: customer.address.id,
    lat: null,
  })
})

test("a request needs an address or a location", async ({
  customer,
  openPhone,
}) => {
  const phone = await startRequestWithoutAddress(openPhone, customer, {
    size: "small",
  })

  await getSendButton(phone).click()

  await expect(
    phone.page.getByText("Choose an address or use your location.")
  ).toBeInViewport()
})

test("a denied location requires a typed address", async ({
  customer,
  openPhone,
}) => {
  const phone = await startRequestWithoutAddress(openPhone, customer, {
    permissions: { location: "undetermined" },
  })

  await getLocationSwitch(phone).click()
  await phone.answerPermissionPrompt("Deny")

  await expect(phone.page.getByText("Location access is off")).toBeInViewport()
  await expect(getLocationSwitch(phone)).not.toBeChecked()
  await getSendButton(phone).click()
  await expect(phone.page.getByText("Fill in this field.")).toHaveCount(3)
  await typeAddress(phone, WORKSHOP)
  expect(await sendRequest(phone, customer)).toMatchObject({
    address: WORKSHOP,
    lat: null,
  })
})

test("a missing position fix is explained and keeps the address", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await phone.setCoordinates(null)
  await startRequest(phone)

  await getLocationSwitch(phone).click()

  await expect(phone.page.getByRole("alert")).toContainText(
    "We couldn't find where you are"
  )
  await expect(getAddressSummary(phone)).toContainText("Via dei Tigli 14")
})
