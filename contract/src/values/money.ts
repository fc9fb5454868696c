export type AmountParseResult =
  | { kind: "valid"; cents: number }
  /** `1.234` reads as 1234.00 with a group separator and as 1.23 with a decimal one. */
  | { kind: "ambiguous"; groupedCents: number; decimalCents: number }
  | { kind: "invalid" }

const CURRENCY_AFFIX =
  /^(?:[€$£]|euro?|usd|gbp|chf)|(?:[€$£]|euros?|eur|usd|gbp|chf)$/gi
const GROUP_SPACING = /[\s'’](?=\d{3}(?!\d))/g
/** `250,-` is a way to write whole amounts. */
const DASH_FOR_CENTS = /([.,])[-–]{1,2}$/
const AMBIGUOUS_AMOUNT = /^([1-9]\d{0,2})[.,](\d{3})$/
const AMOUNT_FORMATS = [
  /^(\d{0,12})(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){1,3})(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/,
]

function scaleDigits(
  whole: string,
  fraction: string,
  decimalPlaces: number
): number {
  return Number(whole.replace(/\D/g, "") + fraction.padEnd(decimalPlaces, "0"))
}

/** Parses a non-negative amount typed with either decimal convention. */
export function parseAmount(input: string): AmountParseResult {
  const text = input
    .trim()
    .replace(CURRENCY_AFFIX, "")
    .trim()
    .replace(GROUP_SPACING, "")
    .replace(DASH_FOR_CENTS, "$1")
  if (!/\d/.test(text)) return { kind: "invalid" }

  if (AMBIGUOUS_AMOUNT.test(text)) {
    const digits = scaleDigits(text, "", 0)
    return {
      kind: "ambiguous",
      groupedCents: digits * 100,
      decimalCents: multiplyByRatio(digits, 1, 10),
    }
  }

  for (const format of AMOUNT_FORMATS) {
    const match = format.exec(text)
    if (match) {
      return {
        kind: "valid",
        cents: scaleDigits(match[1] ?? "", match[2] ?? "", 2),
      }
    }
  }
  return { kind: "invalid" }
}

/**
 * Parses an ungrouped decimal to an integer scaled by 10^`decimalPlaces`:
 * `0,8` with 3 places is 800. Returns null for anything else.
 */
export function parseScaledDecimal(
  input: string,
  decimalPlaces: number
): number | null {
  const match = /^(\d{0,9})(?:[.,](\d*))?$/.exec(input.trim())
  const whole = match?.[1] ?? ""
  const fraction = match?.[2] ?? ""
  if (whole + fraction === "" || fraction.length > decimalPlaces) return null
  return scaleDigits(whole, fraction, decimalPlaces)
}

/** Returns `value` × `numerator` ÷ `denominator` for non-negative integers, rounded half up. */
export function multiplyByRatio(
  value: number,
  numerator: number,
  denominator: number
): number {
  const doubledProduct = BigInt(value) * BigInt(numerator) * 2n
  const divisor = BigInt(denominator)
  return Number((doubledProduct + divisor) / (divisor * 2n))
}
