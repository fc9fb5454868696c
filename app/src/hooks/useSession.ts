import { useEngine } from "./useEngine"

/** Each function rejects with an `ApiError`. */
export function useSession() {
  const { requestCode, verifyCode, signOut, deleteAccount } =
    useEngine().session
  return { requestCode, verifyCode, signOut, deleteAccount }
}
