import { describe, expect, test } from "vitest"
import {
  acceptQuote,
  getRequest,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import {
  addTimeOff,
  bookSlot,
  bookVisit,
  cancelVisit,
  finishVisit,
  getAppointment,
  offerSlots,
  requestAnotherTime,
  rescheduleVisit,
  updateVisit,
} from "../support/scheduling"
import { createCustomer, createTechnician } from "../support/users"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const { server, owner, createCustomerRequest, createBookedJob, listEvents } =
  await startSchedulingSuite()
const AFTERNOON = getTuesdayTime("14:00")

describe("rescheduling", () => {
  test("moves the same appointment from 11:30 to 11:45", async () => {
    const { appointment } = await createBookedJob(getTuesdayTime("11:30"))
    expect(
      await rescheduleVisit(owner, appointment, {
        start: getTuesdayTime("11:45"),
      })
    ).toMatchObject({
      id: appointment.id,
      start: "2027-03-02T11:45:00+01:00",
      durationMin: 60,
      technicianId: appointment.technicianId,
    })
  })

  test("records the old and the new time", async () => {
    const { request, appointment } = await createBookedJob()
    const moved = await rescheduleVisit(owner, appointment, {
      start: AFTERNOON,
    })
    expect(await listEvents(request, "visit_moved")).toMatchObject([
      {
        details: {
          appointmentId: appointment.id,
          start: moved.start,
          previousStart: appointment.start,
        },
      },
    ])
  })

  test("records the old and the new technician", async () => {
    const { request, technician, appointment } = await createBookedJob()
    const colleague = await createTechnician(server, owner)
    await rescheduleVisit(owner, appointment, { technicianId: colleague.id })
    expect(await listEvents(request, "visit_reassigned")).toMatchObject([
      {
        details: {
          technicianId: colleague.id,
          previousTechnicianId: technician.id,
        },
      },
    ])
  })

  test("changes the duration without announcing a move", async () => {
    const { request, appointment } = await createBookedJob()
    const { durationMin } = await rescheduleVisit(owner, appointment, {
      durationMin: 120,
    })
    expect(durationMin).toBe(120)
    expect(await listEvents(request, "visit_moved")).toEqual([])
  })

  test("refuses a stale updatedAt, even while the clock stands still", async () => {
    const { appointment } = await createBookedJob()
    await rescheduleVisit(owner, appointment, { start: AFTERNOON })
    await expect(
      rescheduleVisit(owner, appointment, { start: getTuesdayTime("16:00") })
    ).rejects.toThrow("stale_update")
  })

  test("leaves the appointment unchanged when the new time is taken", async () => {
    const { technician, appointment } = await createBookedJob()
    await bookVisit(
      technician,
      (await createCustomerRequest()).request,
      AFTERNOON
    )
    await expect(
      rescheduleVisit(owner, appointment, { start: getTuesdayTime("13:30") })
    ).rejects.toThrow("technician_unavailable")
    expect(await getAppointment(owner, appointment)).toEqual(appointment)
  })

  test("refuses a busy colleague", async () => {
    const { appointment } = await createBookedJob()
    const { technician: colleague } = await createBookedJob()
    await expect(
      rescheduleVisit(owner, appointment, { technicianId: colleague.id })
    ).rejects.toThrow("technician_unavailable")
  })

  test("refuses a past start", async () => {
    const { appointment } = await createBookedJob()
    await expect(
      rescheduleVisit(owner, appointment, { start: "2027-02-28T09:00" })
    ).rejects.toThrow("start_in_past")
  })

  test("reassigns an overdue visit of a technician who fell ill", async () => {
    const { technician, appointment } = await createBookedJob()
    const colleague = await createTechnician(server, owner)
    server.clock.setTime("2027-03-02T08:10:00Z")
    await addTimeOff(
      owner,
      technician,
      getTuesdayTime("00:00"),
      "2027-03-05T00:00"
    )
    expect(
      await rescheduleVisit(owner, appointment, { technicianId: colleague.id })
    ).toMatchObject({
      start: appointment.start,
      technicianId: colleague.id,
    })
  })

  test("withdraws On my way", async () => {
    const { technician, appointment } = await createBookedJob()
    const onWay = await updateVisit(technician, appointment, {
      action: "on_way",
      etaMin: 20,
    })
    expect(
      await rescheduleVisit(owner, onWay, { start: AFTERNOON })
    ).toMatchObject({ stage: "planned", estimatedArrival: null })
  })

  test.each(["start", "no_access"])(
    "refuses a visit after %s",
    async (action) => {
      const { technician, appointment } = await createBookedJob()
      const updated = await updateVisit(technician, appointment, { action })
      await expect(
        rescheduleVisit(owner, updated, { start: AFTERNOON })
      ).rejects.toThrow("invalid_status")
    }
  )
})

describe("asking for another time", () => {
  test("keeps the visit and hands the turn to staff", async () => {
    const { customer, request, appointment } = await createBookedJob()
    await requestAnotherTime(customer, appointment)
    expect(await getRequest(owner, request)).toMatchObject({
      status: "scheduled",
      nextStep: "offer_slots",
      appointments: [
        {
          status: "confirmed",
          start: appointment.start,
          isChangeRequested: true,
        },
      ],
    })
  })

  test("is recorded once when repeated", async () => {
    const { customer, request, appointment } = await createBookedJob()
    await requestAnotherTime(customer, appointment)
    await requestAnotherTime(customer, appointment)
    expect(await listEvents(request, "visit_change_requested")).toHaveLength(1)
  })

  test("moves the same appointment when a new slot is booked, even an overlapping one", async () => {
    const { customer, request, technician, appointment } =
      await createBookedJob()
    await requestAnotherTime(customer, appointment)
    const [slot] = await offerSlots(technician, request, [
      getTuesdayTime("09:30"),
    ])
    await bookSlot(customer, slot)
    expect(await getRequest(customer, request)).toMatchObject({
      nextStep: "await_visit",
      appointments: [
        {
          id: appointment.id,
          slotId: slot.id,
          start: slot.start,
          isChangeRequested: false,
        },
      ],
    })
  })

  test("stays open when the visit is only reassigned", async () => {
    const { customer, appointment } = await createBookedJob()
    const colleague = await createTechnician(server, owner)
    const requested = await requestAnotherTime(customer, appointment)
    const reassigned = await rescheduleVisit(owner, requested, {
      technicianId: colleague.id,
    })
    expect(reassigned.isChangeRequested).toBe(true)
  })
})

describe("cancelling a visit", () => {
  test("returns a request without a quote to submitted", async () => {
    const { customer, request, appointment } = await createBookedJob()
    await cancelVisit(customer, appointment)
    expect(await getRequest(customer, request)).toMatchObject({
      status: "submitted",
      visitStart: null,
      appointments: [{ status: "cancelled", cancelCause: "customer" }],
    })
  })

  test("returns a request with an open quote to quoted", async () => {
    const { request, appointment } = await createBookedJob()
    await sendQuote(owner, request)
    await cancelVisit(owner, appointment)
    expect((await getRequest(owner, request)).status).toBe("quoted")
  })

  test("returns a request with an accepted quote to quoted", async () => {
    const { customer, request, appointment } = await createBookedJob()
    await acceptQuote(customer, await sendQuote(owner, request))
    await cancelVisit(owner, appointment)
    expect(await getRequest(owner, request)).toMatchObject({
      status: "quoted",
      nextStep: "offer_slots",
    })
  })

  test("changes nothing when repeated", async () => {
    const { customer, appointment } = await createBookedJob()
    const cancelled = await cancelVisit(owner, appointment)
    expect(await cancelVisit(customer, appointment)).toEqual(cancelled)
  })

  test("is refused to the customer once the work has started", async () => {
    const { customer, technician, appointment } = await createBookedJob()
    await updateVisit(technician, appointment, { action: "start" })
    await expect(cancelVisit(customer, appointment)).rejects.toThrow(
      "invalid_status"
    )
  })

  test("is refused once the visit is done", async () => {
    const { technician, appointment } = await createBookedJob()
    await finishVisit(technician, appointment)
    await expect(cancelVisit(owner, appointment)).rejects.toThrow(
      "invalid_status"
    )
  })

  test("answers 404 to another customer", async () => {
    const { appointment } = await createBookedJob()
    await expect(
      cancelVisit(await createCustomer(server), appointment)
    ).rejects.toThrow("not_found")
  })
})

describe("setting the request's status", () => {
  test.each([
    [
      ["cancelled"],
      { status: "cancelled", stage: "ended", cancelCause: "staff" },
    ],
    [["in_progress"], { status: "confirmed", stage: "started" }],
    [["in_progress", "completed"], { status: "done", stage: "ended" }],
  ])("to %j leaves the visit as %j", async (statuses, expected) => {
    const { request, appointment } = await createBookedJob()
    for (const status of statuses) {
      await setRequestStatus(owner, request, status)
    }
    expect(await getAppointment(owner, appointment)).toMatchObject(expected)
  })
})
