import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { createRequest, getRequest } from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, createTechnician, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const technician = await createTechnician(server, owner)
const customer = await createCustomer(server)

function addNote(staff, { id }, text, clientId) {
  return staff.call("addPrivateNote", {
    params: { id },
    body: { text, clientId },
  })
}

function getOfficeDetail({ id }) {
  return owner.call("getOfficeDetail", { params: { id } })
}

function setUrgency({ id }, isUrgent) {
  return owner.call("setRequestUrgency", { params: { id }, body: { isUrgent } })
}

test("notes are listed newest first with their authors", async () => {
  const request = await createRequest(customer)
  await addNote(owner, request, "Pays late")
  await addNote(technician, request, "Bring the long ladder")

  expect((await getOfficeDetail(request)).notes).toMatchObject([
    { authorName: "Marco Bianchi", text: "Bring the long ladder" },
    { authorName: "Giulia Rossi", text: "Pays late" },
  ])
})

test("a note changes nothing in the customer's detail", async () => {
  const request = await createRequest(customer)
  server.clock.advanceTime(1000)
  await addNote(owner, request, "Pays late")

  expect(await getRequest(customer, request)).toEqual(request)
})

test("a note is announced to staff only", async () => {
  const request = await createRequest(customer)
  const customerSocket = await openSocket(server, customer)
  const staffSocket = await openSocket(server, technician)
  await addNote(owner, request, "Pays late")
  await staffSocket.waitForFrame("office:changed")
  await customerSocket.flushFrames()

  expect(customerSocket.frames.map(({ type }) => type)).toEqual([
    "ready",
    "pong",
  ])
})

test("a repeated clientId adds one note", async () => {
  const request = await createRequest(customer)
  const clientId = randomUUID()
  await addNote(owner, request, "Pays late", clientId)
  const repeatedNote = await addNote(owner, request, "Pays late", clientId)

  expect((await getOfficeDetail(request)).notes).toEqual([repeatedNote])
})

test("an erased job takes no notes", async () => {
  const request = await createRequest(customer)
  await server.db.query("UPDATE requests SET is_erased = true WHERE id = $1", [
    request.id,
  ])

  await expect(addNote(owner, request, "Anna called")).rejects.toThrow(
    "invalid_status"
  )
})

test("earlier jobs are the same customer's older requests, newest first", async () => {
  const regular = await createCustomer(server)
  const first = await createRequest(regular)
  const second = await createRequest(regular)
  const current = await createRequest(regular)
  await createRequest(regular)

  expect((await getOfficeDetail(current)).earlierRequests).toMatchObject([
    { id: second.id },
    { id: first.id },
  ])
})

test("only the first staff member to see a request is recorded", async () => {
  const request = await createRequest(customer)
  await technician.call("markRequestSeen", { params: { id: request.id } })
  await owner.call("markRequestSeen", { params: { id: request.id } })

  expect(await getRequest(customer, request)).toMatchObject({
    seenByName: "Marco Bianchi",
    history: [{ kind: "request_submitted" }, { kind: "request_seen" }],
  })
})

test("staff lower a request's urgency", async () => {
  const request = await createRequest(customer, { isUrgent: true })
  const { isUrgent, history } = await setUrgency(request, false)

  expect([isUrgent, history.at(-1).kind]).toEqual([false, "urgency_lowered"])
})

test("raising urgency moves a request above newer ones", async () => {
  const request = await createRequest(customer)
  await createRequest(customer)
  await setUrgency(request, true)

  expect((await owner.call("listRequests")).items[0].id).toBe(request.id)
})

test("an emergency's urgency is fixed", async () => {
  const request = await createRequest(customer, {
    area: "emergency_electrical",
  })

  await expect(setUrgency(request, false)).rejects.toThrow("invalid_status")
})
