import type { ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { requireRecord } from "../../http/ApiError"
import { clearAwaitingReply } from "./queries"

export async function resolveThread(
  { db, bus }: UserContext,
  { params, body }: ParsedRouteInput<"resolveThread">
): Promise<void> {
  requireRecord(
    await clearAwaitingReply(db, params.id, body.sequence),
    "Thread"
  )
  bus.publish({
    kind: "frame",
    audience: { kind: "staff" },
    frame: { type: "thread:resolved", threadId: params.id },
  })
}
