import { beforeAll, describe, expect, test } from "vitest"
import { SEARCH_WINDOW_SIZE } from "../../src/requests/search/queries"
import { createPhonedInRequest, createRequest } from "../support/requests"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const target = await createPhonedInRequest(owner, "+393357654321", {
  fullName: "Nicolò D’Angelo",
  title: "Dimmer stuck at 50%",
  address: { label: "Home", line: "Viale dell'Università 3", city: "Forlì" },
})
const otherRequest = await createRequest(await createCustomer(server))

async function searchIds(q) {
  const { items } = await owner.call("listRequests", { query: { q } })
  return items.map(({ id }) => id)
}

async function copyRequest(request, copyCount) {
  const columns = `user_id, type, area, site_type, title, description, address_line, search_text,
    customer_search_text, next_step, created_at, updated_at`
  await server.db.query(
    `INSERT INTO requests (${columns}) SELECT ${columns} FROM requests, generate_series(1, $2) WHERE id = $1`,
    [request.id, copyCount]
  )
}

// The second count also creates #10010, which #1001 must not match.
describe.each([0, 5 * SEARCH_WINDOW_SIZE])(
  "behind %i newer requests",
  (newerCount) => {
    beforeAll(() => copyRequest(otherRequest, newerCount))

    test.each([
      "nicolo d'angelo",
      "NICOLÒ D’ANGELO",
      "D`Angelo, Nicolo",
      "forli dimmer angelo universita stuck",
      "#1001",
      "# 1001",
      "335 765 4321",
      "+39 335 7654321",
      "0039 335-765-4321",
      "765-4321",
      "ni",
      "universita 3",
      "50%",
      "%",
    ])("%s finds the request", async (query) => {
      expect(await searchIds(query)).toEqual([target.id])
    })

    test.each([
      "nicolo tigli",
      "lo",
      "dimm_r",
      "dim%er",
      "\\",
      "'; DROP TABLE requests",
    ])("%s finds nothing", async (query) => {
      expect(await searchIds(query)).toEqual([])
    })
  }
)

test("a request is found by its edited saved address", async () => {
  const customer = await createCustomer(server)
  await customer.call("updateAddress", {
    params: { id: customer.address.id },
    body: { line: "Via Libertà 9" },
  })
  const request = await createRequest(customer)

  expect(await searchIds("liberta bologna")).toEqual([request.id])
})

test("search follows a customer's change of name", async () => {
  const customer = await createCustomer(server, "Sara Galli")
  const request = await createRequest(customer)
  await customer.call("updateMe", { body: { fullName: "Sara Müller" } })

  expect(await searchIds("muller")).toEqual([request.id])
  expect(await searchIds("galli")).toEqual([])
})

test("a number also finds the requests whose title names it", async () => {
  const followUp = await createRequest(await createCustomer(server), {
    title: `Same fault as #${target.number}`,
  })

  expect(await searchIds(`#${target.number}`)).toEqual([followUp.id, target.id])
})

test("a NUL byte in the search is a 400", async () => {
  expect(
    (await owner.send("listRequests", { query: { q: "a\0b" } })).status
  ).toBe(400)
})
