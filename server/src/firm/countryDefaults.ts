import type { CountryCode, Firm } from "@fusewell/contract"

// prettier-ignore
const STANDARD_VAT_BASIS_POINTS: Partial<Record<CountryCode, number>> = {
  AT: 2000, AU: 1000, BE: 2100, BG: 2000, CH: 810, CY: 1900, CZ: 2100, DE: 1900,
  DK: 2500, EE: 2400, ES: 2100, FI: 2550, FR: 2000, GB: 2000, GR: 2400, HR: 2500,
  HU: 2700, IE: 2300, IT: 2200, LT: 2100, LU: 1700, LV: 2100, MT: 1800, NL: 2100,
  NO: 2500, NZ: 1500, PL: 2300, PT: 2300, RO: 2100, SE: 2500, SI: 2200, SK: 2300,
}

const GSM_EMERGENCY_NUMBER = "112"
const NATIONAL_EMERGENCY_NUMBERS: Partial<Record<CountryCode, string>> = {
  AU: "000",
  CA: "911",
  GB: "999",
  MX: "911",
  NZ: "111",
  US: "911",
}

/** A new firm's starting values, which its owner can change in the app. */
export function getCountryDefaults(
  country: CountryCode
): Pick<Firm, "publicEmergencyNumber" | "vatBasisPoints"> {
  return {
    publicEmergencyNumber:
      NATIONAL_EMERGENCY_NUMBERS[country] ?? GSM_EMERGENCY_NUMBER,
    vatBasisPoints: STANDARD_VAT_BASIS_POINTS[country] ?? 0,
  }
}
