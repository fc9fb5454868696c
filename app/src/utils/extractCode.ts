import { LIMITS } from "@fusewell/contract"

const STANDALONE_CODE = new RegExp(`\\b\\d{${LIMITS.oneTimeCodeLength}}\\b`)

/** Returns the one-time code inside a pasted message, or `text` when it has none. */
export function extractCode(text: string): string {
  return STANDALONE_CODE.exec(text)?.[0] ?? text
}
