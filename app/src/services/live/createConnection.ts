import {
  CLOSE_CODE_UNAUTHENTICATED,
  type ClientFrame,
  type ClientFrameOf,
  type ServerFrame,
} from "@fusewell/contract"
import { getRetryDelayMs } from "services/engine/timings"
import type { EngineContext, SyncTrigger } from "services/engine/types"
import type { Credentials } from "services/session/tokenManager"
import { deviceChanged } from "store/deviceSlice"
import { createDisconnectedError, openLink, type Link } from "./openLink"

export type Connection = ReturnType<typeof createConnection>
type FrameListener = (frame: ServerFrame) => void

/** The one owner of the socket: keeps a link open while a user is signed in and online. */
export function createConnection(context: EngineContext) {
  const { services, store, tokens, timings } = context
  const frameListeners = new Set<FrameListener>()
  let link: Link | undefined
  let failureCount = 0
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let renewalTimer: ReturnType<typeof setInterval> | undefined

  function getReadyLink(): Link | undefined {
    return store.getState().device.isConnected ? link : undefined
  }

  /** After a failed refresh the server closes the socket at expiry, which retries it. */
  async function renewToken(credentials: Credentials): Promise<void> {
    const token = await credentials
      .refreshAccessToken(credentials.getAccessToken())
      .catch(() => undefined)
    if (token) sendFrame({ type: "token:renew", token })
  }

  function connect(): void {
    const credentials = tokens.getCredentials()
    if (link || !credentials || !store.getState().device.isOnline) return

    const accessToken = credentials.getAccessToken()
    renewalTimer = setInterval(
      () => void renewToken(credentials),
      timings.tokenRenewalIntervalMs
    )
    link = openLink(services.chatSocket, accessToken, timings, {
      onFrame(frame) {
        if (frame.type === "ready") {
          store.dispatch(deviceChanged({ isConnected: true }))
        } else {
          // Not on `ready`: a server that accepts and then drops still needs the backoff.
          failureCount = 0
        }
        for (const listener of frameListeners) listener(frame)
      },
      async onLost(closeCode) {
        disconnect()
        if (closeCode === CLOSE_CODE_UNAUTHENTICATED) {
          await Promise.allSettled([
            credentials.refreshAccessToken(accessToken),
          ])
        }
        if (!credentials.signal.aborted) scheduleReconnect()
      },
    })
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer)
    reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount, timings))
    failureCount += 1
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer)
    clearInterval(renewalTimer)
    link?.close()
    link = undefined
    store.dispatch(deviceChanged({ isConnected: false }))
  }

  function sync(trigger: SyncTrigger): void {
    if (trigger === "reconnect" || trigger === "change") return
    failureCount = 0
    if (!store.getState().device.isOnline) disconnect()
    else if (link) link.probe()
    else connect()
  }

  /** Drops `frame` while disconnected. */
  function sendFrame(frame: ClientFrame): void {
    getReadyLink()?.send(frame)
  }

  /** Resolves with the ack. Rejects with the server's refusal, or with `network_error`. */
  async function sendMessage(frame: ClientFrameOf<"message:send">) {
    const readyLink = getReadyLink()
    if (!readyLink) throw createDisconnectedError()
    return readyLink.sendMessage(frame)
  }

  /** Returns the unsubscribe function. */
  function subscribe(listener: FrameListener): () => void {
    frameListeners.add(listener)
    return () => frameListeners.delete(listener)
  }

  return { sync, stop: disconnect, sendFrame, sendMessage, subscribe }
}
