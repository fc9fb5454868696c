import * as z from "zod"
import { LIMITS } from "../limits"
import { clientIdSchema, idSchema } from "../values/common"
import { createLineSchema, createTextSchema } from "../values/text"
import { dateSchema, instantSchema } from "../values/time"

/** A VAT rate in hundredths of a percent: 22% is 2200. */
export const vatBasisPointsSchema = z.int().min(0).max(10_000)

export const quoteLineSchema = z.object({
  description: createLineSchema(LIMITS.quoteLineDescription),
  /** 0.8 is 800. */
  quantityThousandths: z.int().min(1).max(100_000_000),
  /** Before VAT. */
  unitPriceCents: z.int().min(0).max(LIMITS.maxAmountCents),
  vatBasisPoints: vatBasisPointsSchema,
})
export type QuoteLine = z.infer<typeof quoteLineSchema>

export const vatSubtotalSchema = z.object({
  vatBasisPoints: z.number(),
  netCents: z.number(),
  vatCents: z.number(),
})
export type VatSubtotal = z.infer<typeof vatSubtotalSchema>

/** A `sent` quote past its `expiresAt` is expired; `voided` means that its request closed. */
export const quoteStatusSchema = z.enum([
  "sent",
  "accepted",
  "declined",
  "replaced",
  "voided",
])
export type QuoteStatus = z.infer<typeof quoteStatusSchema>

export const quoteSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  /** 1 for the request's first quote. */
  revision: z.number(),
  /** What the customer pays, VAT included. */
  amountCents: z.number(),
  vatCents: z.number(),
  vatSubtotals: z.array(vatSubtotalSchema),
  currency: z.string(),
  lines: z.array(quoteLineSchema),
  notes: z.string(),
  status: quoteStatusSchema,
  /** True when the quote adds to one that was accepted earlier. */
  isExtraWork: z.boolean(),
  isAcceptedByPhone: z.boolean(),
  validUntil: dateSchema,
  /** The end of `validUntil` in the firm's zone. */
  expiresAt: instantSchema,
  createdAt: instantSchema,
})
export type Quote = z.infer<typeof quoteSchema>

export const quoteFieldsSchema = z.object({
  amountCents: z.int().min(1).max(LIMITS.maxAmountCents).optional(),
  lines: z.array(quoteLineSchema).max(LIMITS.maxQuoteLines).default([]),
  notes: createTextSchema(LIMITS.notes).default(""),
  validUntil: dateSchema.optional(),
  clientId: clientIdSchema,
})

export const sendQuoteSchema = quoteFieldsSchema.refine(
  ({ amountCents, lines }) =>
    amountCents === undefined ? lines.length > 0 : lines.length === 0,
  {
    path: ["amountCents"],
    error: "Expected exactly one of amountCents and lines",
  }
)
