import { NavigationContext } from "@react-navigation/native"
import { useContext, useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has the screen reader speak `message` when it appears or changes, or on a hidden screen when that opens. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext)
  useEffect(() => {
    if (!message) return
    if (!navigation || navigation.isFocused()) {
      return AccessibilityInfo.announceForAccessibility(message)
    }
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe()
      AccessibilityInfo.announceForAccessibility(message)
    })
    return unsubscribe
  }, [message, navigation])
}
