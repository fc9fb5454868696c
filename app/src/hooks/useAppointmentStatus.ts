import type { Appointment } from "@fusewell/contract"
import type { Status } from "components/StatusLine/StatusLine"
import { useTranslation } from "react-i18next"
import { getVisitStatusKey, VISIT_STATUS_TONES } from "utils/visitStatus"

/** Returns a function that words a visit's status for its customer. */
export function useAppointmentStatus(): (appointment: Appointment) => Status {
  const { t } = useTranslation("booking")
  return function getAppointmentStatus(appointment) {
    const key = getVisitStatusKey(appointment, false)
    // A clash with time off is for staff to resolve.
    const shownKey = key === "clash" ? "planned" : key
    return { tone: VISIT_STATUS_TONES[shownKey], text: t(`status.${shownKey}`) }
  }
}
