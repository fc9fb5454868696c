import type { ServerContext } from "../context"
import { computeCodeKey, createSignInSubject } from "./codes/codeSubject"
import { updateLock, upsertCodeState } from "./codes/queries"
import { generateCode, storeCode } from "./codes/sendCode"

/** Clears the lock of `phone` and returns a sign-in code, without sending or counting it. */
export function issueRecoveryCode(
  context: Pick<ServerContext, "db" | "clock" | "tokenSecret">,
  phone: string
): Promise<string> {
  const subject = createSignInSubject(phone)
  const key = computeCodeKey(context.tokenSecret, subject)

  return context.db.runTransaction(async (tx) => {
    const code = generateCode()
    await upsertCodeState(tx, key, context.clock.now())
    await updateLock(tx, key, null)
    await storeCode({ ...context, db: tx }, subject, code)
    return code
  })
}
