import type { ParsedRouteInput, TimeOff } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { parseFirmTime } from "../../firm/firmTime"
import { createFieldError, requireRecord } from "../../http/ApiError"
import { refreshRequest } from "../../requests/lifecycle/recordRequestChange"
import { selectOverlappingVisitsForUpdate } from "../../scheduling/availability/queries"
import { refreshOverlappingOffers } from "../../scheduling/availability/refreshOverlappingOffers"
import { changeSchedule } from "../../scheduling/changeSchedule"
import { formatPeriod } from "../../scheduling/periods"
import { publishStaffChange } from "../publishStaffChange"
import { getStaffMember } from "../readStaff"
import { deleteTimeOff, insertTimeOff } from "./queries"

/** Updates the offers, visits and staff devices that an added or removed `timeOff` affects. */
async function propagateTimeOff(tx: Transaction, timeOff: TimeOff, now: Date) {
  await refreshOverlappingOffers(tx, timeOff, now)
  const visits = await selectOverlappingVisitsForUpdate(tx, timeOff)
  for (const { requestId } of visits) await refreshRequest(tx, requestId, now)
  publishStaffChange(tx)
}

/** Time off may cover booked visits, as illness does. They stay until staff move or reassign them. */
export function addTimeOff(
  context: UserContext,
  { params, body }: ParsedRouteInput<"addTimeOff">
): Promise<TimeOff> {
  const { firm, now } = context
  const start = parseFirmTime(body.start, firm.timeZone).toISOString()
  const end = parseFirmTime(body.end, firm.timeZone).toISOString()
  if (end <= start) throw createFieldError("end", "Expected a time after start")

  return changeSchedule(context, async (tx) => {
    const member = await getStaffMember(context, tx, params.id)
    const timeOff = await insertTimeOff(
      tx,
      { technicianId: member.id, start, end },
      body.clientId
    )
    await propagateTimeOff(tx, timeOff, now)
    return formatPeriod(timeOff, firm.timeZone)
  })
}

export function removeTimeOff(
  context: UserContext,
  { params }: ParsedRouteInput<"removeTimeOff">
): Promise<void> {
  return changeSchedule(context, async (tx) => {
    const timeOff = requireRecord(
      await deleteTimeOff(tx, params.id),
      "Time off"
    )
    await propagateTimeOff(tx, timeOff, context.now)
  })
}
