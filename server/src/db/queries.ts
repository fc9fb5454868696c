import type pg from "pg"
import type { Queryable } from "./database"

/** JIT compilation costs more than any of our statements takes to run. */
export async function configureSession(client: pg.ClientBase): Promise<void> {
  await client.query(
    "SET TIME ZONE 'UTC'; SET DateStyle = 'ISO'; SET jit = off"
  )
}

export async function beginTransaction(client: pg.ClientBase): Promise<void> {
  await client.query("BEGIN")
}

export async function commitTransaction(client: pg.ClientBase): Promise<void> {
  await client.query("COMMIT")
}

export async function rollBackTransaction(
  client: pg.ClientBase
): Promise<void> {
  await client.query("ROLLBACK")
}

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.query("SELECT 1")
}

/** The lock lasts until `client` disconnects. */
export async function acquireMigrationLock(
  client: pg.ClientBase
): Promise<void> {
  await client.query("SELECT pg_advisory_lock(hashtext('migrations'))")
}
