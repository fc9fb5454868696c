import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SHADOWS } from "theme/shadows"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { addDays } from "utils/wallTime"

interface WeekPagerProps {
  date: string
  today: string
  onChange: (date: string) => void
}

/** Floats above the tab bar, within reach of a thumb. */
export function WeekPager({ date, today, onChange }: WeekPagerProps) {
  const { t } = useTranslation("agenda")
  const isToday = date === today
  return (
    <View
      className="absolute bottom-2.5 right-3 flex-row rounded-full border border-hairline bg-surface"
      style={SHADOWS.tile}
    >
      <IconButton
        icon={ChevronLeft}
        size={20}
        label={t("week.previous")}
        onPress={() => onChange(addDays(date, -7))}
      />
      <Touchable
        disabled={isToday}
        onPress={() => onChange(today)}
        className="min-w-11 items-center justify-center"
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
        size={20}
        label={t("week.next")}
        onPress={() => onChange(addDays(date, 7))}
      />
    </View>
  )
}
