import type { Language } from "@fusewell/contract"
import { createInstance, type TFunction } from "i18next"
import { en } from "./en"
import { it } from "./it"
import type { Namespace } from "./types"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof en
  }
}

const i18n = createInstance()

void i18n.init({
  resources: { en, it } satisfies Record<Language, typeof en>,
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** The result is plain text: a caller that builds HTML escapes it. */
export function getTranslator<Name extends Namespace>(
  language: Language,
  namespace: Name
): TFunction<Name> {
  return i18n.getFixedT(language, namespace)
}
