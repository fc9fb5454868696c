import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useEffect } from "react"

/** Leaves time for the first tab's requests, and for taps between two preloads. */
const PRELOAD_INTERVAL_MS = 500

/** Mounts the other tabs one by one after launch, so that none has to at its first tap. */
export function usePreloadTabs(navigation: BottomTabBarProps["navigation"]) {
  useEffect(() => {
    const timers = navigation
      .getState()
      .routeNames.slice(1)
      .map((name, index) =>
        setTimeout(
          () => navigation.preload(name),
          (index + 1) * PRELOAD_INTERVAL_MS
        )
      )
    return () => timers.forEach(clearTimeout)
  }, [navigation])
}
