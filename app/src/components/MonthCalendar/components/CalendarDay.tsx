import { clsx } from "clsx"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useFormat } from "hooks/useFormat"
import { createContext, useContext } from "react"
import { View } from "react-native"
import type { DateData } from "react-native-calendars"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"

export interface DaySelection {
  value: string | null
  /** Marks the days from `value` to this date. */
  rangeEnd?: string | null
  minDate?: string
  maxDate?: string
  onChange: (date: string) => void
}

export const DaySelectionContext = createContext<
  (DaySelection & { today: string }) | null
>(null)

export function CalendarDay({ date: dateData }: { date?: DateData }) {
  const { formatDate } = useFormat()
  const selection = useContext(DaySelectionContext)
  if (!dateData || !selection) return null

  const date = dateData.dateString
  const {
    value,
    rangeEnd,
    minDate = date,
    maxDate = date,
    today,
    onChange,
  } = selection
  const isDisabled = date < minDate || date > maxDate
  const isSelected = date === value || date === rangeEnd
  const isInRange = Boolean(
    value && rangeEnd && date > value && date < rangeEnd
  )
  const unselectedTone = date === today || isInRange ? "accent" : "primary"
  const unselectedClassName = isInRange ? "bg-accent-tint" : "bg-accent-tint/0"

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, "long")}
      aria-checked={isSelected || isInRange}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      className={clsx("h-11 w-11 p-0.5", isDisabled && "opacity-30")}
    >
      <View
        className={clsx(
          "flex-1 items-center justify-center rounded-full",
          isSelected ? "bg-accent-solid" : unselectedClassName
        )}
      >
        <Text
          weight={isSelected || date === today ? "bold" : "medium"}
          tone={isSelected ? "on-accent" : unselectedTone}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {dateData.day}
        </Text>
      </View>
    </Touchable>
  )
}
