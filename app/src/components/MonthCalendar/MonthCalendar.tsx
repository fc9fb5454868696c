import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Calendar } from "react-native-calendars"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { capitalizeText } from "utils/formatter"
import { getMonthStart, listWeekDates } from "utils/wallTime"
import {
  CalendarDay,
  DaySelectionContext,
  type DaySelection,
} from "./components/CalendarDay"

const GRID_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 }
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0 }

// The library's header takes its language from a global and has no named buttons.
function EmptyHeader() {
  return null
}

export function MonthCalendar(selection: DaySelection) {
  const { t } = useTranslation()
  const { formatDate } = useFormat()
  const { today } = useFirmClock()
  const { value, minDate, maxDate } = selection
  const [month, setMonth] = useState(getMonthStart(value ?? today))
  const nextMonth = getMonthStart(month, 1)

  return (
    <View className="-mx-2.5">
      <View className="flex-row items-center pl-2.5">
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="flex-1"
        >
          {capitalizeText(formatDate(month, "monthYear"))}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t("calendar.previousMonth")}
          disabled={minDate !== undefined && month <= minDate}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t("calendar.nextMonth")}
          disabled={maxDate !== undefined && nextMonth > maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekDates(month).map((date) => (
          <Text
            key={date}
            variant="detail"
            tone="secondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, "weekdayInitial")}
          </Text>
        ))}
      </View>
      <DaySelectionContext.Provider value={{ ...selection, today }}>
        <Calendar
          key={month}
          current={month}
          firstDay={1}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={GRID_STYLE}
        />
      </DaySelectionContext.Provider>
    </View>
  )
}
