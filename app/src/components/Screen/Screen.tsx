import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** Pads the top and side insets. The bottom inset belongs to a footer, the tab bar or scrolling content. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  )
}
