import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { afterAll } from "vitest"
import { createApiClient } from "../../../dev/apiClient"
import { createTemporaryDatabase } from "../../../dev/database/databases"
import { createAdjustableClock } from "../../../dev/server/adjustableClock"
import { createRecordingSenders } from "../../../dev/server/recordingSenders"
import {
  createFirm,
  createLogger,
  createServer,
  DEFAULT_LIMITS,
} from "../../src"

/** Monday, 08:00 in Rome. */
export const START_TIME = "2027-03-01T07:00:00Z"
export const OWNER_PHONE = "+393330000001"
export const TOKEN_SECRET = "a-test-secret-of-at-least-32-characters"
export const TEST_FIRM = {
  name: "Rossi Impianti",
  supportPhone: "+390511234567",
  country: "IT",
  timeZone: "Europe/Rome",
  currency: "EUR",
  ownerName: "Giulia Rossi",
  ownerPhone: OWNER_PHONE,
}

async function startServer(dependencies) {
  const server = await createServer(dependencies)
  const url = `http://127.0.0.1:${await server.listen(0, "127.0.0.1")}`
  return {
    url,
    context: server.context,
    db: server.context.db,
    anonymous: createApiClient(url),
    stop: server.close,
  }
}

/**
 * Starts the real server on its own database, with a firm, a stopped clock and
 * recording senders. `overrides` replaces dependencies of `createServer`.
 */
export async function startTestServer({ limits, ...overrides } = {}) {
  const database = await createTemporaryDatabase("test")
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "fusewell-photos-"))
  const { texts, mails, ...senders } = createRecordingSenders()
  const logLines = []
  const dependencies = {
    ...senders,
    databaseUrl: database.url,
    databasePoolSize: 6,
    photoDirectory,
    tokenSecret: TOKEN_SECRET,
    clock: createAdjustableClock(START_TIME),
    limits: { ...DEFAULT_LIMITS, writesPerMinute: 1_000_000, ...limits },
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    ...overrides,
  }
  const shared = {
    texts,
    mails,
    logLines,
    photoDirectory,
    databaseUrl: database.url,
    clock: dependencies.clock,
  }

  const server = await startServer(dependencies)
  await createFirm(server.db, TEST_FIRM, dependencies.clock.now())

  return {
    ...shared,
    ...server,
    /** Starts another server on the same database, clock and senders. The caller stops it. */
    startPeer: async () => ({
      ...shared,
      ...(await startServer(dependencies)),
    }),
    async stop() {
      await server.stop()
      await database.drop()
      await rm(photoDirectory, { recursive: true, force: true })
    },
  }
}

/** Starts a server that a test file's tests share: `const server = await startSuiteServer()`. */
export async function startSuiteServer(overrides) {
  const server = await startTestServer(overrides)
  afterAll(server.stop)
  return server
}
