import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface DateTileProps {
  /** A date or a firm time. */
  date: string
  isHighlighted?: boolean
}

export function DateTile({ date, isHighlighted = false }: DateTileProps) {
  const { formatDate } = useFormat()
  const tone = isHighlighted ? "on-accent" : "primary"
  return (
    <View
      className={clsx(
        "min-h-14 w-[52px] items-center justify-center rounded-tile",
        isHighlighted ? "bg-accent-solid" : "bg-fill"
      )}
    >
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {formatDate(date, "weekdayShort")}
      </Text>
      <Text
        variant="hero"
        tone={tone}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="-mb-1 -mt-0.5"
      >
        {formatDate(date, "dayOfMonth")}
      </Text>
    </View>
  )
}
