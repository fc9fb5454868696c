import { addDays } from "@fusewell/contract"
import { IconButton } from "components/IconButton/IconButton"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { TimeChips } from "components/TimeChips/TimeChips"
import { WeekStrip } from "components/WeekStrip/WeekStrip"
import { useFormat } from "hooks/useFormat"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  getClockTime,
  getWallDate,
  getWeekStart,
  joinWallTime,
} from "utils/wallTime"

interface DayTimeFieldsProps {
  /** The firm's wall time. */
  value: string
  earliestTime: string
  onChange: (wallTime: string) => void
}

export function DayTimeFields({
  value,
  earliestTime,
  onChange,
}: DayTimeFieldsProps) {
  const { t } = useTranslation(["agenda", "common"])
  const { formatDate } = useFormat()
  const date = getWallDate(value)
  const minDate = getWallDate(earliestTime)

  function changeDate(nextDate: string) {
    onChange(joinWallTime(nextDate, getClockTime(value)))
  }

  return (
    <>
      <View className="-mx-4 -mt-3">
        <View className="flex-row items-center pl-4 pr-1.5">
          <SectionLabel
            label={formatDate(date, "monthYear")}
            className="flex-1"
          />
          <IconButton
            icon={ChevronLeft}
            label={t("week.previous")}
            disabled={getWeekStart(date) <= minDate}
            onPress={() => changeDate(addDays(date, -7))}
          />
          <IconButton
            icon={ChevronRight}
            label={t("week.next")}
            onPress={() => changeDate(addDays(date, 7))}
          />
        </View>
        <WeekStrip value={date} minDate={minDate} onChange={changeDate} />
      </View>
      <TimeChips
        label={t("common:calendar.time")}
        value={getClockTime(value)}
        minTime={date === minDate ? getClockTime(earliestTime) : undefined}
        onChange={(clockTime) => onChange(joinWallTime(date, clockTime))}
      />
    </>
  )
}
