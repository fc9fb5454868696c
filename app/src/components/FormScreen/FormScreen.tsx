import { clsx } from "clsx"
import { Deferred } from "components/Deferred/Deferred"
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

/** Enough for a field's error message. */
const DEFAULT_CARET_MARGIN = 48

interface FormScreenProps {
  header?: ReactNode
  /** Stays visible above the keyboard. */
  footer?: ReactNode
  /** Replaces the default gutter and gap. */
  contentClassName?: string
  /** Space kept visible below the caret while the keyboard is open. */
  caretMargin?: number
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  children: ReactNode
}

export function FormScreen({
  header,
  footer,
  contentClassName = "gap-5 p-4",
  caretMargin = DEFAULT_CARET_MARGIN,
  scrollRef,
  children,
}: FormScreenProps) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(bottom)
  return (
    <Screen>
      {header}
      <Deferred>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(footer ? footerHeight - bottom : 0) + caretMargin}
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
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            <Footer>{footer}</Footer>
          </KeyboardStickyView>
        ) : null}
      </Deferred>
    </Screen>
  )
}
