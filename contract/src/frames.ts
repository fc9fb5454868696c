import * as z from "zod"
import { errorCodeSchema } from "./errors"
import { LIMITS } from "./limits"
import { messageSchema, sequenceSchema } from "./schemas/chat"
import {
  requestEventDetailsSchema,
  requestEventKindSchema,
} from "./schemas/history"
import { areaSchema, idSchema, roleSchema, tokenSchema } from "./values/common"
import { createTextSchema } from "./values/text"
import { instantSchema } from "./values/time"

export const SOCKET_PATH = "/ws"

/** The close code for a bad or expired token, or an ended session. */
export const CLOSE_CODE_UNAUTHENTICATED = 4401

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ping") }),
  /** Keeps the socket open past the expiry of the token that opened it. */
  z.object({ type: z.literal("token:renew"), token: tokenSchema }),
  z
    .object({
      type: z.literal("message:send"),
      clientId: idSchema,
      threadId: idSchema,
      text: createTextSchema(LIMITS.messageText).default(""),
      photoId: idSchema.nullish(),
    })
    .refine(({ text, photoId }) => text !== "" || photoId != null, {
      path: ["text"],
      error: "Expected text or photoId",
    }),
  /** Marks the thread read through `sequence`, or through its last message. */
  z.object({
    type: z.literal("message:read"),
    threadId: idSchema,
    sequence: sequenceSchema.optional(),
  }),
])
export type ClientFrame = z.infer<typeof clientFrameSchema>

export const serverFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("pong") }),
  /** Frames may have been missed: refetch. */
  z.object({ type: z.literal("resync") }),
  /** Answers a refused frame that has no `clientId`. */
  z.object({ type: z.literal("error"), code: errorCodeSchema }),
  z.object({
    type: z.literal("message:ack"),
    clientId: idSchema,
    id: idSchema,
    sequence: z.number(),
    sentAt: instantSchema,
  }),
  z.object({
    type: z.literal("message:error"),
    clientId: idSchema,
    code: errorCodeSchema,
    retryAfter: z.number().optional(),
  }),
  z.object({
    type: z.literal("message:new"),
    message: messageSchema,
    requestId: idSchema.nullable(),
  }),
  z.object({
    type: z.literal("message:read"),
    threadId: idSchema,
    requestId: idSchema.nullable(),
    readerRole: roleSchema,
    sequence: z.number(),
  }),
  /** The request, or one of its quotes, slots or appointments, changed. */
  z.object({
    type: z.literal("request:changed"),
    requestId: idSchema,
    /** Present when the change added to the request's history. */
    event: z
      .object({
        kind: requestEventKindSchema,
        actorId: idSchema,
        requestNumber: z.number(),
        area: areaSchema,
        details: requestEventDetailsSchema,
      })
      .optional(),
  }),
  /** Staff only: the request's notes or notices changed. */
  z.object({ type: z.literal("office:changed"), requestId: idSchema }),
  /** Staff only: the thread no longer awaits a reply. */
  z.object({ type: z.literal("thread:resolved"), threadId: idSchema }),
  /** The recipient's own profile, addresses or sessions changed. */
  z.object({ type: z.literal("account:changed") }),
  z.object({ type: z.literal("firm:changed") }),
  z.object({ type: z.literal("staff:changed") }),
  z.object({ type: z.literal("customer:erased"), customerId: idSchema }),
])
export type ServerFrame = z.infer<typeof serverFrameSchema>

export type ClientFrameOf<Type extends ClientFrame["type"]> = Extract<
  ClientFrame,
  { type: Type }
>
export type ServerFrameOf<Type extends ServerFrame["type"]> = Extract<
  ServerFrame,
  { type: Type }
>
