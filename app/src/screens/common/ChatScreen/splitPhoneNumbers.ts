import type { CountryCode } from "@fusewell/contract"
import { findPhoneNumbersInText } from "libphonenumber-js"

export interface TextSegment {
  text: string
  /** E.164, when `text` is a phone number. */
  phone?: string
}

/** Splits `text` around its phone numbers. Autolink's own matcher knows only North American formats. */
export function splitPhoneNumbers(
  text: string,
  country: CountryCode
): TextSegment[] {
  const segments: TextSegment[] = []
  let offset = 0
  for (const match of findPhoneNumbersInText(text, country)) {
    const { startsAt, endsAt, number } = match
    segments.push(
      { text: text.slice(offset, startsAt) },
      { text: text.slice(startsAt, endsAt), phone: number.number }
    )
    offset = endsAt
  }
  return [...segments, { text: text.slice(offset) }]
}
