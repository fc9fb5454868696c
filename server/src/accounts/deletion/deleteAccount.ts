import { endUserSessions } from "../../auth/sessions/endSessions"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { requireRecord } from "../../http/ApiError"
import { enqueueJob } from "../../jobs/queries"
import { lockRequest } from "../../requests/lifecycle/lockRequest"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { changeSchedule } from "../../scheduling/changeSchedule"
import { cancelRequestSchedule } from "../../scheduling/followRequestStatus"
import { removeStaffMember } from "../../staff/removeStaffMember"
import {
  anonymizeRequests,
  anonymizeUser,
  deleteCustomerPhotos,
  deleteUncompletedRequests,
  eraseThreads,
  lockCustomerRecords,
  selectRequestsWithVisit,
} from "./queries"

async function cancelVisits(
  context: UserContext,
  tx: Transaction,
  customerId: string
) {
  for (const { id } of await selectRequestsWithVisit(tx, customerId)) {
    const request = await lockRequest(tx, context.actor, id)
    const details = await cancelRequestSchedule(context, tx, request)
    await recordRequestChange(context, tx, request, {
      kind: "visit_cancelled",
      details,
    })
  }
}

/** One transaction erases the rows and queues the files' removal, so a crash leaves no half-deleted account. */
export function eraseCustomer(
  context: UserContext,
  customerId: string
): Promise<void> {
  return changeSchedule(context, async (tx) => {
    const customer = requireRecord(
      await lockCustomerRecords(tx, customerId),
      "Customer"
    )
    if (customer.isDeleted) return

    await cancelVisits(context, tx, customerId)
    await eraseThreads(tx, customerId)
    const storageKeys = await deleteCustomerPhotos(tx, customerId)
    await enqueueJob(tx, "removePhotoFiles", { storageKeys })
    await deleteUncompletedRequests(tx, customerId)
    await anonymizeRequests(tx, customerId)
    await anonymizeUser(tx, customerId, context.now)

    await endUserSessions(tx, customerId, "account_deleted")
    tx.publish({
      kind: "frame",
      audience: { kind: "staff" },
      frame: { type: "customer:erased", customerId },
    })
  })
}

export function deleteOwnAccount(context: UserContext): Promise<void> {
  const { id, role } = context.actor
  return role === "staff"
    ? removeStaffMember(context, id)
    : eraseCustomer(context, id)
}
