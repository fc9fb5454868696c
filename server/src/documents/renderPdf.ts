import { buffer as readBuffer } from "node:stream/consumers"
import { formatPhone } from "@fusewell/contract"
import type { UserContext } from "../context"
import { getTranslator } from "../locales/i18n"
import { PdfWriter } from "./PdfWriter"
import { COLORS, PAGE, TEXT_STYLES } from "./style"

const REFERENCE_COLUMN_WIDTH = 170

export interface DocumentHeading {
  /** The kind of document, such as `Quote`. */
  title: string
  /** Its number, such as `#1042-1`. */
  reference: string
  /** The request's title. */
  subject: string
}

function addLetterhead(
  writer: PdfWriter,
  { actor, firm }: UserContext,
  heading: DocumentHeading
) {
  const t = getTranslator(actor.language, "documents")
  const firmDetails = [
    firm.address,
    firm.taxNumber && `${t("taxNumber")} ${firm.taxNumber}`,
    formatPhone(firm.supportPhone),
  ]
  writer.addRow([
    {
      width: PAGE.contentWidth - REFERENCE_COLUMN_WIDTH,
      runs: [
        { text: firm.name, style: "heading" },
        { text: firmDetails.filter(Boolean).join("\n"), style: "detail" },
      ],
    },
    {
      width: REFERENCE_COLUMN_WIDTH,
      align: "right",
      runs: [
        { text: heading.reference, style: "heading" },
        { text: heading.title.toUpperCase(), style: "accent" },
      ],
    },
  ])
  writer.addSpace(14)
  writer.addRule(COLORS.accent, 1.5)
  if (heading.subject === "") return
  writer.addSpace()
  writer.addText(heading.subject, "title")
}

function addFooters(writer: PdfWriter, caption: string) {
  const { document } = writer
  const pageCount = document.bufferedPageRange().count
  for (let index = 0; index < pageCount; index++) {
    document.switchToPage(index)
    document.y = document.page.maxY()
    // Text below the bottom margin would start another page.
    document.page.margins = { ...PAGE.margins, bottom: 0 }
    writer.addSpace()
    writer.addRow([
      {
        width: PAGE.contentWidth - 60,
        runs: [{ text: caption, style: "detail" }],
      },
      {
        width: 60,
        align: "right",
        runs: [{ text: `${index + 1} / ${pageCount}`, style: "detail" }],
      },
    ])
  }
}

/** Renders what `writeContent` adds between the firm's letterhead and numbered footers. */
export async function renderPdf(
  context: UserContext,
  heading: DocumentHeading,
  writeContent: (writer: PdfWriter) => void
): Promise<Buffer> {
  // pdfkit and its font engine are large, and most processes rarely need them.
  const { default: PDFDocument } = await import("pdfkit")
  const documentName = `${heading.title} ${heading.reference}`
  const document = new PDFDocument({
    size: PAGE.size,
    margins: PAGE.margins,
    font: TEXT_STYLES.body.font,
    lang: context.actor.language,
    bufferPages: true,
    info: {
      Title: documentName,
      Author: context.firm.name,
      CreationDate: context.now,
    },
  })

  const writer = new PdfWriter(document)
  addLetterhead(writer, context, heading)
  writeContent(writer)
  addFooters(writer, `${context.firm.name} · ${documentName}`)
  document.end()
  return readBuffer(document)
}
