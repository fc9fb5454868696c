import type { ParsedRouteInput } from "@fusewell/contract"
import { publishAccountChange } from "../../accounts/publishAccountChange"
import type { ServerContext } from "../../context"
import type { Database, Transaction } from "../../db/database"
import { requireRecord } from "../../http/ApiError"
import {
  markSessionRevoked,
  markUserSessionsEnded,
  selectSessionByToken,
  type SessionEndReason,
} from "./queries"
import { hashRefreshToken } from "./refreshTokens"

/** Signs `userId` out on every device. Each device learns `reason` at its next refresh. */
export async function endUserSessions(
  tx: Transaction,
  userId: string,
  reason: SessionEndReason
): Promise<void> {
  await markUserSessionsEnded(tx, userId, reason)
  tx.publish({ kind: "session_ended", userId })
}

export function revokeSession(
  db: Database,
  userId: string,
  sessionId: string
): Promise<void> {
  return db.runTransaction(async (tx) => {
    requireRecord(await markSessionRevoked(tx, userId, sessionId), "Session")
    tx.publish({ kind: "session_ended", userId })
    publishAccountChange(tx, userId)
  })
}

/** An unknown token is already signed out, so it is no error. */
export async function signOut(
  { db }: ServerContext,
  { body }: ParsedRouteInput<"signOut">
): Promise<void> {
  const session = await selectSessionByToken(
    db,
    hashRefreshToken(body.refreshToken)
  )
  if (session && !session.endReason) {
    await revokeSession(db, session.userId, session.id)
  }
}
