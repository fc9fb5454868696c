import { execFile } from "node:child_process"
import { open, rm } from "node:fs/promises"
import path from "node:path"
import { promisify } from "node:util"
import { millisecondsInMinute } from "date-fns/constants"
import pg from "pg"
import { afterAll, expect, onTestFinished, test, vi } from "vitest"
import { createApiClient } from "../../../dev/apiClient"
import { createRunningClock } from "../../../dev/server/adjustableClock"
import {
  buildServer,
  startServerProcess,
} from "../../../dev/server/serverProcess"
import { startSmsGateway } from "../../../dev/server/smsGateway"
import { enqueueJob } from "../../src/jobs/queries"
import {
  createEmergency,
  listNoticeTexts,
  WAIT_OPTIONS,
} from "../support/notices"
import { listPhotoFiles } from "../support/photoFiles"
import { uploadPhoto } from "../support/requests"
import {
  OWNER_PHONE,
  startTestServer,
  TOKEN_SECRET,
} from "../support/testServer"
import { createCustomer } from "../support/users"

const build = await buildServer()
afterAll(build.remove)

/** Sets up a firm and a customer, then leaves a production process as the only job runner. */
async function startSoleProcess(settings) {
  const server = await startTestServer({
    clock: createRunningClock(),
    limits: { jobPollIntervalMs: 50, jobLockTimeoutMs: 500 },
  })
  onTestFinished(server.stop)
  const customer = await createCustomer(server)
  await server.close()

  const gateway = await startSmsGateway()
  onTestFinished(gateway.close)
  const production = await startServerProcess(build, {
    DATABASE_URL: server.databaseUrl,
    DATABASE_POOL_SIZE: "3",
    TOKEN_SECRET,
    PHOTO_DIR: server.photoDirectory,
    SMS_GATEWAY_URL: gateway.url,
    ...settings,
  })
  onTestFinished(() => production.stop("SIGKILL"))
  const client = new pg.Client(server.databaseUrl)
  await client.connect()
  onTestFinished(() => client.end())

  const api = createApiClient(production.url, customer.getAccessToken)
  return {
    server,
    production,
    gateway,
    client,
    customer: { ...customer, ...api },
  }
}

async function startSuccessor(server) {
  const successor = await server.startPeer()
  onTestFinished(successor.stop)
}

test("a notice whose worker is killed while sending is sent a minute later", async () => {
  const { server, production, gateway, customer } = await startSoleProcess()
  gateway.sendReply = () => {}
  await createEmergency(customer)
  await vi.waitUntil(() => gateway.texts.length > 0, WAIT_OPTIONS)
  await production.stop("SIGKILL")

  server.clock.advanceTime(millisecondsInMinute)
  await startSuccessor(server)

  await expect
    .poll(() => listNoticeTexts(server, { phone: OWNER_PHONE }), WAIT_OPTIONS)
    .toEqual([gateway.texts[0].text])
})

test("photo files whose worker is killed are removed by the next process", async () => {
  const { server, production, client, customer } = await startSoleProcess({
    UV_THREADPOOL_SIZE: "1",
  })
  const { id, storageKey } = await uploadPhoto(customer)
  // A download from a named pipe occupies the only file system thread, so the job hangs.
  const pipePath = path.join(server.photoDirectory, `${storageKey}.jpg`)
  await rm(pipePath)
  await promisify(execFile)("mkfifo", [pipePath])
  customer.send("getPhoto", { params: { id } }).catch(() => {})
  const pipe = await open(pipePath, "w")

  await enqueueJob(client, "removePhotoFiles", { storageKeys: [storageKey] })
  await vi.waitUntil(async () => {
    const { rowCount } = await client.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'removePhotoFiles' AND locked_at IS NOT NULL"
    )
    return rowCount
  }, WAIT_OPTIONS)
  await production.stop("SIGKILL")
  await pipe.close()
  expect(await listPhotoFiles(server)).toHaveLength(2)

  await startSuccessor(server)
  await expect.poll(() => listPhotoFiles(server), WAIT_OPTIONS).toEqual([])
})

test("a process keeps running jobs after its connections are cut while it releases one", async () => {
  const { server, production, gateway, client, customer } =
    await startSoleProcess()
  const { storageKey } = await uploadPhoto(customer)
  const heldResponse = new Promise((resolve) => (gateway.sendReply = resolve))
  await createEmergency(customer)
  const response = await heldResponse

  await client.query("BEGIN; LOCK TABLE graphile_worker.jobs")
  response.writeHead(202).end()
  await vi.waitUntil(async () => {
    await client.query("SELECT pg_stat_clear_snapshot()")
    const { rowCount } = await client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ILIKE 'delete%'"
    )
    return rowCount
  }, WAIT_OPTIONS)
  await client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid();
     COMMIT`
  )
  await enqueueJob(client, "removePhotoFiles", { storageKeys: [storageKey] })

  await expect.poll(() => listPhotoFiles(server), WAIT_OPTIONS).toEqual([])
  expect(await production.stop()).toBe(0)
})
