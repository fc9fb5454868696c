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
import { JOB_CONCURRENCY } from "../../src/jobs/runWorkers"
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

function waitForLockedJobs(client, taskName, expectedCount) {
  return vi.waitUntil(async () => {
    const { rowCount } = await client.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = $1 AND locked_at IS NOT NULL",
      [taskName]
    )
    return rowCount === expectedCount
  }, WAIT_OPTIONS)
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
  await waitForLockedJobs(client, "removePhotoFiles", 1)
  await production.stop("SIGKILL")
  await pipe.close()
  expect(await listPhotoFiles(server)).toHaveLength(2)

  await startSuccessor(server)
  await expect.poll(() => listPhotoFiles(server), WAIT_OPTIONS).toEqual([])
})

/**
 * Runs `finishJob`, and terminates the connection on which the worker deletes that job.
 * The others stay, since a backend that is still exiting could fail a later release too.
 */
async function terminateReleaseConnection(client, finishJob) {
  await client.query("BEGIN; LOCK TABLE graphile_worker.jobs")
  finishJob()
  await vi.waitUntil(async () => {
    await client.query("SELECT pg_stat_clear_snapshot()")
    const { rowCount } = await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'
         AND query LIKE 'delete from %_private_jobs%'`
    )
    return rowCount
  }, WAIT_OPTIONS)
  await client.query("COMMIT")
}

test("busy workers restart after one loses its connection while releasing a job", async () => {
  const { server, production, gateway, client, customer } =
    await startSoleProcess()
  const { storageKey } = await uploadPhoto(customer)
  const signUpServer = {
    ...server,
    url: production.url,
    anonymous: createApiClient(production.url),
    texts: gateway.texts,
  }
  const customers = await Promise.all(
    Array.from({ length: JOB_CONCURRENCY }, () => createCustomer(signUpServer))
  )
  const heldResponses = []
  gateway.sendReply = (response) => heldResponses.push(response)
  await Promise.all(customers.map((sender) => createEmergency(sender)))
  await vi.waitUntil(
    () => heldResponses.length === JOB_CONCURRENCY,
    WAIT_OPTIONS
  )

  const finishJob = () => heldResponses.pop().writeHead(202).end()
  await terminateReleaseConnection(client, finishJob)
  while (heldResponses.length > 0) {
    finishJob()
    // The job whose release failed stays locked.
    await waitForLockedJobs(client, "sendNotice", heldResponses.length + 1)
  }
  await enqueueJob(client, "removePhotoFiles", { storageKeys: [storageKey] })

  await expect.poll(() => listPhotoFiles(server), WAIT_OPTIONS).toEqual([])
  expect(await production.stop()).toBe(0)
})
