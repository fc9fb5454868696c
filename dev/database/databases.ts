import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { userInfo } from "node:os"
import pg from "pg"

// Debian and Ubuntu use the first; Homebrew and Postgres.app use the second.
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"]

/** Returns `DATABASE_URL`, or the `postgres` database of the local server. */
export function getBaseDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL
  const host =
    SOCKET_DIRECTORIES.find((directory) =>
      existsSync(`${directory}/.s.PGSQL.5432`)
    ) ?? "localhost"
  return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`
}

/** Returns the address of `databaseName` on the base server. */
export function getDatabaseUrl(databaseName: string): string {
  // `URL` refuses the valid form `postgresql://user@/name?host=/socket`.
  return getBaseDatabaseUrl().replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    `$1/${databaseName}`
  )
}

async function queryBaseDatabase(text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: getBaseDatabaseUrl(),
    connectionTimeoutMillis: 10_000,
  })
  await client.connect()
  try {
    return await client.query(text, values)
  } finally {
    await client.end()
  }
}

export async function canCreateDatabases(): Promise<boolean> {
  const { rows } = await queryBaseDatabase(
    "SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)"
  )
  return rows.length > 0
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rows } = await queryBaseDatabase(
    "SELECT FROM pg_database WHERE datname = $1",
    [databaseName]
  )
  return rows.length > 0
}

export async function createDatabase(databaseName: string): Promise<void> {
  await queryBaseDatabase(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`
  )
}

export async function dropDatabase(databaseName: string): Promise<void> {
  if (!(await hasDatabase(databaseName))) return
  const identifier = pg.escapeIdentifier(databaseName)
  // A running server would otherwise reconnect before the drop.
  await queryBaseDatabase(
    `ALTER DATABASE ${identifier} ALLOW_CONNECTIONS false`
  )
  // `WITH (FORCE)` fails for a role that may not end an autovacuum worker.
  await queryBaseDatabase(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
    [databaseName]
  )
  await queryBaseDatabase(`DROP DATABASE IF EXISTS ${identifier}`)
}

export interface TemporaryDatabase {
  name: string
  url: string
  drop(): Promise<void>
}

export async function createTemporaryDatabase(
  purpose: string
): Promise<TemporaryDatabase> {
  const name = `fusewell_${purpose}_${randomBytes(6).toString("hex")}`
  await createDatabase(name)
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) }
}
