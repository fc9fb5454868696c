import { Text } from "components/Text/Text"
import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import type { Span } from "utils/technicianDay"
import { toClockTime } from "utils/wallTime"

const TIME_COLUMN_WIDTH = 50

interface TimedRowProps {
  /** An empty span is the current time. */
  span: Span
  children: ReactNode
}

export function TimedRow({
  span: { startMin, endMin },
  children,
}: TimedRowProps) {
  const { fontScale } = useWindowDimensions()
  const isNow = startMin === endMin
  return (
    <View className="flex-row">
      <View
        className={isNow ? "pt-0" : "pt-3"}
        style={{
          minWidth:
            TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_CHROME_FONT_SCALE),
        }}
      >
        <Text
          variant="compact"
          weight="bold"
          tone={isNow ? "accent" : "primary"}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {toClockTime(startMin)}
        </Text>
        {!isNow && (
          <Text
            variant="detail"
            tone="secondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {toClockTime(endMin)}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
