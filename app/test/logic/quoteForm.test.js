import fc from "fast-check"
import { i18n } from "locales/i18n"
import { createQuoteForm } from "screens/staff/SendQuoteScreen/quoteForm"
import { createFormatter } from "utils/formatter"
import { expect, test } from "vitest"

const FIRM = { currency: "EUR", vatBasisPoints: 2200 }
const CABLE = {
  description: "Cable",
  quantityThousandths: "1",
  unitPriceCents: "2",
  vatBasisPoints: "22",
}

function createForm(language) {
  return createQuoteForm(
    i18n.getFixedT(language, "office"),
    createFormatter(language),
    FIRM
  )
}

function parseValues(values, language = "en") {
  const { schema, createValues } = createForm(language)
  return schema.safeParse({ ...createValues(), ...values })
}

test.each([
  ["250", 25_000],
  ["250,00", 25_000],
  ["€ 250.00", 25_000],
  ["1.234,56", 123_456],
  ["1,234.56", 123_456],
])("the amount %s is %i cents", (amount, amountCents) => {
  expect(parseValues({ amount }).data).toEqual({ amountCents, notes: "" })
})

test.each(["", "0", "-5", "abc", "1.234", "99999999"])(
  "the amount '%s' is refused beside its field",
  (amount) => {
    expect(parseValues({ amount }).error.issues).toMatchObject([
      { path: ["amount"] },
    ])
  }
)

test("an unfinished line does not block a quote of one amount", () => {
  expect(
    parseValues({ amount: "5", lines: [{ ...CABLE, unitPriceCents: "" }] })
      .success
  ).toBe(true)
})

test("a blank line is left out", () => {
  const lines = [CABLE, createForm("en").formatLine()]

  expect(parseValues({ mode: "lines", lines }).data.lines).toHaveLength(1)
})

test.each([
  ["it", "1.500"],
  ["en", "1,500"],
])(
  "in %s the quantity %s is refused as ambiguous",
  (language, quantityThousandths) => {
    const { error } = parseValues(
      { mode: "lines", lines: [{ ...CABLE, quantityThousandths }] },
      language
    )

    expect(error.issues).toMatchObject([
      { path: ["lines", 0, "quantityThousandths"] },
    ])
  }
)

test.each(["en", "it"])(
  "in %s an untouched revision has the same lines",
  (language) => {
    const { schema, createValues } = createForm(language)
    const lineArbitrary = fc.record({
      description: fc.constant("Part"),
      quantityThousandths: fc.integer({ min: 1, max: 2_000_000 }),
      unitPriceCents: fc.integer({ min: 1000, max: 200_000 }),
      vatBasisPoints: fc.integer({ min: 0, max: 10_000 }),
    })

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        expect(
          schema.parse(
            createValues({ amountCents: 1, notes: "", lines: [line] })
          ).lines
        ).toEqual([line])
      }),
      { seed: 1 }
    )
  }
)
