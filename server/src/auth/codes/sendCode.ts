import { randomInt } from "node:crypto"
import { LIMITS, type CodeReceipt } from "@fusewell/contract"
import { addMinutes } from "date-fns/addMinutes"
import { addSeconds } from "date-fns/addSeconds"
import { isAfter } from "date-fns/isAfter"
import type { ServerContext } from "../../context"
import type { Queryable } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import {
  computeCodeHash,
  computeCodeKey,
  type CodeSubject,
} from "./codeSubject"
import {
  decrementSendCounter,
  incrementSendCounter,
  updateCode,
  updateResendTime,
  upsertCodeState,
} from "./queries"
import type { SendQuota } from "./quotas"
import { assertNotLocked, createRetryError } from "./retryErrors"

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
  quotas: SendQuota[]
): Promise<CodeReceipt> {
  const key = computeCodeKey(tokenSecret, subject)
  const now = clock.now()

  return db.runTransaction(async (tx) => {
    const state = await upsertCodeState(tx, key, now)
    assertNotLocked(state, now)
    if (isAfter(state.resendAt, now)) {
      throw createRetryError("resend_too_soon", state.resendAt, now)
    }

    for (const quota of quotas) {
      const windowEnd = addSeconds(now, quota.windowSeconds)
      const counter = await incrementSendCounter(tx, quota.key, now, windowEnd)
      if (counter.sendCount > quota.maxCount) {
        throw createRetryError("rate_limited", counter.expiresAt, now)
      }
    }
    await updateResendTime(tx, key, addSeconds(now, RESEND_DELAY_SECONDS))
    return { resendAfter: RESEND_DELAY_SECONDS }
  })
}

function releaseSend(
  { db, clock, tokenSecret }: ServerContext,
  subject: CodeSubject,
  quotas: SendQuota[]
): Promise<void> {
  return db.runTransaction(async (tx) => {
    await updateResendTime(
      tx,
      computeCodeKey(tokenSecret, subject),
      clock.now()
    )
    for (const quota of quotas) await decrementSendCounter(tx, quota.key)
  })
}

/** When `deliverCode` rejects, the previous code stays valid and the attempt costs nothing. */
export async function sendCode(
  context: ServerContext,
  subject: CodeSubject,
  quotas: SendQuota[],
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
