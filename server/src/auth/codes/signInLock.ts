import { differenceInSeconds } from "date-fns/differenceInSeconds"
import { isAfter } from "date-fns/isAfter"
import { ApiError } from "../../http/ApiError"
import type { CodeState } from "./queries"

const MESSAGES = {
  sign_in_locked: "Too many wrong codes",
  resend_too_soon: "A code was sent a moment ago",
  rate_limited: "Too many codes were requested",
}

export function createRetryError(
  code: keyof typeof MESSAGES,
  retryAt: Date | string,
  now: Date
): ApiError {
  const retryAfter = differenceInSeconds(retryAt, now, {
    roundingMethod: "ceil",
  })
  return new ApiError(code, `${MESSAGES[code]}: retry in ${retryAfter} s`, {
    retryAfter,
  })
}

export function assertNotLocked({ lockedUntil }: CodeState, now: Date): void {
  if (lockedUntil && isAfter(lockedUntil, now)) {
    throw createRetryError("sign_in_locked", lockedUntil, now)
  }
}
