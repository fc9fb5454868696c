import { randomUUID } from "node:crypto"
import { appointmentSchema } from "@fusewell/contract"
import { describe, expect, test } from "vitest"
import { getRequest, sendQuote, setRequestStatus } from "../support/requests"
import {
  addTimeOff,
  bookSlot,
  bookVisit,
  cancelVisit,
  offerSlots,
} from "../support/scheduling"
import { createCustomer, createTechnician } from "../support/users"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const { server, owner, createCustomerRequest, createJob, createBookedJob } =
  await startSchedulingSuite()
const MORNING = getTuesdayTime("09:00")
const AFTERNOON = getTuesdayTime("14:00")

async function createOffer(technician, start = MORNING) {
  const { customer, request } = await createCustomerRequest()
  const [slot, laterSlot] = await offerSlots(technician, request, [
    start,
    AFTERNOON,
  ])
  return { customer, request, technician, slot, laterSlot }
}

async function createOfferedJob() {
  return createOffer(await createTechnician(server, owner))
}

describe("booking a slot", () => {
  test("confirms an appointment at the slot's time", async () => {
    const { customer, slot } = await createOfferedJob()
    const appointment = await bookSlot(customer, slot)
    expect(appointmentSchema.strict().parse(appointment)).toMatchObject({
      slotId: slot.id,
      start: slot.start,
      durationMin: 60,
      technicianId: slot.technicianId,
      status: "confirmed",
      request: { customerName: "Anna Ferri", address: { city: "Bologna" } },
    })
  })

  test("schedules the request and closes its offer", async () => {
    const { customer, request, slot } = await createOfferedJob()
    const appointment = await bookSlot(customer, slot)
    expect(await getRequest(customer, request)).toMatchObject({
      status: "scheduled",
      nextStep: "await_visit",
      visitStart: slot.start,
      hasOpenOffer: false,
      slots: [{ taken: true }, { taken: false }],
      appointments: [appointment],
    })
  })

  test("gives one appointment and 49 conflicts when 50 customers race for one time", async () => {
    const technician = await createTechnician(server, owner)
    const offers = []
    for (let index = 0; index < 50; index++) {
      offers.push(await createOffer(technician))
    }

    const replies = await Promise.all(
      offers.map(({ customer, slot }) =>
        customer.send("bookSlot", { params: { id: slot.id } })
      )
    )

    const { items } = await owner.call("listAppointments", {
      query: { technicianId: technician.id },
    })
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201,
      ...Array(49).fill(409),
    ])
    expect(items).toHaveLength(1)
  })

  test("refuses an overlapping slot and accepts an adjacent one", async () => {
    const first = await createOfferedJob()
    const overlapping = await createOffer(
      first.technician,
      getTuesdayTime("09:30")
    )
    const adjacent = await createOffer(
      first.technician,
      getTuesdayTime("10:00")
    )
    await bookSlot(first.customer, first.slot)

    await expect(
      bookSlot(overlapping.customer, overlapping.slot)
    ).rejects.toThrow("slot_unavailable")
    expect(await bookSlot(adjacent.customer, adjacent.slot)).toMatchObject({
      status: "confirmed",
    })
  })

  test("answers 404 for another customer's slot", async () => {
    const { slot } = await createOfferedJob()
    await expect(bookSlot(await createCustomer(server), slot)).rejects.toThrow(
      "not_found"
    )
  })

  test("returns the first appointment for the winning clientId", async () => {
    const { customer, slot } = await createOfferedJob()
    const body = { clientId: randomUUID() }
    const [first, second] = await Promise.all([
      bookSlot(customer, slot, body),
      bookSlot(customer, slot, body),
    ])
    expect(second).toEqual(first)
  })

  test("refuses the same slot under another clientId", async () => {
    const { customer, slot } = await createOfferedJob()
    await bookSlot(customer, slot, { clientId: randomUUID() })
    await expect(
      bookSlot(customer, slot, { clientId: randomUUID() })
    ).rejects.toThrow("slot_unavailable")
  })

  test("refuses a second slot of the same offer", async () => {
    const { customer, slot, laterSlot } = await createOfferedJob()
    await bookSlot(customer, slot)
    await expect(bookSlot(customer, laterSlot)).rejects.toThrow(
      "slot_unavailable"
    )
  })

  test("refuses a replaced slot", async () => {
    const { customer, request, technician, slot } = await createOfferedJob()
    await offerSlots(technician, request, [AFTERNOON])
    await expect(bookSlot(customer, slot)).rejects.toThrow("slot_unavailable")
  })

  test("refuses a slot of a cancelled request", async () => {
    const { customer, request, slot } = await createOfferedJob()
    await setRequestStatus(customer, request, "cancelled")
    await expect(bookSlot(customer, slot)).rejects.toThrow("slot_unavailable")
  })

  test("refuses a slot whose start has passed", async () => {
    const { customer, slot } = await createOfferedJob()
    server.clock.setTime("2027-03-02T08:00:01Z")
    await expect(bookSlot(customer, slot)).rejects.toThrow("slot_unavailable")
  })

  test("waits for a quote that was sent after the offer", async () => {
    const { customer, request, slot } = await createOfferedJob()
    await sendQuote(owner, request)
    await expect(bookSlot(customer, slot)).rejects.toThrow("quote_not_accepted")
  })

  test("accepts a time that was freed", async () => {
    const winner = await createOfferedJob()
    const loser = await createOffer(winner.technician)
    await cancelVisit(
      winner.customer,
      await bookSlot(winner.customer, winner.slot)
    )
    expect(await bookSlot(loser.customer, loser.slot)).toMatchObject({
      status: "confirmed",
    })
  })
})

