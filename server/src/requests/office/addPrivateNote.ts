import type { ParsedRouteInput, PrivateNote } from "@fusewell/contract"
import type { UserContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { lockRequest } from "../lifecycle/lockRequest"
import { insertNote } from "./queries"

/** Leaves the request's row and history alone, since the customer sees both. */
export function addPrivateNote(
  { db, actor, now }: UserContext,
  { params, body }: ParsedRouteInput<"addPrivateNote">
): Promise<PrivateNote> {
  return db.runTransaction(async (tx) => {
    const { id: requestId, isErased } = await lockRequest(tx, actor, params.id)
    if (isErased) {
      throw new ApiError(
        "invalid_status",
        "The job of a deleted customer takes no notes"
      )
    }

    tx.publish({
      kind: "frame",
      audience: { kind: "staff" },
      frame: { type: "office:changed", requestId },
    })
    return insertNote(tx, { ...body, requestId, authorId: actor.id }, now)
  })
}
