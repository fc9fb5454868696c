import { foldSearchText } from "@fusewell/contract"

/** Splits a typed search into distinct folded words. */
export function splitSearchWords(searchQuery: string): string[] {
  const words = foldSearchText(searchQuery).split(/[,;]?(?: |$)/)
  return [...new Set(words)].filter(Boolean)
}

/** Returns a LIKE pattern that finds `text` anywhere, with its wildcards as plain characters. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`
}
