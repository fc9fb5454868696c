import { randomUUID } from "node:crypto"
import { REQUEST_STATUSES, requestDetailSchema } from "@fusewell/contract"
import { addHours } from "date-fns/addHours"
import { expect, test } from "vitest"
import {
  acceptQuote,
  createRequest,
  declineQuote,
  getRequest,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import { bookVisit, cancelVisit, offerSlots } from "../support/scheduling"
import { START_TIME, startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
let usedHourCount = 0

function createFreeStart() {
  usedHourCount += 1
  return addHours(START_TIME, 24 + usedHourCount).toISOString()
}

/** For each status, the status before it and the action that leads from there. */
const STATUS_PATHS = {
  quoted: ["submitted", (request) => sendQuote(owner, request)],
  declined: ["quoted", (request) => declineQuote(customer, request.quotes[0])],
  cancelled: [
    "submitted",
    (request) => setRequestStatus(customer, request, "cancelled"),
  ],
  scheduled: [
    "submitted",
    (request) => bookVisit(owner, request, createFreeStart()),
  ],
  in_progress: [
    "scheduled",
    (request) => setRequestStatus(owner, request, "in_progress"),
  ],
  completed: [
    "in_progress",
    (request) => setRequestStatus(owner, request, "completed"),
  ],
}

async function createRequestInStatus(status) {
  if (status === "submitted") return createRequest(customer)
  const [previousStatus, advanceRequest] = STATUS_PATHS[status]
  const request = await createRequestInStatus(previousStatus)
  await advanceRequest(request)
  return getRequest(customer, request)
}

const STAFF_MOVES = {
  submitted: ["cancelled"],
  quoted: ["cancelled"],
  scheduled: ["in_progress", "cancelled"],
  in_progress: ["completed"],
  completed: [],
  cancelled: [],
  declined: [],
}

test.each(Object.entries(STAFF_MOVES))(
  "from %s staff can set only %j",
  async (currentStatus, allowedStatuses) => {
    for (const status of REQUEST_STATUSES) {
      const { id } = await createRequestInStatus(currentStatus)
      const reply = await owner.send("setRequestStatus", {
        params: { id },
        body: { status },
      })

      expect(reply.status, status).toBe(
        allowedStatuses.includes(status) ? 200 : 409
      )
    }
  }
)

test.each(["submitted", "quoted", "scheduled"])(
  "a customer cancels a %s request with a reason",
  async (status) => {
    const request = await createRequestInStatus(status)
    const cancelled = await setRequestStatus(customer, request, "cancelled", {
      reason: "It works again",
    })

    expect(cancelled).toMatchObject({ status: "cancelled", nextStep: "none" })
    expect(cancelled.history.at(-1)).toMatchObject({
      kind: "request_cancelled",
      actorRole: "customer",
      reason: "It works again",
    })
  }
)

test("a customer cannot cancel a request in progress", async () => {
  const request = await createRequestInStatus("in_progress")

  await expect(
    setRequestStatus(customer, request, "cancelled")
  ).rejects.toThrow("invalid_status")
})

test("a customer cannot start a request", async () => {
  const request = await createRequestInStatus("scheduled")

  await expect(
    setRequestStatus(customer, request, "in_progress")
  ).rejects.toThrow("forbidden")
})

test.each([
  ["scheduled", "cancelled", { status: "cancelled" }],
  ["scheduled", "in_progress", { status: "confirmed", stage: "started" }],
  ["in_progress", "completed", { status: "done" }],
])(
  "moving from %s to %s leaves the appointment %j",
  async (currentStatus, status, expected) => {
    const request = await createRequestInStatus(currentStatus)

    expect(
      (await setRequestStatus(owner, request, status)).appointments
    ).toMatchObject([expected])
  }
)

test.each([
  ["scheduled", "cancelled"],
  ["in_progress", "completed"],
])(
  "moving from %s to %s voids the open quote",
  async (currentStatus, status) => {
    const request = await createRequestInStatus(currentStatus)
    await sendQuote(owner, request)

    expect(
      (await setRequestStatus(owner, request, status)).quotes
    ).toMatchObject([{ status: "voided" }])
  }
)

test("cancelling voids the offer", async () => {
  const request = await createRequest(customer)
  await offerSlots(owner, request, [createFreeStart()])

  expect(
    (await setRequestStatus(customer, request, "cancelled")).hasOpenOffer
  ).toBe(false)
})

test("declining the quote voids the offer", async () => {
  const request = await createRequest(customer)
  await offerSlots(owner, request, [createFreeStart()])
  await declineQuote(customer, await sendQuote(owner, request))

  expect((await getRequest(customer, request)).hasOpenOffer).toBe(false)
})

test("a job that was not carried out says so in its history", async () => {
  const request = await createRequestInStatus("in_progress")
  const { status, history } = await setRequestStatus(
    owner,
    request,
    "completed",
    { isNotCarriedOut: true }
  )

  expect([status, history.at(-1).kind]).toEqual([
    "completed",
    "request_not_carried_out",
  ])
})

test.each([true, false])(
  "a completed request's row has isNotCarriedOut %s",
  async (isNotCarriedOut) => {
    const request = await createRequestInStatus("in_progress")
    await setRequestStatus(owner, request, "completed", { isNotCarriedOut })

    const { items } = await customer.call("listRequests", {
      query: { status: "closed", limit: 1 },
    })
    expect(items).toMatchObject([{ id: request.id, isNotCarriedOut }])
  }
)

test.each([
  ["no quote", "submitted", async () => {}],
  ["an open quote", "quoted", (request) => sendQuote(owner, request)],
  [
    "an accepted quote",
    "quoted",
    async (request) => acceptQuote(customer, await sendQuote(owner, request)),
  ],
  [
    "a declined quote",
    "submitted",
    async (request) => declineQuote(customer, await sendQuote(owner, request)),
  ],
])(
  "cancelling the only visit of a request with %s returns it to %s",
  async (_description, expected, addQuote) => {
    const request = await createRequestInStatus("scheduled")
    await addQuote(request)
    await cancelVisit(owner, request.appointments[0])

    expect((await getRequest(customer, request)).status).toBe(expected)
  }
)

test("a repeated clientId returns the first result", async () => {
  const request = await createRequest(customer)
  const fields = { clientId: randomUUID() }
  const first = await setRequestStatus(customer, request, "cancelled", fields)

  expect(
    await setRequestStatus(customer, request, "cancelled", fields)
  ).toEqual(first)
})

test("a detail with a quote, slots and a visit has exactly the contract's fields", async () => {
  const request = await createRequestInStatus("scheduled")
  await sendQuote(owner, request)
  await offerSlots(owner, request, [createFreeStart()])
  const detail = await getRequest(customer, request)

  expect(requestDetailSchema.parse(detail)).toEqual(detail)
})
