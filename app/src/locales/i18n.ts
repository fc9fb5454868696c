import "intl-pluralrules"
import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"
import { en } from "./en"
import { it } from "./it"
import { DEFAULT_LANGUAGE } from "./language"
import type { Resources } from "./types"

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common"
    resources: Resources
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { en, it },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
})
