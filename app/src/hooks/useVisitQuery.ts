import type { Appointment, RequestDetail } from "@fusewell/contract"
import type { QueryState } from "components/QueryView/queryState"
import { isGoneError } from "services/api/ApiError"
import { useGetRequestQuery } from "services/api/requestApi"

export interface VisitDetail {
  request: RequestDetail
  appointment: Appointment
}

/** Reads a visit from its request, which is the record that is kept for offline use. */
export function useVisitQuery({
  requestId,
  appointmentId,
}: {
  requestId: string
  appointmentId: string
}): QueryState<VisitDetail> {
  const query = useGetRequestQuery({ params: { id: requestId } })
  const request = isGoneError(query.error) ? undefined : query.currentData
  const appointment = request?.appointments.find(
    ({ id }) => id === appointmentId
  )
  return {
    ...query,
    currentData: request && appointment && { request, appointment },
  }
}
