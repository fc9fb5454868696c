import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js"
import * as z from "zod"

export type { CountryCode }

// Contact apps wrap copied numbers in invisible directional marks.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g

/**
 * Parses a typed or pasted number to E.164, or returns null when it is invalid.
 * Without `defaultCountry`, `input` must start with `+` or `00`.
 */
export function parsePhone(
  input: string,
  defaultCountry?: CountryCode
): string | null {
  const text = input
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .trim()
    .replace(/^tel:/i, "")
    .replace(/^\(?(\+|00)/, "+")
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry,
    extract: false,
  })
  return phone?.isValid() && !phone.ext ? phone.number : null
}

/** Formats an E.164 number for display: `+39 333 123 4567`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
}

export function isDomesticPhone(phone: string, country: CountryCode): boolean {
  return parsePhoneNumberFromString(phone)?.country === country
}

export function createPhoneSchema(defaultCountry?: CountryCode) {
  return z
    .string()
    .max(40)
    .transform((input, context) => {
      const phone = parsePhone(input, defaultCountry)
      if (phone) return phone
      context.issues.push({
        code: "invalid_format",
        format: "phone number",
        input,
      })
      return z.NEVER
    })
}

export const phoneSchema = createPhoneSchema()

export const countrySchema = z
  .string()
  .toUpperCase()
  .refine((country): country is CountryCode => isSupportedCountry(country), {
    error: "Expected an ISO 3166 country code such as IT",
  })
