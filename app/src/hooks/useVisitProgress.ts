import type { Appointment } from "@fusewell/contract"
import type { Status } from "components/StatusLine/StatusLine"
import { useTranslation } from "react-i18next"
import { useListStaffQuery } from "services/api/staffApi"
import { projectVisit } from "services/outbox/projectVisit"
import { hasTimeOffConflict } from "utils/technicianDay"
import {
  getVisitStatusKey,
  VISIT_STATUS_TONES,
  type VisitStatusKey,
} from "utils/visitStatus"
import { useOutboxItems } from "./useOutbox"

export interface VisitProgress {
  /** The appointment with this phone's pending updates applied. */
  appointment: Appointment
  statusKey: VisitStatusKey
  status: Status
  isPending: boolean
}

/** For staff. Returns a function that describes a visit with its pending updates and its technician's time off. */
export function useVisitProgress() {
  const { t } = useTranslation("agenda")
  const pendingItems = useOutboxItems(
    "visit",
    ({ errorCode }) => errorCode === null
  )
  const { data: team } = useListStaffQuery()
  const timeOff = team?.items.flatMap((member) => member.timeOff) ?? []

  return function getVisitProgress(
    storedAppointment: Appointment
  ): VisitProgress {
    const appointment = projectVisit(storedAppointment, pendingItems)
    const statusKey = getVisitStatusKey(
      appointment,
      hasTimeOffConflict(appointment, timeOff)
    )
    const text = t(`status.${statusKey}`)
    const isPending = pendingItems.some(
      ({ appointmentId }) => appointmentId === appointment.id
    )
    const status: Status = isPending
      ? { tone: "waiting", text: t("status.pending", { status: text }) }
      : { tone: VISIT_STATUS_TONES[statusKey], text }
    return { appointment, statusKey, status, isPending }
  }
}
