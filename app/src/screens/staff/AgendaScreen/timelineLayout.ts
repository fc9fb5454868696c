import {
  getVisibleSpan,
  sortSpans,
  type Span,
  type TechnicianDay,
} from "utils/technicianDay"

const GUTTER_WIDTH = 54
const HOUR_HEIGHT = 64
const MIN_COLUMN_WIDTH = 96
/** The visible part of the first column that does not fit, which shows that the row scrolls. */
const PEEK_RATIO = 0.35

export interface Lane {
  laneIndex: number
  /** The number of lanes among the spans that overlap this one, directly or through others. */
  laneCount: number
}

/** Places overlapping spans side by side. Each is first lengthened to `minDurationMin`, its smallest drawn size. */
export function assignLanes<Item extends Span>(
  spans: Item[],
  minDurationMin: number
): (Item & Lane)[] {
  const clusters: {
    laneEnds: number[]
    items: (Item & { laneIndex: number })[]
  }[] = []

  for (const span of sortSpans(spans)) {
    let cluster = clusters.at(-1)
    if (!cluster || Math.max(...cluster.laneEnds) <= span.startMin) {
      cluster = { laneEnds: [], items: [] }
      clusters.push(cluster)
    }
    const freeLaneIndex = cluster.laneEnds.findIndex(
      (laneEnd) => laneEnd <= span.startMin
    )
    const laneIndex =
      freeLaneIndex === -1 ? cluster.laneEnds.length : freeLaneIndex
    const endMin = Math.max(span.endMin, span.startMin + minDurationMin)
    cluster.laneEnds[laneIndex] = endMin
    cluster.items.push({ ...span, endMin, laneIndex })
  }
  return clusters.flatMap(({ laneEnds, items }) =>
    items.map((item) => ({ ...item, laneCount: laneEnds.length }))
  )
}

function getColumnWidth(
  availableWidth: number,
  columnCount: number,
  textScale: number
): number {
  const fittingCount = availableWidth / (MIN_COLUMN_WIDTH * textScale)
  if (columnCount <= fittingCount) return availableWidth / columnCount
  return (
    availableWidth /
    (Math.max(1, Math.floor(fittingCount - PEEK_RATIO)) + PEEK_RATIO)
  )
}

export function createTimelineGrid(
  days: TechnicianDay[],
  windowWidth: number,
  textScale: number
) {
  const gutterWidth = GUTTER_WIDTH * textScale
  return {
    textScale,
    gutterWidth,
    minuteHeight: (HOUR_HEIGHT * textScale) / 60,
    columnWidth: getColumnWidth(
      windowWidth - gutterWidth,
      days.length,
      textScale
    ),
    visibleSpan: getVisibleSpan(
      days.flatMap(({ shifts, visits }) => [...shifts, ...visits])
    ),
  }
}

export type TimelineGrid = ReturnType<typeof createTimelineGrid>

/** Returns the position of the visible part of `span`. */
export function getVerticalFrame(
  span: Span,
  { visibleSpan, minuteHeight }: TimelineGrid
) {
  const startMin = Math.max(span.startMin, visibleSpan.startMin)
  const endMin = Math.min(span.endMin, visibleSpan.endMin)
  return {
    top: (startMin - visibleSpan.startMin) * minuteHeight,
    height: (endMin - startMin) * minuteHeight,
  }
}
