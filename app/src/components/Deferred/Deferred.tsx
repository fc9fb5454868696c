import { useDeferredValue, type PropsWithChildren } from "react"

/** Mounts `children` in the background once the screen has drawn, for what starts out of view. */
export function Deferred({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false)
  return isMounted ? children : null
}
