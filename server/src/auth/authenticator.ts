import { createSecretKey } from "node:crypto"
import { addMinutes } from "date-fns/addMinutes"
import { jwtVerify, SignJWT } from "jose"
import { LRUCache } from "lru-cache"
import type { Clock } from "../context"
import { createBatcher } from "../db/batcher"
import type { Database } from "../db/database"
import { ApiError } from "../http/ApiError"
import { selectActors, type Actor } from "./queries"

const ACCESS_TOKEN_LIFETIME_MIN = 15
const CLAIMS_CACHE_SIZE = 10_000

interface AccessClaims {
  sub: string
  exp: number
}

export interface Authenticator {
  signAccessToken(sessionId: string): Promise<string>
  /** Rejects with `unauthenticated` unless `accessToken` is valid and its session is live. */
  authenticate(accessToken: string): Promise<Actor>
}

/**
 * Every call reads its session from the database, so a sign-out on any process
 * applies at once. Concurrent calls share one statement.
 */
export function createAuthenticator(
  db: Database,
  clock: Clock,
  tokenSecret: string
): Authenticator {
  const key = createSecretKey(tokenSecret, "utf8")
  const verifiedClaims = new LRUCache<string, AccessClaims>({
    max: CLAIMS_CACHE_SIZE,
  })

  const loadActors = createBatcher(async (sessionIds: string[]) => {
    const actors = await selectActors(db, [...new Set(sessionIds)])
    return new Map(actors.map((actor) => [actor.sessionId, actor]))
  })

  async function verifyToken(accessToken: string) {
    const options = { algorithms: ["HS256"], currentDate: clock.now() }
    const result = await jwtVerify<AccessClaims>(
      accessToken,
      key,
      options
    ).catch(() => undefined)
    if (result) verifiedClaims.set(accessToken, result.payload)
    return result?.payload
  }

  return {
    signAccessToken(sessionId) {
      return new SignJWT()
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(sessionId)
        .setIssuedAt(clock.now())
        .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MIN))
        .sign(key)
    },

    async authenticate(accessToken) {
      const claims =
        verifiedClaims.get(accessToken) ?? (await verifyToken(accessToken))
      if (!claims || claims.exp * 1000 <= clock.now().getTime()) {
        throw new ApiError(
          "unauthenticated",
          "The access token is missing, invalid or expired"
        )
      }
      const actor = (await loadActors(claims.sub)).get(claims.sub)
      if (!actor) {
        throw new ApiError(
          "unauthenticated",
          "The access token's session has ended"
        )
      }
      return actor
    },
  }
}
