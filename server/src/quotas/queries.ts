import type { Queryable } from "../db/database"

/** A counter whose window has ended starts a new one, until `windowEnd`. */
export function incrementCounter(
  db: Queryable,
  key: Buffer,
  now: Date,
  windowEnd: Date
) {
  return db.queryOne<{ useCount: number; expiresAt: string }>(
    `INSERT INTO quota_counters AS counter (key, use_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       use_count = CASE WHEN counter.expires_at > $2 THEN counter.use_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING use_count AS "useCount", expires_at AS "expiresAt"`,
    [key, now, windowEnd]
  )
}

export async function decrementCounter(
  db: Queryable,
  key: Buffer
): Promise<void> {
  await db.query(
    "UPDATE quota_counters SET use_count = use_count - 1 WHERE key = $1 AND use_count > 0",
    [key]
  )
}

export async function deleteExpiredCounters(
  db: Queryable,
  now: Date
): Promise<void> {
  await db.query("DELETE FROM quota_counters WHERE expires_at <= $1", [now])
}
