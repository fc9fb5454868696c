import { recordRequestChange } from "../../requests/lifecycle/recordRequestChange"
import { assertConfirmed } from "../appointments/lockAppointment"
import { startRequestVisit } from "../followRequestStatus"
import type { VisitAction } from "./visitAction"

export async function startVisit(
  { context, tx, request, appointment, occurredAt }: VisitAction,
  clientId?: string
): Promise<void> {
  if (appointment.stage === "started" || appointment.status === "done") return
  assertConfirmed(appointment)

  const details = await startRequestVisit(context, tx, request)
  await recordRequestChange(context, tx, request, {
    kind: "visit_started",
    status: "in_progress",
    details,
    clientId,
    occurredAt,
  })
}
