import { NavigationContext } from "@react-navigation/native"
import { useCallback, useContext, useSyncExternalStore } from "react"

/** True while `isRequested` and the screen, if any, has the focus. A closed overlay does not render on navigation. */
export function useIsShown(isRequested: boolean): boolean {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", onChange)
      const removeBlurListener = navigation?.addListener("blur", onChange)
      return () => {
        removeFocusListener?.()
        removeBlurListener?.()
      }
    },
    [navigation]
  )
  return useSyncExternalStore(
    subscribe,
    () => isRequested && (navigation?.isFocused() ?? true)
  )
}
