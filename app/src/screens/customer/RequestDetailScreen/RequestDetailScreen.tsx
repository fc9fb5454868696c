import { CallSupportButton } from "components/CallSupportButton/CallSupportButton"
import { QueryView } from "components/QueryView/QueryView"
import { RequestHeader } from "components/RequestHeader/RequestHeader"
import { RequestSkeleton } from "components/RequestSkeleton/RequestSkeleton"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { useFormat } from "hooks/useFormat"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { isGoneError } from "services/api/ApiError"
import { useGetRequestQuery } from "services/api/requestApi"
import { RequestBody } from "./components/RequestBody"
import { RequestFooter } from "./components/RequestFooter"

export function RequestDetailScreen({ route }: ScreenProps<"RequestDetail">) {
  const { t } = useTranslation("requests")
  const { formatInstant } = useFormat()
  const query = useGetRequestQuery({ params: { id: route.params.requestId } })
  const request = isGoneError(query.error) ? undefined : query.currentData
  const sentTime =
    request && formatInstant(request.createdAt, { isInline: true })

  return (
    <ScrollScreen
      isGrouped
      contentClassName="pb-4"
      header={
        <RequestHeader
          number={request?.number}
          subtitle={sentTime && t("detail.sent", { time: sentTime })}
          action={<CallSupportButton />}
        />
      }
      footer={request && <RequestFooter request={request} />}
    >
      <QueryView query={query} skeleton={<RequestSkeleton />}>
        {(loadedRequest) => (
          <RequestBody key={loadedRequest.id} request={loadedRequest} />
        )}
      </QueryView>
    </ScrollScreen>
  )
}
