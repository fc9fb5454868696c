import { expect, test } from "vitest"
import {
  createPhonedInRequest,
  createRequest,
  getRequest,
} from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import {
  createCustomer,
  createPhoneNumber,
  signIn,
  signInOwner,
} from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)

test("isNew stays true until a name is saved", async () => {
  const customer = await signIn(server, createPhoneNumber())
  await customer.call("updateMe", { body: { language: "it" } })
  expect(await signIn(server, customer.phone)).toMatchObject({ isNew: true })

  await customer.call("updateMe", { body: { fullName: "Anna Ferri" } })
  expect(await customer.call("getMe")).toMatchObject({ isNew: false })
})

test("parallel updates of different fields all apply", async () => {
  const customer = await createCustomer(server)
  const changes = [
    { fullName: "Anna Neri" },
    { pushEnabled: false },
    { language: "it" },
    { email: "anna@example.com" },
  ]
  await Promise.all(changes.map((body) => customer.call("updateMe", { body })))

  expect(await customer.call("getMe")).toMatchObject(
    Object.assign({}, ...changes)
  )
})

test("the number, role and flags are read-only", async () => {
  const customer = await createCustomer(server)
  const expected = await customer.call("updateMe", {
    body: { email: "anna@example.com" },
  })
  await customer.call("updateMe", {
    body: {
      phone: createPhoneNumber(),
      role: "staff",
      isOwner: true,
      isEmailConfirmed: true,
    },
  })

  expect(await customer.call("getMe")).toEqual(expected)
})

test("null removes the e-mail address", async () => {
  const customer = await createCustomer(server)
  await customer.call("updateMe", { body: { email: "anna@example.com" } })
  await customer.call("updateMe", { body: { email: null } })

  expect(await customer.call("getMe")).toMatchObject({ email: null })
})

test.each([
  ["fullName", " A "],
  ["fullName", "Anna\0Ferri"],
  ["email", "anna@"],
])("%s %j is refused", async (field, value) => {
  const reply = await owner.send("updateMe", { body: { [field]: value } })
  expect(reply).toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.any(String) } },
  })
})

test("the inbox finds a customer by their new name", async () => {
  const customer = await createCustomer(server)
  const { id } = await createRequest(customer)
  await customer.call("updateMe", { body: { fullName: "Nicolò D’Angelo" } })

  const { items } = await owner.call("listRequests", {
    query: { q: "nicolo d'angelo" },
  })
  expect(items).toMatchObject([{ id }])
})

test("a profile change reaches the account's other devices", async () => {
  const customer = await createCustomer(server)
  const client = await openSocket(server, await signIn(server, customer.phone))
  await customer.call("updateMe", { body: { pushEnabled: false } })

  expect(await client.waitForFrame("account:changed")).toEqual({
    type: "account:changed",
  })
})

test("a phoned-in customer's first sign-in takes over their account", async () => {
  const phone = createPhoneNumber()
  const request = await createPhonedInRequest(owner, phone)
  const customer = await signIn(server, phone)

  expect(request.customer.hasSignedIn).toBe(false)
  expect((await getRequest(customer, request)).customer).toEqual({
    ...request.customer,
    hasSignedIn: true,
  })
})
