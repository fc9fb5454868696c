import type { Transaction } from "../db/database"
import { ApiError } from "../http/ApiError"
import { selectStaff } from "./queries"

/** Refuses unless someone besides `staffId` is an owner. `tx` holds the schedule lock. */
export async function assertOwnerRemains(
  tx: Transaction,
  staffId: string
): Promise<void> {
  const members = await selectStaff(tx)
  if (!members.some(({ id, isOwner }) => isOwner && id !== staffId)) {
    throw new ApiError(
      "last_owner",
      "The firm needs an owner: make another staff member an owner first"
    )
  }
}
