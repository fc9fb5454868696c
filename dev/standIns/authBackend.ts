import type { ErrorCode, TokenPair, User } from "@fusewell/contract"
import { ApiError, type ApiErrorCode } from "services/api/ApiError"
import type { AuthBackend } from "services/ports/AuthBackend"

const MAX_WRONG_ATTEMPT_COUNT = 5
const LOCK_SECONDS = 15 * 60
const RESEND_SECONDS = 30

interface Session {
  user: User
  tokens: TokenPair
  /** Stays valid, so that a refresh whose reply was lost can be repeated. */
  previousRefreshToken?: string
  isAccessTokenExpired: boolean
  endCode?: ErrorCode
}

export interface StandInAuthBackend extends AuthBackend {
  readCode(phone: string): string | undefined
  findUser(accessToken: string): User | undefined
  expireAccessTokens(): void
  /** Makes every session's next refresh fail with `code`. */
  endSessions(code: ErrorCode): void
}

function createError(code: ApiErrorCode, retryAfter?: number): ApiError {
  return new ApiError({ code, message: `Stand-in: ${code}`, retryAfter })
}

function createTokens(): TokenPair {
  return { accessToken: crypto.randomUUID(), refreshToken: crypto.randomUUID() }
}

/** An auth backend in memory that signs in `users`. */
export function createStandInAuthBackend(users: User[]): StandInAuthBackend {
  const codesByPhone = new Map<string, string>()
  const wrongAttemptCounts = new Map<string, number>()
  const sessions: Session[] = []

  function assertUnlocked(phone: string): void {
    if (wrongAttemptCounts.get(phone) === MAX_WRONG_ATTEMPT_COUNT) {
      throw createError("sign_in_locked", LOCK_SECONDS)
    }
  }

  function findSession(refreshToken: string): Session | undefined {
    return sessions.find(({ tokens, previousRefreshToken }) =>
      [tokens.refreshToken, previousRefreshToken].includes(refreshToken)
    )
  }

  return {
    async requestCode({ phone }) {
      assertUnlocked(phone)
      const code = String(Math.floor(Math.random() * 1e6)).padStart(6, "0")
      codesByPhone.set(phone, code)
      return { resendAfter: RESEND_SECONDS }
    },

    async verifyCode({ phone, code }) {
      assertUnlocked(phone)
      const user = users.find((candidate) => candidate.phone === phone)
      if (!user || code !== codesByPhone.get(phone)) {
        wrongAttemptCounts.set(phone, (wrongAttemptCounts.get(phone) ?? 0) + 1)
        assertUnlocked(phone)
        throw createError("wrong_code")
      }
      codesByPhone.delete(phone)
      wrongAttemptCounts.delete(phone)
      const tokens = createTokens()
      sessions.push({ user, tokens, isAccessTokenExpired: false })
      return { ...tokens, user }
    },

    async refreshSession(refreshToken) {
      const session = findSession(refreshToken)
      if (!session) throw createError("session_expired")
      if (session.endCode) throw createError(session.endCode)
      session.previousRefreshToken = refreshToken
      session.tokens = createTokens()
      session.isAccessTokenExpired = false
      return session.tokens
    },

    async signOut(refreshToken) {
      const session = findSession(refreshToken)
      if (session) session.endCode = "session_revoked"
    },

    readCode: (phone) => codesByPhone.get(phone),

    findUser: (accessToken) =>
      sessions.find(
        ({ tokens, isAccessTokenExpired, endCode }) =>
          tokens.accessToken === accessToken &&
          !isAccessTokenExpired &&
          !endCode
      )?.user,

    expireAccessTokens() {
      for (const session of sessions) session.isAccessTokenExpired = true
    },

    endSessions(code) {
      for (const session of sessions) session.endCode = code
    },
  }
}
