import { Icon } from "components/Icon/Icon"
import { MonthCalendar } from "components/MonthCalendar/MonthCalendar"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import { capitalizeText } from "utils/formatter"

/** A narrower window has no room for a long month in the hero size. */
const MIN_HERO_WINDOW_WIDTH = 360
const VIEWS = ["mine", "team"] as const
export type AgendaView = (typeof VIEWS)[number]

interface AgendaHeaderProps {
  date: string
  view: AgendaView
  onDateChange: (date: string) => void
  onViewChange: (view: AgendaView) => void
}

export function AgendaHeader({
  date,
  view,
  onDateChange,
  onViewChange,
}: AgendaHeaderProps) {
  const { t } = useTranslation("agenda")
  const { formatDate } = useFormat()
  const { width } = useWindowDimensions()
  const calendarSheet = useDisclosure()
  const month = capitalizeText(formatDate(date, "month"))

  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between px-4 py-1.5">
      <Touchable
        aria-label={`${month}. ${t("week.goToDate")}`}
        onPress={calendarSheet.open}
        className="min-h-11 flex-row items-center gap-0.5 pr-1"
      >
        <Text
          variant={width < MIN_HERO_WINDOW_WIDTH ? "section" : "hero"}
          weight="bold"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {month}
        </Text>
        <Icon icon={ChevronDown} tone="accent" size={18} />
      </Touchable>
      <SegmentedControl
        label={t("views.label")}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={onViewChange}
        isCompact
      />
      <Sheet
        isOpen={calendarSheet.isOpen}
        onClose={calendarSheet.close}
        title={t("week.goToDate")}
      >
        <MonthCalendar
          value={date}
          onChange={(chosenDate) => {
            onDateChange(chosenDate)
            calendarSheet.close()
          }}
        />
      </Sheet>
    </View>
  )
}
