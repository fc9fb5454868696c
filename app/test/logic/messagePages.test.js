import fc from "fast-check"
import {
  appendOlderPage,
  fetchLatestMessages,
  mergeLatestMessages,
} from "services/api/messagePages"
import { expect, test } from "vitest"

function listSequences(newest, count) {
  return Array.from({ length: count }, (_, index) => newest - index)
}

test("any mix of gaps and page loads ends with every message once, in order", async () => {
  const stepArbitrary = fc.record({
    missedCount: fc.oneof(fc.nat(3), fc.nat(700)),
    shouldLoadOlder: fc.boolean(),
  })

  async function checkSteps(steps) {
    let messageCount = 0
    let cached = { items: [], nextCursor: null }

    async function fetchPage({ cursor = messageCount, limit = 30 }) {
      const sequences = listSequences(cursor, Math.min(limit, cursor))
      return {
        items: sequences.map((sequence) => ({ sequence })),
        nextCursor: cursor > limit ? cursor - limit : null,
      }
    }

    async function loadOlderPage() {
      const older = await fetchPage({ cursor: cached.nextCursor, limit: 100 })
      expect(older.items[0].sequence).toBe(cached.items.at(-1).sequence - 1)
      cached = appendOlderPage(cached, older)
    }

    for (const { missedCount, shouldLoadOlder } of steps) {
      messageCount += missedCount
      const latest = await fetchLatestMessages(cached, fetchPage)
      cached = mergeLatestMessages(cached, latest)
      if (shouldLoadOlder && cached.nextCursor) await loadOlderPage()
    }
    while (cached.nextCursor) await loadOlderPage()

    expect(cached.items.map(({ sequence }) => sequence)).toEqual(
      listSequences(messageCount, messageCount)
    )
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), checkSteps),
    { seed: 20270301, numRuns: 100 }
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
