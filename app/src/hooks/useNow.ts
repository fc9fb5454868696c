import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

const TICK_INTERVAL_MS = 5000

const listeners = new Set<() => void>()
let stopClock: (() => void) | undefined

function notifyListeners(): void {
  for (const listener of listeners) listener()
}

/** Timers pause in the background, so returning to the foreground also ticks. */
function startClock(): () => void {
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS)
  const subscription = AppState.addEventListener("change", notifyListeners)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock()
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) stopClock?.()
  }
}

/** Returns epoch milliseconds rounded down to `resolutionMs`, and re-renders when that value changes. */
export function useNow(resolutionMs = 60_000): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs
  )
}
