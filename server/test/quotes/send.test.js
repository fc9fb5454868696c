import { randomUUID } from "node:crypto"
import { LIMITS } from "@fusewell/contract"
import { beforeEach, expect, test } from "vitest"
import {
  createQuoteLine,
  createRequest,
  getRequest,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import { START_TIME, startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
let request

beforeEach(async () => {
  server.clock.setTime(START_TIME)
  request = await createRequest(customer, { type: "quote" })
})

async function suggestLines(q) {
  return (await owner.call("suggestQuoteLines", { query: { q } })).items
}

test("a quote makes the request quoted and the customer's turn", async () => {
  const quote = await sendQuote(owner, request)

  expect(await getRequest(customer, request)).toMatchObject({
    status: "quoted",
    nextStep: "answer_quote",
    quoteAmountCents: 25_000,
    quotes: [quote],
  })
})

test("an amount alone includes VAT at the firm's rate", async () => {
  await owner.call("updateFirm", { body: { vatBasisPoints: 1000 } })

  expect(
    await sendQuote(owner, request, { amountCents: 11_000 })
  ).toMatchObject({
    amountCents: 11_000,
    vatCents: 1000,
    currency: "EUR",
  })
})

test.each([
  [50, 24_167, 2000, 241_670],
  [3, 1002, 2200, 661],
])(
  "%i lines of %i cents at %i basis points have %i cents of VAT",
  async (lineCount, priceCents, vatBasisPoints, vatCents) => {
    const lines = Array(lineCount).fill(
      createQuoteLine("Part", priceCents, { vatBasisPoints })
    )

    expect(await sendQuote(owner, request, { lines })).toMatchObject({
      vatCents,
      amountCents: lineCount * priceCents + vatCents,
    })
  }
)

test("lines come back as sent, in order", async () => {
  const lines = [
    createQuoteLine('Tubo ½" {rame}, "NULL"', 1250, {
      quantityThousandths: 2500,
    }),
    createQuoteLine("Manodopera", 4000, { vatBasisPoints: 1000 }),
  ]

  expect((await sendQuote(owner, request, { lines })).lines).toEqual(lines)
})

test.each([0, LIMITS.maxAmountCents])(
  "a single line of %i cents gives a total out of range",
  async (priceCents) => {
    await expect(
      sendQuote(owner, request, {
        lines: [createQuoteLine("Part", priceCents)],
      })
    ).rejects.toThrow("invalid_input")
  }
)

test("validUntil defaults to 30 days after the firm's date", async () => {
  server.clock.setTime("2027-05-30T22:30:00Z")

  expect((await sendQuote(owner, request)).validUntil).toBe("2027-06-30")
})

test("a validUntil in the past is refused", async () => {
  await expect(
    sendQuote(owner, request, { amountCents: 100, validUntil: "2027-02-28" })
  ).rejects.toThrow("validUntil")
})

test("a new quote replaces the open one, which is otherwise unchanged", async () => {
  const first = await sendQuote(owner, request)
  const second = await sendQuote(owner, request, { amountCents: 20_000 })

  expect((await getRequest(customer, request)).quotes).toEqual([
    second,
    { ...first, status: "replaced" },
  ])
})

test("concurrent calls with one clientId send one quote", async () => {
  const body = { amountCents: 100, clientId: randomUUID() }
  const quotes = await Promise.all(
    [1, 2, 3].map(() => sendQuote(owner, request, body))
  )

  expect((await getRequest(customer, request)).quotes).toEqual([quotes[2]])
})

test("a closed request takes no quote", async () => {
  await setRequestStatus(customer, request, "cancelled")

  await expect(sendQuote(owner, request)).rejects.toThrow("invalid_status")
})

test("a line is suggested once, with its last price", async () => {
  await sendQuote(owner, request, {
    lines: [createQuoteLine("Unità esterna", 80_000)],
  })
  const lastLine = createQuoteLine("Unità Esterna", 85_000)
  await sendQuote(owner, request, { lines: [lastLine] })

  expect(await suggestLines("ester unita")).toEqual([lastLine])
})

test("the most used line is suggested first", async () => {
  const [common, rare] = [
    createQuoteLine("Valve A", 100),
    createQuoteLine("Valve B", 100),
  ]
  await sendQuote(owner, request, { lines: [common] })
  await sendQuote(owner, request, { lines: [common, rare] })

  expect(await suggestLines("valve")).toEqual([common, rare])
})
