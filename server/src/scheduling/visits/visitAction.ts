import type { VisitUpdate } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import type { LockedAppointment } from "../appointments/lockAppointment"

export type VisitUpdateOf<Action extends VisitUpdate["action"]> = Extract<
  VisitUpdate,
  { action: Action }
>

/** One report from a technician, inside the transaction that locked its appointment. */
export interface VisitAction extends LockedAppointment {
  context: UserContext
  tx: Transaction
  occurredAt: Date
}
