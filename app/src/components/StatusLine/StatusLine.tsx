import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { useWindowDimensions, View } from "react-native"
import type { StatusTone } from "theme/tones"
import { MAX_FONT_SCALE, TYPE_SCALE } from "theme/typography"

const DOT_CLASSES: Record<StatusTone, string> = {
  secondary: "bg-secondary",
  accent: "bg-accent",
  waiting: "bg-waiting",
  good: "bg-good",
  active: "bg-active",
}

export interface Status {
  tone: StatusTone
  text: string
}

interface StatusLineProps extends Status {
  numberOfLines?: number
  className?: string
}

export function StatusLine({
  tone,
  text,
  numberOfLines,
  className,
}: StatusLineProps) {
  const { fontScale } = useWindowDimensions()
  const lineHeight =
    TYPE_SCALE.detail.lineHeight * Math.min(fontScale, MAX_FONT_SCALE)
  return (
    <View className={clsx("flex-row gap-1.5", className)}>
      <View className="justify-center" style={{ height: lineHeight }}>
        <View
          className={clsx("h-[7px] w-[7px] rounded-full", DOT_CLASSES[tone])}
        />
      </View>
      <Text
        variant="detail"
        weight="semibold"
        tone={tone}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  )
}
