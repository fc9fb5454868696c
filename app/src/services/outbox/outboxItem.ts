import { errorCodeSchema, idSchema, type RouteInput } from "@fusewell/contract"
import { localPhotoSchema } from "services/photos/localPhoto"
import * as z from "zod"

const itemBaseSchema = z.object({
  clientId: idSchema,
  /** Orders the items, whatever the device's clock does. */
  queueIndex: z.number(),
  createdAt: z.string(),
  /** The customer that the item is from or about. */
  customerId: idSchema,
  photos: z.array(localPhotoSchema),
  /** The server's refusal. Null while the item is pending. */
  errorCode: errorCodeSchema.nullable(),
})

// Bodies are not validated when read: a rule that a later release tightens must
// end in a refusal that the user sees, and not in a lost item.
export const outboxItemSchema = z.discriminatedUnion("kind", [
  itemBaseSchema.extend({
    kind: z.literal("message"),
    threadId: idSchema,
    text: z.string(),
  }),
  itemBaseSchema.extend({
    kind: z.literal("request"),
    body: z.custom<RouteInput<"createRequest">["body"]>(),
    /** Saved first, and then used as the request's address. */
    newAddress: z.custom<RouteInput<"createAddress">["body"]>().optional(),
  }),
  itemBaseSchema.extend({
    kind: z.literal("visit"),
    appointmentId: idSchema,
    requestId: idSchema,
    update: z.custom<RouteInput<"updateVisit">["body"]>(),
  }),
])

export type OutboxItem = z.infer<typeof outboxItemSchema>
export type OutboxKind = OutboxItem["kind"]
export type OutboxItemOf<Kind extends OutboxKind> = Extract<
  OutboxItem,
  { kind: Kind }
>

/** What a screen supplies; the outbox adds the rest. */
export type NewOutboxItem = {
  [Kind in OutboxKind]: Omit<
    OutboxItemOf<Kind>,
    "clientId" | "queueIndex" | "createdAt" | "errorCode"
  >
}[OutboxKind] & { clientId?: string }

/** Items of one partition are sent in order, one at a time. Partitions do not wait for each other. */
export function getPartitionKey(item: OutboxItem): string {
  switch (item.kind) {
    case "message":
      return `message:${item.threadId}`
    case "request":
      return `request:${item.clientId}`
    case "visit":
      return `visit:${item.requestId}`
  }
}
