import { useTranslation } from "react-i18next"
import type { StatusTone } from "theme/tones"
import {
  formatSpan,
  getAvailability,
  isBookable,
  isWholeDay,
  listBlockingVisits,
  sortSpans,
  type Availability,
  type PlannedVisit,
  type TechnicianDay,
} from "utils/technicianDay"

const TONES: Record<Availability, StatusTone> = {
  free: "good",
  otherTrade: "secondary",
  offDuty: "waiting",
  busy: "accent",
  timeOff: "accent",
}

/** Returns a function that tells whether a technician can take `plan`, and what else their day holds. */
export function useAvailability(plan: PlannedVisit) {
  const { t } = useTranslation("agenda")

  function summarizeDay(day: TechnicianDay): string {
    const name = day.shortName
    const busySpans = sortSpans([
      ...day.timeOff,
      ...listBlockingVisits(day, plan.requestId),
    ])
    if (busySpans.length === 0) return t("availability.freeAllDay", { name })
    if (busySpans.some(isWholeDay)) {
      return t("availability.awayAllDay", { name })
    }
    return t("availability.busyTimes", {
      name,
      times: busySpans.map(formatSpan).join(", "),
    })
  }

  return function describeAvailability(day: TechnicianDay) {
    const availability = getAvailability(day, plan)
    return {
      isBookable: isBookable(availability),
      tone: TONES[availability],
      label: t(`availability.${availability}`),
      summary: summarizeDay(day),
    }
  }
}
