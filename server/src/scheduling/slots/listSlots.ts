import type { Page, Slot } from "@fusewell/contract"
import { getCustomerScope } from "../../auth/customerScope"
import type { UserContext } from "../../context"
import type { Queryable } from "../../db/database"
import { createSinglePage } from "../../db/paging"
import { requireRecord } from "../../http/ApiError"
import { mapSlot } from "./mapSlot"
import { selectOffer } from "./queries"

export async function listSlots(
  { actor, firm }: UserContext,
  db: Queryable,
  requestId: string
): Promise<Page<Slot>> {
  const { slots } = requireRecord(
    await selectOffer(db, requestId, getCustomerScope(actor)),
    "Request"
  )
  return createSinglePage(slots.map((slot) => mapSlot(slot, firm.timeZone)))
}
