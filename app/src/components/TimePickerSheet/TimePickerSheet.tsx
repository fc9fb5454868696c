import type { RequestSummary } from "@fusewell/contract"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { Sheet } from "components/Sheet/Sheet"
import { DurationChips } from "components/SuggestionList/DurationChips"
import type { SlotChoice } from "components/SuggestionList/slotChoice"
import { TechnicianList } from "components/TechnicianList/TechnicianList"
import { TechnicianSubmit } from "components/TechnicianList/TechnicianSubmit"
import { useFirmClock } from "hooks/useFirmClock"
import { useTechnicianDays } from "hooks/useTechnicianDays"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { createSpan } from "utils/technicianDay"
import { getNextQuarterHour, getWallDate } from "utils/wallTime"
import { DayTimeFields } from "./DayTimeFields"

interface TimePickerSheetProps extends OverlayControlProps {
  request: RequestSummary
  initialChoice?: SlotChoice
  initialDurationMin: number
  /** Asks only for the technician and duration, and confirms with the start `now`. */
  isRightNow?: boolean
  getConfirmLabel: (start: string) => string
  /** A rejection is shown, and success calls `onClose`. */
  onConfirm: (choice: SlotChoice) => unknown
}

/** Picks any time and technician, beside the team's busy times on that day. */
export function TimePickerSheet({
  isOpen,
  onClose,
  request,
  initialChoice,
  initialDurationMin,
  isRightNow = false,
  getConfirmLabel,
  onConfirm,
}: TimePickerSheetProps) {
  const { t } = useTranslation("agenda")
  const { now } = useFirmClock()
  const [pickedTime, setPickedTime] = useState(initialChoice?.start ?? now)
  const [durationMin, setDurationMin] = useState(initialDurationMin)
  const [chosenTechnicianId, setTechnicianId] = useState(
    initialChoice?.technicianId
  )

  const earliestTime = getNextQuarterHour(now)
  const futureTime = pickedTime < earliestTime ? earliestTime : pickedTime
  const time = isRightNow ? now : futureTime
  const start = isRightNow ? "now" : futureTime
  const plan = {
    ...createSpan(time, durationMin),
    requestId: request.id,
    area: request.area,
  }
  const { query, days } = useTechnicianDays(getWallDate(time), isOpen)
  const onlyTechnicianId =
    days?.length === 1 ? days[0]?.technicianId : undefined
  const technicianId = chosenTechnicianId ?? onlyTechnicianId

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isRightNow ? "picker.nowTitle" : "picker.title")}
      footer={
        <TechnicianSubmit
          day={days?.find((day) => day.technicianId === technicianId)}
          plan={plan}
          label={getConfirmLabel(start)}
          onSubmit={async (day) => {
            await onConfirm({
              start,
              durationMin,
              technicianId: day.technicianId,
              technicianName: day.fullName,
            })
            onClose()
          }}
        />
      }
    >
      {!isRightNow && (
        <DayTimeFields
          value={futureTime}
          earliestTime={earliestTime}
          onChange={setPickedTime}
        />
      )}
      {days ? (
        <TechnicianList
          days={days}
          plan={plan}
          value={technicianId}
          onChange={setTechnicianId}
        />
      ) : (
        <QueryFallback isCompact query={query} />
      )}
      <DurationChips value={durationMin} onChange={setDurationMin} />
    </Sheet>
  )
}
