import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useFormat } from "hooks/useFormat"
import { memo } from "react"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

interface WeekDayProps {
  date: string
  isToday: boolean
  isSelected: boolean
  disabled: boolean
  markerLabel?: string
  isAlert?: boolean
  onSelect: (date: string) => void
}

export const WeekDay = memo(function WeekDay({
  date,
  isToday,
  isSelected,
  disabled,
  markerLabel,
  isAlert,
  onSelect,
}: WeekDayProps) {
  const { formatDate } = useFormat()
  const unselectedTone = isToday ? "accent" : "primary"
  return (
    <Touchable
      role="radio"
      aria-label={[formatDate(date, "long"), markerLabel]
        .filter(Boolean)
        .join(", ")}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onSelect(date)}
      className={clsx("flex-1 items-center gap-0.5", disabled && "opacity-30")}
    >
      <Text
        variant="detail"
        tone="secondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {formatDate(date, "weekdayInitial")}
      </Text>
      <View
        className={clsx(
          "h-9 w-9 items-center justify-center rounded-full",
          isSelected ? "bg-accent-solid" : "bg-accent-solid/0"
        )}
      >
        <Text
          variant="title"
          weight="semibold"
          tone={isSelected ? "on-accent" : unselectedTone}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {formatDate(date, "dayOfMonth")}
        </Text>
      </View>
      <View
        className={clsx(
          "h-[5px] w-[5px] rounded-full",
          isAlert ? "bg-accent" : "bg-control",
          !markerLabel && "opacity-0"
        )}
      />
    </Touchable>
  )
})
