import { setMaxListeners } from "node:events"
import { chatApi, selectMessages } from "services/api/chatApi"
import { createEngine } from "services/engine/createEngine"
import { onTestFinished, vi } from "vitest"

// Every call of a session listens to one abort signal, which Node reports as a leak.
setMaxListeners(0)

export function waitUntil(predicate, timeout = 30_000) {
  return vi.waitUntil(predicate, { timeout, interval: 5 })
}

/** The app without its screens: the real engine on `services`. */
export class HeadlessPhone {
  constructor(services, timings) {
    this.services = services
    this.timings = timings
    onTestFinished(() => this.engine?.stop())
  }

  get state() {
    return this.engine.store.getState()
  }

  get user() {
    return this.state.session.user
  }

  get outboxItems() {
    return this.state.outbox.items
  }

  /** A cold start: storage, keychain and files persist. */
  async launchApp() {
    this.engine?.stop()
    this.engine = createEngine(this.services, this.timings)
    await this.engine.start()
  }

  dispatch(action) {
    return this.engine.store.dispatch(action)
  }

  setOnline(isOnline) {
    this.services.connectivity.setOnline(isOnline)
  }

  /** Waits for the socket and for the catch-up that follows it. */
  waitForIdle() {
    return waitUntil(
      () =>
        this.state.device.isConnected &&
        Object.values(this.state.api.queries).every(
          ({ status }) => status !== "pending"
        )
    )
  }

  waitForEmptyOutbox(timeout) {
    return waitUntil(() => this.outboxItems.length === 0, timeout)
  }

  /** Subscribes as a screen does, and resolves once the fetch has settled. */
  async openQuery(endpoint, args) {
    const subscription = this.dispatch(endpoint.initiate(args))
    await subscription
    return {
      getData: () => this.getCachedData(endpoint, args),
      close: subscription.unsubscribe,
    }
  }

  /** Opens a query and leaves it, so that only the cache holds it. */
  async visitQuery(endpoint, args) {
    const query = await this.openQuery(endpoint, args)
    query.close()
  }

  getCachedData(endpoint, args) {
    return endpoint.select(args)(this.state).data
  }

  openThread(threadId) {
    return this.openQuery(chatApi.endpoints.listMessages, threadId)
  }

  /** Returns the cached texts of the thread, oldest first. */
  listMessageTexts(threadId) {
    const messages = selectMessages(this.state, threadId)?.items ?? []
    return messages.map(({ text }) => text).reverse()
  }

  enqueueItem(fields) {
    const defaults = { customerId: this.user.id, photos: [] }
    return this.engine.outbox.enqueueItem({ ...defaults, ...fields })
  }

  sendMessage(threadId, text, fields) {
    return this.enqueueItem({ kind: "message", threadId, text, ...fields })
  }

  async pickPhoto(content, threadId) {
    const { files } = this.services
    files.contents.set("picker/photo.jpg", content)
    const uri = await files.getFileUri("picker/photo.jpg")
    const picked = { uri, width: 64, height: 48 }
    return this.engine.attachments.importPhoto(picked, threadId)
  }

  /** Returns every stored key and value as one text, after the write that leaving the app causes. */
  dumpStorage() {
    this.engine.setForeground(false)
    const text = [...this.services.storage.values].flat().join("\n")
    this.engine.setForeground(true)
    return text
  }
}
