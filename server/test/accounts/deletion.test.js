import { DELETED_USER_NAME } from "@fusewell/contract"
import { afterAll, describe, expect, test } from "vitest"
import { createMarkedCustomer } from "../support/erasure"
import {
  createPhonedInRequest,
  createRequest,
  getRequest,
} from "../support/requests"
import { bookVisit, offerSlots } from "../support/scheduling"
import { refreshSession } from "../support/signInCalls"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import {
  createCustomer,
  createPhoneNumber,
  createTechnician,
  signIn,
  signInOwner,
} from "../support/users"

const VISIT_START = "2027-03-05T09:00"

const server = await startSuiteServer()
const peer = await server.startPeer()
afterAll(peer.stop)
const owner = await signInOwner(server)

async function createBookedCustomer() {
  const customer = await createCustomer(server)
  const technician = await createTechnician(server, owner)
  await bookVisit(technician, await createRequest(customer), VISIT_START)
  return { customer, technician }
}

describe("after a customer's deletion", async () => {
  const customer = await createMarkedCustomer(server, owner)
  await customer.call("deleteMe")

  test("a completed job keeps its number, dates, amount and technician", async () => {
    const { number, area, siteType, createdAt } = customer.completedRequest
    const job = await getRequest(owner, customer.completedRequest)

    expect(job).toMatchObject({
      number,
      area,
      siteType,
      createdAt,
      status: "completed",
      quoteAmountCents: 12_200,
      customer: { fullName: DELETED_USER_NAME, phone: null },
    })
    expect(job.appointments[0]).toMatchObject({
      status: "done",
      technicianName: owner.fullName,
      report: null,
    })
  })

  test("the other requests are gone", async () => {
    const { items } = await owner.call("listRequests", {
      query: { status: "all" },
    })
    expect(items.filter(({ userId }) => userId === customer.id)).toMatchObject([
      { id: customer.completedRequest.id },
    ])
  })

  test("remaining messages have no text, and theirs no name", async () => {
    const { items } = await owner.call("listMessages", {
      params: customer.supportThread,
    })

    expect(items).toMatchObject([
      { senderName: owner.fullName, text: "", photoId: null },
      { senderName: DELETED_USER_NAME, text: "", photoId: null },
    ])
  })

  test("their threads wait for no reply", async () => {
    expect(await owner.call("countThreads")).toEqual({
      unread: 0,
      awaitingReply: 0,
    })
  })

  test("their tokens are refused, with the reason", async () => {
    expect((await customer.send("getMe")).status).toBe(401)
    expect((await refreshSession(peer, customer.tokens)).body.code).toBe(
      "account_deleted"
    )
  })

  test("their number starts an empty account", async () => {
    const newCustomer = await signIn(server, customer.phone)

    expect(newCustomer).toMatchObject({
      isNew: true,
      fullName: "",
      email: null,
    })
    for (const routeName of [
      "listAddresses",
      "listThreads",
      "listAppointments",
    ]) {
      expect((await newCustomer.call(routeName)).items).toEqual([])
    }
  })
})

describe("a customer's deletion", () => {
  test("closes their socket on another server", async () => {
    const customer = await createCustomer(server)
    const client = await openSocket(peer, customer)
    await customer.call("deleteMe")

    expect(await client.closeCode).toBe(4401)
  })

  test("tells the technician's open app of the cancelled visit", async () => {
    const { customer, technician } = await createBookedCustomer()
    const client = await openSocket(server, technician)
    await customer.call("deleteMe")

    expect((await client.waitForFrame("request:changed")).event).toMatchObject({
      kind: "visit_cancelled",
      details: { technicianId: technician.id },
    })
  })

  test("frees their visit's time for other offers", async () => {
    const customer = await createCustomer(server)
    const otherRequest = await createRequest(await createCustomer(server))
    await offerSlots(owner, otherRequest, [VISIT_START])
    await bookVisit(owner, await createRequest(customer), VISIT_START)
    await customer.call("deleteMe")

    expect(await getRequest(owner, otherRequest)).toMatchObject({
      nextStep: "choose_slot",
      slots: [{ taken: false }],
    })
  })

  test("tells staff devices to drop their copies", async () => {
    const customer = await createCustomer(server)
    const client = await openSocket(server, owner)
    await customer.call("deleteMe")

    expect(await client.waitForFrame("customer:erased")).toMatchObject({
      customerId: customer.id,
    })
  })

  test("is listed for staff devices that were offline, newest first", async () => {
    const customers = [
      await createCustomer(server),
      await createCustomer(server),
    ]
    for (const customer of customers) await customer.call("deleteMe")

    const firstPage = await owner.call("listErasures", { query: { limit: 1 } })
    const secondPage = await owner.call("listErasures", {
      query: { limit: 1, cursor: firstPage.nextCursor },
    })
    expect([...secondPage.items, ...firstPage.items]).toEqual(
      customers.map(({ id }) => ({
        customerId: id,
        erasedAt: server.clock.now().toISOString(),
      }))
    )
  })
})

describe("erasure by the owner", () => {
  test("covers a caller who never signed in", async () => {
    const phone = createPhoneNumber()
    const { customer } = await createPhonedInRequest(owner, phone)
    await owner.call("eraseCustomer", { params: customer })

    expect(await owner.call("lookUpCustomer", { body: { phone } })).toEqual({
      customer: null,
      addresses: [],
    })
  })

  test("can be repeated after a lost reply", async () => {
    const customer = await createCustomer(server)
    await owner.call("eraseCustomer", { params: customer })

    expect(
      (await owner.send("eraseCustomer", { params: customer })).status
    ).toBe(204)
  })

  test("answers 404 for a staff account", async () => {
    const technician = await createTechnician(server, owner)
    expect(
      (await owner.send("eraseCustomer", { params: technician })).status
    ).toBe(404)
  })
})

describe("a staff member's own deletion", () => {
  test("is refused for the last owner", async () => {
    expect(await owner.send("deleteMe")).toMatchObject({
      status: 409,
      body: { code: "last_owner" },
    })
  })

  test("is refused while they have upcoming visits", async () => {
    const { technician } = await createBookedCustomer()
    expect(await technician.send("deleteMe")).toMatchObject({
      status: 409,
      body: { code: "has_upcoming_visits" },
    })
  })

  test("otherwise ends their sessions", async () => {
    const technician = await createTechnician(server, owner)
    await technician.call("deleteMe")

    expect((await refreshSession(server, technician.tokens)).body.code).toBe(
      "account_deleted"
    )
  })
})
