import { UiProviders } from "components/UiProviders/UiProviders"
import { resolveLanguage } from "locales/language"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { StartFailedScreen } from "screens/common/StartFailedScreen/StartFailedScreen"

/** What a phone shows when its storage cannot be opened, which no stand-in can cause. */
export function StartFailure() {
  return (
    <SafeAreaProvider>
      <UiProviders language={resolveLanguage([navigator.language])}>
        <StartFailedScreen onRetry={() => location.reload()} />
      </UiProviders>
    </SafeAreaProvider>
  )
}
