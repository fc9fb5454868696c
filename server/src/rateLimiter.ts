import { secondsInMinute } from "date-fns/constants"
import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible"
import type { ServerContext } from "./context"
import { ApiError } from "./http/ApiError"

const WINDOW_SECONDS = {
  framesPerSecond: 1,
  writesPerMinute: secondsInMinute,
}

/** Counts one call by `userId`, or rejects with a 429 once that user has reached the limit. */
export type RateLimiter = (userId: string) => Promise<void>

/** Each process counts in memory and tells the others, so that a call waits for no statement. */
export function createRateLimiter(
  { bus, limits }: ServerContext,
  limitName: keyof typeof WINDOW_SECONDS
): RateLimiter {
  const limiter = new RateLimiterMemory({
    points: limits[limitName],
    duration: WINDOW_SECONDS[limitName],
  })
  bus.subscribe((event) => {
    if (event.kind === "call_counted" && event.limitName === limitName) {
      void limiter.penalty(event.userId)
    }
  })

  return async function countCall(userId) {
    try {
      await limiter.consume(userId)
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection
      throw new ApiError(
        "rate_limited",
        `More than ${limiter.points} calls in ${limiter.duration} s`,
        { retryAfter: Math.ceil(rejection.msBeforeNext / 1000) }
      )
    }
    bus.publishToPeers({ kind: "call_counted", limitName, userId })
  }
}
