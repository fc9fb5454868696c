import type { RequestDetail } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { Card } from "components/Card/Card"
import { CustomerCard } from "components/CustomerCard/CustomerCard"
import { IconNote } from "components/IconNote/IconNote"
import { PrivateNotes } from "components/PrivateNotes/PrivateNotes"
import { ProblemCard } from "components/ProblemCard/ProblemCard"
import { ProgressHeader } from "components/ProgressHeader/ProgressHeader"
import { TimeChangeReason } from "components/TimeChangeReason/TimeChangeReason"
import { VisitChanges } from "components/VisitChanges/VisitChanges"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useFormat } from "hooks/useFormat"
import { useRequestWording } from "hooks/useRequestWording"
import type { VisitProgress } from "hooks/useVisitProgress"
import Truck from "lucide-react-native/icons/truck"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { EarlierVisit } from "components/EarlierVisit/EarlierVisit"
import { QuoteList } from "components/QuoteList/QuoteList"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { useGetOfficeDetailQuery } from "services/api/officeApi"
import { getFirstName } from "utils/names"
import { UnsentUpdates } from "./UnsentUpdates"

interface VisitDetailsProps {
  request: RequestDetail
  progress: VisitProgress
}

export function VisitDetails({ request, progress }: VisitDetailsProps) {
  const { t } = useTranslation("agenda")
  const { formatTime } = useFormat()
  const { getRequestTitle } = useRequestWording()
  const { currentData: office } = useGetOfficeDetailQuery({
    params: { id: request.id },
  })
  const { appointment, status, statusKey } = progress
  const { estimatedArrival, technicianName } = appointment
  const reportedVisits = request.appointments.filter(
    ({ start, report }) => report !== null && start < appointment.start
  )

  return (
    <>
      <ProgressHeader
        title={getRequestTitle(request)}
        area={request.area}
        address={request.address}
        status={status}
        reachedStepCount={0}
      />
      <View className="gap-3 p-4">
        <UnsentUpdates appointmentId={appointment.id} />
        <Card className="gap-3">
          <VisitSummary appointment={appointment} />
          {appointment.stage === "on_way" && estimatedArrival !== null && (
            <IconNote
              icon={Truck}
              iconTone="active"
              text={t("visit.arrival", { time: formatTime(estimatedArrival) })}
            />
          )}
          {statusKey === "clash" && (
            <Banner
              tone="accent"
              message={t("visit.clash", { name: getFirstName(technicianName) })}
            />
          )}
          {appointment.isChangeRequested && (
            <TimeChangeReason request={request} />
          )}
          {appointment.status === "confirmed" && (
            <VisitChanges request={request} appointment={appointment} />
          )}
        </Card>
        <CustomerCard request={request} />
        <ProblemCard request={request} />
        <QuoteList request={request} />
        {reportedVisits.length > 0 && (
          <Card className="gap-3">
            <SectionLabel label={t("card.earlierVisits")} />
            {reportedVisits.map((visit) => (
              <EarlierVisit key={visit.id} appointment={visit} />
            ))}
          </Card>
        )}
        {office && <PrivateNotes request={request} notes={office.notes} />}
      </View>
    </>
  )
}
