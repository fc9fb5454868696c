import type { RequestDetail } from "@fusewell/contract"
import { AppointmentCard } from "components/AppointmentCard/AppointmentCard"
import { Deferred } from "components/Deferred/Deferred"
import { ProblemCard } from "components/ProblemCard/ProblemCard"
import { QuoteList } from "components/QuoteList/QuoteList"
import { RequestHistory } from "components/RequestHistory/RequestHistory"
import { RequestProgress } from "components/RequestProgress/RequestProgress"
import { View } from "react-native"
import { isAppointmentFirst } from "utils/scheduling"
import { CancelRequest } from "./CancelRequest"
import { EmergencyStatus } from "./EmergencyStatus"
import { QuoteActions } from "./QuoteActions"
import { SiteNote } from "./SiteNote"

export function RequestBody({ request }: { request: RequestDetail }) {
  const quoteCards = (
    <QuoteList
      key="quotes"
      request={request}
      renderActions={(quote, state) => (
        <QuoteActions request={request} quote={quote} state={state} />
      )}
    />
  )
  const appointmentCard = (
    <AppointmentCard key="appointment" request={request} />
  )

  return (
    <>
      <RequestProgress request={request} />
      <View className="gap-3 px-4 pt-4">
        <EmergencyStatus request={request} />
        {isAppointmentFirst(request)
          ? [appointmentCard, quoteCards]
          : [quoteCards, appointmentCard]}
        <ProblemCard
          request={request}
          siteNote={<SiteNote request={request} />}
        />
        <Deferred>
          <RequestHistory history={request.history} />
          <CancelRequest request={request} />
        </Deferred>
      </View>
    </>
  )
}
