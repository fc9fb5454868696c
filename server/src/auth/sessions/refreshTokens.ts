import { createHash, randomBytes } from "node:crypto"
import { millisecondsInDay } from "date-fns/constants"
import { computeKeyedHash } from "../keyedHash"

const MAX_IDLE_DAYS = 180
const TOKEN_BYTES = 32

export function generateRefreshToken(): string {
  return randomBytes(TOKEN_BYTES).toString("base64url")
}

/** The successor is derived, so a retry returns the same token as the reply that was lost. */
export function deriveNextRefreshToken(
  tokenSecret: string,
  refreshToken: string
): string {
  return computeKeyedHash(tokenSecret, "refresh_token", refreshToken).toString(
    "base64url"
  )
}

export function hashRefreshToken(refreshToken: string): Buffer {
  return createHash("sha256").update(refreshToken).digest()
}

/** A session that was last used at or before the result has expired. */
export function getSessionExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - MAX_IDLE_DAYS * millisecondsInDay)
}
