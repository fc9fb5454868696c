import { clsx } from "clsx"
import { memo } from "react"
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native"
import { TEXT_TONE_CLASSES, type Tone } from "theme/tones"
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE } from "theme/typography"

const WEIGHT_CLASSES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
}

const VARIANTS = {
  display: { className: "text-display", weight: "bold" },
  hero: { className: "text-hero", weight: "bold" },
  section: { className: "text-section", weight: "semibold" },
  header: { className: "text-header", weight: "semibold" },
  title: { className: "text-title", weight: "bold" },
  body: { className: "text-body", weight: "medium" },
  compact: { className: "text-compact", weight: "medium" },
  detail: { className: "text-detail", weight: "medium" },
  caption: { className: "text-label", weight: "medium" },
  label: { className: "text-label uppercase tracking-[0.4px]", weight: "bold" },
} as const

const HEADING_VARIANTS = new Set(["display", "hero", "section", "header"])

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  tone?: Tone
  weight?: keyof typeof WEIGHT_CLASSES
}

export const Text = memo(function Text({
  variant = "body",
  tone = variant === "label" ? "secondary" : "primary",
  weight = VARIANTS[variant].weight,
  className,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={
        HEADING_VARIANTS.has(variant) ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        TEXT_TONE_CLASSES[tone],
        className
      )}
      {...textProps}
    />
  )
})
