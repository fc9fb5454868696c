import type { ParsedRouteInput } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { lockRequest } from "../lifecycle/lockRequest"
import { recordRequestChange } from "../lifecycle/recordRequestChange"

export function markRequestSeen(
  context: UserContext,
  { params }: ParsedRouteInput<"markRequestSeen">
): Promise<void> {
  return context.db.runTransaction(async (tx) => {
    const request = await lockRequest(tx, context.actor, params.id)
    if (!request.isSeen) {
      await recordRequestChange(context, tx, request, { kind: "request_seen" })
    }
  })
}
