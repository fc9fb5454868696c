import { Header } from "components/Header/Header"
import { QueryFallback } from "components/QueryView/QueryFallback"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { isGoneError } from "services/api/ApiError"
import { useGetRequestQuery } from "services/api/requestApi"
import { BookingForm } from "./components/BookingForm"

export function BookAppointmentScreen({
  route,
}: ScreenProps<"BookAppointment">) {
  const { t } = useTranslation("booking")
  const query = useGetRequestQuery({ params: { id: route.params.requestId } })
  const request = query.currentData

  if (request && !isGoneError(query.error)) {
    return <BookingForm key={request.id} request={request} />
  }
  return (
    <ScrollScreen
      header={<Header title={t("book.title")} />}
      contentClassName="py-2"
    >
      <QueryFallback query={query} />
    </ScrollScreen>
  )
}
