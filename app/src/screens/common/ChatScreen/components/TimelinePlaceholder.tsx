import { useKeyboardHeight } from "hooks/useKeyboardHeight"
import type { PropsWithChildren } from "react"
import { ScrollView } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** Fills the part of the timeline's area that the keyboard has not pushed out of view. */
export function TimelinePlaceholder({ children }: PropsWithChildren) {
  const hiddenHeight = useKeyboardHeight() - useSafeAreaInsets().bottom
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1, marginTop: Math.max(hiddenHeight, 0) }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  )
}
