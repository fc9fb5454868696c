import { randomUUID } from "node:crypto"
import { mkdir, rm, rmdir } from "node:fs/promises"
import path from "node:path"
import { describe, expect, onTestFinished, test, vi } from "vitest"
import {
  createMarkedCustomer,
  createTracePattern,
  listMatchingTables,
  MARKED_ADDRESS,
  MARKED_REQUEST,
  MARKER,
} from "../support/erasure"
import { listPhotoFiles } from "../support/photoFiles"
import {
  createRequest,
  getRequest,
  sendQuote,
  uploadPhoto,
} from "../support/requests"
import { requestAnotherTime } from "../support/scheduling"
import { openSocket } from "../support/socket"
import { startSuiteServer } from "../support/testServer"
import { signInOwner } from "../support/users"

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 }

const server = await startSuiteServer({ databasePoolSize: 16 })
const owner = await signInOwner(server)

async function expectNoTrace(customer) {
  const pattern = createTracePattern(customer)
  expect(await listMatchingTables(server, pattern)).toEqual([])
  expect(server.logLines.filter((line) => pattern.test(line))).toEqual([])
  await expect.poll(() => listPhotoFiles(server), WAIT_OPTIONS).toEqual([])
}

function listBlockedBackends() {
  return server.db.query(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
  )
}

function waitForBlockedBackends(minCount) {
  return vi.waitUntil(async () => {
    const backends = await listBlockedBackends()
    return backends.length >= minCount && backends
  }, WAIT_OPTIONS)
}

/** Holds the deletion before its last write while `work` runs, and resolves with its reply. */
async function pauseDeletion(customer, work) {
  const { reply } = await server.db.runTransaction(async (tx) => {
    await tx.query("LOCK TABLE erasures IN SHARE MODE")
    const reply = customer.send("deleteMe")
    const [backend] = await waitForBlockedBackends(1)
    await work(backend)
    return { reply }
  })
  return reply
}

/** Every kind of write that can carry data about `customer`. */
async function createWriters(customer) {
  const { completedRequest, scheduledRequest, supportThread } = customer
  const customerSocket = await openSocket(server, customer)
  const staffSocket = await openSocket(server, owner)
  return [
    () => customer.call("updateMe", { body: { fullName: `Eva ${MARKER}` } }),
    () => customer.call("createAddress", { body: MARKED_ADDRESS }),
    () =>
      createRequest(customer, {
        ...MARKED_REQUEST,
        addressId: null,
        lat: 1,
        lng: 1,
      }),
    () => uploadPhoto(customer),
    () =>
      requestAnotherTime(customer, customer.upcomingVisit, { reason: MARKER }),
    () => {
      customerSocket.sendFrame({
        type: "message:send",
        clientId: randomUUID(),
        threadId: supportThread.id,
        text: MARKER,
      })
      return customerSocket.closeCode
    },
    () =>
      staffSocket.sendMessage({
        threadId: completedRequest.threadId,
        text: MARKER,
      }),
    () =>
      owner.call("addPrivateNote", {
        params: completedRequest,
        body: { text: MARKER },
      }),
    () =>
      sendQuote(owner, scheduledRequest, { amountCents: 100, notes: MARKER }),
    () => uploadPhoto(owner, { threadId: supportThread.id }),
  ]
}

function runWriters(writers) {
  return Promise.allSettled(writers.map((write) => write()))
}

test("the scan finds a customer's data before the deletion", async () => {
  const customer = await createMarkedCustomer(server, owner)
  onTestFinished(() => customer.call("deleteMe"))

  expect(await listPhotoFiles(server)).toHaveLength(20)
  expect(
    await listMatchingTables(server, createTracePattern(customer))
  ).toEqual([
    "addresses",
    "messages",
    "quote_lines",
    "quotes",
    "request_events",
    "request_notes",
    "requests",
    "sessions",
    "users",
    "work_reports",
  ])
})

test.each([
  ["the customer", (customer) => customer.call("deleteMe")],
  [
    "the owner",
    (customer) => owner.call("eraseCustomer", { params: customer }),
  ],
])(
  "a deletion by %s leaves no trace in tables, logs or files",
  async (_actor, deleteAccount) => {
    const customer = await createMarkedCustomer(server, owner)
    await deleteAccount(customer)

    await expectNoTrace(customer)
  }
)

describe("concurrent writes", () => {
  test("writes that wait for the deletion store nothing afterwards", async () => {
    const customer = await createMarkedCustomer(server, owner)
    const writers = await createWriters(customer)
    let writes
    await pauseDeletion(customer, async () => {
      writes = runWriters(writers)
      await waitForBlockedBackends(1 + writers.length)
    })
    await writes

    await expectNoTrace(customer)
  })

  test("writes that race the deletion neither fail it nor survive it", async () => {
    const customer = await createMarkedCustomer(server, owner)
    const writes = runWriters(await createWriters(customer))
    await customer.call("deleteMe")
    await writes

    await expectNoTrace(customer)
  })
})

describe("a crash", () => {
  test("before the commit leaves the account whole, to be deleted again", async () => {
    const customer = await createMarkedCustomer(server, owner)
    const expected = await getRequest(customer, customer.scheduledRequest)
    const reply = await pauseDeletion(customer, ({ pid }) =>
      server.db.query("SELECT pg_terminate_backend($1)", [pid])
    )

    expect(reply.status).toBe(503)
    expect(await getRequest(customer, customer.scheduledRequest)).toEqual(
      expected
    )
    await customer.call("deleteMe")
    await expectNoTrace(customer)
  })

  test("half-way through the files is retried until they are gone", async () => {
    const customer = await createMarkedCustomer(server, owner)
    const filePaths = await listPhotoFiles(server)
    // A directory in a file's place makes its removal throw.
    const blockedPath = path.join(server.photoDirectory, filePaths[0])
    await rm(blockedPath)
    await mkdir(blockedPath)

    await customer.call("deleteMe")
    await vi.waitUntil(
      () =>
        server.db.queryOptional(
          "SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL"
        ),
      WAIT_OPTIONS
    )
    await rmdir(blockedPath)

    await expectNoTrace(customer)
  })
})
