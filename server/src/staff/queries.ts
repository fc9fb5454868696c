import {
  foldSearchText,
  type Language,
  type Role,
  type StaffMember,
} from "@fusewell/contract"
import type { Queryable, Transaction } from "../db/database"

export function selectStaff(db: Queryable) {
  return db.query<Omit<StaffMember, "timeOff">>(
    `SELECT id, phone, full_name AS "fullName", role, is_owner AS "isOwner",
       coalesce(id = firm.on_call_user_id, is_owner) AS "isOnCall",
       trades, weekly_hours AS "weeklyHours"
     FROM users, firm WHERE role = 'staff' AND deleted_at IS NULL ORDER BY created_at, phone`
  )
}

/** Finds or creates the account of `phone`. Setting the unique column locks out new requests of that account. */
export function upsertAccount(
  tx: Transaction,
  phone: string,
  language: Language,
  createdAt: Date
) {
  return tx.queryOne<{ id: string; role: Role; staffClientId: string | null }>(
    `INSERT INTO users (phone, language, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
     RETURNING id, role, staff_client_id AS "staffClientId"`,
    [phone, language, createdAt]
  )
}

export async function hasRequests(
  tx: Transaction,
  userId: string
): Promise<boolean> {
  const rows = await tx.query(
    "SELECT FROM requests WHERE user_id = $1 LIMIT 1",
    [userId]
  )
  return rows.length > 0
}

export async function grantStaffRole(
  tx: Transaction,
  userId: string,
  clientId: string | undefined
): Promise<void> {
  await tx.query(
    "UPDATE users SET role = 'staff', is_new = false, staff_client_id = $2 WHERE id = $1",
    [userId, clientId]
  )
}

export async function updateStaffFields(
  tx: Transaction,
  staffId: string,
  { fullName, isOwner, trades, weeklyHours }: Partial<StaffMember>
): Promise<void> {
  await tx.query(
    `UPDATE users SET full_name = coalesce($2, full_name), search_name = coalesce($3, search_name),
       is_owner = coalesce($4, is_owner), trades = coalesce($5, trades),
       weekly_hours = coalesce($6, weekly_hours)
     WHERE id = $1`,
    [
      staffId,
      fullName,
      fullName && foldSearchText(fullName),
      isOwner,
      trades && [...new Set(trades)],
      JSON.stringify(weeklyHours),
    ]
  )
}

export async function updateOnCall(
  tx: Transaction,
  staffId: string,
  isOnCall: boolean
): Promise<void> {
  await tx.query(
    "UPDATE firm SET on_call_user_id = CASE WHEN $2 THEN $1::uuid ELSE nullif(on_call_user_id, $1) END",
    [staffId, isOnCall]
  )
}

/** The row keeps the member's name, which past visits, reports and messages show. */
export async function markStaffRemoved(
  tx: Transaction,
  staffId: string,
  deletedAt: Date
): Promise<void> {
  await tx.query(
    `WITH removed_time_off AS (DELETE FROM time_off WHERE technician_id = $1),
       removed_addresses AS (DELETE FROM addresses WHERE user_id = $1)
     UPDATE users SET deleted_at = $2, phone = NULL, email = NULL, is_email_confirmed = false,
       is_owner = false, trades = DEFAULT, weekly_hours = DEFAULT
     WHERE id = $1`,
    [staffId, deletedAt]
  )
}
