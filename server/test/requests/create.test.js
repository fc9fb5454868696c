import { randomUUID } from "node:crypto"
import { requestDetailSchema } from "@fusewell/contract"
import { expect, test } from "vitest"
import {
  createRequest,
  getRequest,
  REQUEST_FIELDS,
  uploadPhoto,
} from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
const MORNING = { start: "2027-03-29T08:00", end: "2027-03-29T12:00" }

function postRequest(fields) {
  return customer.send("createRequest", {
    body: { ...REQUEST_FIELDS, addressId: customer.address.id, ...fields },
  })
}

test("the reply equals the stored request", async () => {
  const photo = await uploadPhoto(customer)
  const request = await createRequest(customer, {
    photoIds: [photo.id],
    preferredWindows: [MORNING],
    isUrgent: true,
  })

  expect(await getRequest(customer, request)).toEqual(request)
})

test("the reply has exactly the contract's fields", async () => {
  const request = await createRequest(customer)

  expect(requestDetailSchema.parse(request)).toEqual(request)
})

test("a new request is submitted and its history names the customer", async () => {
  expect(await createRequest(customer)).toMatchObject({
    status: "submitted",
    isSeen: false,
    history: [{ kind: "request_submitted", actorName: "Anna Ferri" }],
  })
})

test("requests are numbered in sequence", async () => {
  const first = await createRequest(customer)
  const second = await createRequest(customer)

  expect(second.number).toBe(first.number + 1)
})

test("staff sockets hear of a new request", async () => {
  const socket = await openSocket(server, owner)
  const request = await createRequest(customer)

  expect(await socket.waitForFrame("request:changed")).toMatchObject({
    requestId: request.id,
    event: { kind: "request_submitted", requestNumber: request.number },
  })
})

test.each([
  ["updateAddress", { line: "Via Nuova 1" }],
  ["deleteAddress", undefined],
])("%s leaves the request's copy unchanged", async (routeName, body) => {
  const mover = await createCustomer(server)
  const request = await createRequest(mover)
  await mover.call(routeName, { params: { id: mover.address.id }, body })

  expect((await getRequest(mover, request)).address.line).toBe(
    "Via dei Tigli 14"
  )
})

test("a location alone leaves addressId empty", async () => {
  const location = { addressId: null, lat: 44.4949, lng: 11.3426 }

  expect(await createRequest(customer, location)).toMatchObject({
    ...location,
    address: null,
  })
})

test("an address or a location is required", async () => {
  const { body } = await postRequest({ addressId: null })

  expect(body.fields).toHaveProperty("addressId")
})

test("another customer's address is not found", async () => {
  const stranger = await createCustomer(server)
  const { body } = await postRequest({
    addressId: stranger.address.id,
    lat: 44,
    lng: 11,
  })

  expect(body.code).toBe("address_not_found")
})

test("an emergency is an intervention without preferred windows", async () => {
  const request = await createRequest(customer, {
    area: "emergency_electrical",
    type: "quote",
    preferredWindows: [MORNING],
  })

  expect(request).toMatchObject({ type: "intervention", preferredWindows: [] })
})

test("a quote request drops preferred windows", async () => {
  const request = await createRequest(customer, {
    type: "quote",
    preferredWindows: [MORNING],
  })

  expect(request.preferredWindows).toEqual([])
})

test("preferred windows come back with the firm's offset", async () => {
  const request = await createRequest(customer, {
    preferredWindows: [
      { start: "2027-03-29T08:00", end: "2027-03-29T10:00:00Z" },
    ],
  })

  expect(request.preferredWindows).toEqual([
    { start: "2027-03-29T08:00:00+02:00", end: "2027-03-29T12:00:00+02:00" },
  ])
})

test("a window that ends before it starts is refused", async () => {
  const { body } = await postRequest({
    preferredWindows: [{ start: MORNING.end, end: MORNING.start }],
  })

  expect(Object.keys(body.fields)).toEqual(["preferredWindows.0.end"])
})

test.each(["🔥", "é", "e\u0301", "漏"])(
  "a padded title of 80 × %s is accepted",
  async (character) => {
    const request = await createRequest(customer, {
      title: `  ${character.repeat(80)} `,
    })

    expect(request.title).toBe(character.normalize().repeat(80))
  }
)

test.each([
  ["81 characters", "🔥".repeat(81)],
  ["2 characters", " ab  "],
  ["a NUL byte", "No\0power"],
  ["an unpaired surrogate", "No \ud83d power"],
])("a title with %s is a 400", async (_description, title) => {
  expect(await postRequest({ title })).toMatchObject({
    status: 400,
    body: { fields: { title: expect.any(String) } },
  })
})

test.each([0, 1])(
  "concurrent calls with one clientId and %i photos make one request",
  async (photoCount) => {
    const sender = await createCustomer(server)
    const photoIds = [(await uploadPhoto(sender)).id].slice(0, photoCount)
    const fields = { clientId: randomUUID(), photoIds }
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => createRequest(sender, fields))
    )

    expect(replies).toEqual(Array(10).fill(replies[0]))
    expect((await sender.call("listRequests")).items).toHaveLength(1)
  }
)

test("two customers may use the same clientId", async () => {
  const clientId = randomUUID()
  const first = await createRequest(customer, { clientId })
  const second = await createRequest(await createCustomer(server), { clientId })

  expect(second.id).not.toBe(first.id)
})

test("photos keep the order of photoIds", async () => {
  const photos = [
    await uploadPhoto(customer),
    await uploadPhoto(customer),
    await uploadPhoto(customer),
  ].reverse()
  const request = await createRequest(customer, {
    photoIds: photos.map(({ id }) => id),
  })

  expect((await getRequest(owner, request)).photos).toEqual(photos)
})

test("someone else's photo refuses the whole request", async () => {
  const sender = await createCustomer(server)
  const photo = await uploadPhoto(customer)

  await expect(createRequest(sender, { photoIds: [photo.id] })).rejects.toThrow(
    "photo_not_found"
  )
  expect((await sender.call("listRequests")).items).toEqual([])
})
