import fc from "fast-check"
import { assignLanes } from "screens/staff/AgendaScreen/timelineLayout"
import { haveOverlap } from "utils/technicianDay"
import { expect, test } from "vitest"

test("adjacent visits each take the whole column", () => {
  const spans = [
    { startMin: 540, endMin: 600 },
    { startMin: 600, endMin: 660 },
  ]
  expect(assignLanes(spans, 45).map(({ laneCount }) => laneCount)).toEqual([
    1, 1,
  ])
})

test("no block covers another", () => {
  const spanArbitrary = fc
    .tuple(fc.nat(600), fc.integer({ min: 15, max: 240 }))
    .map(([startMin, durationMin]) => ({
      startMin,
      endMin: startMin + durationMin,
    }))

  const property = fc.property(fc.array(spanArbitrary), (spans) => {
    const blocks = assignLanes(spans, 45)
    expect(blocks).toHaveLength(spans.length)
    for (const block of blocks) {
      const coveringBlocks = blocks.filter(
        (other) =>
          haveOverlap(block, other) &&
          (other.laneIndex === block.laneIndex ||
            other.laneCount !== block.laneCount)
      )
      expect(coveringBlocks).toEqual([block])
    }
  })
  fc.assert(property, { seed: 20270301 })
})
