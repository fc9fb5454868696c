import { phone } from "./phone"

export function getLocales() {
  return phone.localeTags.map((languageTag) => ({ languageTag }))
}
