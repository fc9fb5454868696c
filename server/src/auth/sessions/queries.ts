import type { DeviceSession } from "@fusewell/contract"
import type { Queryable } from "../../db/database"
import type { Actor } from "../queries"

export type SessionEndReason = "session_revoked" | "account_deleted"

export function insertSession(
  db: Queryable,
  session: {
    userId: string
    refreshTokenHash: Buffer
    deviceName: string
    createdAt: Date
  }
) {
  return db.queryOne<{ id: string }>(
    `INSERT INTO sessions (user_id, refresh_token_hash, device_name, created_at, last_used_at)
     VALUES ($1, $2, $3, $4, $4) RETURNING id`,
    [
      session.userId,
      session.refreshTokenHash,
      session.deviceName,
      session.createdAt,
    ]
  )
}

/** Resolves with undefined unless `tokenHash` belongs to a live session. */
export function rotateRefreshToken(
  db: Queryable,
  rotation: {
    tokenHash: Buffer
    nextTokenHash: Buffer
    expiryCutoff: Date
    now: Date
  }
) {
  return db.queryOptional<{ id: string }>(
    `UPDATE sessions SET previous_refresh_token_hash = $1, refresh_token_hash = $2, last_used_at = $4
     WHERE $1 IN (refresh_token_hash, previous_refresh_token_hash)
       AND end_reason IS NULL AND last_used_at > $3
     RETURNING id`,
    [
      rotation.tokenHash,
      rotation.nextTokenHash,
      rotation.expiryCutoff,
      rotation.now,
    ]
  )
}

export function selectSessionByToken(db: Queryable, tokenHash: Buffer) {
  return db.queryOptional<{
    id: string
    userId: string
    endReason: SessionEndReason | null
  }>(
    `SELECT id, user_id AS "userId", end_reason AS "endReason" FROM sessions
     WHERE $1 IN (refresh_token_hash, previous_refresh_token_hash)`,
    [tokenHash]
  )
}

export function selectLiveSessions(
  db: Queryable,
  actor: Actor,
  expiryCutoff: Date
) {
  return db.query<DeviceSession>(
    `SELECT id, device_name AS "deviceName", id = $2 AS "isCurrent", created_at AS "createdAt",
       last_used_at AS "lastUsedAt"
     FROM sessions WHERE user_id = $1 AND end_reason IS NULL AND last_used_at > $3
     ORDER BY id = $2 DESC, last_used_at DESC, id`,
    [actor.id, actor.sessionId, expiryCutoff]
  )
}

/** Resolves with undefined unless the session belongs to `userId`. */
export function markSessionRevoked(
  db: Queryable,
  userId: string,
  sessionId: string
) {
  return db.queryOptional<{ id: string }>(
    `UPDATE sessions SET end_reason = coalesce(end_reason, 'session_revoked'), device_name = ''
     WHERE id = $2 AND user_id = $1 RETURNING id`,
    [userId, sessionId]
  )
}

export async function markUserSessionsEnded(
  db: Queryable,
  userId: string,
  reason: SessionEndReason
): Promise<void> {
  await db.query(
    "UPDATE sessions SET end_reason = $2, device_name = '' WHERE user_id = $1",
    [userId, reason]
  )
}

export async function deleteUnusedSessions(
  db: Queryable,
  unusedSince: Date
): Promise<void> {
  await db.query("DELETE FROM sessions WHERE last_used_at <= $1", [unusedSince])
}
