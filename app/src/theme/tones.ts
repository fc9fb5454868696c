export const TEXT_TONE_CLASSES = {
  primary: "text-primary",
  secondary: "text-secondary",
  accent: "text-accent",
  waiting: "text-waiting",
  good: "text-good",
  active: "text-active",
  "on-accent": "text-on-accent",
  "on-inverse": "text-on-inverse",
  "on-scrim": "text-on-scrim",
}

/** A colour role for text and icons. */
export type Tone = keyof typeof TEXT_TONE_CLASSES

export type StatusTone = "secondary" | "accent" | "waiting" | "good" | "active"
