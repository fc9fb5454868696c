import path from "node:path"
import { runner as runSqlMigrations } from "node-pg-migrate"
import pg from "pg"
import { expect, onTestFinished, test } from "vitest"
import { createTemporaryDatabase } from "../../../dev/database/databases"
import { createLogger } from "../../src"
import { migrateDatabase } from "../../src/db/migrate"
import { SERVER_DIRECTORY } from "../../src/paths"

async function createDatabaseAt(migrationCount) {
  const { url, drop } = await createTemporaryDatabase("test")
  onTestFinished(drop)
  const client = new pg.Client(url)
  await client.connect()
  onTestFinished(() => client.end())
  await runSqlMigrations({
    dbClient: client,
    dir: path.join(SERVER_DIRECTORY, "migrations"),
    direction: "up",
    count: migrationCount,
    migrationsTable: "migrations",
    log: () => {},
  })
  return { url, client }
}

test("request_counts starts with the requests that were stored before it", async () => {
  const { url, client } = await createDatabaseAt(7)
  await client.query(
    `WITH customer AS (INSERT INTO users (phone, created_at) VALUES ('+393471234567', now()) RETURNING id)
     INSERT INTO requests (
       user_id, type, area, site_type, title, description, address_line, search_text,
       customer_search_text, next_step, created_at, updated_at
     )
     SELECT id, 'quote', 'climate', 'residential', 'New split', 'For the bedroom', 'Via Emilia 1', '',
       '', 'send_quote', now(), now()
     FROM customer, generate_series(1, 3)`
  )

  await migrateDatabase(url, createLogger("silent"))

  const { rows } = await client.query("SELECT * FROM request_counts")
  expect(rows).toMatchObject([
    {
      area: "climate",
      status: "submitted",
      next_step: "send_quote",
      request_count: 3,
    },
  ])
})
