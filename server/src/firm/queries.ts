import type { Firm, ParsedRouteInput } from "@fusewell/contract"
import type { Queryable } from "../db/database"

export type FirmRecord = Omit<Firm, "utcOffsetMin">

const FIRM_COLUMNS = `name, address, tax_number AS "taxNumber", support_phone AS "supportPhone",
  emergency_phone AS "emergencyPhone", public_emergency_number AS "publicEmergencyNumber",
  country, time_zone AS "timeZone", currency, vat_basis_points AS "vatBasisPoints"`

export function selectFirm(db: Queryable) {
  return db.queryOptional<FirmRecord>(`SELECT ${FIRM_COLUMNS} FROM firm`)
}

/** Resolves with false when a firm already exists. */
export async function insertFirm(
  db: Queryable,
  firm: Omit<FirmRecord, "address" | "taxNumber">
): Promise<boolean> {
  const rows = await db.query(
    `INSERT INTO firm (name, support_phone, emergency_phone, public_emergency_number, country,
       time_zone, currency, vat_basis_points)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING RETURNING name`,
    [
      firm.name,
      firm.supportPhone,
      firm.emergencyPhone,
      firm.publicEmergencyNumber,
      firm.country,
      firm.timeZone,
      firm.currency,
      firm.vatBasisPoints,
    ]
  )
  return rows.length > 0
}

export function updateFirmRow(
  db: Queryable,
  changes: ParsedRouteInput<"updateFirm">["body"]
) {
  return db.queryOne<FirmRecord>(
    `UPDATE firm SET name = coalesce($1, name), address = coalesce($2, address),
       tax_number = coalesce($3, tax_number), support_phone = coalesce($4, support_phone),
       emergency_phone = coalesce($5, emergency_phone),
       public_emergency_number = coalesce($6, public_emergency_number),
       vat_basis_points = coalesce($7, vat_basis_points)
     RETURNING ${FIRM_COLUMNS}`,
    [
      changes.name,
      changes.address,
      changes.taxNumber,
      changes.supportPhone,
      changes.emergencyPhone,
      changes.publicEmergencyNumber,
      changes.vatBasisPoints,
    ]
  )
}
