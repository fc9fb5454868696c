import type { Appointment, ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { lockRequest } from "../../requests/lifecycle/lockRequest"
import { assertTechnicianFree } from "../availability/assertTechnicianFree"
import { assertSchedulable, changeSchedule } from "../changeSchedule"
import { createPeriod, parseStart } from "../periods"
import { createAppointment, findRepeatedBooking } from "./booking"
import { selectConfirmedAppointment } from "./queries"

export function bookDirectly(
  context: UserContext,
  { params, body }: ParsedRouteInput<"bookDirectly">
): Promise<Appointment> {
  const { start, durationMin, technicianId = context.actor.id, clientId } = body
  return changeSchedule(context, async (tx) => {
    const request = await lockRequest(tx, context.actor, params.id)
    const repeatedBooking = await findRepeatedBooking(
      context,
      tx,
      request,
      clientId
    )
    if (repeatedBooking) return repeatedBooking

    const period = {
      ...createPeriod(parseStart(context, start), durationMin),
      technicianId,
    }
    await assertSchedulable(tx, request)
    if (await selectConfirmedAppointment(tx, request.id)) {
      throw new ApiError(
        "invalid_status",
        "The request already has a confirmed appointment"
      )
    }
    await assertTechnicianFree(tx, period, request.id)
    return createAppointment(context, tx, request, {
      ...period,
      slotId: null,
      clientId,
    })
  })
}
