import { parsePhone, type CountryCode } from "@fusewell/contract"
import { createContainsPattern, splitSearchWords } from "../../db/likePatterns"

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

function listSearchTerms(searchQuery: string, country: CountryCode): string[] {
  const phone = parsePhone(searchQuery, country)
  if (!phone) {
    return splitSearchWords(searchQuery.replace("# ", "#")).map(normalizeWord)
  }

  // Typed digits are kept where they match too, since they may be a request's number.
  const digits = extractDigits(searchQuery)
  return [digits !== "" && phone.endsWith(digits) ? digits : phone]
}

/** Returns the LIKE patterns that a request must all match, longest first. */
export function createSearchPatterns(
  searchQuery: string,
  country: CountryCode
): string[] {
  return listSearchTerms(searchQuery, country)
    .sort((first, second) => second.length - first.length)
    .map(createContainsPattern)
}
