import { idSchema, type ServerFrame } from "@fusewell/contract"
import * as z from "zod"
import type { ApiError } from "../http/ApiError"

const messageReferenceSchema = z.object({
  type: z.literal("message:send"),
  clientId: idSchema,
})

/** Returns undefined for malformed JSON, which frame validation then refuses. */
export function parseFrameJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Names the refused message when `refusedFrame` has a `clientId`, so that its sender can mark it. */
export function createErrorFrame(
  refusedFrame: unknown,
  { code, details }: ApiError
): ServerFrame {
  const clientId = messageReferenceSchema.safeParse(refusedFrame).data?.clientId
  return clientId
    ? { type: "message:error", clientId, code, retryAfter: details.retryAfter }
    : { type: "error", code }
}
