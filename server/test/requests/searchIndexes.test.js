import { AREAS } from "@fusewell/contract"
import fc from "fast-check"
import { expect, test } from "vitest"
import { SEARCH_WINDOW_SIZE } from "../../src/requests/search/queries"
import { listAllRequests } from "../support/requests"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const SEED = 20270108
/** Spreads the requests over several segments of `get_search_segment`. */
const NUMBER_STEP = 40
/** One request in this many has the word in its title. */
const WORD_INTERVALS = {
  boiler: 5,
  cellar: 20,
  esposito: 100,
  wallbox: 1000,
  77665544: 200,
  "#99": 300,
  "&": 150,
}

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)

const requestArbitrary = fc.record({
  area: fc.constantFrom(...AREAS),
  is_urgent: fc.nat(9).map((draw) => draw === 0),
  state: fc.constantFrom(
    ["submitted", "offer_slots"],
    ["quoted", "answer_quote"],
    ["completed", "none"],
    ["cancelled", "none"]
  ),
  title: fc
    .tuple(
      ...Object.entries(WORD_INTERVALS).map(([word, interval]) =>
        fc.nat(interval - 1).map((draw) => (draw === 0 ? [word] : []))
      )
    )
    .map((words) => ["job", ...words.flat()].join(" ")),
})
const requests = fc
  .sample(fc.noBias(requestArbitrary), {
    seed: SEED,
    numRuns: 2.5 * SEARCH_WINDOW_SIZE,
  })
  .map((request, index) => ({ ...request, number: 1001 + index * NUMBER_STEP }))

await server.db.query(
  `INSERT INTO requests (
     number, user_id, type, area, site_type, title, description, is_urgent, address_line,
     search_text, customer_search_text, status, next_step, created_at, updated_at
   ) OVERRIDING SYSTEM VALUE
   SELECT number, $2, 'intervention', area, 'residential', title, 'A description', is_urgent, 'Via Emilia',
     title, '', state[1], state[2], now(), now()
   FROM json_to_recordset($1) AS fields (number integer, area text, is_urgent boolean, state text[], title text)`,
  [JSON.stringify(requests), customer.id]
)

test.each(["all", "open", "needs_us", "closed"])(
  "a search of %s pages through the listed rows that have every word",
  async (status) => {
    const listedRows = await listAllRequests(owner, { status, limit: 100 })
    const property = fc.asyncProperty(
      fc.subarray(Object.keys(WORD_INTERVALS), { minLength: 1, maxLength: 2 }),
      fc.oneof(fc.constant(undefined), fc.constantFrom(...AREAS)),
      fc.integer({ min: 10, max: 100 }),
      async (words, area, limit) => {
        const expectedRows = listedRows
          .filter((row) => !area || row.area === area)
          .filter((row) => words.every((word) => row.title.includes(word)))

        const query = { status, area, limit, q: words.join(" ") }
        expect(await listAllRequests(owner, query)).toEqual(expectedRows)
      }
    )
    await fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true })
  }
)
