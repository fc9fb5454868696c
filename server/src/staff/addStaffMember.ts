import type { ParsedRouteInput, StaffMember } from "@fusewell/contract"
import { endUserSessions } from "../auth/sessions/endSessions"
import { archiveSupportThread } from "../chat/threads/queries"
import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import { ApiError } from "../http/ApiError"
import { DEFAULT_DUTIES } from "./defaultDuties"
import { publishStaffChange } from "./publishStaffChange"
import {
  grantStaffRole,
  hasRequests,
  updateStaffFields,
  upsertAccount,
} from "./queries"
import { getStaffMember } from "./readStaff"

/** Gives a customer account the staff role and the default duties, and signs it out. */
export async function promoteToStaff(
  tx: Transaction,
  userId: string,
  clientId?: string
): Promise<void> {
  if (await hasRequests(tx, userId)) {
    throw new ApiError(
      "phone_in_use",
      "phone belongs to a customer who has requests"
    )
  }

  await grantStaffRole(tx, userId, clientId)
  await updateStaffFields(tx, userId, DEFAULT_DUTIES)
  // Their messages now count as staff's, so no colleague could mark them read.
  await archiveSupportThread(tx, userId)
  await endUserSessions(tx, userId, "session_revoked")
}

/** A customer account without requests becomes the staff account: new colleagues often sign in too early. */
export function addStaffMember(
  context: UserContext,
  { body }: ParsedRouteInput<"addStaffMember">
): Promise<StaffMember> {
  const { db, actor, now } = context
  const { phone, clientId, ...fields } = body

  return db.runTransaction(async (tx) => {
    const account = await upsertAccount(tx, phone, actor.language, now)
    if (account.staffClientId === clientId) {
      return getStaffMember(context, tx, account.id)
    }
    if (account.role === "staff") {
      throw new ApiError("phone_in_use", "phone belongs to a staff member")
    }

    await promoteToStaff(tx, account.id, clientId)
    await updateStaffFields(tx, account.id, fields)
    publishStaffChange(tx)
    return getStaffMember(context, tx, account.id)
  })
}
