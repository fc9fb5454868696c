import { randomUUID } from "node:crypto"
import { staffMemberSchema } from "@fusewell/contract"
import { describe, expect, onTestFinished, test } from "vitest"
import { getTuesdayTime, startSchedulingSuite } from "../scheduling/suite"
import { getRequest } from "../support/requests"
import {
  addTimeOff,
  bookVisit,
  finishVisit,
  getAppointment,
  offerSlots,
  rescheduleVisit,
} from "../support/scheduling"
import { openSocket } from "../support/socket"
import { startTestServer } from "../support/testServer"
import {
  createCustomer,
  createPhoneNumber,
  createTechnician,
  signIn,
  signInOwner,
} from "../support/users"

const { server, owner, createCustomerRequest, createJob, createBookedJob } =
  await startSchedulingSuite()

function addMember(fields) {
  return owner.call("addStaffMember", {
    body: { phone: createPhoneNumber(), fullName: "Sara Monti", ...fields },
  })
}

function updateMember(member, body) {
  return owner.call("updateStaffMember", { params: { id: member.id }, body })
}

function removeMember(member) {
  return owner.call("removeStaffMember", { params: { id: member.id } })
}

async function findMember(member) {
  const { items } = await owner.call("listStaff")
  return items.find(({ id }) => id === member.id)
}

async function listOnCallIds() {
  const { items } = await owner.call("listStaff")
  return items.filter(({ isOnCall }) => isOnCall).map(({ id }) => id)
}

describe("adding staff", () => {
  test("starts the member with every trade and weekday hours", async () => {
    const { trades, weeklyHours } = staffMemberSchema
      .strict()
      .parse(await addMember())
    expect([trades.length, weeklyHours.length]).toEqual([4, 5])
  })

  test("lets the member sign in as staff, past Profile setup", async () => {
    const { phone } = await addMember()
    expect(await signIn(server, phone)).toMatchObject({
      role: "staff",
      isOwner: false,
      isNew: false,
      fullName: "Sara Monti",
    })
  })

  test("is for owners only", async () => {
    const technician = await createTechnician(server, owner)
    await expect(createTechnician(server, technician)).rejects.toThrow(
      "forbidden"
    )
  })

  test("returns the first member for a repeated clientId", async () => {
    const fields = { phone: createPhoneNumber(), clientId: randomUUID() }
    const [first, second] = await Promise.all([
      addMember(fields),
      addMember(fields),
    ])
    expect(second).toEqual(first)
  })

  test("refuses a colleague's number", async () => {
    await expect(addMember({ phone: owner.phone })).rejects.toThrow(
      "phone_in_use"
    )
  })

  test("refuses the number of a customer who has requests", async () => {
    const { customer } = await createCustomerRequest()
    await expect(addMember({ phone: customer.phone })).rejects.toThrow(
      "phone_in_use"
    )
  })

  test("converts a customer without requests, who signs in again", async () => {
    const customer = await createCustomer(server)
    await addMember({ phone: customer.phone })
    expect((await customer.send("getMe")).status).toBe(401)
    expect(await signIn(server, customer.phone)).toMatchObject({
      id: customer.id,
      role: "staff",
    })
  })
})

