import { useValueAfterFrame } from "hooks/useValueAfterFrame"
import type { ReactNode } from "react"

interface AfterFrameProps<Value> {
  value: Value
  /** Returns a memoized component, which then skips the frame in which `value` changes. */
  children: (delayedValue: Value) => ReactNode
}

/** Passes `value` on one frame late, without rendering its parent a second time. */
export function AfterFrame<Value>({ value, children }: AfterFrameProps<Value>) {
  return children(useValueAfterFrame(value))
}
