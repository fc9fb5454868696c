import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { useKeyboardHeight } from "hooks/useKeyboardHeight"
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react"
import { View } from "react-native"
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context"
import { SHEET_SPRING } from "theme/motion"
import { SheetHandle } from "./SheetHandle"
import { SheetScrollView } from "./SheetScrollView"

const TOP_MARGIN = 12

export interface SheetProps extends OverlayControlProps {
  title: string
  subtitle?: string
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode
  /** Takes the full height and leaves scrolling to the children, for a virtualized list. */
  isFullHeight?: boolean
  /** Replaces the default gutter and gap of the scrolling body. */
  contentClassName?: string
  children: ReactNode
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={style}>
      <View className="-mb-96 flex-1 rounded-t-sheet bg-surface" />
    </View>
  )
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  isFullHeight = false,
  contentClassName = "gap-3 px-4 pb-4",
  children,
}: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null)
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const [handleHeight, setHandleHeight] = useState(0)
  const [dismissCount, setDismissCount] = useState(0)
  const maxHeight = frame.height - insets.top - TOP_MARGIN - handleHeight

  const dismissHandlerRef = useRef<(() => void) | null>(null)
  useEffect(() => {
    dismissHandlerRef.current = isOpen ? onClose : null
  })
  const dismissSheet = useCallback(() => {
    dismissHandlerRef.current?.()
    setDismissCount((count) => count + 1)
  }, [])

  // `dismissCount` reopens a swiped-away sheet whose owner kept `isOpen` true.
  useEffect(() => {
    if (isOpen) sheetRef.current?.expand()
    else sheetRef.current?.close()
  }, [isOpen, dismissCount])

  const renderHandle = useCallback(
    () => (
      <SheetHandle
        title={title}
        subtitle={subtitle}
        onClose={dismissSheet}
        onHeightChange={setHandleHeight}
      />
    ),
    [title, subtitle, dismissSheet]
  )

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SHEET_SPRING}
      // An attached sheet overflows a clipping container, which focusing an input can scroll.
      detached
      enableOverDrag={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
      onClose={dismissSheet}
    >
      <BottomSheetView>
        <View
          style={{
            maxHeight,
            height: isFullHeight ? maxHeight : undefined,
            paddingBottom: Math.max(keyboardHeight, insets.bottom),
          }}
        >
          {isFullHeight ? (
            <View className="flex-1">{children}</View>
          ) : (
            <SheetScrollView contentClassName={contentClassName}>
              {children}
            </SheetScrollView>
          )}
          {footer ? (
            <View className="gap-2 border-t border-hairline px-4 py-3">
              {footer}
            </View>
          ) : null}
        </View>
      </BottomSheetView>
    </BottomSheet>
  )
}
