function splitName(fullName: string): string[] {
  return fullName.trim().split(/\s+/)
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? ""
}

/** Returns the first code points of the first and last words: `AF` for Anna Maria Ferri. */
export function getInitials(fullName: string): string {
  const [firstWord = "", ...otherWords] = splitName(fullName)
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase()
}
