import { useCallback, useRef, useState } from "react"

/** Tracks the progress and failure of `action`, and ignores calls made while one runs. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown
) {
  const isRunningRef = useRef(false)
  const [isBusy, setIsBusy] = useState(false)
  const [error, setError] = useState<unknown>(null)
  const clearError = useCallback(() => setError(null), [])

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsBusy(true)
    setError(null)
    try {
      await action(...args)
    } catch (actionError) {
      setError(actionError)
    } finally {
      isRunningRef.current = false
      setIsBusy(false)
    }
  }

  return { runAction, isBusy, error, clearError }
}
