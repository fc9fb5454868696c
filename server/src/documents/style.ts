import path from "node:path"
import { SERVER_DIRECTORY } from "../paths"

// pdfkit decodes a font's layout tables for every document, which dominates its memory use, so
// these copies have none: pyftsubset --unicodes='*' --layout-features='' --no-hinting
const FONT_DIRECTORY = path.join(SERVER_DIRECTORY, "assets/fonts")
const MEDIUM_FONT = path.join(FONT_DIRECTORY, "Montserrat-Medium.ttf")
const BOLD_FONT = path.join(FONT_DIRECTORY, "Montserrat-Bold.ttf")

/** An A4 page, in points. */
export const PAGE = {
  size: "A4",
  margins: { top: 52, left: 48, right: 48, bottom: 72 },
  contentWidth: 499,
} as const

export const COLORS = {
  accent: "#CC0000",
  accentTint: "#FFF2F2",
  text: "#111111",
  secondary: "#6B6B7B",
  hairline: "#E5E5E5",
} as const

export const TEXT_STYLES = {
  heading: { font: BOLD_FONT, size: 17, color: COLORS.text },
  title: { font: BOLD_FONT, size: 13, color: COLORS.text },
  accent: { font: BOLD_FONT, size: 9.5, color: COLORS.accent },
  strong: { font: BOLD_FONT, size: 9.5, color: COLORS.text },
  body: { font: MEDIUM_FONT, size: 9.5, color: COLORS.text },
  detail: { font: MEDIUM_FONT, size: 8.5, color: COLORS.secondary },
  label: { font: BOLD_FONT, size: 7.5, color: COLORS.secondary },
} as const

export type TextStyle = keyof typeof TEXT_STYLES
