import { randomInt } from "node:crypto"
import { LIMITS, type CodeReceipt } from "@fusewell/contract"
import { addMinutes } from "date-fns/addMinutes"
import { addSeconds } from "date-fns/addSeconds"
import { isAfter } from "date-fns/isAfter"
import type { ServerContext } from "../../context"
import type { Queryable } from "../../db/database"
import { ApiError, createRetryError } from "../../http/ApiError"
import { decrementCounter } from "../../quotas/queries"
import { consumeQuota, type Quota } from "../../quotas/quota"
import {
  computeCodeHash,
  computeCodeKey,
  type CodeSubject,
} from "./codeSubject"
import { updateCode, updateResendTime, upsertCodeState } from "./queries"
import { assertNotLocked } from "./signInLock"

export const CODE_LIFETIME_MIN = 10
const RESEND_DELAY_SECONDS = 30

export function generateCode(): string {
  const length = LIMITS.oneTimeCodeLength
  return String(randomInt(10 ** length)).padStart(length, "0")
}

/** Replaces the subject's previous code. Its row must exist. */
export function storeCode(
  {
    db,
    clock,
    tokenSecret,
  }: Pick<ServerContext, "clock" | "tokenSecret"> & { db: Queryable },
  subject: CodeSubject,
  code: string
): Promise<void> {
  return updateCode(
    db,
    computeCodeKey(tokenSecret, subject),
    computeCodeHash(tokenSecret, subject, code),
    addMinutes(clock.now(), CODE_LIFETIME_MIN)
  )
}

/** Starts the resend wait and counts the send, or throws a 429 and counts nothing. */
export function reserveSend(
  { db, clock, tokenSecret }: ServerContext,
  subject: CodeSubject,
  quotas: Quota[]
): Promise<CodeReceipt> {
  const key = computeCodeKey(tokenSecret, subject)
  const now = clock.now()

  return db.runTransaction(async (tx) => {
    const state = await upsertCodeState(tx, key, now)
    assertNotLocked(state, now)
    if (isAfter(state.resendAt, now)) {
      throw createRetryError(
        "resend_too_soon",
        "A code was sent a moment ago",
        { retryAt: state.resendAt, now }
      )
    }

    for (const quota of quotas) await consumeQuota(tx, quota, now)
    await updateResendTime(tx, key, addSeconds(now, RESEND_DELAY_SECONDS))
    return { resendAfter: RESEND_DELAY_SECONDS }
  })
}

function releaseSend(
  { db, clock, tokenSecret }: ServerContext,
  subject: CodeSubject,
  quotas: Quota[]
): Promise<void> {
  return db.runTransaction(async (tx) => {
    await updateResendTime(
      tx,
      computeCodeKey(tokenSecret, subject),
      clock.now()
    )
    for (const quota of quotas) await decrementCounter(tx, quota.key)
  })
}

/** When `deliverCode` rejects, the previous code stays valid and the attempt costs nothing. */
export async function sendCode(
  context: ServerContext,
  subject: CodeSubject,
  quotas: Quota[],
  deliverCode: (code: string) => Promise<void>
): Promise<CodeReceipt> {
  const receipt = await reserveSend(context, subject, quotas)
  const code = generateCode()
  try {
    await deliverCode(code)
  } catch (error) {
    context.logger.error({ err: error }, "one-time code not delivered")
    await releaseSend(context, subject, quotas)
    throw new ApiError("delivery_failed", "The code could not be sent")
  }
  await storeCode(context, subject, code)
  return receipt
}
