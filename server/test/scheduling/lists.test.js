import { describe, expect, test } from "vitest"
import { createRequest } from "../support/requests"
import {
  addTimeOff,
  bookVisit,
  cancelVisit,
  updateVisit,
} from "../support/scheduling"
import { createCustomer, createTechnician } from "../support/users"
import { getTuesdayTime, startSchedulingSuite } from "./suite"

const { server, owner, createBookedJob } = await startSchedulingSuite()

function listIds(records) {
  return records.map(({ id }) => id)
}

async function listAppointmentIds(user, query) {
  const { items } = await user.call("listAppointments", { query })
  return listIds(items)
}

async function getAgendaDay(date, technician) {
  const { appointments, timeOff } = await owner.call("getAgenda", {
    query: { from: date, dayCount: 1 },
  })
  return [...appointments, ...timeOff].filter(
    ({ technicianId }) => technicianId === technician.id
  )
}

/** Books one customer's visits on 2, 3 and 4 March. */
async function createThreeVisits() {
  const customer = await createCustomer(server)
  const technician = await createTechnician(server, owner)
  const visits = []
  for (const day of [2, 3, 4]) {
    visits.push(
      await bookVisit(
        technician,
        await createRequest(customer),
        `2027-03-0${day}T09:00`
      )
    )
  }
  return { customer, technician, visits, ids: listIds(visits) }
}

describe("listing appointments", () => {
  test("gives a customer their own, latest first", async () => {
    await createBookedJob()
    const { customer, ids } = await createThreeVisits()
    expect(await listAppointmentIds(customer)).toEqual(ids.toReversed())
  })

  test("gives a technician's upcoming visits, soonest first", async () => {
    const { technician, ids } = await createThreeVisits()
    expect(
      await listAppointmentIds(owner, {
        period: "upcoming",
        technicianId: technician.id,
      })
    ).toEqual(ids)
  })

  test("counts ended and cancelled visits as past", async () => {
    const { customer, visits, ids } = await createThreeVisits()
    await cancelVisit(customer, visits[2])
    server.clock.setTime(visits[0].end)
    expect(await listAppointmentIds(customer, { period: "past" })).toEqual([
      ids[2],
      ids[0],
    ])
    expect(await listAppointmentIds(customer, { period: "upcoming" })).toEqual([
      ids[1],
    ])
  })

  test("continues past from a cancelled future visit to the earlier ones", async () => {
    const { customer, visits, ids } = await createThreeVisits()
    await cancelVisit(customer, visits[2])
    server.clock.setTime(visits[0].end)
    const { nextCursor } = await customer.call("listAppointments", {
      query: { period: "past", limit: 1 },
    })
    expect(
      await listAppointmentIds(customer, { period: "past", cursor: nextCursor })
    ).toEqual([ids[0]])
  })

  test("keeps a visit that runs late among the upcoming", async () => {
    const { customer, technician, appointment } = await createBookedJob()
    await updateVisit(technician, appointment, { action: "start" })
    server.clock.setTime("2027-03-02T11:00:00Z")
    expect(await listAppointmentIds(customer, { period: "upcoming" })).toEqual([
      appointment.id,
    ])
  })

  test.each(["all", "upcoming"])(
    "continues %s from its cursor",
    async (period) => {
      const { customer } = await createThreeVisits()
      const firstPage = await customer.call("listAppointments", {
        query: { period, limit: 2 },
      })
      const secondPageIds = await listAppointmentIds(customer, {
        period,
        cursor: firstPage.nextCursor,
      })
      expect([...listIds(firstPage.items), ...secondPageIds]).toEqual(
        await listAppointmentIds(customer, { period })
      )
    }
  )

  test("returns all of the caller's ids in one page, and nobody else's", async () => {
    const { customer, ids } = await createThreeVisits()
    const { appointment: foreignAppointment } = await createBookedJob()
    const query = { ids: [...ids, foreignAppointment.id].join(), limit: 1 }
    const { items, nextCursor } = await customer.call("listAppointments", {
      query,
    })
    expect([listIds(items), nextCursor]).toEqual([ids.toReversed(), null])
  })
})

describe("the agenda", () => {
  test("lists 2027-07-14T22:30Z under 15 July", async () => {
    const { technician, appointment } = await createBookedJob(
      "2027-07-14T22:30:00Z"
    )
    expect(await getAgendaDay("2027-07-14", technician)).toEqual([])
    expect(await getAgendaDay("2027-07-15", technician)).toEqual([appointment])
  })

  test("lists a visit that crosses midnight under both days", async () => {
    const { technician, appointment } = await createBookedJob(
      getTuesdayTime("23:30")
    )
    expect(await getAgendaDay("2027-03-02", technician)).toEqual([appointment])
    expect(await getAgendaDay("2027-03-03", technician)).toEqual([appointment])
  })

  test("omits a cancelled visit", async () => {
    const { technician, appointment } = await createBookedJob()
    await cancelVisit(owner, appointment)
    expect(await getAgendaDay("2027-03-02", technician)).toEqual([])
  })

  test("keeps a visit that ended with No access", async () => {
    const { technician, appointment } = await createBookedJob()
    const missedVisit = await updateVisit(technician, appointment, {
      action: "no_access",
    })
    expect(await getAgendaDay("2027-03-02", technician)).toEqual([missedVisit])
  })

  test("shows time off together with the visit that it covers", async () => {
    const { technician, appointment } = await createBookedJob()
    const timeOff = await addTimeOff(
      owner,
      technician,
      "2027-03-01T00:00",
      "2027-03-06T00:00"
    )
    expect(await getAgendaDay("2027-03-02", technician)).toEqual([
      appointment,
      timeOff,
    ])
  })
})
