import { resolveLanguage } from "locales/language"
import { useTranslation } from "react-i18next"
import { createFormatter, type Formatter } from "utils/formatter"

// Shared by all components, since `Intl.NumberFormat` is slow to construct on Hermes.
const formattersByLanguage: Record<string, Formatter> = {}

export function useFormat(): Formatter {
  const { language } = useTranslation().i18n
  formattersByLanguage[language] ??= createFormatter(
    resolveLanguage([language])
  )
  return formattersByLanguage[language]
}
