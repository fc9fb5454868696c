import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import {
  correctPhone,
  createPhonedInRequest,
  getRequest,
  uploadPhoto,
} from "../support/requests"
import { OWNER_PHONE, startSuiteServer } from "../support/testServer"
import {
  createCustomer,
  createPhoneNumber,
  signIn,
  signInOwner,
} from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)

function lookUpCustomer(phone) {
  return owner.call("lookUpCustomer", { body: { phone } })
}

async function listRequestIds(user) {
  return (await user.call("listRequests")).items.map(({ id }) => id)
}

test("the caller finds the request at their first sign-in", async () => {
  const phone = createPhoneNumber()
  const request = await createPhonedInRequest(owner, phone)

  expect(await listRequestIds(await signIn(server, phone))).toEqual([
    request.id,
  ])
})

test("the reply equals the stored request", async () => {
  const request = await createPhonedInRequest(owner, createPhoneNumber())

  expect(await getRequest(owner, request)).toEqual(request)
})

test("the history names who took the call", async () => {
  const { history } = await createPhonedInRequest(owner, createPhoneNumber())

  expect(history).toMatchObject([
    { kind: "request_phoned_in", actorName: "Giulia Rossi" },
  ])
})

test("a new caller's name and address are found at their next call", async () => {
  const phone = createPhoneNumber()
  await createPhonedInRequest(owner, phone)

  expect(await lookUpCustomer(phone)).toMatchObject({
    customer: { fullName: "Elena Conti", hasSignedIn: false },
    addresses: [{ line: "Via Marsala 8", isDefault: true }],
  })
})

test("a known customer's number attaches to the account and overwrites nothing", async () => {
  const customer = await createCustomer(server)
  const accountBefore = await lookUpCustomer(customer.phone)
  const request = await createPhonedInRequest(owner, customer.phone)

  expect(request).toMatchObject({
    userId: customer.id,
    address: { line: "Via Marsala 8" },
  })
  expect(await lookUpCustomer(customer.phone)).toEqual(accountBefore)
})

test("a staff number is refused", async () => {
  await expect(createPhonedInRequest(owner, OWNER_PHONE)).rejects.toThrow(
    "phone_in_use"
  )
})

test("a refused request leaves no account behind", async () => {
  const phone = createPhoneNumber()
  const fields = {
    address: undefined,
    addressId: (await createCustomer(server)).address.id,
  }

  await expect(createPhonedInRequest(owner, phone, fields)).rejects.toThrow(
    "address_not_found"
  )
  expect((await lookUpCustomer(phone)).customer).toBeNull()
})

test("concurrent calls with one clientId make one request", async () => {
  const phone = createPhoneNumber()
  const fields = { clientId: randomUUID() }
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => createPhonedInRequest(owner, phone, fields))
  )

  expect(new Set(replies.map(({ id }) => id)).size).toBe(1)
})

test("a corrected number gets the request, and the wrong one does not", async () => {
  const [wrongPhone, phone] = [createPhoneNumber(), createPhoneNumber()]
  const request = await createPhonedInRequest(owner, wrongPhone)
  await correctPhone(owner, request, phone)

  expect(await listRequestIds(await signIn(server, phone))).toEqual([
    request.id,
  ])
  expect(await listRequestIds(await signIn(server, wrongPhone))).toEqual([])
})

test("correcting to a known customer's number moves the request, its thread and its photos", async () => {
  const customer = await createCustomer(server)
  const photo = await uploadPhoto(owner)
  const request = await createPhonedInRequest(owner, createPhoneNumber(), {
    photoIds: [photo.id],
  })
  await correctPhone(owner, request, customer.phone)

  expect(await listRequestIds(customer)).toEqual([request.id])
  expect(
    (await customer.send("getThread", { params: { id: request.threadId } }))
      .status
  ).toBe(200)
  expect(
    (await customer.send("getPhoto", { params: { id: photo.id } })).status
  ).toBe(200)
})

test("a moved request leaves no name or address under the wrong number", async () => {
  const wrongPhone = createPhoneNumber()
  const request = await createPhonedInRequest(owner, wrongPhone)
  await correctPhone(owner, request, (await createCustomer(server)).phone)

  expect(await lookUpCustomer(wrongPhone)).toEqual({
    customer: null,
    addresses: [],
  })
})

test("a correction leaves the wrong number's other requests where they are", async () => {
  const phone = createPhoneNumber()
  const earlierRequest = await createPhonedInRequest(owner, phone)
  await correctPhone(
    owner,
    await createPhonedInRequest(owner, phone),
    createPhoneNumber()
  )

  expect(await listRequestIds(await signIn(server, phone))).toEqual([
    earlierRequest.id,
  ])
})

test("the number is fixed once the customer has signed in", async () => {
  const phone = createPhoneNumber()
  const request = await createPhonedInRequest(owner, phone)
  await signIn(server, phone)

  await expect(
    correctPhone(owner, request, createPhoneNumber())
  ).rejects.toThrow("customer_signed_in")
})
