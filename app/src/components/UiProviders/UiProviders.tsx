import "../../../global.css"
import type { Language } from "@fusewell/contract"
import { ToastProvider } from "components/Toast/ToastProvider"
import { i18n } from "locales/i18n"
import { useLayoutEffect, type ReactNode } from "react"
import { I18nextProvider } from "react-i18next"
import { ThemeProvider } from "theme/ThemeProvider"

interface UiProvidersProps {
  language: Language
  children: ReactNode
}

export function UiProviders({ language, children }: UiProvidersProps) {
  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
  }, [language])

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  )
}
