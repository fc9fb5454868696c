import type { ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { requireRecord } from "../../http/ApiError"
import { lockProfile } from "../profile/readProfile"
import { publishAccountChange } from "../publishAccountChange"
import { deleteAddressRow, promoteOldestAddress } from "./queries"

export function deleteAddress(
  { db, actor }: UserContext,
  { params }: ParsedRouteInput<"deleteAddress">
): Promise<void> {
  return db.runTransaction(async (tx) => {
    await lockProfile(tx, actor.id)
    const address = requireRecord(
      await deleteAddressRow(tx, actor.id, params.id),
      "Address"
    )
    if (address.isDefault) await promoteOldestAddress(tx, actor.id)
    publishAccountChange(tx, actor.id)
  })
}
