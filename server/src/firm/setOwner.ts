import { lockProfile } from "../accounts/profile/readProfile"
import { publishAccountChange } from "../accounts/publishAccountChange"
import type { Transaction } from "../db/database"
import { promoteToStaff } from "../staff/addStaffMember"
import { publishStaffChange } from "../staff/publishStaffChange"
import { updateStaffFields, upsertAccount } from "../staff/queries"

/** Makes the account of `phone` an owner, creating it if needed. `fallbackName` never replaces a name. */
export async function setOwner(
  tx: Transaction,
  phone: string,
  fallbackName: string,
  now: Date
): Promise<void> {
  const { id, role } = await upsertAccount(tx, phone, "en", now)
  if (role === "customer") await promoteToStaff(tx, id)

  const { fullName } = await lockProfile(tx, id)
  await updateStaffFields(tx, id, {
    isOwner: true,
    fullName: fullName || fallbackName,
  })
  publishStaffChange(tx)
  publishAccountChange(tx, id)
}
