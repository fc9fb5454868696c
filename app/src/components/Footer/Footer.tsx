import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SHADOWS } from "theme/shadows"

export function Footer({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="border-t border-hairline bg-surface"
      style={{ ...SHADOWS.bottomBar, paddingBottom: bottom }}
    >
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  )
}
