import { createHash, randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readFile, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { createFirm, createLogger, DEFAULT_LIMITS } from "@fusewell/server"
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
} from "../database/databases"
import { DEMO_FIRM } from "../demo/firm"
import { seedDemoData } from "../demo/seedDemoData"
import { createRunningClock } from "./adjustableClock"
import { LIFTED_LIMITS } from "./liftedLimits"
import { startLocalServer } from "./localServer"
import { createRecordingSenders } from "./recordingSenders"

interface DemoServerOptions {
  /** Holds the photos and the token secret. */
  dataDirectory: string
  port: number
  shouldReset: boolean
}

/** The database refers to the photos in `dataDirectory`, so each checkout has its own. */
export function getDemoDatabaseName(dataDirectory: string): string {
  const hash = createHash("sha256").update(dataDirectory).digest("hex")
  return `fusewell_dev_${hash.slice(0, 8)}`
}

/** Starts the server on the demo database, which it creates and seeds when there is none. */
export async function startDemoServer({
  dataDirectory,
  port,
  shouldReset,
}: DemoServerOptions) {
  const databaseName = getDemoDatabaseName(dataDirectory)
  const photoDirectory = path.join(dataDirectory, "photos")
  const secretFile = path.join(dataDirectory, "token-secret")

  const isSeeded =
    !shouldReset && existsSync(secretFile) && (await hasDatabase(databaseName))
  if (!isSeeded) {
    await rm(dataDirectory, { recursive: true, force: true })
    await dropDatabase(databaseName)
    await createDatabase(databaseName)
    await mkdir(photoDirectory, { recursive: true })
  }

  const clock = createRunningClock()
  const { smsSender, mailSender, sentMessages } = createRecordingSenders()
  const tokenSecret = isSeeded
    ? await readFile(secretFile, "utf8")
    : randomBytes(32).toString("hex")
  const server = await startLocalServer(
    {
      databaseUrl: getDatabaseUrl(databaseName),
      databasePoolSize: 6,
      limits: { ...DEFAULT_LIMITS, ...LIFTED_LIMITS },
      logger: createLogger("warn"),
      photoDirectory,
      tokenSecret,
      clock,
      smsSender,
      mailSender,
    },
    port
  )

  if (!isSeeded) {
    await createFirm(server.db, DEMO_FIRM, clock.now())
    await seedDemoData({ ...server, clock, sentMessages })
    clock.setTime(new Date())
    sentMessages.length = 0
    // Written last, so that an interrupted seed starts over.
    await writeFile(secretFile, tokenSecret, { mode: 0o600 })
  }
  return { ...server, databaseName, sentMessages }
}
