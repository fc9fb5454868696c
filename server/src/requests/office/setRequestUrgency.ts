import type { ParsedRouteInput, RequestDetail } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { getRequest } from "../detail/getRequest"
import { assertRequestOpen, lockRequest } from "../lifecycle/lockRequest"
import { recordRequestChange } from "../lifecycle/recordRequestChange"
import { updateUrgency } from "./queries"

export async function setRequestUrgency(
  context: UserContext,
  { params, body: { isUrgent } }: ParsedRouteInput<"setRequestUrgency">
): Promise<RequestDetail> {
  await context.db.runTransaction(async (tx) => {
    const request = await lockRequest(tx, context.actor, params.id)
    assertRequestOpen(request)
    if (request.area === "emergency_electrical") {
      throw new ApiError(
        "invalid_status",
        "An emergency's urgency cannot be changed"
      )
    }
    if (request.isUrgent === isUrgent) return

    await updateUrgency(tx, request.id, isUrgent)
    await recordRequestChange(context, tx, request, {
      kind: isUrgent ? "urgency_raised" : "urgency_lowered",
    })
  })
  return getRequest(context, params.id)
}
