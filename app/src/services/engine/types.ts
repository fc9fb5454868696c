import type { User } from "@fusewell/contract"
import type { AxiosInstance } from "axios"
import type { Services } from "services/ports/Services"
import type { TokenManager } from "services/session/tokenManager"
import type { AppStore } from "store/types"
import type { Timings } from "./timings"

export interface EngineContext {
  services: Services
  store: AppStore
  /** Sends the session's bearer token, and cancels its calls when the session ends. */
  http: AxiosInstance
  tokens: TokenManager
  timings: Timings
}

/**
 * `launch` also follows a sign-in. `network` is any change of connectivity.
 * `reconnect` means that the socket delivers again and frames may have been
 * missed. `change` follows a burst of `request:changed` or `firm:changed` frames.
 */
export type SyncTrigger =
  "launch" | "foreground" | "network" | "reconnect" | "change"

/** A part of the engine that works for the signed-in account. */
export interface AccountService {
  start?(user: User): void
  /** Called only between `start` and `stop`. After a rejection, the next trigger is the retry. */
  sync?(trigger: SyncTrigger): void | Promise<void>
  stop?(): void
  /**
   * Removes what the account left outside its `account:` records and its files.
   * It runs again at each launch, foreground and sign-in while no account owns
   * the device, so it must be idempotent. An expired session does not call it.
   */
  wipe?(): Promise<void>
}
