import { randomUUID } from "node:crypto"
import { beforeEach, expect, test } from "vitest"
import {
  acceptQuote,
  createRequest,
  declineQuote,
  getRequest,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import { bookVisit } from "../support/scheduling"
import { START_TIME, startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
const JUNE_QUOTE = { amountCents: 25_000, validUntil: "2027-06-30" }
let request

beforeEach(async () => {
  server.clock.setTime(START_TIME)
  request = await createRequest(customer, { type: "quote" })
})

test("accepting a quote asks staff for slots", async () => {
  const accepted = await acceptQuote(customer, await sendQuote(owner, request))

  expect(accepted.status).toBe("accepted")
  expect(await getRequest(owner, request)).toMatchObject({
    status: "quoted",
    nextStep: "offer_slots",
    quotes: [accepted],
  })
})

test("a quote valid until 2027-06-30 in Rome is accepted at 21:59Z", async () => {
  const quote = await sendQuote(owner, request, JUNE_QUOTE)
  server.clock.setTime("2027-06-30T21:59:59Z")

  expect((await acceptQuote(customer, quote)).status).toBe("accepted")
})

test("a quote valid until 2027-06-30 in Rome is refused at 22:00Z", async () => {
  const quote = await sendQuote(owner, request, JUNE_QUOTE)
  server.clock.setTime("2027-06-30T22:00:00Z")

  await expect(acceptQuote(customer, quote)).rejects.toThrow("quote_expired")
})

test("accepting a replaced quote is a 409", async () => {
  const { id } = await sendQuote(owner, request)
  await sendQuote(owner, request)

  expect(await customer.send("acceptQuote", { params: { id } })).toMatchObject({
    status: 409,
    body: { code: "quote_not_open" },
  })
})

test("of a concurrent accept and decline exactly one succeeds", async () => {
  const { id } = await sendQuote(owner, request)
  const replies = await Promise.all(
    ["acceptQuote", "declineQuote"].map((routeName) =>
      customer.send(routeName, { params: { id } })
    )
  )

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
})

test("declining the only quote closes the request with the reason", async () => {
  await declineQuote(customer, await sendQuote(owner, request), {
    reason: "Too expensive",
  })
  const { status, history } = await getRequest(owner, request)

  expect([status, history.at(-1).reason]).toEqual(["declined", "Too expensive"])
})

test("a quote after an accepted one is for extra work and adds to it", async () => {
  await acceptQuote(customer, await sendQuote(owner, request))
  await acceptQuote(
    customer,
    await sendQuote(owner, request, { amountCents: 5000 })
  )

  expect(await getRequest(customer, request)).toMatchObject({
    quoteAmountCents: 30_000,
    quotes: [{ isExtraWork: true }, { isExtraWork: false, status: "accepted" }],
  })
})

test("declining extra work leaves the request's status and amount alone", async () => {
  await acceptQuote(customer, await sendQuote(owner, request))
  await declineQuote(
    customer,
    await sendQuote(owner, request, { amountCents: 5000 })
  )

  expect(await getRequest(customer, request)).toMatchObject({
    status: "quoted",
    quoteAmountCents: 25_000,
  })
})

test.each([
  ["scheduled", "2027-03-02T09:00"],
  ["in_progress", "2027-03-02T11:00"],
])(
  "sending and declining a quote leave a request %s",
  async (status, start) => {
    await bookVisit(owner, request, start)
    if (status === "in_progress") await setRequestStatus(owner, request, status)

    const quote = await sendQuote(owner, request)
    expect((await getRequest(customer, request)).status).toBe(status)
    await declineQuote(customer, quote)
    expect((await getRequest(customer, request)).status).toBe(status)
  }
)

test("an acceptance by phone shows who recorded it", async () => {
  const { id } = await sendQuote(owner, request)
  await owner.call("acceptQuoteByPhone", { params: { id } })
  const { quotes, history } = await getRequest(customer, request)

  expect(quotes).toMatchObject([
    { status: "accepted", isAcceptedByPhone: true },
  ])
  expect(history.at(-1)).toMatchObject({
    kind: "quote_accepted_by_phone",
    actorName: "Giulia Rossi",
  })
})

test.each(["acceptQuote", "declineQuote"])(
  "%s with a repeated clientId returns the first result",
  async (routeName) => {
    const quote = await sendQuote(owner, request)
    const input = { params: { id: quote.id }, body: { clientId: randomUUID() } }
    const firstReply = await customer.call(routeName, input)

    expect(await customer.call(routeName, input)).toEqual(firstReply)
  }
)

test("a quote cannot be accepted twice", async () => {
  const quote = await acceptQuote(customer, await sendQuote(owner, request))

  await expect(acceptQuote(customer, quote)).rejects.toThrow("quote_not_open")
})
