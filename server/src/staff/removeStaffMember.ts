import { endUserSessions } from "../auth/sessions/endSessions"
import type { UserContext } from "../context"
import { ApiError } from "../http/ApiError"
import { selectAppointments } from "../scheduling/appointments/queries"
import { refreshOverlappingOffers } from "../scheduling/availability/refreshOverlappingOffers"
import { changeSchedule } from "../scheduling/changeSchedule"
import { assertOwnerRemains } from "./assertOwnerRemains"
import { publishStaffChange } from "./publishStaffChange"
import { markStaffRemoved, updateOnCall } from "./queries"
import { getStaffMember } from "./readStaff"

export function removeStaffMember(
  context: UserContext,
  staffId: string
): Promise<void> {
  const { actor, now } = context
  return changeSchedule(context, async (tx) => {
    const { id } = await getStaffMember(context, tx, staffId)
    await assertOwnerRemains(tx, id)
    const upcomingVisits = await selectAppointments(
      tx,
      { period: "upcoming", customerId: null, technicianId: id, rowCount: 1 },
      now
    )
    if (upcomingVisits.length > 0) {
      throw new ApiError(
        "has_upcoming_visits",
        "The staff member has upcoming visits: reassign them first"
      )
    }

    await markStaffRemoved(tx, id, now)
    await updateOnCall(tx, id, false)
    await refreshOverlappingOffers(
      tx,
      { technicianId: id, start: now.toISOString(), end: "infinity" },
      now
    )
    await endUserSessions(
      tx,
      id,
      id === actor.id ? "account_deleted" : "session_revoked"
    )
    publishStaffChange(tx)
  })
}
