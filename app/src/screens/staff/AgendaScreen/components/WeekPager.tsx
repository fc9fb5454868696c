import { addDays } from "@fusewell/contract"
import { Icon } from "components/Icon/Icon"
import { IconButton } from "components/IconButton/IconButton"
import { MonthCalendar } from "components/MonthCalendar/MonthCalendar"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { capitalizeText } from "utils/formatter"

interface WeekPagerProps {
  date: string
  today: string
  onChange: (date: string) => void
}

export function WeekPager({ date, today, onChange }: WeekPagerProps) {
  const { t } = useTranslation("agenda")
  const { formatDate } = useFormat()
  const calendarSheet = useDisclosure()
  const month = capitalizeText(formatDate(date, "monthYear"))
  const isToday = date === today

  return (
    <View className="-mt-1 flex-row items-center pl-4 pr-1.5">
      <Touchable
        aria-label={`${month}. ${t("week.goToDate")}`}
        onPress={calendarSheet.open}
        className="min-h-11 flex-1 flex-row items-center gap-0.5"
      >
        <Text
          variant="title"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="shrink"
        >
          {month}
        </Text>
        <Icon icon={ChevronDown} tone="accent" size={18} />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label={t("week.previous")}
        onPress={() => onChange(addDays(date, -7))}
      />
      <Touchable
        disabled={isToday}
        onPress={() => onChange(today)}
        className="min-h-11 min-w-11 items-center justify-center"
      >
        <Text
          variant="compact"
          weight="semibold"
          tone={isToday ? "secondary" : "accent"}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t("week.today")}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t("week.next")}
        onPress={() => onChange(addDays(date, 7))}
      />
      <Sheet
        isOpen={calendarSheet.isOpen}
        onClose={calendarSheet.close}
        title={t("week.goToDate")}
      >
        <MonthCalendar
          value={date}
          onChange={(chosenDate) => {
            onChange(chosenDate)
            calendarSheet.close()
          }}
        />
      </Sheet>
    </View>
  )
}
