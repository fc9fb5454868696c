import type { Transaction } from "../../db/database"
import { ApiError, createFieldError } from "../../http/ApiError"
import type { TechnicianPeriod } from "../periods"
import { selectAvailability } from "./queries"

/** Refuses a `period` that overlaps the technician's time off, or a visit of another request. */
export async function assertTechnicianFree(
  tx: Transaction,
  period: TechnicianPeriod,
  requestId: string
): Promise<void> {
  const availability = await selectAvailability(tx, period, requestId)
  if (!availability) {
    throw createFieldError("technicianId", "Expected the id of a staff member")
  }
  if (!availability.isFree) {
    throw new ApiError(
      "technician_unavailable",
      `Technician ${period.technicianId} is unavailable from ${period.start} to ${period.end}`
    )
  }
}
