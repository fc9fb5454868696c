import { useMemo } from "react"
import { prefetchRequest, prefetchThread } from "services/live/prefetch"
import { useAppDispatch } from "./useAppStore"

/** Fetches the next screen's data before the tap, unless a recent copy is cached. */
export function usePrefetch() {
  const dispatch = useAppDispatch()
  return useMemo(
    () => ({
      prefetchRequest: (requestId: string) =>
        dispatch(prefetchRequest(requestId)),
      prefetchThread: (threadId: string) => dispatch(prefetchThread(threadId)),
    }),
    [dispatch]
  )
}
