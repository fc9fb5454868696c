import { useEffect, useState } from "react"
import { AppState } from "react-native"

/** Returns epoch milliseconds, refreshed every `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(() => Date.now())
  useEffect(() => {
    function refreshNow() {
      setNowMs(Date.now())
    }
    const timer = setInterval(refreshNow, intervalMs)
    const subscription = AppState.addEventListener("change", refreshNow)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [intervalMs])
  return nowMs
}
