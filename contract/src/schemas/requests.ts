import * as z from "zod"
import { LIMITS } from "../limits"
import { NEXT_STEPS } from "../rules/nextStep"
import { REQUEST_STATUSES } from "../rules/requestStatus"
import {
  areaSchema,
  clientIdSchema,
  idSchema,
  pageQuerySchema,
  photoIdsSchema,
  reasonSchema,
} from "../values/common"
import { phoneSchema } from "../values/phone"
import { createLineSchema, createTextSchema } from "../values/text"
import {
  firmTimeInputSchema,
  firmTimeSchema,
  instantSchema,
} from "../values/time"
import {
  addressFieldsSchema,
  customerSchema,
  fullNameSchema,
  latitudeSchema,
  longitudeSchema,
  postalAddressSchema,
} from "./accounts"
import { requestEventSchema } from "./history"
import { photoSchema } from "./photos"
import { quoteSchema } from "./quotes"
import { appointmentSchema, slotSchema } from "./scheduling"

export const requestTypeSchema = z.enum(["intervention", "quote"])
export type RequestType = z.infer<typeof requestTypeSchema>

export const siteTypeSchema = z.enum(["residential", "industrial"])
export type SiteType = z.infer<typeof siteTypeSchema>

export const requestStatusSchema = z.enum(REQUEST_STATUSES)

export const timeWindowSchema = z.object({
  start: firmTimeSchema,
  end: firmTimeSchema,
})
export type TimeWindow = z.infer<typeof timeWindowSchema>

export const requestSummarySchema = z.object({
  id: idSchema,
  number: z.number(),
  userId: idSchema,
  customerName: z.string(),
  type: requestTypeSchema,
  area: areaSchema,
  siteType: siteTypeSchema,
  /** Empty on a completed job whose customer deleted their account. */
  title: z.string(),
  status: requestStatusSchema,
  nextStep: z.enum(NEXT_STEPS),
  /** True on a completed request whose work was not done. The default serves a phone's older cache. */
  isNotCarriedOut: z.boolean().default(false),
  isUrgent: z.boolean(),
  /** True once staff have opened or acted on the request. */
  isSeen: z.boolean(),
  addressLabel: z.string().nullable(),
  city: z.string().nullable(),
  /** The open quote's amount, or else the sum of the accepted ones. */
  quoteAmountCents: z.number().nullable(),
  /** The start of the confirmed appointment. */
  visitStart: firmTimeSchema.nullable(),
  unreadCount: z.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})
export type RequestSummary = z.infer<typeof requestSummarySchema>

export const requestDetailSchema = requestSummarySchema.extend({
  description: z.string(),
  customer: customerSchema,
  addressId: idSchema.nullable(),
  address: postalAddressSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  preferredWindows: z.array(timeWindowSchema),
  seenByName: z.string().nullable(),
  threadId: idSchema,
  photos: z.array(photoSchema),
  /** Newest first. */
  quotes: z.array(quoteSchema),
  /** The latest offer, soonest first. It can be booked while `hasOpenOffer` is true. */
  slots: z.array(slotSchema),
  hasOpenOffer: z.boolean(),
  /** Newest first. */
  appointments: z.array(appointmentSchema),
  /** Oldest first. */
  history: z.array(requestEventSchema),
})
export type RequestDetail = z.infer<typeof requestDetailSchema>

export const requestFieldsSchema = z.object({
  type: requestTypeSchema,
  area: areaSchema,
  siteType: siteTypeSchema,
  title: createLineSchema(LIMITS.title),
  description: createTextSchema(LIMITS.description),
  isUrgent: z.boolean().default(false),
  addressId: idSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  preferredWindows: z
    .array(z.object({ start: firmTimeInputSchema, end: firmTimeInputSchema }))
    .max(LIMITS.maxPreferredWindows)
    .default([]),
  photoIds: photoIdsSchema,
  clientId: clientIdSchema,
})

export const createRequestSchema = requestFieldsSchema
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ["lng"],
    error: "Expected lat and lng together",
  })
  .refine(({ addressId, lat }) => addressId != null || lat != null, {
    path: ["addressId"],
    error: "Expected addressId, or lat and lng",
  })

export const createPhonedInRequestSchema = requestFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({
    phone: phoneSchema,
    /** Ignored when `phone` belongs to a known customer. */
    fullName: fullNameSchema,
    address: addressFieldsSchema
      .pick({ label: true, line: true, city: true, accessNotes: true })
      .optional(),
  })
  .refine(
    ({ addressId, address }) => (addressId == null) !== (address === undefined),
    {
      path: ["address"],
      error: "Expected exactly one of addressId and address",
    }
  )

export const requestFilterSchema = z.enum([
  "open",
  "needs_us",
  "closed",
  "all",
  ...REQUEST_STATUSES,
])
export type RequestFilter = z.infer<typeof requestFilterSchema>

export const listRequestsQuerySchema = pageQuerySchema.extend({
  status: requestFilterSchema.default("open"),
  area: areaSchema.optional(),
  q: createLineSchema(LIMITS.searchQuery).optional(),
})

export const requestCountsSchema = z.object({
  /** Within the query's `area`. */
  byStatus: z.record(requestFilterSchema, z.number()),
  /** Within the query's `status`. */
  byArea: z.record(areaSchema, z.number()),
})
export type RequestCounts = z.infer<typeof requestCountsSchema>

export const setRequestStatusSchema = z.object({
  status: requestStatusSchema,
  reason: reasonSchema,
  /** With `completed`: the job closes without the work being done. */
  isNotCarriedOut: z.boolean().default(false),
  clientId: clientIdSchema,
})
