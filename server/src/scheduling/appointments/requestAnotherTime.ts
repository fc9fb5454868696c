import type { Appointment, ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { changeSchedule } from "../changeSchedule"
import {
  assertConfirmed,
  assertNotStarted,
  lockAppointment,
} from "./lockAppointment"
import { getAppointment } from "./readAppointments"
import { saveAppointment } from "./saveAppointment"

export function requestAnotherTime(
  context: UserContext,
  { params, body }: ParsedRouteInput<"requestAnotherTime">
): Promise<Appointment> {
  return changeSchedule(context, async (tx) => {
    const { request, appointment } = await lockAppointment(
      tx,
      context.actor,
      params.id
    )
    assertConfirmed(appointment)
    assertNotStarted(appointment)

    if (!appointment.isChangeRequested) {
      const details = await saveAppointment(context, tx, appointment, {
        isChangeRequested: true,
      })
      await recordRequestChange(context, tx, request, {
        kind: "visit_change_requested",
        reason: body.reason,
        details,
      })
    }
    return getAppointment(context, tx, appointment.id)
  })
}
