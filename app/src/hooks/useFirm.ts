import type { Firm } from "@fusewell/contract"
import { useAppSelector } from "./useAppStore"

/** Undefined only until the device has reached the server once. */
export function useFirm(): Firm | undefined {
  return useAppSelector((state) => state.session.firm ?? undefined)
}
