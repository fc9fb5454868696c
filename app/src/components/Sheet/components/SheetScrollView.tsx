import { clsx } from "clsx"
import { InputFocusContext } from "components/Input/InputFocusContext"
import { useEffect, useRef, useState, type ReactNode } from "react"
import { ScrollView, View, type TextInput } from "react-native"

interface SheetScrollViewProps {
  contentClassName: string
  children: ReactNode
}

/** Keeps the focused input centred while the keyboard shrinks the viewport. */
export function SheetScrollView({
  contentClassName,
  children,
}: SheetScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const [focusedInput, setFocusedInput] = useState<TextInput | null>(null)
  const [isScrolled, setIsScrolled] = useState(false)
  const [viewportHeight, setViewportHeight] = useState(0)

  useEffect(() => {
    if (!contentRef.current) return
    focusedInput?.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, y - Math.max(0, viewportHeight - height) / 2),
      })
    )
  }, [focusedInput, viewportHeight])

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className={clsx(
        "border-t",
        isScrolled ? "border-hairline" : "border-hairline/0"
      )}
      scrollEventThrottle={100}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <InputFocusContext.Provider value={setFocusedInput}>
          {children}
        </InputFocusContext.Provider>
      </View>
    </ScrollView>
  )
}
