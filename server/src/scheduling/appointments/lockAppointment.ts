import { getCustomerScope } from "../../auth/customerScope"
import type { Actor } from "../../auth/queries"
import type { Transaction } from "../../db/database"
import { ApiError, requireRecord } from "../../http/ApiError"
import { lockRequest } from "../../requests/lifecycle/lockRequest"
import type { LockedRequest } from "../../requests/lifecycle/queries"
import { selectAppointmentState, type AppointmentState } from "./queries"

export interface LockedAppointment {
  appointment: AppointmentState
  request: LockedRequest
}

/** Reads an appointment that `actor` may see and locks its request. `tx` holds the schedule lock. */
export async function lockAppointment(
  tx: Transaction,
  actor: Actor,
  appointmentId: string
): Promise<LockedAppointment> {
  const appointment = requireRecord(
    await selectAppointmentState(tx, appointmentId, getCustomerScope(actor)),
    "Appointment"
  )
  return {
    appointment,
    request: await lockRequest(tx, actor, appointment.requestId),
  }
}

export function assertConfirmed({ status }: AppointmentState): void {
  if (status !== "confirmed") {
    throw new ApiError(
      "invalid_status",
      `The appointment's status is ${status}`
    )
  }
}

export function assertNotStarted({ stage }: AppointmentState): void {
  if (stage === "started") {
    throw new ApiError("invalid_status", "The appointment's stage is started")
  }
}
