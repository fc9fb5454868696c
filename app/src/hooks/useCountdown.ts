import { useEffect, useReducer } from "react"

const TICK_MS = 1000

/** Returns the deadline that is `seconds` from now, in epoch milliseconds. */
export function computeDeadline(seconds = 0): number {
  return Date.now() + seconds * 1000
}

/** Returns the whole seconds left until `deadlineMs`, and re-renders until there are none. */
export function useCountdown(deadlineMs: number): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0)
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - Date.now()) / 1000)
  )
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(rerender, TICK_MS)
    return () => clearInterval(timer)
  }, [isRunning])

  return remainingSeconds
}
