const { COLOR_TOKENS, getThemeColors } = require("./src/theme/colors")
const { FONT_FAMILIES, TYPE_SCALE } = require("./src/theme/typography")

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry))
}

function createColorVariables(scheme) {
  return mapEntries(getThemeColors(scheme), ([role, hex]) => [
    `--color-${role}`,
    hex
      .match(/\w\w/g)
      .map((channel) => parseInt(channel, 16))
      .join(" "),
  ])
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  corePlugins: {
    // `font-bold` and its siblings select a font family instead.
    fontWeight: false,
    // Even unused, each of these sets variables on every element.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
  },
  theme: {
    colors: {
      transparent: "transparent",
      ...mapEntries(COLOR_TOKENS, ([role]) => [
        role,
        `rgb(var(--color-${role}) / <alpha-value>)`,
      ]),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapEntries(TYPE_SCALE, ([name, { fontSize, lineHeight }]) => [
      name,
      [`${fontSize}px`, `${lineHeight}px`],
    ]),
    extend: {
      borderRadius: { tile: "10px", card: "12px", sheet: "20px" },
      // On a phone the preset also makes `border-hairline` a width, on all four sides.
      borderWidth: { hairline: undefined },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createColorVariables("light"),
        "@media (prefers-color-scheme: dark)": {
          ":root": createColorVariables("dark"),
        },
      }),
  ],
}
