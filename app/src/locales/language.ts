import { languageSchema, type Language } from "@fusewell/contract"

export const DEFAULT_LANGUAGE: Language = "en"

/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  it: "Italiano",
}

/** Returns the first supported language among the BCP 47 `localeTags`. */
export function resolveLanguage(localeTags: string[]): Language {
  for (const tag of localeTags) {
    const result = languageSchema.safeParse(tag.split("-")[0]?.toLowerCase())
    if (result.success) return result.data
  }
  return DEFAULT_LANGUAGE
}
