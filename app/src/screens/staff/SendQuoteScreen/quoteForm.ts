import {
  calculateQuoteTotals,
  LIMITS,
  parseAmount,
  parseScaledDecimal,
  quoteFieldsSchema,
  quoteLineSchema,
  splitGrossAmount,
  type Firm,
  type Quote,
  type QuoteLine,
  type QuoteTotals,
} from "@fusewell/contract"
import type { TFunction } from "i18next"
import type { Formatter } from "utils/formatter"
import * as z from "zod"

/** A `QuoteLine` as typed: a quantity, an amount and a percentage. */
const lineValuesSchema = z.record(quoteLineSchema.keyof(), z.string())
export type LineValues = z.infer<typeof lineValuesSchema>

export const quoteValuesSchema = z.object({
  mode: z.enum(["amount", "lines"]),
  amount: z.string(),
  lines: z.array(lineValuesSchema),
  notes: z.string(),
  /** Null leaves the default to the server. */
  validUntil: z.string().nullable(),
})
export type QuoteValues = z.infer<typeof quoteValuesSchema>

export function isBlankLine(line: LineValues): boolean {
  return (line.description + line.unitPriceCents).trim() === ""
}

/** Converts between a quote and the texts of its form, in the user's language. */
export function createQuoteForm(
  t: TFunction<"office">,
  { formatDecimal, formatMoney }: Formatter,
  { currency, vatBasisPoints }: Pick<Firm, "currency" | "vatBasisPoints">
) {
  const decimalSeparator = formatDecimal(0.5).charAt(1)

  const centsSchema = z.string().transform((text, context) => {
    const amount = parseAmount(text)
    if (amount.kind === "valid") return amount.cents
    context.addIssue(
      amount.kind === "ambiguous"
        ? t("quote.errors.ambiguous", {
            first: formatMoney(amount.groupedCents, currency),
            second: formatMoney(amount.decimalCents, currency),
          })
        : t("quote.errors.amount")
    )
    return z.NEVER
  })

  function createDecimalSchema(decimalPlaces: number, message: string) {
    return z.string().transform((text, context) => {
      // In Italian, 1.500 metres of cable are not one and a half.
      const mayBeGrouped =
        parseAmount(text).kind === "ambiguous" &&
        !text.includes(decimalSeparator)
      const value = parseScaledDecimal(text.replace("%", ""), decimalPlaces)
      if (value !== null && !mayBeGrouped) return value
      context.addIssue(message)
      return z.NEVER
    })
  }

  const priceSchema = z.object({
    quantityThousandths: createDecimalSchema(
      3,
      t("quote.errors.quantity")
    ).pipe(quoteLineSchema.shape.quantityThousandths),
    unitPriceCents: centsSchema.pipe(quoteLineSchema.shape.unitPriceCents),
    vatBasisPoints: createDecimalSchema(2, t("quote.errors.vatRate")).pipe(
      quoteLineSchema.shape.vatBasisPoints
    ),
  })
  const amountSchema = centsSchema.pipe(
    quoteFieldsSchema.shape.amountCents.unwrap()
  )
  const linesSchema = z
    .array(
      lineValuesSchema
        .transform((line) => (isBlankLine(line) ? null : line))
        .pipe(quoteLineSchema.extend(priceSchema.shape).nullable())
    )
    .transform((lines) => lines.filter((line) => line !== null))
    .refine(
      (lines) =>
        quoteFieldsSchema.shape.amountCents.safeParse(
          calculateQuoteTotals(lines).amountCents
        ).success,
      t("quote.errors.total", {
        maximum: formatMoney(LIMITS.maxAmountCents, currency),
      })
    )
  const commonSchema = quoteValuesSchema.extend({
    notes: quoteFieldsSchema.shape.notes.unwrap(),
  })

  /** Validates only the chosen mode's fields, and gives the body of `sendQuote`. */
  const schema = quoteValuesSchema
    .pipe(
      z.discriminatedUnion("mode", [
        commonSchema.extend({
          mode: z.literal("amount"),
          amount: amountSchema,
        }),
        commonSchema.extend({ mode: z.literal("lines"), lines: linesSchema }),
      ])
    )
    .transform((values) => ({
      ...(values.mode === "amount"
        ? { amountCents: values.amount }
        : { lines: values.lines }),
      notes: values.notes,
      validUntil: values.validUntil ?? undefined,
    }))

  function formatAmount(cents: number): string {
    return (cents / 100).toFixed(2).replace(".", decimalSeparator)
  }

  function formatLine(line?: QuoteLine): LineValues {
    return {
      description: line?.description ?? "",
      quantityThousandths: line
        ? formatDecimal(line.quantityThousandths / 1000)
        : "1",
      unitPriceCents: line ? formatAmount(line.unitPriceCents) : "",
      vatBasisPoints: formatDecimal(
        (line?.vatBasisPoints ?? vatBasisPoints) / 100
      ),
    }
  }

  /** Starts from `openQuote` when there is one to revise. */
  function createValues(openQuote?: Quote): QuoteValues {
    const lines = openQuote?.lines ?? []
    return {
      mode: lines.length > 0 ? "lines" : "amount",
      amount: openQuote ? formatAmount(openQuote.amountCents) : "",
      lines: lines.length > 0 ? lines.map(formatLine) : [formatLine()],
      notes: openQuote?.notes ?? "",
      validUntil: null,
    }
  }

  function parsePrice(line: LineValues) {
    return priceSchema.safeParse(line).data
  }

  /** Totals whatever is valid so far. */
  function calculateTotals({
    mode,
    amount,
    lines,
  }: Pick<QuoteValues, "mode" | "amount" | "lines">): QuoteTotals {
    return mode === "amount"
      ? splitGrossAmount(
          amountSchema.safeParse(amount).data ?? 0,
          vatBasisPoints
        )
      : calculateQuoteTotals(lines.flatMap((line) => parsePrice(line) ?? []))
  }

  return {
    schema,
    createValues,
    formatAmount,
    formatLine,
    formatMoney: (cents: number) => formatMoney(cents, currency),
    parsePrice,
    calculateTotals,
  }
}
