import { requestSummarySchema } from "@fusewell/contract"
import { beforeEach, expect, test } from "vitest"
import {
  createRequest,
  listAllRequests,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import { bookVisit } from "../support/scheduling"
import { openSocket } from "../support/socket"
import { START_TIME, startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
const otherCustomer = await createCustomer(server, "Luca Neri")

await createRequest(customer, {
  title: "Old emergency",
  area: "emergency_electrical",
})
await createRequest(customer, {
  title: "Urgent",
  area: "climate",
  isUrgent: true,
})
await createRequest(otherCustomer, {
  title: "New emergency",
  area: "emergency_electrical",
})
await sendQuote(
  owner,
  await createRequest(customer, { title: "Quoted", area: "climate" })
)
await setRequestStatus(
  customer,
  await createRequest(customer, {
    title: "Cancelled",
    area: "emergency_electrical",
  }),
  "cancelled"
)
const scheduledRequest = await createRequest(otherCustomer, {
  title: "Scheduled",
})
await bookVisit(owner, scheduledRequest, "2027-03-29T09:00")

beforeEach(() => server.clock.setTime(START_TIME))

async function listTitles(user, query) {
  return (await listAllRequests(user, query)).map(({ title }) => title)
}

const FILTER_CASES = [
  [{}, ["New emergency", "Old emergency", "Urgent", "Scheduled", "Quoted"]],
  [
    { status: "all" },
    [
      "New emergency",
      "Old emergency",
      "Urgent",
      "Scheduled",
      "Cancelled",
      "Quoted",
    ],
  ],
  [{ status: "needs_us" }, ["New emergency", "Old emergency", "Urgent"]],
  [{ status: "needs_us", area: "climate" }, ["Urgent"]],
  [{ status: "closed" }, ["Cancelled"]],
  [{ status: "quoted" }, ["Quoted"]],
  [{ status: "declined" }, []],
  [{ area: "climate" }, ["Urgent", "Quoted"]],
  [
    { status: "all", area: "emergency_electrical" },
    ["New emergency", "Old emergency", "Cancelled"],
  ],
  [{ q: "ferri" }, ["Old emergency", "Urgent", "Quoted"]],
  [{ q: "ferri", status: "needs_us", area: "climate" }, ["Urgent"]],
]

test.each(FILTER_CASES)("the inbox for %j is %j", async (query, expected) => {
  expect(await listTitles(owner, query)).toEqual(expected)
})

test.each(FILTER_CASES)(
  "pages of one row for %j give the same list",
  async (query, expected) => {
    expect(await listTitles(owner, { ...query, limit: 1 })).toEqual(expected)
  }
)

test("a customer lists only their own requests", async () => {
  expect(await listTitles(otherCustomer, { status: "all", limit: 1 })).toEqual([
    "New emergency",
    "Scheduled",
  ])
})

test("a customer's search finds nobody else's requests", async () => {
  expect(await listTitles(otherCustomer, { q: "ferri" })).toEqual([])
})

test("rows have exactly the contract's fields", async () => {
  const { items } = await owner.call("listRequests")

  expect(requestSummarySchema.array().parse(items)).toEqual(items)
})

test("a row has its visit in the firm's time", async () => {
  const { items } = await owner.call("listRequests", {
    query: { status: "scheduled" },
  })

  expect(items).toMatchObject([
    { customerName: "Luca Neri", visitStart: "2027-03-29T09:00:00+02:00" },
  ])
})

test("a row counts the messages that the caller has not read", async () => {
  const socket = await openSocket(server, otherCustomer)
  await socket.sendMessage({
    threadId: scheduledRequest.threadId,
    text: "Ring twice",
  })
  const query = { status: "scheduled" }

  expect(
    (await owner.call("listRequests", { query })).items[0].unreadCount
  ).toBe(1)
  expect(
    (await otherCustomer.call("listRequests", { query })).items[0].unreadCount
  ).toBe(0)
})

test("a foreign cursor is a 400", async () => {
  const cursor = Buffer.from("[99999,1]").toString("base64url")

  expect((await owner.send("listRequests", { query: { cursor } })).status).toBe(
    400
  )
})

test("status counts are within the chosen area", async () => {
  const { byStatus } = await owner.call("countRequests", {
    query: { area: "climate" },
  })

  expect(byStatus).toMatchObject({
    all: 2,
    open: 2,
    needs_us: 1,
    quoted: 1,
    closed: 0,
  })
})

test("area counts are within the chosen status", async () => {
  const { byArea } = await owner.call("countRequests", {
    query: { status: "needs_us" },
  })

  expect(byArea).toEqual({
    emergency_electrical: 2,
    climate: 1,
    electrical: 0,
    boiler_plumbing: 0,
    photovoltaic: 0,
  })
})
