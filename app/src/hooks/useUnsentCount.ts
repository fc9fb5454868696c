import { useAppSelector } from "./useAppStore"

/** Counts the pending and failed items that a sign-out would discard. */
export function useUnsentCount(): number {
  return useAppSelector((state) => state.outbox.items.length)
}
