import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { createTemporaryDatabase } from "../../../dev/database/databases"
import { createAdjustableClock } from "../../../dev/server/adjustableClock"
import { startLocalServer } from "../../../dev/server/localServer"
import { LIFTED_LIMITS } from "../../../dev/server/liftedLimits"
import { createRecordingSenders } from "../../../dev/server/recordingSenders"
import { createFirm, createLogger, DEFAULT_LIMITS } from "../../src"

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

/**
 * Starts the real server on its own database, with a firm, a stopped clock and
 * recording senders. `overrides` replaces dependencies of `createServer`.
 */
export async function startTestServer({
  firm = TEST_FIRM,
  limits,
  ...overrides
} = {}) {
  const database = await createTemporaryDatabase("test")
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "fusewell-photos-"))
  const { texts, mails, sentMessages, ...senders } = createRecordingSenders()
  const logLines = []
  const dependencies = {
    ...senders,
    databaseUrl: database.url,
    databasePoolSize: 6,
    photoDirectory,
    tokenSecret: TOKEN_SECRET,
    clock: createAdjustableClock(START_TIME),
    limits: { ...DEFAULT_LIMITS, ...LIFTED_LIMITS, ...limits },
    logger: createLogger("debug", { write: (line) => logLines.push(line) }),
    ...overrides,
  }
  const shared = {
    texts,
    mails,
    sentMessages,
    logLines,
    photoDirectory,
    databaseUrl: database.url,
    clock: dependencies.clock,
  }

  const server = await startLocalServer(dependencies)
  await createFirm(server.db, firm, dependencies.clock.now())

  let closing
  function close() {
    closing ??= server.stop()
    return closing
  }

  return {
    ...shared,
    ...server,
    /** Stops this server but keeps its database and photos, which `stop` removes. */
    close,
    /** Starts another server on the same database, clock and senders. The caller stops it. */
    startPeer: async () => ({
      ...shared,
      ...(await startLocalServer(dependencies)),
    }),
    async stop() {
      await close()
      await database.drop()
      await rm(photoDirectory, { recursive: true, force: true })
    },
  }
}
