import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import {
  acceptQuote,
  getRequest,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import {
  bookSlot,
  bookVisit,
  cancelVisit,
  finishVisit,
  offerSlots,
  rescheduleVisit,
  updateVisit,
} from "../support/scheduling"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const { server, owner, createCustomerRequest, createBookedJob, listEvents } =
  await startSchedulingSuite()
const ON_WAY = { action: "on_way", etaMin: 20 }
const NO_ACCESS = { action: "no_access", reason: "Nobody answered" }
const START = { action: "start" }
const FINISH = { action: "finish", outcome: "done" }

describe("a visit", () => {
  test("shows the customer when the technician will arrive", async () => {
    const { customer, request, technician, appointment } =
      await createBookedJob()
    server.clock.setTime("2027-03-02T07:45:00Z")
    await updateVisit(technician, appointment, ON_WAY)
    expect(await getRequest(customer, request)).toMatchObject({
      nextStep: "await_arrival",
      appointments: [
        { stage: "on_way", estimatedArrival: "2027-03-02T09:05:00+01:00" },
      ],
    })
  })

  test("is cancelled by No access, without a start", async () => {
    const { request, technician, appointment } = await createBookedJob()
    await updateVisit(technician, appointment, NO_ACCESS)
    expect(await getRequest(owner, request)).toMatchObject({
      status: "submitted",
      appointments: [{ status: "cancelled", cancelCause: "no_access" }],
    })
    expect(await listEvents(request, "visit_no_access")).toMatchObject([
      { reason: "Nobody answered" },
    ])
  })

  test("refuses No access after its start", async () => {
    const { technician, appointment } = await createBookedJob()
    await updateVisit(technician, appointment, START)
    await expect(
      updateVisit(technician, appointment, NO_ACCESS)
    ).rejects.toThrow("invalid_status")
  })

  test("sets the request in progress when it starts", async () => {
    const { request, technician, appointment } = await createBookedJob()
    await updateVisit(technician, appointment, START)
    expect(await getRequest(owner, request)).toMatchObject({
      status: "in_progress",
      nextStep: "await_finish",
    })
  })

  test.each([
    ["done", "completed", "none"],
    ["return_needed", "in_progress", "offer_slots"],
    ["quote_to_follow", "in_progress", "send_quote"],
  ])(
    "finished as %s leaves the request %s with the step %s",
    async (outcome, status, nextStep) => {
      const { request, technician, appointment } = await createBookedJob()
      await updateVisit(technician, appointment, START)
      await finishVisit(technician, appointment, { outcome })
      expect(await getRequest(owner, request)).toMatchObject({
        status,
        nextStep,
        appointments: [{ status: "done", outcome }],
      })
    }
  )

  test("finished as done voids the open quote", async () => {
    const { request, technician, appointment } = await createBookedJob()
    await sendQuote(owner, request)
    await finishVisit(technician, appointment)
    expect((await getRequest(owner, request)).quotes).toMatchObject([
      { status: "voided" },
    ])
  })

  test("finished as a survey is followed by a quote and another visit", async () => {
    const { customer, request, technician, appointment } =
      await createBookedJob()
    await finishVisit(technician, appointment, { outcome: "quote_to_follow" })
    await acceptQuote(customer, await sendQuote(owner, request))
    const [slot] = await offerSlots(technician, request, ["2027-03-09T09:00"])
    await bookSlot(customer, slot)
    expect(await getRequest(customer, request)).toMatchObject({
      status: "in_progress",
      nextStep: "await_visit",
      appointments: [
        { status: "confirmed" },
        { id: appointment.id, status: "done" },
      ],
    })
  })

  test("frees the rest of its time when it finishes early", async () => {
    const { technician, appointment } = await createBookedJob(
      getTuesdayTime("09:00"),
      { durationMin: 240 }
    )
    const { request } = await createCustomerRequest()
    server.clock.setTime("2027-03-02T08:40:30Z")
    const finished = await finishVisit(technician, appointment)
    const nextVisit = await bookVisit(technician, request, "now")
    expect([finished.end, nextVisit.start]).toEqual(
      Array(2).fill("2027-03-02T09:40:00+01:00")
    )
  })
})

describe("an update from an offline phone", () => {
  test.each([
    ON_WAY,
    NO_ACCESS,
    START,
    { ...FINISH, report: { workDone: "Replaced the breaker" } },
  ])("applies $action once for a repeated clientId", async (update) => {
    const { technician, appointment } = await createBookedJob()
    const body = { ...update, clientId: randomUUID() }
    const first = await updateVisit(technician, appointment, body)
    expect(await updateVisit(technician, appointment, body)).toEqual(first)
  })

  test.each([ON_WAY, START, FINISH])(
    "ignores $action after the finish",
    async (update) => {
      const { technician, appointment } = await createBookedJob()
      const finished = await finishVisit(technician, appointment)
      expect(await updateVisit(technician, appointment, update)).toEqual(
        finished
      )
    }
  )

  test("refuses a second finish with another outcome", async () => {
    const { technician, appointment } = await createBookedJob()
    await finishVisit(technician, appointment)
    await expect(
      finishVisit(technician, appointment, { outcome: "return_needed" })
    ).rejects.toThrow("invalid_status")
  })

  test.each([ON_WAY, NO_ACCESS, START, FINISH])(
    "refuses $action for a cancelled visit",
    async (update) => {
      const { customer, technician, appointment } = await createBookedJob()
      await cancelVisit(customer, appointment)
      await expect(
        updateVisit(technician, appointment, update)
      ).rejects.toThrow("invalid_status")
    }
  )

  test.each([ON_WAY, NO_ACCESS])(
    "refuses $action for a visit that has moved",
    async (update) => {
      const { technician, appointment } = await createBookedJob()
      await rescheduleVisit(owner, appointment, { start: "2027-03-04T09:00" })
      const expectedVisit = {
        start: appointment.start,
        technicianId: technician.id,
      }
      await expect(
        updateVisit(technician, appointment, { ...update, expectedVisit })
      ).rejects.toThrow("stale_update")
    }
  )

  test("enters the history at the time of the action", async () => {
    const { request, technician, appointment } = await createBookedJob()
    const occurredAt = "2027-03-02T08:02:00.000Z"
    server.clock.setTime("2027-03-02T15:00:00Z")
    await updateVisit(technician, appointment, { ...START, occurredAt })
    expect(await listEvents(request, "visit_started")).toMatchObject([
      { createdAt: occurredAt },
    ])
  })

  test("treats an occurredAt in the future as now", async () => {
    const { technician, appointment } = await createBookedJob()
    const updated = await updateVisit(technician, appointment, {
      ...ON_WAY,
      occurredAt: "2031-01-01T00:00:00Z",
    })
    expect(updated.estimatedArrival).toBe("2027-03-01T08:20:00+01:00")
  })

  test("keeps the report when the office completed the request first", async () => {
    const { request, technician, appointment } = await createBookedJob()
    await setRequestStatus(owner, request, "in_progress")
    await setRequestStatus(owner, request, "completed")
    const report = { workDone: "Replaced the breaker" }
    expect(
      await finishVisit(technician, appointment, { report })
    ).toMatchObject({ outcome: "done", report })
  })
})
