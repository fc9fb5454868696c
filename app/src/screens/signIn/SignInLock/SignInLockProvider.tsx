import { computeDeadline, useCountdown } from "hooks/useCountdown"
import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
} from "react"
import { toApiError } from "services/api/ApiError"

type SignInLock = { phone: string; deadlineMs: number } | null

const SignInLockContext = createContext<
  [SignInLock, Dispatch<SignInLock>] | null
>(null)

/** Shares the server's last lock between the phone and code screens. */
export function SignInLockProvider({ children }: PropsWithChildren) {
  return (
    <SignInLockContext.Provider value={useState<SignInLock>(null)}>
      {children}
    </SignInLockContext.Provider>
  )
}

export function useSignInLock(phone: string) {
  const context = useContext(SignInLockContext)
  if (!context) throw new Error("useSignInLock requires a SignInLockProvider")
  const [lock, setLock] = context
  const remainingSeconds = useCountdown(
    lock?.phone === phone ? lock.deadlineMs : 0
  )

  /** Starts the countdown for a `sign_in_locked` error, and rethrows any other. */
  function catchLock(error: unknown): void {
    const { code, retryAfter } = toApiError(error)
    if (code !== "sign_in_locked") throw error
    setLock({ phone, deadlineMs: computeDeadline(retryAfter) })
  }

  return {
    isLocked: remainingSeconds > 0,
    remainingSeconds,
    catchLock,
    clearLock: () => setLock(null),
  }
}
