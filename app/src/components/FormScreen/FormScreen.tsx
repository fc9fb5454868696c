import { clsx } from "clsx"
import { Footer } from "components/Footer/Footer"
import { Screen } from "components/Screen/Screen"
import { useState, type ReactNode, type Ref } from "react"
import { View } from "react-native"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** Space kept below the caret, enough for the field's error message. */
const CARET_MARGIN = 48

interface FormScreenProps {
  header?: ReactNode
  /** Stays visible above the keyboard. */
  footer?: ReactNode
  /** Replaces the default gutter and gap. */
  contentClassName?: string
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  children: ReactNode
}

export function FormScreen({
  header,
  footer,
  contentClassName = "gap-5 p-4",
  scrollRef,
  children,
}: FormScreenProps) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(bottom)
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight - bottom : 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: footer ? 0 : bottom,
        }}
      >
        <View className={clsx("grow", contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  )
}
