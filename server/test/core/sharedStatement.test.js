import { expect, test } from "vitest"
import { createSharedStatement } from "../../src/db/sharedStatement"
import { startSuiteServer } from "../support/testServer"

const { db } = await startSuiteServer()
await db.query(
  "CREATE TABLE counters (id serial PRIMARY KEY, total integer NOT NULL CHECK (total >= 0))"
)

const addToCounter = createSharedStatement(
  (lockOption) => `
    UPDATE counters SET total = total + amount
    FROM json_to_recordset($1) AS input (index integer, id integer, amount integer),
      LATERAL (SELECT FROM counters WHERE id = input.id FOR UPDATE ${lockOption}) locked
    WHERE counters.id = input.id
    RETURNING index, total, pg_current_xact_id() AS "transactionId"`
)

async function createCounter() {
  const { id } = await db.queryOne(
    "INSERT INTO counters (total) VALUES (0) RETURNING id"
  )
  return id
}

async function addToNewCounters(amounts) {
  const ids = await Promise.all(amounts.map(createCounter))
  return ids.map((id, index) =>
    addToCounter(db, { id, amount: amounts[index] })
  )
}

test("concurrent calls share one commit", async () => {
  const rows = await Promise.all(await addToNewCounters([1, 2, 3]))

  expect(new Set(rows.map(({ transactionId }) => transactionId)).size).toBe(1)
})

test("each of many concurrent calls gets its own row", async () => {
  const amounts = Array.from({ length: 25 }, (_, index) => index)

  const rows = await Promise.all(await addToNewCounters(amounts))

  expect(rows.map(({ total }) => total)).toEqual(amounts)
})

test("concurrent calls on one row are each applied once", async () => {
  const input = { id: await createCounter(), amount: 1 }

  const rows = await Promise.all([1, 2, 3].map(() => addToCounter(db, input)))

  expect(rows.map(({ total }) => total).sort()).toEqual([1, 2, 3])
})

test("a call that violates a constraint fails alone", async () => {
  const results = await Promise.allSettled(await addToNewCounters([-1, 5]))

  expect(results).toMatchObject([
    { reason: { constraint: "counters_total_check" } },
    { value: { total: 5 } },
  ])
})

test("a call that waits for a lock delays no other", async () => {
  const [lockedId, freeId] = [await createCounter(), await createCounter()]
  let waitingCall

  const freeRow = await db.runTransaction(async (tx) => {
    await tx.query("UPDATE counters SET total = 10 WHERE id = $1", [lockedId])
    waitingCall = addToCounter(db, { id: lockedId, amount: 1 })
    return addToCounter(db, { id: freeId, amount: 2 })
  })

  expect([freeRow.total, (await waitingCall).total]).toEqual([2, 11])
})
