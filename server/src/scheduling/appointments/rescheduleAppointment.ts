import type { Appointment, ParsedRouteInput } from "@fusewell/contract"
import { isEqual } from "date-fns/isEqual"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { assertTechnicianFree } from "../availability/assertTechnicianFree"
import { changeSchedule } from "../changeSchedule"
import { createPeriod, getDurationMin, parseStart } from "../periods"
import { moveAppointment } from "./booking"
import {
  assertConfirmed,
  assertNotStarted,
  lockAppointment,
} from "./lockAppointment"

export function rescheduleAppointment(
  context: UserContext,
  { params, body }: ParsedRouteInput<"rescheduleAppointment">
): Promise<Appointment> {
  return changeSchedule(context, async (tx) => {
    const locked = await lockAppointment(tx, context.actor, params.id)
    const { appointment } = locked
    assertConfirmed(appointment)
    if (!isEqual(body.updatedAt, appointment.updatedAt)) {
      throw new ApiError(
        "stale_update",
        `Expected updatedAt ${appointment.updatedAt}, received ${body.updatedAt}`
      )
    }
    assertNotStarted(appointment)

    const start = parseStart(context, body.start, appointment.start)
    const period = {
      ...createPeriod(start, body.durationMin ?? getDurationMin(appointment)),
      technicianId: body.technicianId ?? appointment.technicianId,
    }
    await assertTechnicianFree(tx, period, appointment.requestId)

    const slotId =
      period.start === appointment.start ? appointment.slotId : null
    return moveAppointment(context, tx, locked, { ...period, slotId })
  })
}
