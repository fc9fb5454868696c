import type { ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { lockRequest } from "../../requests/lifecycle/lockRequest"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { selectConfirmedAppointment } from "../appointments/queries"
import { saveAppointment } from "../appointments/saveAppointment"
import { findRepeatedCall } from "../../requests/lifecycle/findRepeatedCall"
import { changeSchedule } from "../changeSchedule"
import { closeOffer, markSlotsDeclined } from "./queries"

export function declineSlots(
  context: UserContext,
  { params, body }: ParsedRouteInput<"declineSlots">
): Promise<void> {
  return changeSchedule(context, async (tx) => {
    const request = await lockRequest(tx, context.actor, params.id)
    if (await findRepeatedCall(context, tx, request, body.clientId)) return
    if (!request.hasOpenOffer) {
      throw new ApiError("invalid_status", "The request has no open offer")
    }

    await closeOffer(tx, request.id)
    await markSlotsDeclined(tx, request.id)
    const visit = await selectConfirmedAppointment(tx, request.id)
    if (visit) {
      await saveAppointment(context, tx, visit, { isChangeRequested: true })
    }
    await recordRequestChange(context, tx, request, {
      kind: "slots_declined",
      ...body,
    })
  })
}
