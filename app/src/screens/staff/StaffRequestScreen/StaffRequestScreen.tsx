import { Deferred } from "components/Deferred/Deferred"
import { QueryView } from "components/QueryView/QueryView"
import { RequestHeader } from "components/RequestHeader/RequestHeader"
import { RequestSkeleton } from "components/RequestSkeleton/RequestSkeleton"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useRequestWording } from "hooks/useRequestWording"
import type { ScreenProps } from "navigation/types"
import { isGoneError } from "services/api/ApiError"
import { useGetOfficeDetailQuery } from "services/api/officeApi"
import { useGetRequestQuery } from "services/api/requestApi"
import { NextStepButton } from "./components/NextStepButton"
import { RequestCards } from "./components/RequestCards"
import { RequestMenu } from "./components/RequestMenu"
import { RequestOverlays } from "./components/RequestOverlays"
import { useMarkSeen } from "./useMarkSeen"
import { useRequestDialogs } from "./useRequestDialogs"

export function StaffRequestScreen({ route }: ScreenProps<"RequestDetail">) {
  const { localizeName } = useRequestWording()
  const params = { id: route.params.requestId }
  const query = useGetRequestQuery({ params })
  const officeQuery = useGetOfficeDetailQuery({ params })
  const request = isGoneError(query.error) ? undefined : query.currentData
  const dialogs = useRequestDialogs()
  useMarkSeen(request)

  return (
    <ScrollScreen
      key={params.id}
      isGrouped
      contentClassName="pb-4"
      header={
        <RequestHeader
          number={request?.number}
          subtitle={request && localizeName(request.customerName)}
          action={
            request && <RequestMenu request={request} dialogs={dialogs} />
          }
        />
      }
      footer={
        request &&
        request.nextStep !== "none" && (
          <NextStepButton request={request} dialogs={dialogs} />
        )
      }
    >
      <QueryView query={query} skeleton={<RequestSkeleton />}>
        {(loadedRequest) => (
          <>
            <RequestCards
              request={loadedRequest}
              officeQuery={officeQuery}
              openDialog={dialogs.openDialog}
            />
            <Deferred>
              <RequestOverlays request={loadedRequest} dialogs={dialogs} />
            </Deferred>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  )
}
