import { isOpenStatus, type Appointment } from "@fusewell/contract"
import { Card } from "components/Card/Card"
import { Icon } from "components/Icon/Icon"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { TimeChangeReason } from "components/TimeChangeReason/TimeChangeReason"
import { Touchable } from "components/Touchable/Touchable"
import { VisitChanges } from "components/VisitChanges/VisitChanges"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useVisitProgress } from "hooks/useVisitProgress"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { findConfirmedVisit, isWaitingForQuote } from "utils/scheduling"
import { OpenOffer } from "./components/OpenOffer"
import {
  PlanningButtons,
  type PlanningProps,
} from "./components/PlanningButtons"

export function StaffAppointmentCard({
  request,
  ...planningActions
}: PlanningProps) {
  const { t } = useTranslation("agenda")
  const navigation = useAppNavigation()
  const getVisitProgress = useVisitProgress()
  const isOpen = isOpenStatus(request.status)
  const confirmedVisit = findConfirmedVisit(request)
  const earlierVisits = request.appointments.filter(
    (visit) => visit !== confirmedVisit
  )
  // The visit may have ended on this phone, with its update still queued.
  const isChangeable =
    confirmedVisit &&
    getVisitProgress(confirmedVisit).appointment.status === "confirmed"
  if (!isOpen && earlierVisits.length === 0) return null

  function renderVisit(visit: Appointment) {
    const { appointment, status } = getVisitProgress(visit)
    return (
      <Touchable
        key={visit.id}
        onPress={() =>
          navigation.navigate("Visit", {
            requestId: request.id,
            appointmentId: visit.id,
          })
        }
        className="flex-row items-center gap-2"
      >
        <VisitSummary appointment={appointment} status={status} />
        <Icon icon={ChevronRight} tone="accent" size={18} />
      </Touchable>
    )
  }

  return (
    <Card className="gap-3">
      <SectionLabel label={t("card.label")} />
      {confirmedVisit && renderVisit(confirmedVisit)}
      {isOpen && !confirmedVisit && !request.hasOpenOffer && (
        <Text className="-mt-1.5">
          {t(isWaitingForQuote(request) ? "card.waitsForQuote" : "card.none")}
        </Text>
      )}
      {isOpen && <TimeChangeReason request={request} />}
      {isChangeable && (
        <VisitChanges request={request} appointment={confirmedVisit} />
      )}
      {request.hasOpenOffer && <OpenOffer slots={request.slots} />}
      <PlanningButtons request={request} {...planningActions} />
      {isOpen && earlierVisits.length > 0 && (
        <SectionLabel label={t("card.earlierVisits")} className="pt-1" />
      )}
      {earlierVisits.map(renderVisit)}
    </Card>
  )
}
