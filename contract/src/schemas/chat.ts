import * as z from "zod"
import {
  areaSchema,
  idSchema,
  pageQuerySchema,
  roleSchema,
} from "../values/common"
import { instantSchema } from "../values/time"

export const sequenceSchema = z.int32().min(0)

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** The message's gapless number in its thread, from 1. */
  sequence: z.number(),
  senderId: idSchema,
  senderName: z.string(),
  senderRole: roleSchema,
  /** Empty, with a null `photoId`, once the thread's customer is deleted. */
  text: z.string(),
  photoId: idSchema.nullable(),
  clientId: idSchema,
  sentAt: instantSchema,
  /** `pending` and `failed` exist only on the sending device. */
  state: z.enum(["pending", "sent", "failed", "read"]),
})
export type Message = z.infer<typeof messageSchema>

export const threadSchema = z.object({
  id: idSchema,
  /** Null for the general support thread. */
  requestId: idSchema.nullable(),
  request: z
    .object({ number: z.number(), title: z.string(), area: areaSchema })
    .nullable(),
  customerId: idSchema,
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: instantSchema.nullable(),
  /** Staff share one read position. */
  unreadCount: z.number(),
  /** True when the customer wrote last. */
  isAwaitingReply: z.boolean(),
})
export type Thread = z.infer<typeof threadSchema>

export const listThreadsQuerySchema = pageQuerySchema.extend({
  filter: z.enum(["all", "awaiting_reply"]).default("all"),
})

export const listMessagesQuerySchema = pageQuerySchema.extend({
  /** Only messages with a greater `sequence`, for catching up. */
  afterSequence: z.coerce.number<number>().pipe(sequenceSchema).default(0),
})

export const resolveThreadSchema = z.object({
  /** The last message that the caller has seen. After a later one, the thread still awaits a reply. */
  sequence: sequenceSchema,
})
