import type { Appointment } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import FileText from "lucide-react-native/icons/file-text"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { ArrivalActions } from "./ArrivalActions"

interface VisitFooterProps {
  appointment: Appointment
  onOpenRequest: () => void
}

export function VisitFooter({ appointment, onOpenRequest }: VisitFooterProps) {
  const { t } = useTranslation("agenda")
  const navigation = useAppNavigation()
  const params = {
    requestId: appointment.requestId,
    appointmentId: appointment.id,
  }

  if (appointment.stage === "started") {
    return (
      <Button
        size="footer"
        label={t("visit.finish")}
        onPress={() => navigation.navigate("FinishVisit", params)}
      />
    )
  }
  if (appointment.status === "confirmed") {
    return <ArrivalActions appointment={appointment} />
  }
  if (appointment.report) {
    return (
      <Button
        size="footer"
        variant="outlined"
        icon={FileText}
        label={t("report.title")}
        onPress={() => navigation.navigate("WorkReport", params)}
      />
    )
  }
  return (
    <Button
      size="footer"
      variant="outlined"
      label={t("visit.openRequest")}
      onPress={onOpenRequest}
    />
  )
}
