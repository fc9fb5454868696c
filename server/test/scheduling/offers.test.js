import { randomUUID } from "node:crypto"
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
  offerSlots,
  updateVisit,
} from "../support/scheduling"
import { openSocket } from "../support/socket"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const {
  server,
  owner,
  createCustomerRequest,
  createJob,
  createBookedJob,
  listEvents,
} = await startSchedulingSuite()
const MORNING = getTuesdayTime("09:00")
const AFTERNOON = getTuesdayTime("14:00")

describe("offering slots", () => {
  test("needs no quote and hands the turn to the customer", async () => {
    const { customer, request, technician } = await createJob()
    await offerSlots(technician, request, [MORNING])
    expect(await getRequest(customer, request)).toMatchObject({
      status: "submitted",
      nextStep: "choose_slot",
      hasOpenOffer: true,
    })
  })

  test("names the caller as the technician by default", async () => {
    const { request, technician } = await createJob()
    expect(await offerSlots(technician, request, [MORNING])).toEqual([
      {
        id: expect.any(String),
        requestId: request.id,
        start: "2027-03-02T09:00:00+01:00",
        end: "2027-03-02T10:00:00+01:00",
        durationMin: 60,
        technicianId: technician.id,
        technicianName: "Marco Bianchi",
        taken: false,
        isPreferred: false,
      },
    ])
  })

  test("refuses a technicianId that is a customer", async () => {
    const { customer, request } = await createCustomerRequest()
    await expect(
      offerSlots(owner, request, [MORNING], { technicianId: customer.id })
    ).rejects.toThrow("invalid_input")
  })

  test.each([0, 6])("refuses %i slots", async (slotCount) => {
    const { request } = await createCustomerRequest()
    await expect(
      offerSlots(owner, request, Array(slotCount).fill(MORNING))
    ).rejects.toThrow("invalid_input")
  })

  test("stores a repeated time once", async () => {
    const { request, technician } = await createJob()
    expect(
      await offerSlots(technician, request, [MORNING, "2027-03-02T08:00:00Z"])
    ).toHaveLength(1)
  })

  test("refuses a past slot", async () => {
    const { request, technician } = await createJob()
    await expect(
      offerSlots(technician, request, ["2027-03-01T07:59"])
    ).rejects.toThrow("start_in_past")
  })

  test("refuses a time at which the technician is booked", async () => {
    const { technician } = await createBookedJob(MORNING)
    const { request } = await createCustomerRequest()
    await expect(
      offerSlots(technician, request, [getTuesdayTime("09:30")])
    ).rejects.toThrow("technician_unavailable")
  })

  test("waits for the quote to be accepted", async () => {
    const { customer, request, technician } = await createJob()
    const quote = await sendQuote(owner, request)
    await expect(offerSlots(technician, request, [MORNING])).rejects.toThrow(
      "quote_not_accepted"
    )

    await acceptQuote(customer, quote)
    expect(await offerSlots(technician, request, [MORNING])).toHaveLength(1)
  })

  test("refuses a closed request", async () => {
    const { customer, request, technician } = await createJob()
    await setRequestStatus(customer, request, "cancelled")
    await expect(offerSlots(technician, request, [MORNING])).rejects.toThrow(
      "invalid_status"
    )
  })

  test("refuses a request whose visit has started", async () => {
    const { request, technician, appointment } = await createBookedJob()
    await updateVisit(technician, appointment, { action: "start" })
    await expect(offerSlots(technician, request, [AFTERNOON])).rejects.toThrow(
      "invalid_status"
    )
  })

  test("replaces the last offer", async () => {
    const { customer, request, technician } = await createJob()
    await offerSlots(technician, request, [MORNING])
    const slots = await offerSlots(technician, request, [AFTERNOON])
    const { items } = await customer.call("listSlots", {
      params: { id: request.id },
    })
    expect(items).toEqual(slots)
  })

  test("returns the first slots for a repeated clientId", async () => {
    const { request, technician } = await createJob()
    const input = {
      params: { id: request.id },
      body: {
        slots: [{ start: MORNING, durationMin: 60 }],
        clientId: randomUUID(),
      },
    }
    const firstOffer = await technician.call("offerSlots", input)
    expect(await technician.call("offerSlots", input)).toEqual(firstOffer)
  })

  test("marks the slots inside a preferred window", async () => {
    const { request, technician } = await createJob({
      preferredWindows: [{ start: MORNING, end: AFTERNOON }],
    })
    const slots = await offerSlots(technician, request, [AFTERNOON, MORNING])
    expect(slots.map(({ isPreferred }) => isPreferred)).toEqual([true, false])
  })
})

