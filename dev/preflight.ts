import { once } from "node:events"
import { createServer } from "node:net"
import { canCreateDatabases } from "./database/databases"
import { LOOPBACK_HOST } from "./server/localServer"

const DATABASE_ADVICE =
  "Set DATABASE_URL=postgresql://user:password@localhost:5432/postgres, or start a local server and run: sudo -u postgres createuser --createdb $USER"

function describeError(error: unknown) {
  // A host name with several addresses fails with an AggregateError that has no message.
  const cause: unknown =
    error instanceof AggregateError ? error.errors[0] : error
  return cause instanceof Error ? cause.message : String(cause)
}

/** Resolves with a message for the developer, or null when PostgreSQL is usable. */
export async function findDatabaseProblem(): Promise<string | null> {
  try {
    if (await canCreateDatabases()) return null
    return "The PostgreSQL role may not create databases.\nGrant it CREATEDB, or set DATABASE_URL to use a role that has it."
  } catch (error) {
    return `Cannot connect to PostgreSQL: ${describeError(error)}\n${DATABASE_ADVICE}`
  }
}

/** Resolves with a message for the developer, or null when `port` is free. */
export async function findPortProblem(port: number): Promise<string | null> {
  try {
    const server = createServer().listen(port, LOOPBACK_HOST)
    await once(server, "listening")
    await once(server.close(), "close")
    return null
  } catch (error) {
    return `Cannot start the API: ${describeError(error)}\nSet PORT to a free port.`
  }
}
