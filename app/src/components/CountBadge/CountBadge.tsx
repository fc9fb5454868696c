import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

const MAX_DISPLAYED_COUNT = 99

interface CountBadgeProps {
  count: number
  className?: string
}

export function CountBadge({ count, className }: CountBadgeProps) {
  if (count <= 0) return null
  return (
    <View
      className={clsx(
        "min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent-solid px-1",
        className
      )}
    >
      <Text
        variant="caption"
        weight="bold"
        tone="on-accent"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}