describe("booking directly", () => {
  test("books right now, to the minute", async () => {
    const { request, technician } = await createJob()
    server.clock.setTime("2027-03-01T21:07:42Z")
    expect(
      await bookVisit(owner, request, "now", { technicianId: technician.id })
    ).toMatchObject({
      start: "2027-03-01T22:07:00+01:00",
      technicianId: technician.id,
      slotId: null,
    })
  })

  test("refuses an overlapping time and accepts an adjacent one", async () => {
    const { technician } = await createBookedJob(MORNING)
    const { request } = await createCustomerRequest()
    await expect(
      bookVisit(technician, request, getTuesdayTime("09:30"))
    ).rejects.toThrow("technician_unavailable")
    expect(
      await bookVisit(technician, request, getTuesdayTime("10:00"))
    ).toMatchObject({ status: "confirmed" })
  })

  test("refuses a time inside time off", async () => {
    const { request, technician } = await createJob()
    await addTimeOff(owner, technician, getTuesdayTime("09:45"), AFTERNOON)
    await expect(bookVisit(technician, request, MORNING)).rejects.toThrow(
      "technician_unavailable"
    )
  })

  test("refuses a second confirmed appointment", async () => {
    const { request, technician } = await createBookedJob(MORNING)
    await expect(bookVisit(technician, request, AFTERNOON)).rejects.toThrow(
      "invalid_status"
    )
  })

  test("waits for an accepted quote", async () => {
    const { request, technician } = await createJob()
    await sendQuote(owner, request)
    await expect(bookVisit(technician, request, MORNING)).rejects.toThrow(
      "quote_not_accepted"
    )
  })

  test("withdraws the open offer", async () => {
    const { customer, request, technician, slot } = await createOfferedJob()
    await bookVisit(technician, request, getTuesdayTime("16:00"))
    await expect(bookSlot(customer, slot)).rejects.toThrow("slot_unavailable")
  })

  test("returns the first appointment for a repeated clientId", async () => {
    const clientId = randomUUID()
    const { request, technician, appointment } = await createBookedJob(
      MORNING,
      { clientId }
    )
    expect(await bookVisit(technician, request, MORNING, { clientId })).toEqual(
      appointment
    )
  })

  test("refuses a clientId that was used for another request", async () => {
    const clientId = randomUUID()
    const { technician } = await createBookedJob(MORNING, { clientId })
    const { request } = await createCustomerRequest()
    await expect(
      bookVisit(technician, request, AFTERNOON, { clientId })
    ).rejects.toThrow("invalid_input")
  })
})
