import path from "node:path"
import { runMigrations as runJobQueueMigrations } from "graphile-worker"
import { runner as runSqlMigrations } from "node-pg-migrate"
import pg from "pg"
import type { Logger } from "pino"
import { createJobLogger } from "../jobs/jobLogger"
import { SERVER_DIRECTORY } from "../paths"
import { acquireMigrationLock } from "./queries"

/** Applies pending migrations. Processes that start together take turns, so each runs once. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    await acquireMigrationLock(client)
    await runJobQueueMigrations({
      connectionString: databaseUrl,
      logger: createJobLogger(logger),
    })
    const migrations = await runSqlMigrations({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    })
    for (const { name } of migrations) {
      logger.info({ migration: name }, "migration applied")
    }
  } finally {
    await client.end()
  }
}
