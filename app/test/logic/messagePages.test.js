import fc from "fast-check"
import {
  fetchLatestMessages,
  MAX_RUN_LENGTH,
  mergeLatestMessages,
} from "services/api/messagePages"
import { expect, test } from "vitest"

function listSequences(newest, count) {
  return Array.from({ length: count }, (_, index) => newest - index)
}

test("any mix of gaps leaves a bounded run of the latest messages, with the cursor of the rest", async () => {
  async function checkGaps(missedCounts) {
    let messageCount = 0
    let cached = { items: [], nextCursor: null }

    async function fetchPage({ cursor = messageCount, limit = 30 }) {
      const sequences = listSequences(cursor, Math.min(limit, cursor))
      return {
        items: sequences.map((sequence) => ({ sequence })),
        nextCursor: cursor > limit ? cursor - limit : null,
      }
    }

    for (const missedCount of missedCounts) {
      messageCount += missedCount
      const latest = await fetchLatestMessages(cached, fetchPage)
      cached = mergeLatestMessages(cached, latest)

      const runLength = messageCount - (cached.nextCursor ?? 0)
      expect(cached.items.map(({ sequence }) => sequence)).toEqual(
        listSequences(messageCount, runLength)
      )
      expect(runLength).toBeLessThanOrEqual(MAX_RUN_LENGTH + missedCount)
    }
  }

  const gapArbitrary = fc.oneof(fc.nat(3), fc.integer({ min: 300, max: 550 }))
  await fc.assert(
    fc.asyncProperty(fc.array(gapArbitrary, { minLength: 12 }), checkGaps),
    { seed: 20270301, numRuns: 30 }
  )
})

test("a message and a receipt that arrive during a fetch outlive its reply", () => {
  const cachedItems = [
    { sequence: 2, state: "sent" },
    { sequence: 1, state: "read" },
  ]

  const merged = mergeLatestMessages(
    { items: cachedItems, nextCursor: null },
    { items: [{ sequence: 1, state: "sent" }], nextCursor: null }
  )

  expect(merged.items).toEqual(cachedItems)
})
