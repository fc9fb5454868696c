import { OWNER } from "./staff"

export const DEMO_FIRM = {
  name: "Rinaldi Impianti",
  supportPhone: "+390515550100",
  country: "IT",
  timeZone: "Europe/Rome",
  currency: "EUR",
  ownerName: OWNER.fullName,
  ownerPhone: OWNER.phone,
} as const

export const DEMO_FIRM_DETAILS = {
  address: "Via Stalingrado 27, 40128 Bologna",
  taxNumber: "IT01234567890",
  emergencyPhone: "+390515550199",
  vatBasisPoints: 2200,
}
