import { isOpenStatus } from "@fusewell/contract"
import { getCustomerScope } from "../../auth/customerScope"
import type { Actor } from "../../auth/queries"
import type { Transaction } from "../../db/database"
import { ApiError, requireRecord } from "../../http/ApiError"
import { selectRequestForUpdate, type LockedRequest } from "./queries"

/**
 * Locks a request that `actor` may see. Every change to a request, or to its
 * quotes, slots and appointments, takes this lock before it reads their state.
 */
export async function lockRequest(
  tx: Transaction,
  actor: Actor,
  requestId: string
): Promise<LockedRequest> {
  return requireRecord(
    await selectRequestForUpdate(tx, requestId, getCustomerScope(actor)),
    "Request"
  )
}

export function assertRequestOpen({ status }: LockedRequest): void {
  if (!isOpenStatus(status)) {
    throw new ApiError(
      "invalid_status",
      `The request's status ${status} is final`
    )
  }
}
