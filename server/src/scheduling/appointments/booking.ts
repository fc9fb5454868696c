import type { Appointment } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { createFieldError } from "../../http/ApiError"
import type { LockedRequest } from "../../requests/lifecycle/queries"
import {
  recordRequestChange,
  refreshRequest,
} from "../../requests/lifecycle/recordRequestChange"
import { refreshOverlappingOffers } from "../availability/refreshOverlappingOffers"
import { findRepeatedCall } from "../../requests/lifecycle/findRepeatedCall"
import type { TechnicianPeriod } from "../periods"
import { closeOffer } from "../slots/queries"
import type { LockedAppointment } from "./lockAppointment"
import { insertAppointment } from "./queries"
import { getAppointment } from "./readAppointments"
import { getVisitDetails, saveAppointment } from "./saveAppointment"

/** A period that the caller has found free. */
export interface Booking extends TechnicianPeriod {
  slotId: string | null
  clientId?: string
}

export async function findRepeatedBooking(
  context: UserContext,
  tx: Transaction,
  request: LockedRequest,
  clientId: string | undefined
): Promise<Appointment | undefined> {
  const details = await findRepeatedCall(context, tx, request, clientId)
  if (!details) return undefined
  if (!details.appointmentId) {
    throw createFieldError("clientId", "Already used for another action")
  }
  return getAppointment(context, tx, details.appointmentId)
}

export async function createAppointment(
  context: UserContext,
  tx: Transaction,
  request: LockedRequest,
  { clientId, ...booking }: Booking
): Promise<Appointment> {
  const appointment = await insertAppointment(
    tx,
    { ...booking, requestId: request.id },
    context.now
  )
  await closeOffer(tx, request.id)
  await refreshOverlappingOffers(tx, appointment, context.now)
  await recordRequestChange(context, tx, request, {
    kind: "visit_booked",
    status: request.status === "in_progress" ? undefined : "scheduled",
    details: getVisitDetails(context, appointment),
    clientId,
  })
  return getAppointment(context, tx, appointment.id)
}

/** Gives the appointment a new time, technician or duration. A duration alone adds no history. */
export async function moveAppointment(
  context: UserContext,
  tx: Transaction,
  { request, appointment }: LockedAppointment,
  { clientId, ...booking }: Booking
): Promise<Appointment> {
  const isMoved = booking.start !== appointment.start
  const isReassigned = booking.technicianId !== appointment.technicianId
  const answersChangeRequest = isMoved || booking.slotId !== appointment.slotId

  if (answersChangeRequest) await closeOffer(tx, request.id)
  const details = await saveAppointment(context, tx, appointment, {
    ...booking,
    ...(answersChangeRequest && { isChangeRequested: false }),
    ...((isMoved || isReassigned) && {
      stage: "planned",
      estimatedArrival: null,
    }),
  })

  if (isMoved || isReassigned) {
    const previous = getVisitDetails(context, appointment)
    await recordRequestChange(context, tx, request, {
      kind: isMoved ? "visit_moved" : "visit_reassigned",
      details: {
        ...details,
        previousStart: previous.start,
        previousTechnicianId: previous.technicianId,
      },
      clientId,
    })
  } else {
    await refreshRequest(tx, request.id, context.now)
  }
  return getAppointment(context, tx, appointment.id)
}
