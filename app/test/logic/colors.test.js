import { describe, expect, test } from "vitest"
import { COLOR_TOKENS, getThemeColors } from "theme/colors"

const TEXT_ROLES = [
  "primary",
  "secondary",
  "accent",
  "waiting",
  "good",
  "active",
]
const BACKGROUND_ROLES = [
  "page",
  "grouped",
  "surface",
  "fill",
  ...Object.keys(COLOR_TOKENS).filter((role) => /^area-|-tint$/.test(role)),
]
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((text) =>
    BACKGROUND_ROLES.map((background) => [text, background])
  ),
  ["primary", "fill-strong"],
  ["on-accent", "accent-solid"],
  ["on-inverse", "inverse"],
  ["on-scrim", "scrim"],
]

function computeLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(["light", "dark"])("%s theme", (scheme) => {
  const colors = getThemeColors(scheme)

  test("text has a contrast of 4.5 on every background", () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        computeContrast(colors[text], colors[background]) < 4.5
    )
    expect(failingPairs).toEqual([])
  })

  test("control outlines have a contrast of 3", () => {
    expect(computeContrast(colors.control, colors.surface)).toBeGreaterThan(3)
  })
})
