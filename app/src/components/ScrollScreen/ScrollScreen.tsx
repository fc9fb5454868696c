import { clsx } from "clsx"
import { Deferred } from "components/Deferred/Deferred"
import { Footer } from "components/Footer/Footer"
import { Screen } from "components/Screen/Screen"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

interface ScrollScreenProps {
  header?: ReactNode
  footer?: ReactNode
  /** Uses the grey page on which cards stand out. */
  isGrouped?: boolean
  /** Replaces the default gutter and gap. */
  contentClassName?: string
  children: ReactNode
}

/** The first frame has only `header`, so that the transition starts while the rest renders. */
export function ScrollScreen({
  header,
  footer,
  isGrouped = false,
  contentClassName = "gap-3 p-4",
  children,
}: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <Screen>
      {header}
      <Deferred>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className={clsx("flex-1", isGrouped ? "bg-grouped" : "bg-page")}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: footer ? 0 : bottom,
          }}
        >
          <View className={clsx("grow", contentClassName)}>{children}</View>
        </ScrollView>
        {footer ? <Footer>{footer}</Footer> : null}
      </Deferred>
    </Screen>
  )
}
