import type pg from "pg"
import type { BusEvent } from "../live/events"
import { isConnectionError } from "./errors"
import {
  beginTransaction,
  commitTransaction,
  rollBackTransaction,
} from "./queries"

/** Runs SQL as prepared statements, so `text` must come from a fixed set of strings. */
export interface Queryable {
  query<Row = never>(text: string, values?: unknown[]): Promise<Row[]>
  /** Resolves with the first row, or undefined. */
  queryOptional<Row>(text: string, values?: unknown[]): Promise<Row | undefined>
  /** Resolves with the first row of a statement that always returns one. */
  queryOne<Row>(text: string, values?: unknown[]): Promise<Row>
}

export interface Transaction extends Queryable {
  /** Publishes `event` after the commit, and never after a rollback. */
  publish(event: BusEvent): void
}

export interface Database extends Queryable {
  runTransaction<Result>(
    work: (tx: Transaction) => Promise<Result>
  ): Promise<Result>
}

const statementNames = new Map<string, string>()

function getStatementName(text: string): string {
  let name = statementNames.get(text)
  if (!name) {
    name = `statement_${statementNames.size}`
    statementNames.set(text, name)
  }
  return name
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  async function query<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    const result = await client.query({
      name: getStatementName(text),
      text,
      values,
    })
    return result.rows
  }

  return {
    query,
    async queryOptional<Row>(text: string, values?: unknown[]) {
      const [row] = await query<Row>(text, values)
      return row
    },
    async queryOne<Row>(text: string, values?: unknown[]) {
      const [row] = await query<Row>(text, values)
      if (row === undefined) throw new Error("Expected 1 row, received 0")
      return row
    },
  }
}

export function createDatabase(
  pool: pg.Pool,
  publish: (event: BusEvent) => void
): Database {
  // A connection can fail after its commit, which leaves that change's events unpublished.
  pool.on("release", (error) => {
    if (isConnectionError(error)) publish({ kind: "resync" })
  })

  async function runTransaction<Result>(
    work: (tx: Transaction) => Promise<Result>
  ) {
    const client = await pool.connect()
    const events: BusEvent[] = []
    let rollbackError: Error | undefined
    try {
      await beginTransaction(client)
      const result = await work({
        ...createQueryable(client),
        publish: (event) => events.push(event),
      })
      await commitTransaction(client)
      for (const event of events) publish(event)
      return result
    } catch (error) {
      await rollBackTransaction(client).catch((failure: Error) => {
        rollbackError = failure
      })
      throw error
    } finally {
      client.release(rollbackError)
    }
  }

  return { ...createQueryable(pool), runTransaction }
}
