import type { StaffMember } from "@fusewell/contract"
import type { UserContext } from "../context"
import type { Queryable } from "../db/database"
import { requireRecord } from "../http/ApiError"
import { formatPeriod } from "../scheduling/periods"
import { selectStaff } from "./queries"
import { selectTimeOff } from "./timeOff/queries"

/** Lists the team in the order in which they joined, each with the time off that has not ended. */
export async function listStaff(
  { firm, now }: UserContext,
  db: Queryable
): Promise<StaffMember[]> {
  const members = await selectStaff(db)
  const timeOff = await selectTimeOff(db, {
    start: now.toISOString(),
    end: "infinity",
  })
  return members.map((member) => ({
    ...member,
    timeOff: timeOff
      .filter(({ technicianId }) => technicianId === member.id)
      .map((period) => formatPeriod(period, firm.timeZone)),
  }))
}

export async function getStaffMember(
  context: UserContext,
  db: Queryable,
  staffId: string
): Promise<StaffMember> {
  const members = await listStaff(context, db)
  return requireRecord(
    members.find(({ id }) => id === staffId),
    "Staff member"
  )
}
