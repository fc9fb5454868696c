import {
  foldSearchText,
  type Quote,
  type QuoteLine,
  type QuoteStatus,
} from "@fusewell/contract"
import type { Queryable, Transaction } from "../db/database"

export type NewQuote = Omit<
  Quote,
  "id" | "revision" | "status" | "isExtraWork" | "isAcceptedByPhone"
>

export const LINE_COLUMNS = `description, quantity_thousandths AS "quantityThousandths",
  unit_price_cents AS "unitPriceCents", vat_basis_points AS "vatBasisPoints"`

const QUOTE_COLUMNS = `quotes.id, request_id AS "requestId", revision, amount_cents AS "amountCents",
  vat_cents AS "vatCents", vat_subtotals AS "vatSubtotals", currency, notes, quotes.status,
  is_extra_work AS "isExtraWork", is_accepted_by_phone AS "isAcceptedByPhone",
  valid_until AS "validUntil", expires_at AS "expiresAt", quotes.created_at AS "createdAt",
  array_to_json(ARRAY(
    SELECT (SELECT line FROM (SELECT ${LINE_COLUMNS}) line)
    FROM quote_lines WHERE quote_id = quotes.id ORDER BY quote_lines.id
  )) AS lines`

/** A JSON array of `Quote`, newest first. The enclosing statement must have `requests` in scope. */
export const REQUEST_QUOTES_JSON = `array_to_json(ARRAY(
  SELECT (SELECT quote FROM (SELECT ${QUOTE_COLUMNS}) quote)
  FROM quotes WHERE quotes.request_id = requests.id ORDER BY revision DESC
))`

export function selectQuote(
  db: Queryable,
  quoteId: string,
  customerScope: string | null
) {
  return db.queryOptional<Quote>(
    `SELECT ${QUOTE_COLUMNS} FROM quotes JOIN requests ON requests.id = quotes.request_id
     WHERE quotes.id = $1 AND ($2::uuid IS NULL OR requests.user_id = $2)`,
    [quoteId, customerScope]
  )
}

async function insertQuoteLines(
  tx: Transaction,
  quoteId: string,
  lines: QuoteLine[]
) {
  await tx.query(
    `INSERT INTO quote_lines
       (quote_id, description, search_text, quantity_thousandths, unit_price_cents, vat_basis_points)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::integer[], $5::integer[], $6::integer[])`,
    [
      quoteId,
      lines.map((line) => line.description),
      lines.map((line) => foldSearchText(line.description)),
      lines.map((line) => line.quantityThousandths),
      lines.map((line) => line.unitPriceCents),
      lines.map((line) => line.vatBasisPoints),
    ]
  )
}

/** Stores the next revision of a locked request's quote, and resolves with its id. */
export async function insertQuote(
  tx: Transaction,
  quote: NewQuote
): Promise<string> {
  const { id } = await tx.queryOne<Pick<Quote, "id">>(
    `INSERT INTO quotes (
       request_id, revision, is_extra_work, amount_cents, vat_cents, vat_subtotals, currency, notes,
       valid_until, expires_at, created_at
     )
     SELECT $1, count(*) + 1, bool_or(status = 'accepted') IS TRUE, $2, $3, $4, $5, $6, $7, $8, $9
     FROM quotes WHERE request_id = $1
     RETURNING id`,
    [
      quote.requestId,
      quote.amountCents,
      quote.vatCents,
      JSON.stringify(quote.vatSubtotals),
      quote.currency,
      quote.notes,
      quote.validUntil,
      quote.expiresAt,
      quote.createdAt,
    ]
  )
  if (quote.lines.length > 0) await insertQuoteLines(tx, id, quote.lines)
  return id
}

/** Gives the request's open quote, if it has one, its final `status`. */
export async function closeOpenQuote(
  tx: Transaction,
  requestId: string,
  status: Exclude<QuoteStatus, "sent">,
  { isAcceptedByPhone = false } = {}
): Promise<void> {
  await tx.query(
    "UPDATE quotes SET status = $2, is_accepted_by_phone = $3 WHERE request_id = $1 AND status = 'sent'",
    [requestId, status, isAcceptedByPhone]
  )
}
