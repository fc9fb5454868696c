export type ColorScheme = "light" | "dark"

/** Each role is also a Tailwind colour: `bg-page`, `border-hairline`. */
export const COLOR_TOKENS = {
  page: { light: "#FFFFFF", dark: "#121214" },
  grouped: { light: "#FAFAFA", dark: "#0B0B0D" },
  surface: { light: "#FFFFFF", dark: "#1B1B1F" },
  fill: { light: "#F5F5F5", dark: "#26262B" },
  "fill-strong": { light: "#EBEBEB", dark: "#313137" },
  hairline: { light: "#E5E5E5", dark: "#303036" },
  border: { light: "#D9D9D9", dark: "#45454D" },
  control: { light: "#8E8E99", dark: "#7C7C88" },

  primary: { light: "#111111", dark: "#F4F4F6" },
  secondary: { light: "#6B6B7B", dark: "#A9A9B6" },

  accent: { light: "#CC0000", dark: "#FF7A72" },
  "accent-tint": { light: "#FFF2F2", dark: "#331A1B" },
  "accent-solid": { light: "#CC0000", dark: "#D61F1F" },
  "on-accent": { light: "#FFFFFF", dark: "#FFFFFF" },
  inverse: { light: "#3A3A3A", dark: "#E4E4E9" },
  "on-inverse": { light: "#FFFFFF", dark: "#111111" },

  waiting: { light: "#9A5B00", dark: "#F0B654" },
  "waiting-tint": { light: "#FFF6E3", dark: "#2F2513" },
  good: { light: "#0B7A35", dark: "#5CD189" },
  "good-tint": { light: "#E8F7EE", dark: "#14291C" },
  active: { light: "#1D5FC4", dark: "#84B4FF" },
  "active-tint": { light: "#EBF3FE", dark: "#16243A" },

  "area-electrical": { light: "#FFF3D6", dark: "#372E14" },
  "area-climate": { light: "#E1F1FB", dark: "#172E3F" },
  "area-plumbing": { light: "#DFF4EE", dark: "#15322A" },
  "area-photovoltaic": { light: "#FFEBD9", dark: "#3A2817" },
  "area-emergency": { light: "#FFEAEA", dark: "#3D1E20" },

  /** The backdrops of pictures, and the ink of shapes that are drawn directly on them. */
  "art-yellow": { light: "#FFE6A3", dark: "#54451B" },
  "art-blue": { light: "#CBE6F8", dark: "#21435C" },
  "art-green": { light: "#C5EADF", dark: "#1F4A3E" },
  "art-orange": { light: "#FFDCAE", dark: "#5A3D1E" },
  "art-orange-strong": { light: "#F5D2B0", dark: "#654526" },
  "art-red": { light: "#FFD0D0", dark: "#572A2D" },
  "art-red-strong": { light: "#F6BDBD", dark: "#683336" },
  "art-ink": { light: "#2E2E2E", dark: "#8E8E99" },

  /** Behind full-screen photos, and with an opacity behind sheets and dialogs. */
  scrim: { light: "#000000", dark: "#000000" },
  "on-scrim": { light: "#FFFFFF", dark: "#FFFFFF" },
} satisfies Record<string, Record<ColorScheme, string>>

export type ColorRole = keyof typeof COLOR_TOKENS
export type ThemeColors = Record<ColorRole, string>

export function getThemeColors(scheme: ColorScheme): ThemeColors {
  const entries = Object.entries(COLOR_TOKENS).map(([role, values]) => [
    role,
    values[scheme],
  ])
  return Object.fromEntries(entries) as ThemeColors
}
