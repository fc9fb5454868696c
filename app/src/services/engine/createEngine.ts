import { persistStore, type Persistor } from "redux-persist"
import { firmApi } from "services/api/firmApi"
import { createDrafts } from "services/drafts/createDrafts"
import { createDocuments } from "services/files/createDocuments"
import { createConnection } from "services/live/createConnection"
import { createErasureSync } from "services/live/createErasureSync"
import { createLiveUpdates } from "services/live/createLiveUpdates"
import { createPrefetcher } from "services/live/createPrefetcher"
import { createReadReceipts } from "services/live/createReadReceipts"
import { createItemSender } from "services/outbox/createItemSender"
import { createOutbox } from "services/outbox/createOutbox"
import { createAttachments } from "services/photos/createAttachments"
import { createPhotoCache } from "services/photos/createPhotoCache"
import type { Services } from "services/ports/Services"
import { createReminders } from "services/reminders/createReminders"
import { createAuthorizedHttp } from "services/session/authorizedHttp"
import { createLanguageSync } from "services/session/createLanguageSync"
import { createSession } from "services/session/createSession"
import { createTokenManager } from "services/session/tokenManager"
import { createStore } from "store/createStore"
import { deviceChanged } from "store/deviceSlice"
import { DEFAULT_TIMINGS } from "./timings"
import type { AccountService, EngineContext, SyncTrigger } from "./types"

export type Engine = ReturnType<typeof createEngine>

/** Builds everything below the screens. It imports no React Native and keeps no global state. */
export function createEngine(services: Services, timings = DEFAULT_TIMINGS) {
  const tokens = createTokenManager(services, (reason): void => {
    void session.endSession(reason)
  })
  const http = createAuthorizedHttp(services.http, tokens)
  const store = createStore(services.storage, http)
  const context: EngineContext = { services, store, http, tokens, timings }

  const connection = createConnection(context)
  const drafts = createDrafts(context)
  const photoCache = createPhotoCache(context)
  const attachments = createAttachments(context, photoCache)
  const documents = createDocuments(context)
  const sendItem = createItemSender(context, connection, attachments)
  const outbox = createOutbox(context, sendItem, attachments)
  const readReceipts = createReadReceipts(context, connection)
  const language = createLanguageSync(context)
  const reminders = createReminders(context)
  const erasures = createErasureSync(context, connection, [
    drafts,
    outbox,
    attachments,
    photoCache,
    documents,
  ])

  const accountServices: AccountService[] = [
    connection,
    createLiveUpdates(context, connection, syncAll),
    createPrefetcher(context, photoCache),
    outbox,
    attachments,
    photoCache,
    documents,
    readReceipts,
    language,
    erasures,
    reminders,
  ]

  let persistor: Persistor | undefined
  let unsubscribeFromNetwork: (() => void) | undefined

  const session = createSession(context, {
    accountServices,
    onStarted: () => syncAll("launch"),
    flushStore,
  })

  function flushStore(): void {
    void persistor?.flush()
  }

  function syncAll(trigger: SyncTrigger): void {
    if (store.getState().session.user) {
      void Promise.allSettled(
        accountServices.map(async (service) => service.sync?.(trigger))
      )
    } else {
      void session.finishSignOut()
      void store.dispatch(
        firmApi.util.prefetch("getFirm", undefined, { force: true })
      )
    }
  }

  /** Resolves once the stored state is loaded. It waits for no request when a user is stored. */
  async function start(): Promise<void> {
    let isStarted = false
    unsubscribeFromNetwork = services.connectivity.subscribe((isOnline) => {
      store.dispatch(deviceChanged({ isOnline }))
      if (isStarted) syncAll("network")
    })
    await new Promise<void>((resolve) => {
      persistor = persistStore(store, null, resolve)
    })
    await session.restoreSession()
    isStarted = true
    if (!store.getState().session.user) syncAll("launch")
  }

  function stop(): void {
    unsubscribeFromNetwork?.()
    session.suspendSession()
    flushStore()
    persistor?.pause()
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground === store.getState().device.isForeground) return
    store.dispatch(deviceChanged({ isForeground }))
    if (isForeground) syncAll("foreground")
    else flushStore()
  }

  return {
    services,
    store,
    session,
    language,
    connection,
    drafts,
    outbox,
    attachments,
    photoCache,
    documents,
    readReceipts,
    reminders,
    start,
    stop,
    setForeground,
  }
}
