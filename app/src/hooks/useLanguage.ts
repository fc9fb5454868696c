import { selectLanguage } from "store/selectors"
import { useAppSelector } from "./useAppStore"
import { useEngine } from "./useEngine"

/** `chosenLanguage` is null while `language` follows the device's locale. */
export function useLanguage() {
  const engine = useEngine()
  const { device } = engine.services
  return {
    language: useAppSelector((state) => selectLanguage(state, device)),
    chosenLanguage: useAppSelector((state) => state.session.chosenLanguage),
    chooseLanguage: engine.language.chooseLanguage,
  }
}
