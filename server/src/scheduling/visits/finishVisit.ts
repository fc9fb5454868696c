import { ApiError } from "../../http/ApiError"
import { attachPhotos } from "../../photos/attachPhotos"
import { closeOpenQuote } from "../../quotes/queries"
import type { LockedRequest } from "../../requests/lifecycle/queries"
import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import {
  createDoneChanges,
  saveAppointment,
} from "../appointments/saveAppointment"
import { insertWorkReport } from "./queries"
import { startVisit } from "./startVisit"
import type { VisitAction, VisitUpdateOf } from "./visitAction"

type FinishUpdate = VisitUpdateOf<"finish">

async function storeReport(
  { context, tx, request, appointment, occurredAt }: VisitAction,
  { report }: FinishUpdate
) {
  if (!report) return
  const { workDone, parts, signature, photoIds } = report
  const isEmpty = !workDone && !parts && !signature && photoIds.length === 0
  if (isEmpty) return

  await insertWorkReport(tx, appointment.id, report, occurredAt)
  await attachPhotos(tx, context.actor.id, photoIds, {
    appointmentId: appointment.id,
    customerId: request.customerId,
  })
}

/**
 * Starts the visit first if that update never arrived. When the office has completed
 * the request meanwhile, the outcome and report are still stored.
 */
export async function finishVisit(
  action: VisitAction,
  update: FinishUpdate
): Promise<void> {
  const { context, tx, appointment, occurredAt } = action
  const { outcome, clientId } = update
  if (appointment.outcome === outcome && !update.report) return
  if (appointment.outcome) {
    throw new ApiError(
      "invalid_status",
      `The visit already finished with outcome ${appointment.outcome}`
    )
  }
  if (action.request.isErased) {
    throw new ApiError("invalid_status", "The request's customer is deleted")
  }

  await startVisit(action)
  const request: LockedRequest =
    appointment.status === "confirmed"
      ? { ...action.request, status: "in_progress" }
      : action.request

  await storeReport(action, update)
  if (outcome === "done") await closeOpenQuote(tx, request.id, "voided")
  const details = await saveAppointment(context, tx, appointment, {
    ...createDoneChanges(appointment, occurredAt),
    outcome,
  })
  await recordRequestChange(context, tx, request, {
    kind: "visit_finished",
    status: outcome === "done" ? "completed" : undefined,
    details: { ...details, outcome },
    clientId,
    occurredAt,
  })
}
