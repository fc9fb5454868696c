import type { Firm } from "@fusewell/contract"
import type { Database } from "../db/database"
import { ApiError } from "../http/ApiError"
import { getCountryDefaults } from "./countryDefaults"
import { insertFirm } from "./queries"
import { setOwner } from "./setOwner"

export interface NewFirm extends Pick<
  Firm,
  "name" | "supportPhone" | "country" | "timeZone" | "currency"
> {
  ownerName: string
  ownerPhone: string
}

/** The owner starts with every trade and weekday hours, so that a one-person firm gets suggested slots. */
export function createFirm(
  db: Database,
  fields: NewFirm,
  now: Date
): Promise<void> {
  const { ownerName, ownerPhone, ...firm } = fields

  return db.runTransaction(async (tx) => {
    const isCreated = await insertFirm(tx, {
      ...firm,
      ...getCountryDefaults(firm.country),
      emergencyPhone: firm.supportPhone,
    })
    if (!isCreated) {
      throw new ApiError("invalid_status", "This database already holds a firm")
    }

    await setOwner(tx, ownerPhone, ownerName, now)
  })
}
