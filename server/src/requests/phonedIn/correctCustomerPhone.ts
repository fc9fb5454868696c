import type {
  Customer,
  ParsedRouteInput,
  RequestDetail,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError, requireRecord } from "../../http/ApiError"
import { repeatCustomerNotices } from "../../notices/queue/queueNotices"
import { getRequest } from "../detail/getRequest"
import { lockRequest } from "../lifecycle/lockRequest"
import { refreshRequest } from "../lifecycle/recordRequestChange"
import { findOrCreateCustomer } from "./callerAccount"
import {
  deleteUnusedAccount,
  deleteUnusedAddresses,
  hasOtherRequests,
  lockRequestCustomer,
  selectAccountByPhone,
  updateCustomerPhone,
  updateRequestCustomer,
} from "./queries"

/** Only this request moves: the wrong number may belong to another caller, whose requests stay. */
async function moveRequestToPhone(
  context: UserContext,
  tx: Transaction,
  requestId: string,
  customer: Customer,
  phone: string
) {
  const isOnlyRequest = !(await hasOtherRequests(tx, customer.id, requestId))
  if (isOnlyRequest && !(await selectAccountByPhone(tx, phone))) {
    return updateCustomerPhone(tx, customer.id, phone)
  }

  const target = await findOrCreateCustomer(context, tx, {
    phone,
    fullName: customer.fullName,
  })
  await updateRequestCustomer(tx, requestId, target.id)
  if (isOnlyRequest) await deleteUnusedAccount(tx, customer.id)
  else await deleteUnusedAddresses(tx, customer.id)
}

export async function correctCustomerPhone(
  context: UserContext,
  { params, body }: ParsedRouteInput<"correctCustomerPhone">
): Promise<RequestDetail> {
  await context.db.runTransaction(async (tx) => {
    const customer = requireRecord(
      await lockRequestCustomer(tx, params.id),
      "Request"
    )
    const request = await lockRequest(tx, context.actor, params.id)
    if (request.customerId !== customer.id) {
      throw new ApiError(
        "stale_update",
        "The request moved to another customer"
      )
    }
    if (request.isErased) {
      throw new ApiError("invalid_status", "The request's customer was deleted")
    }
    if (customer.phone === body.phone) return
    if (customer.hasSignedIn) {
      throw new ApiError(
        "customer_signed_in",
        "The customer has signed in, so phone cannot be changed"
      )
    }

    await moveRequestToPhone(context, tx, request.id, customer, body.phone)
    await repeatCustomerNotices(context, tx, request)
    await refreshRequest(tx, request.id, context.now)
  })
  return getRequest(context, params.id)
}
