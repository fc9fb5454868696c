import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { LIMITS, parseAmount, parseScaledDecimal } from "../src"

describe("parseAmount", () => {
  test.each([
    ["250", 25000],
    ["250,00", 25000],
    ["€ 250.00", 25000],
    ["250,5 €", 25050],
    ["EUR 250", 25000],
    ["250 euro", 25000],
    ["250.", 25000],
    ["9.500,- €", 950000],
    [",50", 50],
    ["1.234,56", 123456],
    ["1,234.56", 123456],
    ["1\u202f234,56", 123456],
    ["1'234.56", 123456],
    ["1.234.567", 123456700],
    ["19.99", 1999],
  ])("parses %j as %i cents", (input, cents) => {
    expect(parseAmount(input)).toEqual({ kind: "valid", cents })
  })

  test.each(["1.234", "1,234"])("reports both readings of %j", (input) => {
    expect(parseAmount(input)).toEqual({
      kind: "ambiguous",
      groupedCents: 123400,
      decimalCents: 123,
    })
  })

  test.each([
    "",
    "€",
    ".",
    "-5",
    "12abc",
    "1e3",
    "1.2.3",
    "0.123",
    "12,34.56",
    "12 50",
  ])("rejects %j", (input) => {
    expect(parseAmount(input)).toEqual({ kind: "invalid" })
  })

  test("parses any amount as a locale formats it", () => {
    const locales = fc.constantFrom("en-GB", "it-IT", "de-DE", "fr-FR", "de-CH")
    fc.assert(
      fc.property(fc.nat(LIMITS.maxAmountCents), locales, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, {
          style: "currency",
          currency: "EUR",
        })
        expect(parseAmount(text)).toEqual({ kind: "valid", cents })
      }),
      { seed: 1 }
    )
  })
})

describe("parseScaledDecimal", () => {
  test.each([
    ["0,8", 800],
    ["0.8", 800],
    [" 12 ", 12000],
    ["0.125", 125],
  ])("scales %j to %i thousandths", (input, expected) => {
    expect(parseScaledDecimal(input, 3)).toBe(expected)
  })

  test.each(["", ",", "-1", "0.1234", "two"])("rejects %j", (input) => {
    expect(parseScaledDecimal(input, 3)).toBeNull()
  })
})
