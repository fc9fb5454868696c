import type { ParsedRouteInput, SignInResult } from "@fusewell/contract"
import { publishAccountChange } from "../accounts/publishAccountChange"
import { upsertSignedInUser } from "../accounts/profile/queries"
import type { ServerContext } from "../context"
import { createSignInSubject } from "./codes/codeSubject"
import { redeemCode } from "./codes/redeemCode"
import { insertSession } from "./sessions/queries"
import {
  generateRefreshToken,
  hashRefreshToken,
} from "./sessions/refreshTokens"

/** Starts a session, and creates the account at a number's first sign-in. */
export function verifyCode(
  context: ServerContext,
  { body }: ParsedRouteInput<"verifyCode">
): Promise<SignInResult> {
  const { phone, code, deviceName, language } = body

  return redeemCode(context, createSignInSubject(phone), code, async (tx) => {
    const now = context.clock.now()
    const refreshToken = generateRefreshToken()
    const user = await upsertSignedInUser(tx, phone, language, now)
    const session = await insertSession(tx, {
      userId: user.id,
      refreshTokenHash: hashRefreshToken(refreshToken),
      deviceName,
      createdAt: now,
    })
    publishAccountChange(tx, user.id)
    const accessToken = await context.authenticator.signAccessToken(session.id)
    return { accessToken, refreshToken, user }
  })
}
