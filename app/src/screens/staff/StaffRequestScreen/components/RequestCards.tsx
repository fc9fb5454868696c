import type { OfficeDetail } from "@fusewell/contract"
import { CustomerCard } from "components/CustomerCard/CustomerCard"
import { PrivateNotes } from "components/PrivateNotes/PrivateNotes"
import { ProblemCard } from "components/ProblemCard/ProblemCard"
import type { QueryState } from "components/QueryView/queryState"
import { QueryView } from "components/QueryView/QueryView"
import { RequestHistory } from "components/RequestHistory/RequestHistory"
import { RequestProgress } from "components/RequestProgress/RequestProgress"
import { Skeleton } from "components/Skeleton/Skeleton"
import { StaffAppointmentCard } from "components/StaffAppointmentCard/StaffAppointmentCard"
import { View } from "react-native"
import { isAppointmentFirst } from "utils/scheduling"
import type { RequestActionProps } from "../useRequestDialogs"
import { EarlierJobs } from "./EarlierJobs"
import { StaffQuotes } from "./StaffQuotes"
import { UndeliveredNoticeBanner } from "./UndeliveredNoticeBanner"

interface RequestCardsProps extends RequestActionProps {
  officeQuery: QueryState<OfficeDetail>
}

export function RequestCards({
  request,
  officeQuery,
  dialogs,
}: RequestCardsProps) {
  const office = officeQuery.currentData
  const quoteCards = <StaffQuotes key="quotes" request={request} />
  const appointmentCard = (
    <StaffAppointmentCard
      key="appointment"
      request={request}
      onOfferSlots={() => dialogs.openDialog("offerSlots")}
      onBookVisit={() => dialogs.openDialog("bookVisit")}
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
      </View>
    </>
  )
}
