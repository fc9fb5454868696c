import type { Appointment } from "@fusewell/contract"
import type { OutboxItemOf } from "./outboxItem"

function applyUpdate(
  appointment: Appointment,
  { update, errorCode }: OutboxItemOf<"visit">
): Appointment {
  if (errorCode !== null || appointment.status !== "confirmed") {
    return appointment
  }
  switch (update.action) {
    case "on_way":
      return { ...appointment, stage: "on_way" }
    case "start":
      return { ...appointment, stage: "started" }
    case "no_access":
      return {
        ...appointment,
        stage: "ended",
        status: "cancelled",
        cancelCause: "no_access",
      }
    case "finish":
      return {
        ...appointment,
        stage: "ended",
        status: "done",
        outcome: update.outcome,
      }
  }
}

/** Returns `appointment` as it will be once its pending updates among `items` are delivered. */
export function projectVisit(
  appointment: Appointment,
  items: OutboxItemOf<"visit">[]
): Appointment {
  return items
    .filter(({ appointmentId }) => appointmentId === appointment.id)
    .reduce(applyUpdate, appointment)
}
