import { addSeconds } from "date-fns/addSeconds"
import { secondsInDay, secondsInHour } from "date-fns/constants"
import { computeKeyedHash } from "../auth/keyedHash"
import type { ServerContext } from "../context"
import type { Queryable } from "../db/database"
import { createRetryError } from "../http/ApiError"
import { incrementCounter } from "./queries"

const WINDOW_SECONDS = {
  codesPerRecipientPerDay: secondsInDay,
  codesPerNetworkPerHour: secondsInHour,
  foreignCodesPerDay: secondsInDay,
  uploadsPerHour: secondsInHour,
}

/** A limit that is counted in the database, so it holds across processes and restarts. */
export interface Quota {
  key: Buffer
  maxCount: number
  windowSeconds: number
}

export function createQuota(
  { limits, tokenSecret }: ServerContext,
  limitName: keyof typeof WINDOW_SECONDS,
  scope = ""
): Quota {
  return {
    key: computeKeyedHash(tokenSecret, limitName, scope),
    maxCount: limits[limitName],
    windowSeconds: WINDOW_SECONDS[limitName],
  }
}

/** Counts one use, and throws a 429 when that exceeds `maxCount`. */
export async function consumeQuota(
  db: Queryable,
  { key, maxCount, windowSeconds }: Quota,
  now: Date
): Promise<void> {
  const windowEnd = addSeconds(now, windowSeconds)
  const { useCount, expiresAt } = await incrementCounter(
    db,
    key,
    now,
    windowEnd
  )
  if (useCount > maxCount) {
    throw createRetryError(
      "rate_limited",
      `More than ${maxCount} calls in ${windowSeconds} s`,
      { retryAt: expiresAt, now }
    )
  }
}
