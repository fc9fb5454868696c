import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"
import type { Services } from "services/ports/Services"

export function App(_props: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider />
    </GestureHandlerRootView>
  )
}
