import type { Appointment } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { Sheet } from "components/Sheet/Sheet"
import { TechnicianList } from "components/TechnicianList/TechnicianList"
import { TechnicianSubmit } from "components/TechnicianList/TechnicianSubmit"
import { useFormat } from "hooks/useFormat"
import { useTechnicianDays } from "hooks/useTechnicianDays"
import { useToast } from "hooks/useToast"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import {
  createSpan,
  getAvailability,
  isBookable,
  type TechnicianDay,
} from "utils/technicianDay"
import { getWallDate } from "utils/wallTime"

interface ReassignSheetProps extends OverlayControlProps {
  appointment: Appointment
  onConfirm: (technicianId: string) => Promise<unknown>
}

export function ReassignSheet({
  isOpen,
  onClose,
  appointment,
  onConfirm,
}: ReassignSheetProps) {
  const { t } = useTranslation("agenda")
  const { formatDay, formatTimeRange } = useFormat()
  const { showToast } = useToast()
  const { requestId, request, start, end, durationMin } = appointment
  const [technicianId, setTechnicianId] = useState<string>()
  const { query, days } = useTechnicianDays(getWallDate(start), isOpen)

  const plan = {
    ...createSpan(start, durationMin),
    requestId,
    area: request.area,
  }
  const colleagueDays =
    days?.filter((day) => day.technicianId !== appointment.technicianId) ?? []
  const selectedDay = colleagueDays.find(
    (day) => day.technicianId === technicianId
  )
  const isAnyoneFree = colleagueDays.some((day) =>
    isBookable(getAvailability(day, plan))
  )

  async function reassignVisit(day: TechnicianDay) {
    await onConfirm(day.technicianId)
    onClose()
    showToast({ title: t("reassign.done", { name: day.shortName }) })
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("reassign.title")}
      subtitle={`${formatDay(start)}, ${formatTimeRange(start, end)}`}
      footer={
        <TechnicianSubmit
          day={selectedDay}
          plan={plan}
          label={t("reassign.submit", { name: selectedDay?.shortName })}
          onSubmit={reassignVisit}
        />
      }
    >
      {!days && <QueryFallback isCompact query={query} />}
      {days && !isAnyoneFree && (
        <Banner tone="waiting" message={t("reassign.nobodyFree")} />
      )}
      {colleagueDays.length > 0 && (
        <TechnicianList
          days={colleagueDays}
          plan={plan}
          value={technicianId}
          onChange={setTechnicianId}
        />
      )}
    </Sheet>
  )
}
