import type { Language } from "@fusewell/contract"
import { accountApi } from "services/api/accountApi"
import type { EngineContext, SyncTrigger } from "services/engine/types"
import { selectLanguage } from "store/selectors"
import { languageChosen } from "store/sessionSlice"

/** Tells the server the app's language, in which it writes the user's notices. */
export function createLanguageSync({ services, store }: EngineContext) {
  function reportLanguage(): void {
    const state = store.getState()
    const { user } = state.session
    const language = selectLanguage(state, services.device)
    if (!user || user.language === language) return
    const { updateMe } = accountApi.endpoints
    void store.dispatch(
      updateMe.initiate({ body: { language } }, { track: false })
    )
  }

  /** Null follows the device's locale. */
  function chooseLanguage(language: Language | null): void {
    store.dispatch(languageChosen(language))
    reportLanguage()
  }

  function sync(trigger: SyncTrigger): void {
    if (trigger === "reconnect") reportLanguage()
  }

  return { chooseLanguage, sync }
}
