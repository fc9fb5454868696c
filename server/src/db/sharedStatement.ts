import { setImmediate as waitForNextLoopPhase } from "node:timers/promises"
import type { Queryable } from "./database"
import { isStatementRejection } from "./errors"

// Larger groups save little more, and leave the pool's other connections idle.
const MAX_GROUP_SIZE = 8

interface Group<Input, Row> {
  inputs: Input[]
  rows: Promise<Row[]>
}

/**
 * Returns a function that runs a statement for one input. Calls made in the same turn of the
 * event loop share one round trip and one commit.
 *
 * The statement reads `$1`, a JSON array of inputs that each have an `index`, and returns at most
 * one row for each, with that `index`. It must change nothing for an input without a row.
 *
 * A group skips locked rows through `lockOption`, and an input that gets no row runs again alone.
 * So one call's lock wait or error is never another's.
 */
export function createSharedStatement<Input, Row>(
  buildSql: (lockOption: "SKIP LOCKED" | "") => string
): (db: Queryable, input: Input) => Promise<Row | undefined> {
  type IndexedRow = Row & { index: number }
  const singleSql = buildSql("")
  const groupSql = buildSql("SKIP LOCKED")
  const openGroups = new WeakMap<Queryable, Group<Input, IndexedRow>>()

  function runSql(db: Queryable, sql: string, inputs: Input[]) {
    const indexedInputs = inputs.map((input, index) => ({ index, ...input }))
    return db.query<IndexedRow>(sql, [JSON.stringify(indexedInputs)])
  }

  async function runGroup(db: Queryable, inputs: Input[]) {
    await waitForNextLoopPhase()
    openGroups.delete(db)
    if (inputs.length === 1) return []
    return runSql(db, groupSql, inputs).catch((error: unknown) => {
      if (isStatementRejection(error)) return []
      throw error
    })
  }

  function getOpenGroup(db: Queryable) {
    let group = openGroups.get(db)
    if (!group || group.inputs.length === MAX_GROUP_SIZE) {
      const inputs: Input[] = []
      group = { inputs, rows: runGroup(db, inputs) }
      openGroups.set(db, group)
    }
    return group
  }

  return async function runStatement(db, input) {
    const group = getOpenGroup(db)
    const index = group.inputs.push(input) - 1
    const sharedRow = (await group.rows).find((row) => row.index === index)
    return sharedRow ?? (await runSql(db, singleSql, [input]))[0]
  }
}
