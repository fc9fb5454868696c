import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef, useState } from "react"
import type { ScrollView } from "react-native"

/** Returns the props that scroll a view to `offsetY` when its tab first opens, which may be hours after it mounts. */
export function useInitialScroll(offsetY: number) {
  const scrollRef = useRef<ScrollView>(null)
  const hasScrolledRef = useRef(false)
  const [hasContent, setHasContent] = useState(false)

  useFocusEffect(
    useCallback(() => {
      if (!hasContent || hasScrolledRef.current) return
      hasScrolledRef.current = true
      scrollRef.current?.scrollTo({ y: Math.max(0, offsetY), animated: false })
    }, [hasContent, offsetY])
  )

  return { ref: scrollRef, onContentSizeChange: () => setHasContent(true) }
}
