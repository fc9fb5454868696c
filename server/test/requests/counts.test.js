import pg from "pg"
import { expect, onTestFinished, test } from "vitest"
import {
  createRequest,
  listAllRequests,
  sendQuote,
  setRequestStatus,
} from "../support/requests"
import { startSuiteServer } from "../support/testServer"
import { createCustomer, signInOwner } from "../support/users"

const server = await startSuiteServer()
const owner = await signInOwner(server)
const customer = await createCustomer(server)

async function expectCountsToMatchLists() {
  const { byStatus } = await owner.call("countRequests")
  for (const [status, count] of Object.entries(byStatus)) {
    expect(await listAllRequests(owner, { status }), status).toHaveLength(count)
  }
}

/** Resolves with a client whose open transaction has cancelled `request`. */
async function beginCancellation(request) {
  const client = new pg.Client(server.databaseUrl)
  await client.connect()
  onTestFinished(() => client.end())
  await client.query("BEGIN")
  await client.query(
    "UPDATE requests SET status = 'cancelled', next_step = 'none' WHERE id = $1",
    [request.id]
  )
  return client
}

test("counts follow concurrent changes", async () => {
  const changes = Array.from({ length: 8 }).flatMap(() => [
    createRequest(customer),
    createRequest(customer).then((request) => sendQuote(owner, request)),
    createRequest(customer).then((request) =>
      setRequestStatus(customer, request, "cancelled")
    ),
  ])
  await Promise.all(changes)

  await expectCountsToMatchLists()
})

test("counts follow the deletion of an account", async () => {
  const leavingCustomer = await createCustomer(server)
  await createRequest(leavingCustomer)
  await leavingCustomer.call("deleteMe")

  await expectCountsToMatchLists()
})

test("a new request does not wait for a transaction that changed the same count", async () => {
  const client = await beginCancellation(
    await createRequest(customer, { area: "climate" })
  )
  await createRequest(customer, { area: "climate" })
  await client.query("COMMIT")

  await expectCountsToMatchLists()
})

test("a change that is rolled back is not counted", async () => {
  const client = await beginCancellation(await createRequest(customer))
  await client.query("ROLLBACK")

  await expectCountsToMatchLists()
})

test("an update that moves no request to another group writes no count", async () => {
  const request = await createRequest(customer)
  const selectRowVersions = () =>
    server.db.query("SELECT id, xmin FROM request_counts ORDER BY id")
  const rowVersions = await selectRowVersions()

  await server.db.query(
    "UPDATE requests SET title = 'No power' WHERE id = $1",
    [request.id]
  )

  expect(await selectRowVersions()).toEqual(rowVersions)
})
