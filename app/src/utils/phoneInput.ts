import {
  foldSearchText,
  parsePhone,
  type CountryCode,
  type Language,
} from "@fusewell/contract"
import {
  formatIncompletePhoneNumber,
  getCountryCallingCode,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js"
import englishCountryNames from "locales/en/countryNames.json"
import italianCountryNames from "locales/it/countryNames.json"

/** Unicode CLDR names in each language's alphabetical order. Hermes has no `Intl.DisplayNames`. */
const COUNTRY_NAMES: Record<Language, Record<CountryCode, string>> = {
  en: englishCountryNames,
  it: italianCountryNames,
}

const INTERNATIONAL_PREFIX = /^(\+|00)/

export interface PhoneInput {
  country: CountryCode
  text: string
}

export interface Country {
  code: CountryCode
  name: string
  dialCode: string
}

export function getDialCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`
}

/** Moves the dial code of a complete international number from `text` into `country`. */
export function splitDialCode(input: PhoneInput): PhoneInput {
  const phone = parsePhone(input.text)
  const parsedPhone = phone ? parsePhoneNumberFromString(phone) : undefined
  if (!parsedPhone?.country) return input
  return { country: parsedPhone.country, text: parsedPhone.formatNational() }
}

/** Returns a mask with room for every digit of `text`, so that a pasted number is never cut. */
export function createPhoneMask({
  country,
  text,
}: PhoneInput): (string | RegExp)[] {
  const formattedText = formatIncompletePhoneNumber(
    parseIncompletePhoneNumber(text),
    country
  )
  return Array.from(formattedText, (character) =>
    /\d/.test(character) ? /\d/ : character
  )
}

/** Lists the countries whose name, ISO code or dial code matches `query`. */
export function searchCountries(query: string, language: Language): Country[] {
  const names = COUNTRY_NAMES[language]
  const foldedQuery = foldSearchText(query)
  const dialCodePrefix = `+${foldedQuery.replace(INTERNATIONAL_PREFIX, "")}`
  return Object.keys(names)
    .filter((code) => isSupportedCountry(code))
    .map((code) => ({ code, name: names[code], dialCode: getDialCode(code) }))
    .filter(
      ({ code, name, dialCode }) =>
        ` ${foldSearchText(name)}`.includes(` ${foldedQuery}`) ||
        code.toLowerCase() === foldedQuery ||
        dialCode.startsWith(dialCodePrefix)
    )
}
