import type { SignOutReason } from "store/sessionSlice"
import { useAppSelector } from "./useAppStore"

/** Why the last session ended, or null when the user signed out. */
export function useSignOutReason(): SignOutReason | null {
  return useAppSelector((state) => state.session.signOutReason)
}
