import type { ParsedRouteInput, RequestDetail } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import { raiseEmergencyAlarm } from "../../notices/queue/queueNotices"
import { getRequest } from "../detail/getRequest"
import { selectRequestIdByClientId } from "./queries"
import { storeRequest, storeRequestWithPhotos } from "./storeRequest"

function announceRequest(
  { bus, actor }: UserContext,
  request: RequestDetail
): void {
  bus.publish({
    kind: "frame",
    audience: { kind: "customer_and_staff", customerId: request.userId },
    frame: {
      type: "request:changed",
      requestId: request.id,
      event: {
        kind:
          actor.role === "staff" ? "request_phoned_in" : "request_submitted",
        actorId: actor.id,
        requestNumber: request.number,
        area: request.area,
        details: {},
      },
    },
  })
}

/**
 * Runs `store` and announces its request. The insert refuses a repeated `clientId`,
 * so the first request is looked up only after a refusal.
 */
export async function createRequestOnce(
  context: UserContext,
  clientId: string | undefined,
  store: () => Promise<RequestDetail>
): Promise<RequestDetail> {
  try {
    const request = await store()
    announceRequest(context, request)
    return request
  } catch (error) {
    if (!clientId || !(error instanceof ApiError)) throw error
    const firstRequestId = await selectRequestIdByClientId(
      context.db,
      context.actor.id,
      clientId
    )
    if (!firstRequestId) throw error
    return getRequest(context, firstRequestId)
  }
}

export function createRequest(
  context: UserContext,
  { body }: ParsedRouteInput<"createRequest">
): Promise<RequestDetail> {
  const { db, actor } = context
  const input = { ...body, customerId: actor.id }
  const isEmergency = body.area === "emergency_electrical"

  async function storeInTransaction(tx: Transaction) {
    const request = await storeRequestWithPhotos(context, tx, input)
    if (isEmergency) await raiseEmergencyAlarm(context, tx, request)
    return request
  }

  return createRequestOnce(context, body.clientId, () =>
    isEmergency || input.photoIds.length > 0
      ? db.runTransaction(storeInTransaction)
      : storeRequest(context, db, input)
  )
}
