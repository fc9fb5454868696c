import {
  canSetStatus,
  isManualStatus,
  type ParsedRouteInput,
  type RequestDetail,
} from "@fusewell/contract"
import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import { ApiError } from "../http/ApiError"
import { closeOpenQuote } from "../quotes/queries"
import { findRepeatedCall } from "./lifecycle/findRepeatedCall"
import { changeSchedule } from "../scheduling/changeSchedule"
import {
  cancelRequestSchedule,
  completeRequestSchedule,
  startRequestVisit,
} from "../scheduling/followRequestStatus"
import { getRequest } from "./detail/getRequest"
import { lockRequest } from "./lifecycle/lockRequest"
import type { LockedRequest, NewRequestEvent } from "./lifecycle/queries"
import { recordRequestChange } from "./lifecycle/recordRequestChange"

type StatusInput = ParsedRouteInput<"setRequestStatus">

/** Brings the request's quote, offer and visit in line with its new status. */
async function applyStatus(
  context: UserContext,
  tx: Transaction,
  request: LockedRequest,
  { status, isNotCarriedOut }: StatusInput["body"]
): Promise<NewRequestEvent> {
  if (status === "in_progress") {
    return {
      kind: "request_started",
      details: await startRequestVisit(context, tx, request),
    }
  }

  await closeOpenQuote(tx, request.id, "voided")
  if (status === "completed" && !isNotCarriedOut) {
    return {
      kind: "request_completed",
      details: await completeRequestSchedule(context, tx, request),
    }
  }
  return {
    kind:
      status === "completed" ? "request_not_carried_out" : "request_cancelled",
    details: await cancelRequestSchedule(context, tx, request),
  }
}

export async function setRequestStatus(
  context: UserContext,
  { params, body }: StatusInput
): Promise<RequestDetail> {
  const { actor } = context
  const { status, reason, clientId } = body
  await changeSchedule(context, async (tx) => {
    const request = await lockRequest(tx, actor, params.id)
    if (actor.role === "customer" && !isManualStatus(actor.role, status)) {
      throw new ApiError(
        "forbidden",
        `A customer cannot set the status ${status}`
      )
    }
    if (await findRepeatedCall(context, tx, request, clientId)) return
    if (!canSetStatus(actor.role, request.status, status)) {
      throw new ApiError(
        "invalid_status",
        `A request in status ${request.status} cannot be set to ${status}`
      )
    }

    const event = await applyStatus(context, tx, request, body)
    await recordRequestChange(context, tx, request, {
      ...event,
      status,
      reason,
      clientId,
    })
  })
  return getRequest(context, params.id)
}
