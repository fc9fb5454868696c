import { useEffect, useState } from "react"

/**
 * Follows `value` one frame late, so that a tap's control is drawn before what it changes.
 * `useDeferredValue` would leak: React may discard its render, in which NativeWind subscribes.
 */
export function useValueAfterFrame<Value>(
  value: Value,
  initialValue = value
): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue)
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value))
    return () => cancelAnimationFrame(frameId)
  }, [value])
  return delayedValue
}
