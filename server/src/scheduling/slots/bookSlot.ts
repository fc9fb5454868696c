import type { Appointment, ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { ApiError, requireRecord } from "../../http/ApiError"
import { lockRequest } from "../../requests/lifecycle/lockRequest"
import {
  createAppointment,
  findRepeatedBooking,
  moveAppointment,
} from "../appointments/booking"
import { selectConfirmedAppointment } from "../appointments/queries"
import { assertSchedulable, changeSchedule } from "../changeSchedule"
import { selectCustomerSlot } from "./queries"

/** When the request already has a visit, that appointment moves, so its reminders follow. */
export function bookSlot(
  context: UserContext,
  { params, body }: ParsedRouteInput<"bookSlot">
): Promise<Appointment> {
  const { actor, now } = context
  return changeSchedule(context, async (tx) => {
    const { requestId, isAvailable, ...period } = requireRecord(
      await selectCustomerSlot(tx, params.id, actor.id, now),
      "Slot"
    )
    const request = await lockRequest(tx, actor, requestId)
    const repeatedBooking = await findRepeatedBooking(
      context,
      tx,
      request,
      body.clientId
    )
    if (repeatedBooking) return repeatedBooking

    if (!isAvailable || !request.hasOpenOffer) {
      throw new ApiError("slot_unavailable", "Slot no longer available")
    }
    await assertSchedulable(tx, request)

    const booking = { ...period, slotId: params.id, clientId: body.clientId }
    const appointment = await selectConfirmedAppointment(tx, requestId)
    return appointment
      ? moveAppointment(context, tx, { request, appointment }, booking)
      : createAppointment(context, tx, request, booking)
  })
}
