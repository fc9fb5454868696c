import { countDaysBetween, type TimeWindow } from "@fusewell/contract"
import { useTranslation } from "react-i18next"
import { capitalizeText } from "utils/formatter"
import { findDayPart } from "utils/preferredWindows"
import { useFirmClock } from "./useFirmClock"
import { useFormat } from "./useFormat"

const RELATIVE_DAYS = ["today", "tomorrow"] as const

/** Returns a function that words a preferred window: `Tomorrow morning`. */
export function useWindowLabel(): (timeWindow: TimeWindow) => string {
  const { t } = useTranslation("requests")
  const { formatDate, formatDayTime, formatTime } = useFormat()
  const { today } = useFirmClock()

  return function getWindowLabel({ start, end }) {
    const dayPart = findDayPart({ start, end })
    if (!dayPart) {
      const isOneDay = countDaysBetween(start, end) === 0
      return `${formatDayTime(start)} – ${isOneDay ? formatTime(end) : formatDayTime(end)}`
    }
    const relativeDay = RELATIVE_DAYS[countDaysBetween(today, start)] ?? "other"
    return t(`window.${relativeDay}.${dayPart}`, {
      day: capitalizeText(formatDate(start)),
    })
  }
}
