import { setImmediate as waitForNextLoopPhase } from "node:timers/promises"

/**
 * Returns a function that adds an item to the next batch and resolves with that batch's result.
 * One batch runs at a time, and it always starts after its items were added.
 */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result>
): (item: Item) => Promise<Result> {
  let openBatch: { items: Item[]; result: Promise<Result> } | undefined
  let previousBatch: Promise<unknown> = Promise.resolve()

  async function runAfter(predecessor: Promise<unknown>, items: Item[]) {
    await Promise.allSettled([predecessor])
    await waitForNextLoopPhase()
    openBatch = undefined
    return runBatch(items)
  }

  return function addItem(item) {
    if (!openBatch) {
      const items: Item[] = []
      openBatch = { items, result: runAfter(previousBatch, items) }
      previousBatch = openBatch.result
    }
    openBatch.items.push(item)
    return openBatch.result
  }
}
