import { timingSafeEqual } from "node:crypto"
import { addMinutes } from "date-fns/addMinutes"
import { isAfter } from "date-fns/isAfter"
import type { ServerContext } from "../../context"
import type { Transaction } from "../../db/database"
import { ApiError } from "../../http/ApiError"
import {
  computeCodeHash,
  computeCodeKey,
  type CodeSubject,
} from "./codeSubject"
import {
  deleteCodeState,
  incrementWrongAttempts,
  selectCodeStateForUpdate,
  updateLock,
  type CodeState,
} from "./queries"
import { assertNotLocked, createLockError } from "./signInLock"

const MAX_WRONG_ATTEMPTS = 5
const LOCK_DURATION_MIN = 15

function createExpiredError(): ApiError {
  return new ApiError("code_expired", "code is expired or already used")
}

async function recordWrongAttempt(
  tx: Transaction,
  key: Buffer,
  state: CodeState,
  now: Date
): Promise<ApiError> {
  if (state.wrongAttemptCount + 1 < MAX_WRONG_ATTEMPTS) {
    await incrementWrongAttempts(tx, key)
    return new ApiError("wrong_code", "code does not match the last one sent")
  }
  const lockedUntil = addMinutes(now, LOCK_DURATION_MIN)
  await updateLock(tx, key, lockedUntil)
  return createLockError(lockedUntil, now)
}

/** Consumes `code` and runs `onRedeemed` in the same transaction. */
export async function redeemCode<Result>(
  { db, clock, tokenSecret }: ServerContext,
  subject: CodeSubject,
  code: string,
  onRedeemed: (tx: Transaction) => Promise<Result>
): Promise<Result> {
  const key = computeCodeKey(tokenSecret, subject)
  const codeHash = computeCodeHash(tokenSecret, subject, code)

  const outcome = await db.runTransaction(async (tx) => {
    const state = await selectCodeStateForUpdate(tx, key)
    const now = clock.now()
    if (!state) throw createExpiredError()
    assertNotLocked(state, now)
    // Returned rather than thrown, because the count of wrong attempts must commit.
    if (!state.codeHash || !timingSafeEqual(state.codeHash, codeHash)) {
      return recordWrongAttempt(tx, key, state, now)
    }
    if (!state.expiresAt || !isAfter(state.expiresAt, now)) {
      throw createExpiredError()
    }

    await deleteCodeState(tx, key)
    return onRedeemed(tx)
  })
  if (outcome instanceof ApiError) throw outcome
  return outcome
}
