import type { ParsedRouteInput, TokenPair } from "@fusewell/contract"
import type { ServerContext } from "../../context"
import { ApiError } from "../../http/ApiError"
import { rotateRefreshToken, selectSessionByToken } from "./queries"
import {
  deriveNextRefreshToken,
  getSessionExpiryCutoff,
  hashRefreshToken,
} from "./refreshTokens"

const REFUSAL_MESSAGES = {
  session_expired: "refreshToken is expired, superseded or unknown",
  session_revoked: "The session was signed out",
  account_deleted: "The account was deleted",
}

export async function refreshSession(
  { db, clock, authenticator, tokenSecret }: ServerContext,
  { body }: ParsedRouteInput<"refreshSession">
): Promise<TokenPair> {
  const now = clock.now()
  const tokenHash = hashRefreshToken(body.refreshToken)
  const refreshToken = deriveNextRefreshToken(tokenSecret, body.refreshToken)
  const session = await rotateRefreshToken(db, {
    tokenHash,
    nextTokenHash: hashRefreshToken(refreshToken),
    expiryCutoff: getSessionExpiryCutoff(now),
    now,
  })

  if (!session) {
    const refusedSession = await selectSessionByToken(db, tokenHash)
    const code = refusedSession?.endReason ?? "session_expired"
    throw new ApiError(code, REFUSAL_MESSAGES[code])
  }
  return {
    accessToken: await authenticator.signAccessToken(session.id),
    refreshToken,
  }
}