describe("the firm's time zone", () => {
  test.each([
    "2027-03-29T09:00",
    "2027-03-29T07:00:00Z",
    "2027-03-29T03:00:00-04:00",
  ])("reads %s as 09:00 in Rome", async (start) => {
    const { request, technician } = await createJob()
    const [slot] = await offerSlots(technician, request, [start])
    expect(slot.start).toBe("2027-03-29T09:00:00+02:00")
  })

  test("refuses a time that the clock change skips", async () => {
    const { request, technician } = await createJob()
    await expect(
      offerSlots(technician, request, ["2027-03-28T02:30"])
    ).rejects.toThrow("nonexistent_time")
  })
})

describe("declining an offer", () => {
  test("returns the turn to staff with the customer's reason", async () => {
    const { customer, request, technician } = await createJob()
    await offerSlots(technician, request, [MORNING])
    await customer.call("declineSlots", {
      params: { id: request.id },
      body: { reason: "Only after 17:00" },
    })

    expect(await getRequest(owner, request)).toMatchObject({
      nextStep: "offer_slots",
      hasOpenOffer: false,
    })
    expect(await listEvents(request, "slots_declined")).toMatchObject([
      { reason: "Only after 17:00" },
    ])
  })

  test("withdraws its slots", async () => {
    const { customer, request, technician } = await createJob()
    const [slot] = await offerSlots(technician, request, [MORNING])
    await customer.call("declineSlots", { params: { id: request.id } })
    await expect(bookSlot(customer, slot)).rejects.toThrow("slot_unavailable")
  })

  test("needs an open offer", async () => {
    const { customer, request } = await createCustomerRequest()
    await expect(
      customer.call("declineSlots", { params: { id: request.id } })
    ).rejects.toThrow("invalid_status")
  })
})

describe("an offer whose only slot is lost", () => {
  async function createRivalOffer() {
    const job = await createJob()
    await offerSlots(job.technician, job.request, [MORNING])
    const rival = await createCustomerRequest()
    return {
      ...job,
      bookRival: () => bookVisit(job.technician, rival.request, MORNING),
    }
  }

  test("shows the slot as taken and returns the turn to staff", async () => {
    const { request, bookRival } = await createRivalOffer()
    await bookRival()
    expect(await getRequest(owner, request)).toMatchObject({
      nextStep: "offer_slots",
      slots: [{ taken: true }],
    })
  })

  test("is announced to its customer's socket", async () => {
    const { customer, request, bookRival } = await createRivalOffer()
    const socket = await openSocket(server, customer)
    await bookRival()
    await socket.flushFrames()
    expect(socket.listFrames("request:changed")).toEqual([
      { type: "request:changed", requestId: request.id },
    ])
  })

  test("regains the slot when the time is freed", async () => {
    const { request, bookRival } = await createRivalOffer()
    await cancelVisit(owner, await bookRival())
    expect(await getRequest(owner, request)).toMatchObject({
      nextStep: "choose_slot",
      slots: [{ taken: false }],
    })
  })

  test("follows time off being added and removed", async () => {
    const { request, technician } = await createRivalOffer()
    const timeOff = await addTimeOff(owner, technician, MORNING, AFTERNOON)
    expect((await getRequest(owner, request)).nextStep).toBe("offer_slots")

    await owner.call("removeTimeOff", { params: { id: timeOff.id } })
    expect((await getRequest(owner, request)).nextStep).toBe("choose_slot")
  })
})
