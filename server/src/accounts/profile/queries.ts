import { foldSearchText, type Language, type User } from "@fusewell/contract"
import type { Queryable, Transaction } from "../../db/database"

const USER_COLUMNS = `id, phone, full_name AS "fullName", email,
  is_email_confirmed AS "isEmailConfirmed", role, is_owner AS "isOwner", is_new AS "isNew",
  push_enabled AS "pushEnabled", language, created_at AS "createdAt"`

export function selectUser(db: Queryable, userId: string) {
  return db.queryOptional<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL`,
    [userId]
  )
}

export function selectUserForUpdate(tx: Transaction, userId: string) {
  return tx.queryOptional<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`,
    [userId]
  )
}

export function selectUserByPhone(db: Queryable, phone: string) {
  return db.queryOptional<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE phone = $1`,
    [phone]
  )
}

/** `language` applies at the first sign-in only, so that it never overrides the user's choice. */
export function upsertSignedInUser(
  tx: Transaction,
  phone: string,
  language: Language | undefined,
  now: Date
) {
  return tx.queryOne<User>(
    `INSERT INTO users (phone, language, has_signed_in, created_at)
     VALUES ($1, coalesce($2, 'en'), true, $3)
     ON CONFLICT (phone) DO UPDATE SET has_signed_in = true,
       language = CASE WHEN users.has_signed_in THEN users.language
         ELSE coalesce($2, users.language) END
     RETURNING ${USER_COLUMNS}`,
    [phone, language, now]
  )
}

export async function updateUser(tx: Transaction, user: User): Promise<void> {
  await tx.query(
    `UPDATE users SET full_name = $2, search_name = $3, email = $4, is_email_confirmed = $5,
       is_new = $6, push_enabled = $7, language = $8
     WHERE id = $1`,
    [
      user.id,
      user.fullName,
      foldSearchText(user.fullName),
      user.email,
      user.isEmailConfirmed,
      user.isNew,
      user.pushEnabled,
      user.language,
    ]
  )
}
