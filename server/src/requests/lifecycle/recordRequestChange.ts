import {
  canTransition,
  type RequestStatus,
  type ServerFrameOf,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import { queueEventNotices } from "../../notices/queue/queueNotices"
import { deriveNextStep } from "./deriveNextStep"
import {
  insertRequestEvent,
  selectRequestFacts,
  updateRequestState,
  type LockedRequest,
  type NewRequestEvent,
} from "./queries"

export interface RequestChange extends NewRequestEvent {
  /** The request's new status, when the change moves it. */
  status?: RequestStatus
}

interface RefreshOptions {
  status?: RequestStatus
  seenBy?: string
  event?: ServerFrameOf<"request:changed">["event"]
}

/** Derives the request's next step again and tells open screens, without adding to its history. */
export async function refreshRequest(
  tx: Transaction,
  requestId: string,
  now: Date,
  options: RefreshOptions = {}
): Promise<void> {
  const facts = await selectRequestFacts(tx, requestId)
  const status = options.status ?? facts.status
  const { customerId } = await updateRequestState(tx, requestId, {
    ...deriveNextStep({ ...facts, status }, now),
    status,
    seenBy: options.seenBy ?? null,
    updatedAt: now,
  })
  tx.publish({
    kind: "frame",
    audience: { kind: "customer_and_staff", customerId },
    frame: { type: "request:changed", requestId, event: options.event },
  })
}

/** The last step of every action on a locked request: history, status, next step, notices and live event. */
export async function recordRequestChange(
  context: UserContext,
  tx: Transaction,
  request: LockedRequest,
  change: RequestChange
): Promise<void> {
  const { actor, now } = context
  const { status, kind, details = {} } = change
  if (
    status &&
    status !== request.status &&
    !canTransition(request.status, status)
  ) {
    throw new ApiError(
      "invalid_status",
      `A request cannot move from ${request.status} to ${status}`
    )
  }

  await insertRequestEvent(tx, request.id, actor.id, change, now)
  await queueEventNotices(context, tx, request, { kind, details })
  await refreshRequest(tx, request.id, now, {
    status,
    seenBy: actor.role === "staff" ? actor.id : undefined,
    event: {
      kind,
      details,
      actorId: actor.id,
      requestNumber: request.number,
      area: request.area,
    },
  })
}
