import type {
  CodeReceipt,
  RouteInput,
  TokenPair,
  User,
} from "@fusewell/contract"
import { api } from "services/api/api"
import { callRoute } from "services/api/callRoute"
import type { AccountService, EngineContext } from "services/engine/types"
import { removeAccountRecords } from "services/storage/accountRecords"
import { selectLanguage } from "store/selectors"
import {
  sessionRevoked,
  signedIn,
  signedOut,
  type SignOutReason,
} from "store/sessionSlice"

type CodeRequest = Pick<RouteInput<"requestCode">["body"], "phone" | "channel">
type CodeAnswer = Pick<RouteInput<"verifyCode">["body"], "phone" | "code">

interface SessionOptions {
  accountServices: AccountService[]
  onStarted(): void
  flushStore(): void
}

export function createSession(
  { services, store, http, tokens }: EngineContext,
  { accountServices, onStarted, flushStore }: SessionOptions
) {
  const { authBackend, keychain, device } = services
  let lastWipe: Promise<void> = Promise.resolve()

  function getSessionState() {
    return store.getState().session
  }

  /** Resolves when this wipe and every earlier one have ended. */
  function wipeAccountData(): Promise<void> {
    removeAccountRecords(services.storage)
    lastWipe = Promise.allSettled([
      lastWipe,
      services.files.removeAllFiles(),
      ...accountServices.map((service) => service.wipe?.()),
    ]).then(() => undefined)
    return lastWipe
  }

  async function startSession(user: User, tokenPair: TokenPair): Promise<void> {
    if (getSessionState().dataOwnerId !== user.id) {
      store.dispatch(api.util.resetApiState())
      await wipeAccountData()
    }
    tokens.activate(tokenPair)
    store.dispatch(signedIn(user))
    flushStore()
    for (const service of accountServices) service.start?.(user)
    onStarted()
  }

  /** Stops all work for the account and leaves its stored state alone. */
  function suspendSession(): void {
    tokens.deactivate()
    for (const service of accountServices) service.stop?.()
  }

  /** `reason` is null for the user's own sign-out. Only `expired` keeps the account's data. */
  async function endSession(reason: SignOutReason | null): Promise<void> {
    suspendSession()
    store.dispatch(signedOut(reason))
    store.dispatch(api.util.resetApiState())
    flushStore()
    await Promise.allSettled([
      reason !== null && keychain.clearTokens(),
      reason !== "expired" && wipeAccountData(),
    ])
  }

  /** The refresh token stays in the keychain until the server has revoked it. */
  async function revokePendingSession(): Promise<void> {
    if (!getSessionState().isRevocationPending) return
    const tokenPair = await keychain.readTokens()
    if (tokenPair) await authBackend.signOut(tokenPair.refreshToken)
    if (!getSessionState().isRevocationPending) return
    await keychain.clearTokens()
    store.dispatch(sessionRevoked())
  }

  /** Completes a sign-out that a crash or a missing network interrupted. */
  async function finishSignOut(): Promise<void> {
    await Promise.allSettled([
      revokePendingSession(),
      getSessionState().dataOwnerId === null && wipeAccountData(),
    ])
  }

  /** Recovers from a keychain that has tokens while the stored user is missing or unreadable. */
  async function recoverSession(tokenPair: TokenPair): Promise<void> {
    tokens.activate(tokenPair)
    try {
      const user = await callRoute(http, "getMe", {})
      await startSession(user, (await keychain.readTokens()) ?? tokenPair)
    } catch {
      tokens.deactivate()
    }
  }

  async function restoreSession(): Promise<void> {
    const { user, isRevocationPending } = getSessionState()
    const tokenPair = await keychain.readTokens().catch(() => null)
    if (user && tokenPair) await startSession(user, tokenPair)
    else if (user) await endSession("expired")
    else if (tokenPair && !isRevocationPending) await recoverSession(tokenPair)
  }

  function requestCode(request: CodeRequest): Promise<CodeReceipt> {
    const language = selectLanguage(store.getState(), device)
    return authBackend.requestCode({ ...request, language })
  }

  async function verifyCode(answer: CodeAnswer): Promise<User> {
    const { user, ...tokenPair } = await authBackend.verifyCode({
      ...answer,
      deviceName: device.modelName,
      language: selectLanguage(store.getState(), device),
    })
    // The new tokens overwrite the old ones, so this is the last attempt to revoke those.
    await revokePendingSession().catch(() => store.dispatch(sessionRevoked()))
    await keychain.writeTokens(tokenPair)
    await startSession(user, tokenPair)
    return user
  }

  /** Works offline: the server is told at the next contact. */
  async function signOut(): Promise<void> {
    await endSession(null)
    void finishSignOut()
  }

  async function deleteAccount(): Promise<void> {
    try {
      await callRoute(http, "deleteMe", {})
    } catch (error) {
      // The socket can report the deletion first, which cancels this call.
      if (getSessionState().signOutReason !== "deleted") throw error
    }
    await endSession("deleted")
  }

  return {
    restoreSession,
    suspendSession,
    endSession,
    finishSignOut,
    requestCode,
    verifyCode,
    signOut,
    deleteAccount,
  }
}
