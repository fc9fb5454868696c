import { expect, test, vi } from "vitest"
import { createBatcher } from "../../src/db/batcher"

test("concurrent items share one batch", async () => {
  const runBatch = vi.fn(async (items) => items.length)
  const addItem = createBatcher(runBatch)

  await Promise.all([addItem("a"), addItem("b")])

  expect(runBatch.mock.calls).toEqual([[["a", "b"]]])
})

test("an item added during a batch gets the result of a later one", async () => {
  let lateResult
  const addItem = createBatcher(async (items) => {
    lateResult ??= addItem("late")
    return items
  })

  expect(await addItem("early")).toEqual(["early"])
  expect(await lateResult).toEqual(["late"])
})

test("a failed batch does not fail the next", async () => {
  const addItem = createBatcher(
    vi
      .fn()
      .mockRejectedValueOnce(new Error("failure"))
      .mockResolvedValue("result")
  )

  await expect(addItem("a")).rejects.toThrow("failure")
  await expect(addItem("b")).resolves.toBe("result")
})
