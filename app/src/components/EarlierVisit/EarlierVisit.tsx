import type { Appointment } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useAppointmentStatus } from "hooks/useAppointmentStatus"
import FileText from "lucide-react-native/icons/file-text"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"

export function EarlierVisit({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation("booking")
  const navigation = useAppNavigation()
  const getStatus = useAppointmentStatus()
  const { id: appointmentId, requestId, report } = appointment
  return (
    <>
      <VisitSummary appointment={appointment} status={getStatus(appointment)} />
      {report && (
        <Button
          variant="outlined"
          icon={FileText}
          label={t("card.report")}
          onPress={() =>
            navigation.navigate("WorkReport", { requestId, appointmentId })
          }
        />
      )}
    </>
  )
}
