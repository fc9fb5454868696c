import { LIMITS, type Appointment } from "@fusewell/contract"
import type { AxiosInstance } from "axios"
import { callRoute } from "services/api/callRoute"
import type { KnownAppointments } from "./planReminders"

const PAGE_SIZE = LIMITS.pageSize.max

async function fetchUpcomingVisits(
  http: AxiosInstance,
  technicianId: string,
  cursor?: string
): Promise<Appointment[]> {
  const { items, nextCursor } = await callRoute(http, "listAppointments", {
    query: { period: "upcoming", technicianId, limit: PAGE_SIZE, cursor },
  })
  if (nextCursor === null) return items
  return [
    ...items,
    ...(await fetchUpcomingVisits(http, technicianId, nextCursor)),
  ]
}

/**
 * Fetches `appointmentIds`, and all upcoming visits of `technicianId`. An id
 * counts as missing only when a complete reply to a query for it leaves it out.
 */
export async function fetchAppointments(
  http: AxiosInstance,
  appointmentIds: string[],
  technicianId?: string
): Promise<KnownAppointments> {
  const visits = technicianId
    ? await fetchUpcomingVisits(http, technicianId)
    : []
  const appointments = new Map<string, Appointment | null>(
    visits.map((visit) => [visit.id, visit])
  )

  const remainingIds = appointmentIds.filter((id) => !appointments.has(id))
  while (remainingIds.length > 0) {
    const ids = remainingIds.splice(0, PAGE_SIZE)
    const { items, nextCursor } = await callRoute(http, "listAppointments", {
      query: { ids: ids.join(",") },
    })
    if (nextCursor === null) for (const id of ids) appointments.set(id, null)
    for (const item of items) appointments.set(item.id, item)
  }
  return appointments
}
