import { LIMITS } from "@fusewell/contract"

const STANDALONE_CODE = new RegExp(`\\b\\d{${LIMITS.oneTimeCodeLength}}\\b`)

/** Returns the one-time code that was pasted after or over `previousText`, or else `text`. */
export function extractCode(text: string, previousText: string): string {
  const insertedText = text.startsWith(previousText)
    ? text.slice(previousText.length)
    : text
  return STANDALONE_CODE.exec(insertedText)?.[0] ?? text
}
