import { Text } from "components/Text/Text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MAX_CHROME_FONT_SCALE } from "theme/typography"
import {
  formatSpan,
  haveOverlap,
  type TechnicianDay,
} from "utils/technicianDay"
import {
  assignLanes,
  getVerticalFrame,
  type TimelineGrid,
} from "../timelineLayout"
import type { GetVisitEntry } from "../useVisitEntries"
import { VisitBlock } from "./VisitBlock"

const BLOCK_GAP = 3
/** A 44-point target and its gap. */
const MIN_BLOCK_HEIGHT = 47

interface TechnicianColumnProps {
  day: TechnicianDay
  grid: TimelineGrid
  getVisitEntry: GetVisitEntry
}

export function TechnicianColumn({
  day,
  grid,
  getVisitEntry,
}: TechnicianColumnProps) {
  const { t } = useTranslation("agenda")
  const { columnWidth, minuteHeight, textScale, visibleSpan } = grid

  return (
    <View style={{ width: columnWidth }}>
      {day.timeOff
        .filter((span) => haveOverlap(span, visibleSpan))
        .map((span, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${day.fullName}, ${t("day.timeOff")}, ${formatSpan(span)}`}
            className="absolute left-0 rounded-lg bg-fill-strong px-[7px] py-1.5"
            style={{ ...getVerticalFrame(span, grid), right: BLOCK_GAP }}
          >
            <Text
              variant="caption"
              weight="bold"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {t("day.timeOff")}
            </Text>
          </View>
        ))}
      {assignLanes(day.visits, MIN_BLOCK_HEIGHT / minuteHeight).map((visit) => {
        const { top, height } = getVerticalFrame(visit, grid)
        const laneWidth = columnWidth / visit.laneCount
        return (
          <VisitBlock
            key={visit.appointment.id}
            entry={getVisitEntry(visit.appointment)}
            textScale={textScale}
            frame={{
              top,
              left: visit.laneIndex * laneWidth,
              width: laneWidth - BLOCK_GAP,
              height: Math.max(height, MIN_BLOCK_HEIGHT) - BLOCK_GAP,
            }}
          />
        )
      })}
    </View>
  )
}
