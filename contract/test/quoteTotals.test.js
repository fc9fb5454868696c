import fc from "fast-check"
import { expect, test } from "vitest"
import { calculateQuoteTotals, LIMITS, splitGrossAmount } from "../src"

function createLine(quantity, unitPriceCents, vatPercent) {
  return {
    quantityThousandths: quantity * 1000,
    unitPriceCents,
    vatBasisPoints: vatPercent * 100,
  }
}

const arbitraryLines = fc.array(
  fc.record({
    quantityThousandths: fc.integer({ min: 1, max: 500_000 }),
    unitPriceCents: fc.nat(1_000_000),
    vatBasisPoints: fc.constantFrom(0, 400, 1000, 2200),
  }),
  { minLength: 1 }
)

test("50 × 241.67 at 20% has VAT 2416.70", () => {
  expect(calculateQuoteTotals([createLine(50, 24167, 20)]).vatCents).toBe(
    241670
  )
})

test("three lines of 10.02 at 22% round their VAT once, to 6.61", () => {
  const lines = Array(3).fill(createLine(1, 1002, 22))
  expect(calculateQuoteTotals(lines)).toMatchObject({
    vatCents: 661,
    amountCents: 3667,
  })
})

test("each rate has its own subtotal", () => {
  const totals = calculateQuoteTotals([
    createLine(1, 10000, 22),
    createLine(0.5, 999, 10),
  ])
  expect(totals.vatSubtotals).toEqual([
    { vatBasisPoints: 1000, netCents: 500, vatCents: 50 },
    { vatBasisPoints: 2200, netCents: 10000, vatCents: 2200 },
  ])
})

test("the order of lines does not change the totals", () => {
  fc.assert(
    fc.property(arbitraryLines, (lines) => {
      expect(calculateQuoteTotals(lines.toReversed())).toEqual(
        calculateQuoteTotals(lines)
      )
    }),
    { seed: 1 }
  )
})

test("each rate's VAT is within half a cent of the exact value", () => {
  fc.assert(
    fc.property(arbitraryLines, (lines) => {
      for (const { netCents, vatCents, vatBasisPoints } of calculateQuoteTotals(
        lines
      ).vatSubtotals) {
        expect(
          Math.abs(vatCents * 10_000 - netCents * vatBasisPoints)
        ).toBeLessThanOrEqual(5000)
      }
    }),
    { seed: 1 }
  )
})

test("250.00 at 22% includes VAT 45.08", () => {
  expect(splitGrossAmount(25000, 2200).vatCents).toBe(4508)
})

test("splitting a gross amount loses no cent", () => {
  fc.assert(
    fc.property(
      fc.nat(LIMITS.maxAmountCents),
      fc.nat(10_000),
      (amountCents, vatBasisPoints) => {
        const [subtotal] = splitGrossAmount(
          amountCents,
          vatBasisPoints
        ).vatSubtotals
        expect(subtotal.netCents + subtotal.vatCents).toBe(amountCents)
      }
    ),
    { seed: 1 }
  )
})
