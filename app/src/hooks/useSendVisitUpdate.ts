import type { Appointment } from "@fusewell/contract"
import type { OutboxItemOf } from "services/outbox/outboxItem"
import { useOutbox } from "./useOutbox"

type VisitItem = OutboxItemOf<"visit">

/** Returns a function that queues an update of `appointment`, which works offline. */
export function useSendVisitUpdate(appointment: Appointment) {
  const { enqueueItem } = useOutbox()
  const { id, requestId, request, start, technicianId } = appointment

  return function sendVisitUpdate(
    update: VisitItem["update"],
    {
      photos = [],
      clientId,
    }: Partial<Pick<VisitItem, "photos" | "clientId">> = {}
  ): void {
    enqueueItem({
      kind: "visit",
      clientId,
      customerId: request.customerId,
      appointmentId: id,
      requestId,
      photos,
      update: { ...update, expectedVisit: { start, technicianId } },
    })
  }
}
