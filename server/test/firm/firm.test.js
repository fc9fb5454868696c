import { afterAll, expect, test } from "vitest"
import { getCountryDefaults } from "../../src/firm/countryDefaults"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const peer = await server.startPeer()
afterAll(peer.stop)
const owner = await signInOwner(server)
const newFirm = await peer.anonymous.call("getFirm")

test("a new firm is public, with its country's defaults", () => {
  expect(newFirm).toEqual({
    name: "Rossi Impianti",
    address: "",
    taxNumber: "",
    supportPhone: "+390511234567",
    emergencyPhone: "+390511234567",
    publicEmergencyNumber: "112",
    country: "IT",
    timeZone: "Europe/Rome",
    utcOffsetMin: 60,
    currency: "EUR",
    vatBasisPoints: 2200,
  })
})

test.each([
  ["GB", { publicEmergencyNumber: "999", vatBasisPoints: 2000 }],
  ["US", { publicEmergencyNumber: "911", vatBasisPoints: 0 }],
])("a firm in %s starts with %j", (country, expected) => {
  expect(getCountryDefaults(country)).toEqual(expected)
})

test("the first owner works in every trade on weekdays", async () => {
  const { items } = await owner.call("listStaff")

  expect(items[0].trades).toHaveLength(4)
  expect(items[0].weeklyHours.map(({ weekday }) => weekday)).toEqual([
    1, 2, 3, 4, 5,
  ])
})

test("an update changes only the fields that it names", async () => {
  const previous = await owner.call("getFirm")
  await owner.call("updateFirm", {
    body: { vatBasisPoints: 0, emergencyPhone: "0039 333 123 4567" },
  })

  expect(await owner.call("getFirm")).toEqual({
    ...previous,
    vatBasisPoints: 0,
    emergencyPhone: "+393331234567",
  })
})

test("an update reaches customers on another server", async () => {
  const client = await openSocket(peer, await createCustomer(server))
  await owner.call("updateFirm", { body: { taxNumber: "IT01234567890" } })
  await client.waitForFrame("firm:changed")

  expect(await peer.anonymous.call("getFirm")).toMatchObject({
    taxNumber: "IT01234567890",
  })
})

test("the offset follows summer time", async () => {
  server.clock.setTime("2027-07-01T10:00:00Z")
  expect(await owner.call("getFirm")).toMatchObject({ utcOffsetMin: 120 })
})