describe("updating staff", () => {
  test("changes only the given fields", async () => {
    const member = await addMember()
    const changes = {
      trades: ["climate"],
      weeklyHours: [{ weekday: 6, start: "08:00", end: "13:00" }],
    }
    expect(await updateMember(member, changes)).toEqual({
      ...member,
      ...changes,
    })
  })

  test("is announced to the team", async () => {
    const member = await addMember()
    const socket = await openSocket(server, owner)
    await updateMember(member, { fullName: "Sara Monti Neri" })
    await socket.flushFrames()
    expect(socket.listFrames("staff:changed")).toHaveLength(1)
  })

  test("puts one member on call, and the owner when nobody is", async () => {
    const member = await addMember()
    await updateMember(member, { isOnCall: true })
    expect(await listOnCallIds()).toEqual([member.id])

    await updateMember(member, { isOnCall: false })
    expect(await listOnCallIds()).toEqual([owner.id])
  })

  test("keeps an owner when two step down at once", async () => {
    const ownServer = await startTestServer()
    onTestFinished(ownServer.stop)
    const founder = await signInOwner(ownServer)
    const partner = await createTechnician(ownServer, founder)
    await founder.call("updateStaffMember", {
      params: { id: partner.id },
      body: { isOwner: true },
    })

    const replies = await Promise.all(
      [founder, partner].map((user) =>
        user.send("updateStaffMember", {
          params: { id: user.id },
          body: { isOwner: false },
        })
      )
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
  })
})

describe("removing staff", () => {
  test("ends the member's access at once, on sockets too", async () => {
    const technician = await createTechnician(server, owner)
    const socket = await openSocket(server, technician)
    await removeMember(technician)
    expect((await technician.send("listStaff")).status).toBe(401)
    expect(await socket.closeCode).toBe(4401)
  })

  test("refuses the last owner", async () => {
    await expect(removeMember(owner)).rejects.toThrow("last_owner")
  })

  test("waits until upcoming visits are reassigned", async () => {
    const { technician, appointment } = await createBookedJob()
    await expect(removeMember(technician)).rejects.toThrow(
      "has_upcoming_visits"
    )

    await rescheduleVisit(owner, appointment, {
      technicianId: (await addMember()).id,
    })
    await removeMember(technician)
    expect(await findMember(technician)).toBeUndefined()
  })

  test("keeps the member's name on past visits", async () => {
    const { customer, technician, appointment } = await createBookedJob()
    await finishVisit(technician, appointment)
    await removeMember(technician)
    expect((await getAppointment(customer, appointment)).technicianName).toBe(
      "Marco Bianchi"
    )
  })

  test("frees the member's number for a new account", async () => {
    const member = await addMember()
    await removeMember(member)
    expect(await signIn(server, member.phone)).toMatchObject({
      role: "customer",
      isNew: true,
    })
  })

  test("withdraws the member's offered slots", async () => {
    const { request, technician } = await createJob()
    await offerSlots(technician, request, [getTuesdayTime("09:00")])
    await removeMember(technician)
    expect(await getRequest(owner, request)).toMatchObject({
      nextStep: "offer_slots",
      slots: [{ taken: true }],
    })
  })

  test("stops new bookings for the member", async () => {
    const { request, technician } = await createJob()
    await removeMember(technician)
    await expect(
      bookVisit(owner, request, "now", { technicianId: technician.id })
    ).rejects.toThrow("technician_unavailable")
  })

  test("puts the owner back on call", async () => {
    const member = await addMember()
    await updateMember(member, { isOnCall: true })
    await removeMember(member)
    expect(await listOnCallIds()).toEqual([owner.id])
  })
})

describe("time off", () => {
  test("is listed with its member until it ends", async () => {
    const member = await addMember()
    await addTimeOff(owner, member, "2027-02-01T00:00", "2027-02-08T00:00")
    await addTimeOff(owner, member, "2027-03-27T00:00", "2027-03-30T00:00")
    expect((await findMember(member)).timeOff).toMatchObject([
      { start: "2027-03-27T00:00:00+01:00", end: "2027-03-30T00:00:00+02:00" },
    ])
  })

  test("must end after its start", async () => {
    const time = getTuesdayTime("09:00")
    await expect(addTimeOff(owner, owner, time, time)).rejects.toThrow(
      "invalid_input"
    )
  })

  test("is stored once for a repeated clientId", async () => {
    const member = await addMember()
    const input = {
      params: { id: member.id },
      body: {
        start: getTuesdayTime("09:00"),
        end: getTuesdayTime("12:00"),
        clientId: randomUUID(),
      },
    }
    const timeOff = await owner.call("addTimeOff", input)
    await owner.call("addTimeOff", input)
    expect((await findMember(member)).timeOff).toEqual([timeOff])
  })

  test("answers 404 for a customer's id", async () => {
    const customer = await createCustomer(server)
    await expect(
      addTimeOff(
        owner,
        customer,
        getTuesdayTime("09:00"),
        getTuesdayTime("12:00")
      )
    ).rejects.toThrow("not_found")
  })
})
