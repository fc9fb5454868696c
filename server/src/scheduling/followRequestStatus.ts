import type { RequestEventDetails } from "@fusewell/contract"
import type { UserContext } from "../context"
import type { Transaction } from "../db/database"
import type { LockedRequest } from "../requests/lifecycle/queries"
import {
  selectConfirmedAppointment,
  type AppointmentState,
} from "./appointments/queries"
import {
  createCancelledChanges,
  createDoneChanges,
  saveAppointment,
  STARTED_CHANGES,
  type AppointmentChanges,
} from "./appointments/saveAppointment"
import { closeOffer } from "./slots/queries"

type RequestReference = Pick<LockedRequest, "id">

/**
 * Voids the request's offer and changes its confirmed visit, whose details it resolves with.
 * The caller holds the schedule and request locks, and records the change afterwards.
 */
async function changeConfirmedVisit(
  context: UserContext,
  tx: Transaction,
  request: RequestReference,
  createChanges: (appointment: AppointmentState) => AppointmentChanges
): Promise<RequestEventDetails> {
  await closeOffer(tx, request.id)
  const appointment = await selectConfirmedAppointment(tx, request.id)
  if (!appointment) return {}
  return saveAppointment(context, tx, appointment, createChanges(appointment))
}

export function cancelRequestSchedule(
  context: UserContext,
  tx: Transaction,
  request: RequestReference
) {
  return changeConfirmedVisit(context, tx, request, () =>
    createCancelledChanges(context.actor.role)
  )
}

export function completeRequestSchedule(
  context: UserContext,
  tx: Transaction,
  request: RequestReference
) {
  return changeConfirmedVisit(context, tx, request, (appointment) =>
    createDoneChanges(appointment, context.now)
  )
}

export function startRequestVisit(
  context: UserContext,
  tx: Transaction,
  request: RequestReference
) {
  return changeConfirmedVisit(context, tx, request, () => STARTED_CHANGES)
}
