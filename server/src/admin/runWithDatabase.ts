import { attributeFailure, parseNamedValues } from "../commandLine"
import type { ServerContext } from "../context"
import { createDatabase } from "../db/database"
import { migrateDatabase } from "../db/migrate"
import { createPool } from "../db/pool"
import { createFirmCache } from "../firm/firmCache"
import { createEventBus } from "../live/eventBus"
import { createLogger } from "../logger"
import { environmentSchema } from "../settings/environment"

/** Migrates the database at `DATABASE_URL` and runs `work`, whose events reach running servers. */
export async function runWithDatabase<Result>(
  work: (context: Pick<ServerContext, "db" | "getFirm">) => Promise<Result>
): Promise<Result> {
  const { DATABASE_URL } = parseNamedValues(
    environmentSchema.pick({ DATABASE_URL: true }),
    process.env
  )
  const logger = createLogger("silent")
  await attributeFailure("DATABASE_URL", migrateDatabase(DATABASE_URL, logger))

  const bus = await createEventBus(DATABASE_URL, logger)
  const pool = createPool(DATABASE_URL, 1, logger)
  const db = createDatabase(pool, bus.publish)
  try {
    return await work({ db, getFirm: createFirmCache(db, bus) })
  } finally {
    await bus.close()
    await pool.end()
  }
}
