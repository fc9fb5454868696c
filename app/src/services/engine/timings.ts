export const DEFAULT_TIMINGS = {
  /** How long the socket may take to answer a handshake, a ping or a message. */
  replyTimeoutMs: 10_000,
  heartbeatIntervalMs: 25_000,
  /** Shorter than the lifetime of an access token. */
  tokenRenewalIntervalMs: 10 * 60_000,
  minRetryDelayMs: 500,
  maxRetryDelayMs: 30_000,
  /** Frames within this window share one refetch. */
  coalesceWindowMs: 200,
}
export type Timings = typeof DEFAULT_TIMINGS

/** Exponential backoff with jitter, so that devices do not return together after an outage. */
export function getRetryDelayMs(
  failureCount: number,
  timings: Timings
): number {
  const ceilingMs = Math.min(
    timings.minRetryDelayMs * 2 ** failureCount,
    timings.maxRetryDelayMs
  )
  return (ceilingMs * (1 + Math.random())) / 2
}
