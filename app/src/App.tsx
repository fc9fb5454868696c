import { EngineProvider } from "components/EngineProvider/EngineProvider"
import { ErrorBoundary } from "components/ErrorBoundary/ErrorBoundary"
import { UiProviders } from "components/UiProviders/UiProviders"
import { useLanguage } from "hooks/useLanguage"
import { RootNavigator } from "navigation/RootNavigator"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import type { Services } from "services/ports/Services"

function AppContent() {
  const { language } = useLanguage()
  return (
    <UiProviders language={language}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </UiProviders>
  )
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <EngineProvider services={services}>
          <AppContent />
        </EngineProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
