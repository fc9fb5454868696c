import { parsePhone, type CountryCode } from "@fusewell/contract"
import { splitSearchWords } from "../../db/likePatterns"

const MAX_TRIGRAM_TERM_COUNT = 3
// pg_trgm pads each word, so the first character of a word forms a trigram too.
const TRIGRAM = /[\p{L}\p{N}]{3}|[ #'][\p{L}\p{N}]/u
const LAST_SIX_DIGITS = /\d{6}(?!\d)/
const REQUEST_NUMBER = /^#\d+$/
const SHORT_WORD = /^[a-z\d]{1,2}$/
const PHONE_FRAGMENT = /^[+(]*(\d[()./-]*){6,}$/

function extractDigits(text: string): string {
  return text.replace(/\D/g, "")
}

function normalizeWord(word: string): string {
  // The trailing space keeps #1042 from matching #10420.
  if (REQUEST_NUMBER.test(word)) return `${word} `
  // Anywhere but at the start of a word, one or two characters match nearly everything.
  if (SHORT_WORD.test(word)) return ` ${word}`
  return PHONE_FRAGMENT.test(word) ? extractDigits(word) : word
}

/** Returns the texts that a request must all contain. */
export function listSearchTerms(
  searchQuery: string,
  country: CountryCode
): string[] {
  const phone = parsePhone(searchQuery, country)
  if (!phone) {
    return splitSearchWords(searchQuery.replace("# ", "#")).map(normalizeWord)
  }

  // Typed digits are kept where they match too, since they may be a request's number.
  const digits = extractDigits(searchQuery)
  return [digits !== "" && phone.endsWith(digits) ? digits : phone]
}

/** A house number narrows a search more than any word, and a long word more than a short one. */
function compareSelectivity(first: string, second: string): number {
  const digitOrder = Number(/\d/.test(second)) - Number(/\d/.test(first))
  return digitOrder || second.length - first.length
}

/** Returns the `terms` that are worth looking up in a trigram index. */
export function listTrigramTerms(terms: string[]): string[] {
  return terms
    .filter((term) => TRIGRAM.test(term))
    .sort(compareSelectivity)
    .slice(0, MAX_TRIGRAM_TERM_COUNT)
}

/** Returns a request number in `terms`, or the end of a longer number: its start may be a country code. */
export function findNumberKey(terms: string[]): string | undefined {
  return (
    terms.find((term) => REQUEST_NUMBER.test(term.trimEnd())) ??
    LAST_SIX_DIGITS.exec(terms.join(" "))?.[0]
  )
}
