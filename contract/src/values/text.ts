import * as z from "zod"

export interface LengthRange {
  min: number
  max: number
}

// With the `u` flag the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u

function normalizeText(text: string): string {
  return text.normalize("NFC").replace(/\r\n?/g, "\n").trim()
}

/** Counts the code points of the stored form of `text`, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length
}

function createTextCheck({ min, max }: LengthRange) {
  return ({ value: input, issues }: z.core.ParsePayload<string>) => {
    const length = Array.from(input).length
    if (UNSTORABLE_CHARACTER.test(input)) {
      issues.push({ code: "invalid_format", format: "text", input })
    } else if (length < min) {
      issues.push({
        code: "too_small",
        origin: "string",
        minimum: min,
        inclusive: true,
        input,
      })
    } else if (length > max) {
      issues.push({
        code: "too_big",
        origin: "string",
        maximum: max,
        inclusive: true,
        input,
      })
    }
  }
}

/** Multiline text, normalized to NFC and LF and trimmed before its length is checked. */
export function createTextSchema(range: LengthRange) {
  return z
    .string()
    .overwrite(normalizeText)
    .check(createTextCheck(range))
    .meta({ minLength: range.min, maxLength: range.max })
}

/** Single-line text: each run of whitespace, line breaks included, becomes one space. */
export function createLineSchema(range: LengthRange) {
  return z
    .string()
    .overwrite((text) => normalizeText(text).replace(/\s+/g, " "))
    .check(createTextCheck(range))
    .meta({ minLength: range.min, maxLength: range.max })
}

/** Folds case, accents, apostrophe variants and whitespace, for indexing and querying alike. */
export function foldSearchText(text: string): string {
  return text
    .replace(/[‘’‛ʼ`´′]/g, "'")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim()
}
