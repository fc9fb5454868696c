import { resolveLanguage } from "locales/language"
import { useTranslation } from "react-i18next"
import { createFormatter, type Formatter } from "utils/formatter"
import { useNow } from "./useNow"

/** Midnight falls on a quarter hour in every time zone. */
const QUARTER_HOUR_MS = 15 * 60_000

// Shared by all components, since `Intl.NumberFormat` is slow to construct on Hermes.
const formattersByLanguage: Record<string, Formatter> = {}

export function useFormat(): Formatter {
  // Re-renders the caller, so that "Tomorrow" becomes "Today".
  useNow(QUARTER_HOUR_MS)
  const { language } = useTranslation().i18n
  formattersByLanguage[language] ??= createFormatter(
    resolveLanguage([language])
  )
  return formattersByLanguage[language]
}
