import { COLORS, PAGE, TEXT_STYLES, type TextStyle } from "./style"

const LINE_GAP = 2.5
const BLOCK_GAP = 22
const COLUMN_GAP = 12
const ROW_PADDING = 6
const LABEL_HEIGHT = 16
const FACT_WIDTH = 132
// Montserrat has no glyphs for emoji and control characters.
const UNPRINTABLE_CHARACTERS =
  /(?![©®™\n])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cc}\p{Cf}]|\ufe0f/gu

export interface Column {
  width: number
  align?: "right"
}

export interface TextRun {
  text: string
  style: TextStyle
}

/** A column of paragraphs. */
export interface Cell extends Column {
  runs: TextRun[]
}

export interface Fact {
  label: string
  /** The first line is emphasized, and empty lines are skipped. */
  lines: string[]
}

export interface AmountRow {
  label: string
  amount: string
}

function removeUnprintable(text: string): string {
  return text.replaceAll("\t", " ").replace(UNPRINTABLE_CHARACTERS, "")
}

/** Lays out blocks from top to bottom, starting a new page when one does not fit. */
export class PdfWriter {
  constructor(readonly document: PDFKit.PDFDocument) {}

  /** Starts a new page unless `height` points remain. Returns true when it did. */
  ensureSpace(height: number): boolean {
    const isPageFull = this.document.y + height > this.document.page.maxY()
    if (isPageFull) this.document.addPage()
    return isPageFull
  }

  addSpace(height = BLOCK_GAP): void {
    this.document.y += height
  }

  addRule(color: string = COLORS.hairline, thickness = 0.5): void {
    this.document
      .rect(PAGE.margins.left, this.document.y, PAGE.contentWidth, thickness)
      .fill(color)
  }

  /** Writes `cells` side by side on one page. */
  addRow(cells: Cell[], verticalPadding = 0): void {
    const { document } = this
    const height = this.measureRow(cells, verticalPadding)
    this.ensureSpace(height)

    const top = document.y
    let left = PAGE.margins.left
    for (const cell of cells) {
      document.y = top + verticalPadding + LINE_GAP / 2
      for (const { text, style } of cell.runs) {
        document.text(
          removeUnprintable(text),
          left,
          document.y,
          this.applyStyle(style, cell)
        )
      }
      left += cell.width
    }
    document.x = PAGE.margins.left
    document.y = top + height
  }

  /** Writes a full-width paragraph, which may continue on the next page. */
  addText(text: string, style: TextStyle): void {
    const options = this.applyStyle(style, { width: PAGE.contentWidth })
    this.document.text(
      removeUnprintable(text),
      PAGE.margins.left,
      this.document.y,
      options
    )
  }

  /** Starts a section whose first `contentHeight` points stay on the label's page. */
  addLabel(label: string, contentHeight: number): void {
    this.addSpace()
    this.ensureSpace(LABEL_HEIGHT + contentHeight)
    const top = this.document.y
    this.addText(label.toUpperCase(), "label")
    this.document.y = top + LABEL_HEIGHT
  }

  /** Writes nothing when `text` is empty. */
  addSection(label: string, text: string): void {
    if (text === "") return
    this.addLabel(label, 2 * LABEL_HEIGHT)
    this.addText(text, "body")
  }

  /** Writes `facts` side by side. The first, which holds an address, gets a wider column. */
  addFacts(facts: Fact[]): void {
    this.addSpace()
    this.addRow(
      facts.map(({ label, lines }, factIndex) => ({
        width:
          factIndex === 0
            ? PAGE.contentWidth - (facts.length - 1) * FACT_WIDTH
            : FACT_WIDTH,
        runs: [
          { text: label.toUpperCase(), style: "label" },
          ...lines.filter(Boolean).map((text, index): TextRun => ({
            text,
            style: index === 0 ? "strong" : "body",
          })),
        ],
      }))
    )
  }

  /** Repeats the header on every page. */
  addTable(columns: (Column & { label: string })[], rows: string[][]): void {
    const addHeader = () => {
      this.addRow(
        columns.map((column) => ({
          ...column,
          runs: [{ text: column.label.toUpperCase(), style: "label" }],
        })),
        ROW_PADDING
      )
      this.addRule(COLORS.text)
    }

    this.addSpace()
    addHeader()
    for (const row of rows) {
      const cells = columns.map((column, index): Cell => ({
        ...column,
        runs: [{ text: row[index] ?? "", style: "body" }],
      }))
      if (this.ensureSpace(this.measureRow(cells, ROW_PADDING))) addHeader()
      this.addRow(cells, ROW_PADDING)
      this.addRule()
    }
  }

  /** Writes `subtotals` and a highlighted `total` on the right half of the page. */
  addTotals(subtotals: AmountRow[], total: AmountRow): void {
    const indent = 199
    function createCells(
      { label, amount }: AmountRow,
      style: TextStyle
    ): Cell[] {
      return [
        { width: indent + COLUMN_GAP, runs: [] },
        { width: 156, runs: [{ text: label, style }] },
        { width: 120, align: "right", runs: [{ text: amount, style }] },
      ]
    }
    const totalCells = createCells(total, "title")
    const totalHeight = this.measureRow(totalCells, COLUMN_GAP)

    this.addSpace(COLUMN_GAP)
    this.ensureSpace(subtotals.length * BLOCK_GAP + totalHeight)
    for (const subtotal of subtotals) {
      this.addRow(createCells(subtotal, "body"), LINE_GAP)
    }
    this.addSpace(ROW_PADDING)
    this.ensureSpace(totalHeight)
    this.document
      .roundedRect(
        PAGE.margins.left + indent,
        this.document.y,
        PAGE.contentWidth - indent,
        totalHeight,
        8
      )
      .fill(COLORS.accentTint)
    this.addRow(totalCells, COLUMN_GAP)
  }

  private applyStyle(
    style: TextStyle,
    { width, align }: Column
  ): PDFKit.Mixins.TextOptions {
    const { font, size, color } = TEXT_STYLES[style]
    this.document.font(font, size).fillColor(color)
    return {
      width: align ? width : width - COLUMN_GAP,
      align,
      lineGap: LINE_GAP,
    }
  }

  private measureRow(cells: Cell[], verticalPadding: number): number {
    const cellHeights = cells.map((cell) =>
      cell.runs.reduce(
        (height, { text, style }) =>
          height +
          this.document.heightOfString(
            removeUnprintable(text),
            this.applyStyle(style, cell)
          ),
        0
      )
    )
    return Math.max(...cellHeights) + 2 * verticalPadding
  }
}
