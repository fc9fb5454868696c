import type { RequestEventDetails } from "@fusewell/contract"
import type { UserContext } from "../../context"
import type { Transaction } from "../../db/database"
import { createFieldError } from "../../http/ApiError"
import { selectEventByClientId, type LockedRequest } from "./queries"

/** Returns the details that an earlier call with the same `clientId` recorded on `request`. */
export async function findRepeatedCall(
  { actor }: UserContext,
  tx: Transaction,
  request: LockedRequest,
  clientId: string | undefined
): Promise<RequestEventDetails | undefined> {
  const event = await selectEventByClientId(tx, actor.id, clientId)
  if (event && event.requestId !== request.id) {
    throw createFieldError("clientId", "Already used for another request")
  }
  return event?.details
}
