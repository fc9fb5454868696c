import { expect, test } from "vitest"
import { createRequest, getRequest, sendQuote } from "../support/requests"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)
const request = await createRequest(customer)

test("the export is a dated JSON attachment", async () => {
  const { headers } = await customer.send("exportMyData")
  expect(headers.get("content-disposition")).toMatch(
    /^attachment; filename="?fusewell-2027-03-01\.json/
  )
})

test("it holds the profile, addresses, devices and requests", async () => {
  await sendQuote(owner, request)

  expect(await customer.call("exportMyData")).toMatchObject({
    profile: await customer.call("getMe"),
    addresses: [customer.address],
    devices: [{ id: customer.sessionId }],
    requests: [await getRequest(customer, request)],
  })
})

test("it holds both sides of each conversation, in order", async () => {
  for (const user of [customer, owner]) {
    const client = await openSocket(server, user)
    await client.sendMessage({
      threadId: request.threadId,
      text: `From ${user.role}`,
    })
  }

  expect((await customer.call("exportMyData")).conversations).toMatchObject([
    {
      requestId: request.id,
      messages: [{ text: "From customer" }, { text: "From staff" }],
    },
  ])
})

test("it holds no private note", async () => {
  await owner.call("addPrivateNote", {
    params: request,
    body: { text: "Pays late" },
  })
  expect(JSON.stringify(await customer.call("exportMyData"))).not.toContain(
    "Pays late"
  )
})

test("another user's export holds nothing of this customer", async () => {
  for (const user of [owner, await createCustomer(server)]) {
    const data = await user.call("exportMyData")

    expect(data.profile.id).toBe(user.id)
    expect(JSON.stringify(data)).not.toContain(customer.id)
  }
})
