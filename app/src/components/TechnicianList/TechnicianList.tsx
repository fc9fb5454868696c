import { SelectionMark } from "components/SelectionMark/SelectionMark"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import {
  getVisibleSpan,
  hasTrade,
  type PlannedVisit,
  type TechnicianDay,
} from "utils/technicianDay"
import { toClockTime } from "utils/wallTime"
import { DayBar } from "./DayBar"
import { useAvailability } from "./useAvailability"

interface TechnicianListProps {
  days: TechnicianDay[]
  plan: PlannedVisit
  value: string | undefined
  onChange: (technicianId: string) => void
}

/** Picks a technician, showing each one's day beside the time being planned. */
export function TechnicianList({
  days,
  plan,
  value,
  onChange,
}: TechnicianListProps) {
  const { t } = useTranslation("agenda")
  const describeAvailability = useAvailability(plan)
  const visibleSpan = getVisibleSpan([
    plan,
    ...days.flatMap(({ shifts, visits }) => [...shifts, ...visits]),
  ])
  const { startMin, endMin } = visibleSpan
  const sortedDays = [
    ...days.filter((day) => hasTrade(day, plan.area)),
    ...days.filter((day) => !hasTrade(day, plan.area)),
  ]

  return (
    <View>
      <View className="flex-row items-center gap-2.5 pr-8">
        <Text
          role="heading"
          variant="label"
          allowFontScaling={false}
          className="w-[88px]"
        >
          {t("availability.label")}
        </Text>
        <View aria-hidden className="flex-1 flex-row justify-between">
          {[startMin, (startMin + endMin) / 2, endMin].map((minute) => (
            <Text
              key={minute}
              variant="caption"
              tone="secondary"
              allowFontScaling={false}
            >
              {toClockTime(minute)}
            </Text>
          ))}
        </View>
      </View>
      <View role="radiogroup" aria-label={t("availability.label")}>
        {sortedDays.map((day) => {
          const { tone, label, summary } = describeAvailability(day)
          const isSelected = day.technicianId === value
          return (
            <Touchable
              key={day.technicianId}
              role="radio"
              aria-label={`${day.fullName}, ${label}. ${summary}`}
              aria-checked={isSelected}
              onPress={() => onChange(day.technicianId)}
              className="min-h-11 flex-row items-center gap-2.5 py-1"
            >
              <View className="w-[88px]">
                <Text
                  variant="compact"
                  weight="semibold"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {day.shortName}
                </Text>
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={tone}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {label}
                </Text>
              </View>
              <DayBar day={day} plan={plan} visibleSpan={visibleSpan} />
              <SelectionMark isSelected={isSelected} />
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
