import type { Queryable, Transaction } from "../../db/database"

export interface CodeState {
  codeHash: Buffer | null
  expiresAt: string | null
  resendAt: string
  wrongAttemptCount: number
  lockedUntil: string | null
}

const CODE_STATE_COLUMNS = `code_hash AS "codeHash", expires_at AS "expiresAt",
  resend_at AS "resendAt", wrong_attempt_count AS "wrongAttemptCount",
  locked_until AS "lockedUntil"`

export function selectCodeStateForUpdate(tx: Transaction, key: Buffer) {
  return tx.queryOptional<CodeState>(
    `SELECT ${CODE_STATE_COLUMNS} FROM one_time_codes WHERE key = $1 FOR UPDATE`,
    [key]
  )
}

/** Locks the row of `key`, creating it when it is missing. */
export function upsertCodeState(tx: Transaction, key: Buffer, now: Date) {
  return tx.queryOne<CodeState>(
    `INSERT INTO one_time_codes (key, resend_at) VALUES ($1, $2)
     ON CONFLICT (key) DO UPDATE SET key = excluded.key
     RETURNING ${CODE_STATE_COLUMNS}`,
    [key, now]
  )
}

export async function updateResendTime(
  db: Queryable,
  key: Buffer,
  resendAt: Date
): Promise<void> {
  await db.query("UPDATE one_time_codes SET resend_at = $2 WHERE key = $1", [
    key,
    resendAt,
  ])
}

export async function updateCode(
  db: Queryable,
  key: Buffer,
  codeHash: Buffer,
  expiresAt: Date
): Promise<void> {
  await db.query(
    "UPDATE one_time_codes SET code_hash = $2, expires_at = $3 WHERE key = $1",
    [key, codeHash, expiresAt]
  )
}

export async function incrementWrongAttempts(
  tx: Transaction,
  key: Buffer
): Promise<void> {
  await tx.query(
    "UPDATE one_time_codes SET wrong_attempt_count = wrong_attempt_count + 1 WHERE key = $1",
    [key]
  )
}

/** Voids the code, and starts the count of wrong attempts afresh. */
export async function updateLock(
  tx: Transaction,
  key: Buffer,
  lockedUntil: Date | null
): Promise<void> {
  await tx.query(
    `UPDATE one_time_codes
     SET locked_until = $2, wrong_attempt_count = 0, code_hash = NULL, expires_at = NULL
     WHERE key = $1`,
    [key, lockedUntil]
  )
}

export async function deleteCodeState(
  tx: Transaction,
  key: Buffer
): Promise<void> {
  await tx.query("DELETE FROM one_time_codes WHERE key = $1", [key])
}

export async function deleteIdleCodeStates(
  db: Queryable,
  idleSince: Date
): Promise<void> {
  await db.query(
    "DELETE FROM one_time_codes WHERE greatest(resend_at, expires_at, locked_until) < $1",
    [idleSince]
  )
}
