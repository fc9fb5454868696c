import * as z from "zod"
import { idSchema, roleSchema } from "../values/common"
import { firmTimeSchema, instantSchema } from "../values/time"
import { visitOutcomeSchema } from "./visits"

export const requestEventKindSchema = z.enum([
  "request_submitted",
  "request_phoned_in",
  "request_seen",
  "request_started",
  "request_completed",
  "request_not_carried_out",
  "request_cancelled",
  "urgency_raised",
  "urgency_lowered",
  "quote_sent",
  "quote_accepted",
  "quote_accepted_by_phone",
  "quote_declined",
  "slots_offered",
  "slots_declined",
  "visit_booked",
  "visit_moved",
  "visit_reassigned",
  "visit_change_requested",
  "visit_cancelled",
  "visit_on_way",
  "visit_no_access",
  "visit_started",
  "visit_finished",
])
export type RequestEventKind = z.infer<typeof requestEventKindSchema>

/** Ids, numbers and times only: free text belongs in the event's `reason`. */
export const requestEventDetailsSchema = z
  .object({
    quoteId: idSchema,
    amountCents: z.number(),
    slotCount: z.number(),
    appointmentId: idSchema,
    start: firmTimeSchema,
    previousStart: firmTimeSchema,
    technicianId: idSchema,
    previousTechnicianId: idSchema,
    etaMin: z.number(),
    outcome: visitOutcomeSchema,
  })
  .partial()
export type RequestEventDetails = z.infer<typeof requestEventDetailsSchema>

export const requestEventSchema = z.object({
  id: idSchema,
  kind: requestEventKindSchema,
  actorId: idSchema,
  actorName: z.string(),
  actorRole: roleSchema,
  reason: z.string(),
  details: requestEventDetailsSchema,
  createdAt: instantSchema,
})
export type RequestEvent = z.infer<typeof requestEventSchema>
