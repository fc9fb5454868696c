import { Text } from "components/Text/Text"
import { ScrollView, useWindowDimensions, View } from "react-native"
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import type { TechnicianDay } from "utils/technicianDay"
import { toClockTime } from "utils/wallTime"
import { createTimelineGrid, getVerticalFrame } from "../timelineLayout"
import { useInitialScroll } from "../useInitialScroll"
import type { GetVisitEntry } from "../useVisitEntries"
import { NowLine } from "./NowLine"
import { TechnicianColumn } from "./TechnicianColumn"

/** How much of the past the timeline shows when it opens on today. */
const INITIAL_PAST_MIN = 180

interface TeamTimelineProps {
  days: TechnicianDay[]
  /** The current minute of the day, when `days` are today. */
  nowMin: number | null
  getVisitEntry: GetVisitEntry
}

/** One column a technician. The names stay on top and the hours on the left while it scrolls both ways. */
export function TeamTimeline({
  days,
  nowMin,
  getVisitEntry,
}: TeamTimelineProps) {
  const { width, fontScale } = useWindowDimensions()
  const grid = createTimelineGrid(
    days,
    width,
    Math.min(fontScale, MAX_CHROME_FONT_SCALE)
  )
  const { visibleSpan, gutterWidth, columnWidth, minuteHeight } = grid
  const { startMin, endMin } = visibleSpan
  const hourStarts = Array.from(
    { length: (endMin - startMin) / 60 + 1 },
    (_, index) => startMin + index * 60
  )
  const hourStyle = { height: 60 * minuteHeight }

  const scrollX = useSharedValue(0)
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x)
  )
  const namesStyle = useAnimatedStyle(() => ({
    flexDirection: "row",
    transform: [{ translateX: -scrollX.get() }],
  }))

  const initialMin = nowMin === null ? startMin : nowMin - INITIAL_PAST_MIN
  const scrollProps = useInitialScroll((initialMin - startMin) * minuteHeight)

  return (
    <>
      <View
        aria-hidden
        className="overflow-hidden pb-0.5 pt-1.5"
        style={{ marginLeft: gutterWidth }}
      >
        <Animated.View style={namesStyle}>
          {days.map(({ technicianId, shortName }) => (
            <Text
              key={technicianId}
              variant="compact"
              weight="semibold"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              className="shrink-0 pr-1 text-center"
              style={{ width: columnWidth }}
            >
              {shortName}
            </Text>
          ))}
        </Animated.View>
      </View>
      <ScrollView {...scrollProps} contentContainerClassName="flex-row pt-2">
        <View
          aria-hidden
          className="-mt-2 items-end pr-2"
          style={{ width: gutterWidth }}
        >
          {hourStarts.map((hourStart) => (
            <Text
              key={hourStart}
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={hourStyle}
            >
              {toClockTime(hourStart)}
            </Text>
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          tabIndex={0}
          onScroll={handleScroll}
          snapToInterval={columnWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
        >
          <View className="flex-row">
            <View
              className="absolute inset-x-0 flex-row bg-fill/70"
              style={getVerticalFrame(visibleSpan, grid)}
            >
              {days.flatMap(({ shifts }, columnIndex) =>
                shifts.map((shift, shiftIndex) => (
                  <View
                    key={`${columnIndex}:${shiftIndex}`}
                    className="absolute bg-page"
                    style={{
                      ...getVerticalFrame(shift, grid),
                      left: columnIndex * columnWidth,
                      width: columnWidth,
                    }}
                  />
                ))
              )}
            </View>
            <View className="absolute inset-0">
              {hourStarts.map((hourStart) => (
                <View
                  key={hourStart}
                  className="border-t border-hairline"
                  style={hourStyle}
                />
              ))}
            </View>
            {days.map((day) => (
              <TechnicianColumn
                key={day.technicianId}
                day={day}
                grid={grid}
                getVisitEntry={getVisitEntry}
              />
            ))}
            {nowMin !== null && startMin <= nowMin && nowMin <= endMin && (
              <View
                className="absolute inset-x-0 -mt-1"
                style={{
                  top: (nowMin - startMin) * minuteHeight,
                  pointerEvents: "none",
                }}
              >
                <NowLine nowMin={nowMin} />
              </View>
            )}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </>
  )
}
