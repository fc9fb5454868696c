import * as z from "zod"
import { LIMITS } from "../limits"
import { clientIdSchema, idSchema } from "../values/common"
import { createTextSchema } from "../values/text"
import { instantSchema } from "../values/time"
import { addressSchema, customerSchema } from "./accounts"
import { requestSummarySchema } from "./requests"

export const privateNoteSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  text: z.string(),
  createdAt: instantSchema,
})
export type PrivateNote = z.infer<typeof privateNoteSchema>

export const createPrivateNoteSchema = z.object({
  text: createTextSchema({ min: 1, max: LIMITS.notes.max }),
  clientId: clientIdSchema,
})

export const undeliveredNoticeSchema = z.object({
  id: idSchema,
  topic: z.enum(["quote", "slots", "visit", "chat", "emergency"]),
  channel: z.enum(["sms", "email"]),
  recipientName: z.string(),
  isRetrying: z.boolean(),
  createdAt: instantSchema,
})
export type UndeliveredNotice = z.infer<typeof undeliveredNoticeSchema>

/** What only staff see of a request. */
export const officeDetailSchema = z.object({
  notes: z.array(privateNoteSchema),
  earlierRequests: z.array(requestSummarySchema),
  undeliveredNotices: z.array(undeliveredNoticeSchema),
})
export type OfficeDetail = z.infer<typeof officeDetailSchema>

export const customerLookupSchema = z.object({
  customer: customerSchema.nullable(),
  addresses: z.array(addressSchema),
})
export type CustomerLookup = z.infer<typeof customerLookupSchema>
