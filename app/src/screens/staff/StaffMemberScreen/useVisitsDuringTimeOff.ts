import type { Appointment, StaffMember } from "@fusewell/contract"
import { useEffect } from "react"
import { flattenPages } from "services/api/paging"
import { useListAppointmentsInfiniteQuery } from "services/api/schedulingApi"

/** Loads the member's upcoming visits, page by page, until the end of their last time off. */
export function useVisitsDuringTimeOff({
  id,
  timeOff,
}: StaffMember): Appointment[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } =
    useListAppointmentsInfiniteQuery({
      query: { period: "upcoming", technicianId: id },
    })
  const visits = flattenPages(data).items
  const lastVisit = visits.at(-1)
  const needsNextPage =
    lastVisit !== undefined &&
    timeOff.some(({ end }) => Date.parse(lastVisit.start) < Date.parse(end))
  const canFetch = hasNextPage && !isFetching && !isError

  useEffect(() => {
    if (needsNextPage && canFetch) void fetchNextPage()
  }, [needsNextPage, canFetch, fetchNextPage, lastVisit])

  return visits
}
