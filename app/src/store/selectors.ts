import type { Language } from "@fusewell/contract"
import { resolveLanguage } from "locales/language"
import type { DeviceInfo } from "services/ports/DeviceInfo"
import type { RootState } from "./types"

export function selectLanguage(state: RootState, device: DeviceInfo): Language {
  return state.session.chosenLanguage ?? resolveLanguage(device.localeTags)
}
