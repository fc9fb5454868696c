import fc from "fast-check"
import { expect, onTestFinished, test } from "vitest"
import { createApiClient } from "../../../dev/apiClient"
import { getRequest } from "../support/requests"
import { createTechnician } from "../support/users"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const { server, owner, createCustomerRequest } = await startSchedulingSuite()
const JOB_COUNT = 5
const TECHNICIAN_COUNT = 2

/** Each operation gives its caller, route, target and body from the request as it was before the round. */
const OPERATIONS = {
  offer: ({ request, time }) => [
    owner,
    "offerSlots",
    request,
    { slots: [time] },
  ],
  book: ({ request, customer }) => [customer, "bookSlot", request.slots[0]],
  bookDirectly: ({ request, time }) => [owner, "bookDirectly", request, time],
  move: ({ visit, time }) => [
    owner,
    "rescheduleAppointment",
    visit,
    { ...time, updatedAt: visit?.updatedAt },
  ],
  cancelVisit: ({ visit, customer }) => [customer, "cancelAppointment", visit],
  start: ({ visit }) => [owner, "updateVisit", visit, { action: "start" }],
  finish: ({ visit, outcome }) => [
    owner,
    "updateVisit",
    visit,
    { action: "finish", outcome },
  ],
  sendQuote: ({ request }) => [
    owner,
    "sendQuote",
    request,
    { amountCents: 25_000 },
  ],
  acceptQuote: ({ request, customer }) => [
    customer,
    "acceptQuote",
    request.quotes[0],
  ],
  cancelRequest: ({ request, customer }) => [
    customer,
    "setRequestStatus",
    request,
    { status: "cancelled" },
  ],
}

const operationArbitrary = fc.record({
  name: fc.oneof(
    {
      arbitrary: fc.constantFrom(
        "offer",
        "book",
        "bookDirectly",
        "move",
        "cancelVisit",
        "acceptQuote"
      ),
      weight: 3,
    },
    { arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)), weight: 1 }
  ),
  jobIndex: fc.nat(JOB_COUNT - 1),
  technicianIndex: fc.nat(TECHNICIAN_COUNT - 1),
  serverIndex: fc.nat(1),
  start: fc
    .constantFrom("09:00", "09:30", "10:00", "10:30", "11:00")
    .map(getTuesdayTime),
  durationMin: fc.constantFrom(30, 60, 90),
  outcome: fc.constantFrom("done", "return_needed"),
})
const roundsArbitrary = fc.array(
  fc.array(operationArbitrary, { minLength: 8, maxLength: 12 }),
  { minLength: 8, maxLength: 10 }
)

function listConfirmedVisits(request) {
  return request.appointments.filter(({ status }) => status === "confirmed")
}

function assertNoOverlap(requests) {
  const visits = requests.flatMap(listConfirmedVisits)
  for (const visit of visits) {
    const overlaps = visits.filter(
      ({ technicianId, start, end }) =>
        technicianId === visit.technicianId &&
        start < visit.end &&
        visit.start < end
    )
    expect(overlaps).toEqual([visit])
  }
}

function assertConsistentStatus(request, previousStatus) {
  const allowedVisitCounts = { scheduled: [1], in_progress: [0, 1] }[
    request.status
  ] ?? [0]
  expect(allowedVisitCounts).toContain(listConfirmedVisits(request).length)

  const hasLiveQuote = request.quotes.some(
    ({ status }) => status === "sent" || status === "accepted"
  )
  if (["submitted", "quoted"].includes(request.status)) {
    expect(request.status).toBe(hasLiveQuote ? "quoted" : "submitted")
  }
  if (["completed", "cancelled"].includes(previousStatus)) {
    expect(request).toMatchObject({
      status: previousStatus,
      hasOpenOffer: false,
    })
  }
  if (previousStatus === "in_progress") {
    expect(["in_progress", "completed"]).toContain(request.status)
  }
}

test(
  "concurrent changes on two servers never give an overlap or a forbidden status",
  { timeout: 180_000 },
  async () => {
    const peer = await server.startPeer()
    onTestFinished(peer.stop)
    const serverUrls = [server.url, peer.url]
    const succeededOperations = new Set()

    async function runOperation(
      jobs,
      technicians,
      { name, jobIndex, technicianIndex, serverIndex, outcome, ...period }
    ) {
      const job = jobs[jobIndex]
      const time = { ...period, technicianId: technicians[technicianIndex].id }
      const [caller, route, target, body] = OPERATIONS[name]({
        ...job,
        visit: job.request.appointments[0],
        time,
        outcome,
      })
      if (!target) return

      const client = createApiClient(
        serverUrls[serverIndex],
        caller.getAccessToken
      )
      const { status } = await client.send(route, {
        params: { id: target.id },
        body,
      })
      expect([200, 201, 409]).toContain(status)
      if (status !== 409) succeededOperations.add(name)
    }

    const property = fc.asyncProperty(roundsArbitrary, async (rounds) => {
      const technicians = await Promise.all(
        Array.from({ length: TECHNICIAN_COUNT }, () =>
          createTechnician(server, owner)
        )
      )
      const jobs = await Promise.all(
        Array.from({ length: JOB_COUNT }, () => createCustomerRequest())
      )

      for (const operations of rounds) {
        await Promise.all(
          operations.map((operation) =>
            runOperation(jobs, technicians, operation)
          )
        )
        for (const job of jobs) {
          const previousStatus = job.request.status
          job.request = await getRequest(owner, job.request)
          assertConsistentStatus(job.request, previousStatus)
        }
        assertNoOverlap(jobs.map(({ request }) => request))
      }
    })
    await fc.assert(property, {
      seed: 20270302,
      numRuns: 10,
      endOnFailure: true,
    })

    expect(succeededOperations).toEqual(new Set(Object.keys(OPERATIONS)))
  }
)
