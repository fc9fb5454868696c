import {
  calculateLineNetCents,
  isQuoteExpired,
  type ParsedRouteInput,
  type Quote,
  type QuoteLine,
  type RequestDetail,
} from "@fusewell/contract"
import type { TFunction } from "i18next"
import type { UserContext } from "../context"
import { createFormats, type Formats } from "../documents/formats"
import type { PdfWriter } from "../documents/PdfWriter"
import { renderPdf } from "../documents/renderPdf"
import { formatFirmDate } from "../firm/firmTime"
import type { FileReply } from "../http/handlers"
import { getTranslator } from "../locales/i18n"
import { getRequest } from "../requests/detail/getRequest"
import { getQuote } from "./getQuote"

interface QuoteDocument extends Formats {
  t: TFunction<"documents">
  quote: Quote
  request: RequestDetail
}

/** Empty for a quote that can still be accepted. */
function describeStatus({ t, quote }: QuoteDocument, now: Date): string {
  if (isQuoteExpired(quote, now.getTime())) return t("quote.statuses.expired")
  if (quote.isAcceptedByPhone) return t("quote.statuses.acceptedByPhone")
  return quote.status === "sent" ? "" : t(`quote.statuses.${quote.status}`)
}

function addFacts(
  writer: PdfWriter,
  document: QuoteDocument,
  { firm, now }: UserContext
) {
  const { t, quote, request, formatDate } = document
  writer.addFacts([
    {
      label: t("quote.customer"),
      lines: [
        request.customerName,
        request.address?.line ?? "",
        request.address?.city ?? "",
      ],
    },
    {
      label: t("quote.issuedOn"),
      lines: [formatDate(formatFirmDate(quote.createdAt, firm.timeZone))],
    },
    {
      label: t("quote.validUntil"),
      lines: [formatDate(quote.validUntil), describeStatus(document, now)],
    },
  ])
}

/** A quote without lines is printed as one line for the whole job. */
function listLines({ quote, request }: QuoteDocument): QuoteLine[] {
  if (quote.lines.length > 0) return quote.lines
  return quote.vatSubtotals.map(({ netCents, vatBasisPoints }) => ({
    description: request.title || `#${request.number}`,
    quantityThousandths: 1000,
    unitPriceCents: netCents,
    vatBasisPoints,
  }))
}

function addLines(writer: PdfWriter, document: QuoteDocument) {
  const { t, formatMoney, formatPercent, formatQuantity } = document
  writer.addTable(
    [
      { label: t("quote.description"), width: 235 },
      { label: t("quote.quantity"), width: 52, align: "right" },
      { label: t("quote.unitPrice"), width: 80, align: "right" },
      { label: t("quote.vat"), width: 50, align: "right" },
      { label: t("quote.amount"), width: 82, align: "right" },
    ],
    listLines(document).map((line) => [
      line.description,
      formatQuantity(line.quantityThousandths),
      formatMoney(line.unitPriceCents),
      formatPercent(line.vatBasisPoints),
      formatMoney(calculateLineNetCents(line)),
    ])
  )
}

function addTotals(
  writer: PdfWriter,
  { t, quote, formatMoney, formatPercent }: QuoteDocument
) {
  const vatRows = quote.vatSubtotals.map(
    ({ vatBasisPoints, netCents, vatCents }) => ({
      label: t("quote.vatSubtotal", {
        rate: formatPercent(vatBasisPoints),
        net: formatMoney(netCents),
      }),
      amount: formatMoney(vatCents),
    })
  )
  writer.addTotals(
    [
      {
        label: t("quote.net"),
        amount: formatMoney(quote.amountCents - quote.vatCents),
      },
      ...vatRows,
    ],
    {
      label: t("quote.total"),
      amount: formatMoney(quote.amountCents),
    }
  )
}

export async function getQuotePdf(
  context: UserContext,
  { params }: ParsedRouteInput<"getQuotePdf">
): Promise<FileReply> {
  const { db, actor } = context
  const quote = await getQuote(db, actor, params.id)
  const request = await getRequest(context, quote.requestId)
  const t = getTranslator(actor.language, "documents")
  const document = {
    t,
    quote,
    request,
    ...createFormats(actor.language, quote.currency),
  }

  const reference = `${request.number}-${quote.revision}`
  const heading = {
    title: t(quote.isExtraWork ? "quote.extraWorkTitle" : "quote.title"),
    reference: `#${reference}`,
    subject: request.title,
  }
  const content = await renderPdf(context, heading, (writer) => {
    addFacts(writer, document, context)
    addLines(writer, document)
    addTotals(writer, document)
    writer.addSection(t("quote.notes"), quote.notes)
  })
  return { content, fileName: t("quote.fileName", { reference }) }
}
