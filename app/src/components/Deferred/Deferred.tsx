import { useValueAfterFrame } from "hooks/useValueAfterFrame"
import type { PropsWithChildren } from "react"

/** Mounts `children` one frame after their parent. */
export function Deferred({ children }: PropsWithChildren) {
  const isMounted = useValueAfterFrame(true, false)
  return isMounted ? children : null
}
