import type { ParsedRouteInput, StaffMember } from "@fusewell/contract"
import { publishAccountChange } from "../accounts/publishAccountChange"
import type { UserContext } from "../context"
import { changeSchedule } from "../scheduling/changeSchedule"
import { assertOwnerRemains } from "./assertOwnerRemains"
import { publishStaffChange } from "./publishStaffChange"
import { updateOnCall, updateStaffFields } from "./queries"
import { getStaffMember } from "./readStaff"

export function updateStaffMember(
  context: UserContext,
  { params, body }: ParsedRouteInput<"updateStaffMember">
): Promise<StaffMember> {
  return changeSchedule(context, async (tx) => {
    const { id } = await getStaffMember(context, tx, params.id)
    if (body.isOwner === false) await assertOwnerRemains(tx, id)

    await updateStaffFields(tx, id, body)
    if (body.isOnCall !== undefined) await updateOnCall(tx, id, body.isOnCall)
    publishStaffChange(tx)
    publishAccountChange(tx, id)
    return getStaffMember(context, tx, id)
  })
}
