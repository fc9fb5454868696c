import type { OfficeDetail, RequestDetail } from "@fusewell/contract"
import { CustomerCard } from "components/CustomerCard/CustomerCard"
import { Deferred } from "components/Deferred/Deferred"
import { PrivateNotes } from "components/PrivateNotes/PrivateNotes"
import { ProblemCard } from "components/ProblemCard/ProblemCard"
import type { QueryState } from "components/QueryView/queryState"
import { QueryView } from "components/QueryView/QueryView"
import { RequestHistory } from "components/RequestHistory/RequestHistory"
import { RequestProgress } from "components/RequestProgress/RequestProgress"
import { Skeleton } from "components/Skeleton/Skeleton"
import { StaffAppointmentCard } from "components/StaffAppointmentCard/StaffAppointmentCard"
import { memo } from "react"
import { View } from "react-native"
import { isAppointmentFirst } from "utils/scheduling"
import type { DialogName } from "../useRequestDialogs"
import { EarlierJobs } from "./EarlierJobs"
import { StaffQuotes } from "./StaffQuotes"
import { UndeliveredNoticeBanner } from "./UndeliveredNoticeBanner"

interface RequestCardsProps {
  request: RequestDetail
  openDialog: (name: DialogName) => void
  officeQuery: QueryState<OfficeDetail>
}

export const RequestCards = memo(function RequestCards({
  request,
  officeQuery,
  openDialog,
}: RequestCardsProps) {
  const office = officeQuery.currentData
  const quoteCards = <StaffQuotes key="quotes" request={request} />
  const appointmentCard = (
    <StaffAppointmentCard
      key="appointment"
      request={request}
      onOfferSlots={() => openDialog("offerSlots")}
      onBookVisit={() => openDialog("bookVisit")}
    />
  )

  return (
    <>
      <RequestProgress request={request} />
      <View className="gap-3 px-4 pt-4">
        {office?.undeliveredNotices.map((notice) => (
          <UndeliveredNoticeBanner key={notice.id} notice={notice} />
        ))}
        <CustomerCard request={request} />
        <ProblemCard request={request} />
        {isAppointmentFirst(request)
          ? [appointmentCard, quoteCards]
          : [quoteCards, appointmentCard]}
        <Deferred>
          <QueryView
            isCompact
            query={officeQuery}
            hasStaleNotice={false}
            skeleton={<Skeleton className="h-20" />}
          >
            {({ notes, earlierRequests }) => (
              <>
                <PrivateNotes request={request} notes={notes} />
                <EarlierJobs requests={earlierRequests} />
              </>
            )}
          </QueryView>
          <RequestHistory history={request.history} />
        </Deferred>
      </View>
    </>
  )
})
