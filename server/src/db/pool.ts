import pg from "pg"
import type { Logger } from "pino"
import { configureSession } from "./queries"

const CONNECTION_TIMEOUT_MS = 5000
const STATEMENT_TIMEOUT_MS = 30_000

/** Rewrites `2027-03-29 07:00:00.5+00` as `2027-03-29T07:00:00.500Z`. */
function parseUtcTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, "0")
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`
}

/** Rows carry the contract's JSON types: timestamps and dates as ISO strings, bigint as number. */
const rowTypes = new pg.TypeOverrides()
rowTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp)
rowTypes.setTypeParser(pg.types.builtins.DATE, String)
rowTypes.setTypeParser(pg.types.builtins.INT8, Number)

export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    types: rowTypes,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits the hook, though its types say void.
    onConnect: configureSession,
  })

  function logConnectionError(error: Error) {
    logger.warn({ err: error }, "database connection lost")
  }
  // The pool listens only to idle clients; an unhandled error on a borrowed one would end the process.
  pool.on("connect", (client) => client.on("error", logConnectionError))
  pool.on("error", logConnectionError)
  return pool
}
