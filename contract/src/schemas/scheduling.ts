import * as z from "zod"
import { LIMITS } from "../limits"
import {
  areaSchema,
  clientIdSchema,
  idSchema,
  pageQuerySchema,
} from "../values/common"
import {
  dateSchema,
  firmTimeInputSchema,
  firmTimeSchema,
  instantSchema,
} from "../values/time"
import { postalAddressSchema } from "./accounts"
import {
  visitOutcomeSchema,
  visitStageSchema,
  workReportSchema,
} from "./visits"

export const durationMinSchema = z
  .int()
  .min(LIMITS.durationMin.min)
  .max(LIMITS.durationMin.max)

const technicianTimeSchema = z.object({
  start: firmTimeSchema,
  end: firmTimeSchema,
  durationMin: z.number(),
  technicianId: idSchema,
  technicianName: z.string(),
})

export const slotSchema = technicianTimeSchema.extend({
  id: idSchema,
  requestId: idSchema,
  /** True while the technician is booked or off at this time. */
  taken: z.boolean(),
  /** True when the slot starts inside one of the customer's preferred windows. */
  isPreferred: z.boolean(),
})
export type Slot = z.infer<typeof slotSchema>

const slotInputSchema = z.object({
  start: firmTimeInputSchema,
  durationMin: durationMinSchema,
  /** Defaults to the caller. */
  technicianId: idSchema.optional(),
})

export const offerSlotsSchema = z.object({
  slots: z.array(slotInputSchema).min(1).max(LIMITS.maxOfferedSlots),
  clientId: clientIdSchema,
})

export const suggestionReasonSchema = z.enum([
  "preferred_window",
  "same_town",
  "soonest",
  "trade_match",
])
export type SuggestionReason = z.infer<typeof suggestionReasonSchema>

/** Every suggestion is free and inside the technician's working hours. */
export const slotSuggestionSchema = technicianTimeSchema.extend({
  reasons: z.array(suggestionReasonSchema),
})
export type SlotSuggestion = z.infer<typeof slotSuggestionSchema>

export const appointmentStatusSchema = z.enum([
  "confirmed",
  "cancelled",
  "done",
])

export const cancelCauseSchema = z.enum(["customer", "staff", "no_access"])
export type CancelCause = z.infer<typeof cancelCauseSchema>

export const appointmentSchema = technicianTimeSchema.extend({
  id: idSchema,
  requestId: idSchema,
  /** Null when staff chose the time. */
  slotId: idSchema.nullable(),
  status: appointmentStatusSchema,
  stage: visitStageSchema,
  estimatedArrival: firmTimeSchema.nullable(),
  outcome: visitOutcomeSchema.nullable(),
  cancelCause: cancelCauseSchema.nullable(),
  /** True while the customer waits for another time. */
  isChangeRequested: z.boolean(),
  report: workReportSchema.nullable(),
  request: z.object({
    number: z.number(),
    title: z.string(),
    area: areaSchema,
    customerId: idSchema,
    customerName: z.string(),
    address: postalAddressSchema.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  }),
  updatedAt: instantSchema,
})
export type Appointment = z.infer<typeof appointmentSchema>

export const listAppointmentsQuerySchema = pageQuerySchema.extend({
  /** `upcoming` lists confirmed visits that have not ended, soonest first; otherwise latest first. */
  period: z.enum(["all", "upcoming", "past"]).default("all"),
  technicianId: idSchema.optional(),
  /** Comma-separated ids. The reply is one page with every match that the caller may see. */
  ids: z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(idSchema).max(LIMITS.pageSize.max))
    .optional(),
})

export const agendaQuerySchema = z.object({
  from: dateSchema,
  dayCount: z.coerce.number<number>().int().min(1).max(31).default(7),
})

const visitStartSchema = z.union([z.literal("now"), firmTimeInputSchema])

export const bookDirectlySchema = slotInputSchema.extend({
  start: visitStartSchema,
  clientId: clientIdSchema,
})

export const rescheduleSchema = z.object({
  start: visitStartSchema,
  /** The appointment's `updatedAt` as last seen. */
  updatedAt: instantSchema,
  durationMin: durationMinSchema.optional(),
  technicianId: idSchema.optional(),
})
