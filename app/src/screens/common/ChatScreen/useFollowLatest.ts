import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useEffect, useRef, useState } from "react"
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native"

const END_THRESHOLD_PX = 100

/**
 * Keeps a list at its end until the user scrolls up. FlashList's own threshold
 * goes by distance alone, so a burst of new rows makes it stop following.
 * With `hasNewer`, the end of `rows` is not the end of the list.
 */
export function useFollowLatest<Row>(rows: Row[], hasNewer: boolean) {
  const listRef = useRef<FlashListRef<Row>>(null)
  const lastPositionRef = useRef({ offset: 0, distanceToEnd: 0 })
  const [isFollowing, setIsFollowing] = useState(true)
  const isFollowingRef = useRef(isFollowing)

  const scrollToLatest = useCallback(() => {
    setIsFollowing(true)
    listRef.current?.scrollToEnd({ animated: false })
  }, [])

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent
    const offset = contentOffset.y
    const distanceToEnd = contentSize.height - layoutMeasurement.height - offset
    const last = lastPositionRef.current
    lastPositionRef.current = { offset, distanceToEnd }

    const hasMovedUp =
      offset < last.offset && distanceToEnd > last.distanceToEnd
    if (distanceToEnd <= END_THRESHOLD_PX) setIsFollowing(!hasNewer)
    else if (hasMovedUp) setIsFollowing(false)
  }

  const handleResize = useCallback(() => {
    if (isFollowingRef.current) scrollToLatest()
  }, [scrollToLatest])

  useEffect(() => {
    isFollowingRef.current = isFollowing
  }, [isFollowing])
  useEffect(handleResize, [handleResize, rows])

  return { listRef, isFollowing, scrollToLatest, handleScroll, handleResize }
}
