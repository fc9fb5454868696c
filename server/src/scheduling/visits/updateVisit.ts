import type {
  Appointment,
  ParsedRouteInput,
  VisitUpdate,
} from "@fusewell/contract"
import { addMinutes } from "date-fns/addMinutes"
import { isEqual } from "date-fns/isEqual"
import { min } from "date-fns/min"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { recordCancellation } from "../appointments/cancelAppointment"
import {
  assertConfirmed,
  lockAppointment,
} from "../appointments/lockAppointment"
import { getAppointment } from "../appointments/readAppointments"
import { saveAppointment } from "../appointments/saveAppointment"
import { findRepeatedCall } from "../../requests/lifecycle/findRepeatedCall"
import { changeSchedule } from "../changeSchedule"
import { finishVisit } from "./finishVisit"
import { startVisit } from "./startVisit"
import type { VisitAction, VisitUpdateOf } from "./visitAction"

/** A queued update must not announce or cancel a visit that the office has moved meanwhile. */
function assertExpectedVisit(
  { appointment }: VisitAction,
  { expectedVisit }: VisitUpdate
) {
  if (!expectedVisit) return
  if (
    !isEqual(expectedVisit.start, appointment.start) ||
    expectedVisit.technicianId !== appointment.technicianId
  ) {
    throw new ApiError(
      "stale_update",
      "The appointment no longer matches expectedVisit"
    )
  }
}

async function reportOnWay(
  action: VisitAction,
  update: VisitUpdateOf<"on_way">
) {
  const { context, tx, request, appointment, occurredAt } = action
  const { etaMin, clientId } = update
  if (appointment.stage === "started" || appointment.status === "done") return
  assertConfirmed(appointment)
  assertExpectedVisit(action, update)

  const details = await saveAppointment(context, tx, appointment, {
    stage: "on_way",
    estimatedArrival: addMinutes(occurredAt, etaMin).toISOString(),
  })
  await recordRequestChange(context, tx, request, {
    kind: "visit_on_way",
    details: { ...details, etaMin },
    clientId,
    occurredAt,
  })
}

async function reportNoAccess(
  action: VisitAction,
  update: VisitUpdateOf<"no_access">
) {
  const { context, tx, appointment, occurredAt } = action
  if (appointment.cancelCause === "no_access") return
  assertExpectedVisit(action, update)

  await recordCancellation(context, tx, action, {
    kind: "visit_no_access",
    cause: "no_access",
    reason: update.reason,
    clientId: update.clientId,
    occurredAt,
  })
}

function applyUpdate(action: VisitAction, update: VisitUpdate): Promise<void> {
  switch (update.action) {
    case "on_way":
      return reportOnWay(action, update)
    case "no_access":
      return reportNoAccess(action, update)
    case "start":
      return startVisit(action, update.clientId)
    case "finish":
      return finishVisit(action, update)
  }
}

/** Updates come from an offline queue, so one that is repeated or superseded changes nothing. */
export function updateVisit(
  context: UserContext,
  { params, body }: ParsedRouteInput<"updateVisit">
): Promise<Appointment> {
  const { actor, now } = context
  const occurredAt = min([body.occurredAt ?? now, now])
  return changeSchedule(context, async (tx) => {
    const locked = await lockAppointment(tx, actor, params.id)
    const repeatedCall = await findRepeatedCall(
      context,
      tx,
      locked.request,
      body.clientId
    )
    if (!repeatedCall) {
      await applyUpdate({ ...locked, context, tx, occurredAt }, body)
    }
    return getAppointment(context, tx, params.id)
  })
}
