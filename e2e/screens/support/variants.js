/** The phones on which the catalogue runs. `phoneOptions` are those of `openPhone`. */
export const VARIANTS = {
  regular: {
    language: "en",
    colorSchemes: ["light", "dark"],
    phoneOptions: {},
  },
  small: {
    language: "it",
    colorSchemes: ["light"],
    hasLongTexts: true,
    phoneOptions: { size: "small", locale: "it-IT" },
  },
  "large-text": {
    language: "en",
    colorSchemes: ["light"],
    phoneOptions: { textScale: 2 },
  },
}
