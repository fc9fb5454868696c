import { RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible"
import { ApiError } from "./ApiError"

/** Counts one call against `key`, or throws a 429 once `limiter` is exhausted. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key)
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection
    throw new ApiError(
      "rate_limited",
      `More than ${limiter.points} calls in ${limiter.duration} s`,
      {
        retryAfter: Math.ceil(rejection.msBeforeNext / 1000),
      }
    )
  }
}
