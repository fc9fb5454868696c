import type { Appointment } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { useFormat } from "hooks/useFormat"
import Truck from "lucide-react-native/icons/truck"
import Wrench from "lucide-react-native/icons/wrench"
import { useTranslation } from "react-i18next"
import { getFirstName } from "utils/names"

/** Says that the technician is on the way or at work. */
export function VisitProgress({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation("booking")
  const { formatTime } = useFormat()
  const { stage, estimatedArrival } = appointment
  const name = getFirstName(appointment.technicianName)

  if (stage === "started") {
    return (
      <Banner
        tone="active"
        icon={Wrench}
        title={t("visit.started", { name })}
        message={t("visit.startedHint")}
      />
    )
  }
  if (stage !== "on_way" || !estimatedArrival) return null
  return (
    <Banner
      tone="active"
      icon={Truck}
      title={t("visit.arrival", { time: formatTime(estimatedArrival) })}
      message={t("visit.arrivalHint", { name })}
    />
  )
}
