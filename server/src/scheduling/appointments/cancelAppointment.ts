import type {
  Appointment,
  CancelCause,
  ParsedRouteInput,
  RequestStatus,
} from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import type {
  LockedRequest,
  NewRequestEvent,
} from "../../requests/lifecycle/queries"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { changeSchedule } from "../changeSchedule"
import { selectQuoteState } from "../queries"
import {
  assertConfirmed,
  assertNotStarted,
  lockAppointment,
  type LockedAppointment,
} from "./lockAppointment"
import { getAppointment } from "./readAppointments"
import { createCancelledChanges, saveAppointment } from "./saveAppointment"

async function getStatusWithoutVisit(
  tx: Transaction,
  request: LockedRequest
): Promise<RequestStatus> {
  if (request.status !== "scheduled") return request.status
  const { hasOpenQuote, hasAcceptedQuote } = await selectQuoteState(
    tx,
    request.id
  )
  return hasOpenQuote || hasAcceptedQuote ? "quoted" : "submitted"
}

export async function recordCancellation(
  context: UserContext,
  tx: Transaction,
  { request, appointment }: LockedAppointment,
  { cause, ...event }: NewRequestEvent & { cause: CancelCause }
): Promise<void> {
  assertConfirmed(appointment)
  if (cause !== "staff") assertNotStarted(appointment)

  await recordRequestChange(context, tx, request, {
    ...event,
    details: await saveAppointment(
      context,
      tx,
      appointment,
      createCancelledChanges(cause)
    ),
    status: await getStatusWithoutVisit(tx, request),
  })
}

/** Cancelling a cancelled appointment changes nothing, so a call whose reply was lost can be repeated. */
export function cancelAppointment(
  context: UserContext,
  { params, body }: ParsedRouteInput<"cancelAppointment">
): Promise<Appointment> {
  return changeSchedule(context, async (tx) => {
    const locked = await lockAppointment(tx, context.actor, params.id)
    if (locked.appointment.status !== "cancelled") {
      await recordCancellation(context, tx, locked, {
        kind: "visit_cancelled",
        cause: context.actor.role,
        reason: body.reason,
      })
    }
    return getAppointment(context, tx, params.id)
  })
}
