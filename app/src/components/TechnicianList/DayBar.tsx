import { View } from "react-native"
import {
  listBlockingVisits,
  type PlannedVisit,
  type Span,
  type TechnicianDay,
} from "utils/technicianDay"

interface DayBarProps {
  day: TechnicianDay
  plan: PlannedVisit
  visibleSpan: Span
}

/** Draws a technician's shifts, time off and visits from left to right, with `plan` outlined. */
export function DayBar({ day, plan, visibleSpan }: DayBarProps) {
  function getPercent(minuteCount: number) {
    return `${(100 * Math.max(0, minuteCount)) / (visibleSpan.endMin - visibleSpan.startMin)}%` as const
  }

  function renderSpans(spans: Span[], className: string) {
    return spans.map(({ startMin, endMin }, index) => (
      <View
        key={index}
        className={className}
        style={{
          position: "absolute",
          left: getPercent(startMin - visibleSpan.startMin),
          right: getPercent(visibleSpan.endMin - endMin),
        }}
      />
    ))
  }

  return (
    <View className="h-6 flex-1 justify-center">
      <View className="h-px bg-hairline" />
      {renderSpans(day.shifts, "h-3.5 rounded bg-fill-strong")}
      {renderSpans(day.timeOff, "h-3.5 rounded bg-control")}
      {renderSpans(
        listBlockingVisits(day, plan.requestId),
        "h-3.5 rounded bg-inverse"
      )}
      {renderSpans([plan], "h-6 rounded-md border-[1.5px] border-accent")}
    </View>
  )
}
