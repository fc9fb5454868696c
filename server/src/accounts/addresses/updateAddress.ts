import type { Address, ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { requireRecord } from "../../http/ApiError"
import { lockProfile } from "../profile/readProfile"
import { publishAccountChange } from "../publishAccountChange"
import { clearDefaultAddress, selectAddress, updateAddressRow } from "./queries"

/** An address stops being the default only when another one becomes it. */
export function updateAddress(
  { db, actor }: UserContext,
  { params, body }: ParsedRouteInput<"updateAddress">
): Promise<Address> {
  return db.runTransaction(async (tx) => {
    await lockProfile(tx, actor.id)
    const previous = requireRecord(
      await selectAddress(tx, actor.id, params.id),
      "Address"
    )
    const address = {
      ...previous,
      ...body,
      isDefault: body.isDefault || previous.isDefault,
    }

    if (body.isDefault) await clearDefaultAddress(tx, actor.id)
    await updateAddressRow(tx, address)
    publishAccountChange(tx, actor.id)
    return address
  })
}
