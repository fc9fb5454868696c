import {
  LIMITS,
  type CancelCause,
  type RequestEventDetails,
} from "@fusewell/contract"
import { addMinutes } from "date-fns/addMinutes"
import { clamp } from "date-fns/clamp"
import { startOfMinute } from "date-fns/startOfMinute"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { formatFirmTime } from "../../firm/firmTime"
import { refreshOverlappingOffers } from "../availability/refreshOverlappingOffers"
import { updateAppointment, type AppointmentState } from "./queries"

export type AppointmentChanges = Partial<
  Omit<AppointmentState, "id" | "requestId" | "updatedAt">
>

export const STARTED_CHANGES = {
  stage: "started",
  estimatedArrival: null,
  isChangeRequested: false,
} satisfies AppointmentChanges

const ENDED_CHANGES = {
  ...STARTED_CHANGES,
  stage: "ended",
} satisfies AppointmentChanges

export function createCancelledChanges(
  cancelCause: CancelCause
): AppointmentChanges {
  return { ...ENDED_CHANGES, status: "cancelled", cancelCause }
}

/** A visit that finishes early is shortened, so that the agenda shows the freed time. */
export function createDoneChanges(
  { start, end }: AppointmentState,
  finishedAt: Date
): AppointmentChanges {
  if (finishedAt < new Date(start)) return { ...ENDED_CHANGES, status: "done" }

  const earliestEnd = addMinutes(start, LIMITS.durationMin.min)
  const actualEnd = clamp(startOfMinute(finishedAt), {
    start: earliestEnd,
    end,
  })
  return { ...ENDED_CHANGES, status: "done", end: actualEnd.toISOString() }
}

export function getVisitDetails(
  { firm }: UserContext,
  appointment: AppointmentState
): RequestEventDetails {
  return {
    appointmentId: appointment.id,
    start: formatFirmTime(appointment.start, firm.timeZone),
    technicianId: appointment.technicianId,
  }
}

/**
 * Stores `changes` and refreshes the offers whose time they take or free.
 * Resolves with the details for the request's history.
 */
export async function saveAppointment(
  context: UserContext,
  tx: Transaction,
  previous: AppointmentState,
  changes: AppointmentChanges
): Promise<RequestEventDetails> {
  const { now } = context
  const current = await updateAppointment(tx, { ...previous, ...changes }, now)

  const hasNewPeriod = changes.start !== undefined
  if (hasNewPeriod || current.status !== previous.status) {
    await refreshOverlappingOffers(tx, previous, now)
  }
  if (hasNewPeriod) await refreshOverlappingOffers(tx, current, now)
  return getVisitDetails(context, current)
}
