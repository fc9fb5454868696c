import NetInfo from "@react-native-community/netinfo"
import type { Connectivity } from "services/ports/Connectivity"

export function createConnectivity(healthUrl: string): Connectivity {
  // On iOS the default probe goes to a Google address. configure() drops
  // existing listeners, so it precedes every subscription.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    // Any response, a 503 included, proves that the network works.
    reachabilityTest: async () => true,
  })

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both are null until they are measured, which counts as online.
        listener(isConnected !== false && isInternetReachable !== false)
      ),
  }
}
