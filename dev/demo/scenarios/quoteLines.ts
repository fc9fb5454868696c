import type { QuoteLine } from "@fusewell/contract"
import { DEMO_FIRM_DETAILS } from "../firm"

const HOURLY_RATE_CENTS = 4200

export function createLine(
  description: string,
  quantity: number,
  unitPriceCents: number
): QuoteLine {
  return {
    description,
    quantityThousandths: Math.round(quantity * 1000),
    unitPriceCents,
    vatBasisPoints: DEMO_FIRM_DETAILS.vatBasisPoints,
  }
}

export function createLabourLine(hours: number): QuoteLine {
  return createLine("Labour, per hour", hours, HOURLY_RATE_CENTS)
}

export function applyReducedVat(line: QuoteLine): QuoteLine {
  return { ...line, vatBasisPoints: 1000 }
}
