import type { Firm } from "@fusewell/contract"
import type { Queryable } from "../db/database"

export type FirmRecord = Omit<Firm, "utcOffsetMin">

export function selectFirm(db: Queryable) {
  return db.queryOptional<FirmRecord>(
    `SELECT name, address, tax_number AS "taxNumber", support_phone AS "supportPhone",
       emergency_phone AS "emergencyPhone", public_emergency_number AS "publicEmergencyNumber",
       country, time_zone AS "timeZone", currency, vat_basis_points AS "vatBasisPoints"
     FROM firm`
  )
}
