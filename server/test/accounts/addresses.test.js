import { randomUUID } from "node:crypto"
import { LIMITS } from "@fusewell/contract"
import { expect, test } from "vitest"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer } from "../support/users"

const server = await startSuiteServer()
const OFFICE = { label: "Office", line: "Via Roma 1", city: "Modena" }

function createAddress(customer, fields) {
  return customer.call("createAddress", { body: { ...OFFICE, ...fields } })
}

async function listDefaultFlags(customer) {
  const { items } = await customer.call("listAddresses")
  return items.map(({ label, isDefault }) => [label, isDefault])
}

test("the first address is the default", async () => {
  const customer = await createCustomer(server)
  await createAddress(customer)

  expect(await listDefaultFlags(customer)).toEqual([
    ["Home", true],
    ["Office", false],
  ])
})

test("a new default replaces the old one and is listed first", async () => {
  const customer = await createCustomer(server)
  await createAddress(customer, { isDefault: true })

  expect(await listDefaultFlags(customer)).toEqual([
    ["Office", true],
    ["Home", false],
  ])
})

test("parallel changes of the default leave exactly one", async () => {
  const customer = await createCustomer(server)
  const addresses = await Promise.all(
    Array.from({ length: 5 }, () =>
      createAddress(customer, { isDefault: true })
    )
  )
  await Promise.all(
    addresses.map(({ id }) =>
      customer.call("updateAddress", {
        params: { id },
        body: { isDefault: true },
      })
    )
  )

  const flags = await listDefaultFlags(customer)
  expect(flags.filter(([, isDefault]) => isDefault)).toHaveLength(1)
})

test("the default cannot be unset without choosing another", async () => {
  const customer = await createCustomer(server)
  await customer.call("updateAddress", {
    params: customer.address,
    body: { isDefault: false },
  })

  expect(await listDefaultFlags(customer)).toEqual([["Home", true]])
})

test("deleting the default promotes the oldest address", async () => {
  const customer = await createCustomer(server)
  await createAddress(customer)
  await createAddress(customer, { label: "Cabin" })
  await customer.call("deleteAddress", { params: customer.address })

  expect(await listDefaultFlags(customer)).toEqual([
    ["Office", true],
    ["Cabin", false],
  ])
})

test("an update changes only the fields that it names", async () => {
  const customer = await createCustomer(server, "Anna Ferri", {
    accessNotes: "Ring Ferri",
    lat: 44.5,
    lng: 11.3,
  })
  await customer.call("updateAddress", {
    params: customer.address,
    body: { city: "  Forlì " },
  })

  const { items } = await customer.call("listAddresses")
  expect(items).toEqual([{ ...customer.address, city: "Forlì" }])
})

test("parallel calls with one clientId save one address", async () => {
  const customer = await createCustomer(server)
  const clientId = randomUUID()
  const [first, second] = await Promise.all([
    createAddress(customer, { clientId }),
    createAddress(customer, { clientId }),
  ])

  expect(second).toEqual(first)
  expect(await listDefaultFlags(customer)).toHaveLength(2)
})

test("an address beyond the limit is refused", async () => {
  const customer = await createCustomer(server)
  for (let count = 1; count < LIMITS.maxAddresses; count += 1) {
    await createAddress(customer)
  }

  const reply = await customer.send("createAddress", { body: OFFICE })
  expect(reply).toMatchObject({ status: 409, body: { code: "limit_reached" } })
})

test.each(["updateAddress", "deleteAddress"])(
  "%s answers 404 for another user's address",
  async (routeName) => {
    const { address } = await createCustomer(server)
    const otherCustomer = await createCustomer(server)

    const reply = await otherCustomer.send(routeName, { params: address })
    expect(reply.status).toBe(404)
  }
)

test("an address change reaches the account's sockets", async () => {
  const customer = await createCustomer(server)
  const client = await openSocket(server, customer)
  await createAddress(customer)

  expect(await client.waitForFrame("account:changed")).toEqual({
    type: "account:changed",
  })
})
