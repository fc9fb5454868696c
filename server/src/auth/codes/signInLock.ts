import { isAfter } from "date-fns/isAfter"
import { createRetryError, type ApiError } from "../../http/ApiError"
import type { CodeState } from "./queries"

export function createLockError(
  lockedUntil: Date | string,
  now: Date
): ApiError {
  return createRetryError("sign_in_locked", "Too many wrong codes", {
    retryAt: lockedUntil,
    now,
  })
}

export function assertNotLocked({ lockedUntil }: CodeState, now: Date): void {
  if (lockedUntil && isAfter(lockedUntil, now)) {
    throw createLockError(lockedUntil, now)
  }
}
