import type { RequestDetail, RequestEvent } from "@fusewell/contract"
import { mapAppointment } from "../../scheduling/appointments/mapAppointment"
import { mapSlot } from "../../scheduling/slots/mapSlot"
import { mapSummary } from "../mapSummary"
import type { DetailRow } from "./queries"

function formatInstant(timestamp: string): string {
  return new Date(timestamp).toISOString()
}

/** Derived instead of stored, which saves a write for every new request. */
function createFirstEvent({
  id,
  customer,
  takenBy,
  createdAt,
}: DetailRow): RequestEvent {
  const author = takenBy ?? customer
  return {
    id,
    kind: takenBy ? "request_phoned_in" : "request_submitted",
    actorId: author.id,
    actorName: author.fullName,
    actorRole: takenBy ? "staff" : "customer",
    reason: "",
    details: {},
    createdAt,
  }
}

export function mapDetail(row: DetailRow, timeZone: string): RequestDetail {
  const { takenBy, ...detail } = mapSummary(row, timeZone)
  return {
    ...detail,
    createdAt: formatInstant(row.createdAt),
    updatedAt: formatInstant(row.updatedAt),
    quotes: row.quotes.map((quote) => ({
      ...quote,
      expiresAt: formatInstant(quote.expiresAt),
      createdAt: formatInstant(quote.createdAt),
    })),
    slots: row.slots.map((slot) => mapSlot(slot, timeZone)),
    appointments: row.appointments.map((appointment) =>
      mapAppointment(appointment, timeZone)
    ),
    history: [createFirstEvent(row), ...row.history].map((event) => ({
      ...event,
      createdAt: formatInstant(event.createdAt),
    })),
  }
}
