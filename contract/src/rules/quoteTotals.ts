import type { QuoteLine, VatSubtotal } from "../schemas/quotes"
import { multiplyByRatio } from "../values/money"

const BASIS_POINTS_PER_UNIT = 10_000

export interface QuoteTotals {
  amountCents: number
  vatCents: number
  vatSubtotals: VatSubtotal[]
}

type PricedLine = Omit<QuoteLine, "description">

export function calculateLineNetCents(line: PricedLine): number {
  return multiplyByRatio(line.unitPriceCents, line.quantityThousandths, 1000)
}

/** Totals net-priced lines, rounding VAT once per rate. */
export function calculateQuoteTotals(
  lines: readonly PricedLine[]
): QuoteTotals {
  const netCentsByRate = new Map<number, number>()
  for (const line of lines) {
    const previousCents = netCentsByRate.get(line.vatBasisPoints) ?? 0
    netCentsByRate.set(
      line.vatBasisPoints,
      previousCents + calculateLineNetCents(line)
    )
  }

  const vatSubtotals = Array.from(
    netCentsByRate,
    ([vatBasisPoints, netCents]) => ({
      vatBasisPoints,
      netCents,
      vatCents: multiplyByRatio(
        netCents,
        vatBasisPoints,
        BASIS_POINTS_PER_UNIT
      ),
    })
  ).sort((first, second) => first.vatBasisPoints - second.vatBasisPoints)

  const netCents = vatSubtotals.reduce(
    (sum, subtotal) => sum + subtotal.netCents,
    0
  )
  const vatCents = vatSubtotals.reduce(
    (sum, subtotal) => sum + subtotal.vatCents,
    0
  )
  return { amountCents: netCents + vatCents, vatCents, vatSubtotals }
}

/** Splits a VAT-inclusive `amountCents` into net and VAT, for a quote without lines. */
export function splitGrossAmount(
  amountCents: number,
  vatBasisPoints: number
): QuoteTotals {
  const netCents = multiplyByRatio(
    amountCents,
    BASIS_POINTS_PER_UNIT,
    BASIS_POINTS_PER_UNIT + vatBasisPoints
  )
  const vatCents = amountCents - netCents
  return {
    amountCents,
    vatCents,
    vatSubtotals: [{ vatBasisPoints, netCents, vatCents }],
  }
}
