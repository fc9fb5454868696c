import { addDays } from "@fusewell/contract"
import { useFirmClock } from "hooks/useFirmClock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { FADE } from "theme/motion"
import { listWeekDates } from "utils/wallTime"
import { WeekDay } from "./WeekDay"

const ACTIVATION_DISTANCE = 16
const PAGING_DISTANCE = 48

/** A dot below a day, with what it means. */
export interface DayMarker {
  markerLabel: string
  isAlert: boolean
}

interface WeekStripProps {
  value: string
  minDate?: string
  onChange: (date: string) => void
  getMarker?: (date: string) => DayMarker | undefined
}

/** Picks a day of the week of `value`. A swipe moves to the next or previous week. */
export function WeekStrip({
  value,
  minDate = "",
  onChange,
  getMarker,
}: WeekStripProps) {
  const { t } = useTranslation("agenda")
  const { today } = useFirmClock()
  const offsetX = useSharedValue(0)
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }))

  function moveWeek(weekCount: number) {
    const date = addDays(value, 7 * weekCount)
    onChange(date < minDate ? minDate : date)
  }

  const swipe = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      "worklet"
      offsetX.set(translationX)
    },
    onDeactivate: ({ translationX }) => {
      "worklet"
      const isPaging = Math.abs(translationX) > PAGING_DISTANCE
      if (isPaging) scheduleOnRN(moveWeek, -Math.sign(translationX))
      const entryOffset = isPaging ? -translationX : translationX
      offsetX.set(
        withSequence(
          withTiming(entryOffset, { duration: 0 }),
          withTiming(0, FADE)
        )
      )
    },
  })

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="overflow-hidden">
        <Animated.View style={offsetStyle}>
          <View
            role="radiogroup"
            aria-label={t("week.label")}
            className="flex-row px-1.5"
          >
            {listWeekDates(value).map((date) => (
              <WeekDay
                key={date}
                date={date}
                isToday={date === today}
                isSelected={date === value}
                disabled={date < minDate}
                onSelect={onChange}
                {...getMarker?.(date)}
              />
            ))}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
