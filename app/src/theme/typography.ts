/** One family a weight, since Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: "Montserrat-Regular",
  medium: "Montserrat-Medium",
  semibold: "Montserrat-SemiBold",
  bold: "Montserrat-Bold",
}

export const TYPE_SCALE = {
  display: { fontSize: 30, lineHeight: 38 },
  hero: { fontSize: 22, lineHeight: 29 },
  section: { fontSize: 18, lineHeight: 24 },
  header: { fontSize: 16, lineHeight: 21 },
  title: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 20 },
  compact: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 12, lineHeight: 17 },
  label: { fontSize: 11, lineHeight: 15 },
}

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 2

/** Large type grows less, as it does in the system's own text styles. */
export const MAX_HEADING_FONT_SCALE = 1.6

/** The limit for text in fixed-size chrome: headers, tabs, badges and date tiles. */
export const MAX_CHROME_FONT_SCALE = 1.3
