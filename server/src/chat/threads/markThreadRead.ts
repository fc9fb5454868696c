import type { ClientFrameOf } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { advanceReadSequence } from "./queries"

export async function markThreadRead(
  { db, bus, actor }: UserContext,
  { threadId, sequence }: ClientFrameOf<"message:read">
): Promise<void> {
  const position = await advanceReadSequence(db, actor, threadId, sequence)
  if (!position) return

  bus.publish({
    kind: "frame",
    audience: { kind: "customer_and_staff", customerId: position.customerId },
    frame: {
      type: "message:read",
      threadId,
      requestId: position.requestId,
      readerRole: actor.role,
      sequence: position.sequence,
    },
  })
}
