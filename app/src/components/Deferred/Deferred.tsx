import { useEffect, useState, type PropsWithChildren } from "react"

/** Mounts `children` after the first frame, for content that starts below the fold. */
export function Deferred({ children }: PropsWithChildren) {
  const [isMounted, setIsMounted] = useState(false)

  // Not a deferred value: NativeWind subscribes while rendering, so a render that React discards leaks.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsMounted(true))
    return () => cancelAnimationFrame(frameId)
  }, [])

  return isMounted ? children : null
}
