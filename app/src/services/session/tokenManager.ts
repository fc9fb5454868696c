import type { TokenPair } from "@fusewell/contract"
import { ApiError, toApiError, type ApiErrorCode } from "services/api/ApiError"
import type { Services } from "services/ports/Services"
import type { SignOutReason } from "store/sessionSlice"

const REASONS_BY_REFUSAL: Partial<Record<ApiErrorCode, SignOutReason>> = {
  unauthenticated: "expired",
  session_expired: "expired",
  session_revoked: "revoked",
  account_deleted: "deleted",
}

/** The credentials of one sign-in. Work that holds them can never run as a later account. */
export interface Credentials {
  /** Aborts when the session ends. */
  signal: AbortSignal
  getAccessToken(): string
  /** Resolves with a successor to `staleToken`. Concurrent callers share one refresh. */
  refreshAccessToken(staleToken: string): Promise<string>
}

export interface TokenManager {
  getCredentials(): Credentials | undefined
  activate(tokens: TokenPair): void
  deactivate(): void
}

export function createSessionEndedError(): ApiError {
  return new ApiError({ code: "unauthenticated", message: "The session ended" })
}

/** Calls `onRefused` when the server refuses a refresh, and never after a network failure. */
export function createTokenManager(
  { authBackend, keychain }: Services,
  onRefused: (reason: SignOutReason) => void
): TokenManager {
  let controller: AbortController | undefined
  let credentials: Credentials | undefined

  function createCredentials(
    initialTokens: TokenPair,
    signal: AbortSignal
  ): Credentials {
    let tokens = initialTokens
    let runningRefresh: Promise<string> | undefined

    async function rotateTokens(): Promise<string> {
      try {
        tokens = await authBackend.refreshSession(tokens.refreshToken)
      } catch (error) {
        const reason = REASONS_BY_REFUSAL[toApiError(error).code]
        if (reason && !signal.aborted) onRefused(reason)
        throw error
      }
      if (signal.aborted) throw createSessionEndedError()
      await keychain.writeTokens(tokens)
      return tokens.accessToken
    }

    async function refreshAccessToken(staleToken: string): Promise<string> {
      if (signal.aborted) throw createSessionEndedError()
      if (staleToken !== tokens.accessToken) return tokens.accessToken
      runningRefresh ??= rotateTokens().finally(() => {
        runningRefresh = undefined
      })
      return runningRefresh
    }

    return {
      signal,
      getAccessToken: () => tokens.accessToken,
      refreshAccessToken,
    }
  }

  function deactivate(): void {
    controller?.abort()
    credentials = undefined
  }

  function activate(tokens: TokenPair): void {
    deactivate()
    controller = new AbortController()
    credentials = createCredentials(tokens, controller.signal)
  }

  return { getCredentials: () => credentials, activate, deactivate }
}
