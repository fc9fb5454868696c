import { EngineProvider } from "components/EngineProvider/EngineProvider"
import { ErrorBoundary } from "components/ErrorBoundary/ErrorBoundary"
import { LiveBanners } from "components/LiveBanners/LiveBanners"
import { UiProviders } from "components/UiProviders/UiProviders"
import { useLanguage } from "hooks/useLanguage"
import { useUser } from "hooks/useUser"
import { RootNavigator } from "navigation/RootNavigator"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import type { Services } from "services/ports/Services"

function AppContent() {
  const { language } = useLanguage()
  const user = useUser()
  return (
    <UiProviders language={language}>
      <ErrorBoundary>
        <RootNavigator />
        {user && !user.isNew && <LiveBanners />}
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
