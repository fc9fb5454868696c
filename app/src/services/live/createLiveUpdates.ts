import type { ServerFrame } from "@fusewell/contract"
import { api } from "services/api/api"
import { storeMessage, storeReadReceipt } from "services/api/chatApi"
import { requestApi } from "services/api/requestApi"
import { getStaffTags } from "services/api/staffApi"
import {
  getRequestTags,
  getThreadTags,
  TAG_TYPES,
  type Tag,
} from "services/api/tags"
import type {
  AccountService,
  EngineContext,
  SyncTrigger,
} from "services/engine/types"
import type { Connection } from "./createConnection"
import { prefetchRequest } from "./prefetch"

/** Turns the socket's frames into cache updates and sync triggers. */
export function createLiveUpdates(
  { store, timings }: EngineContext,
  connection: Connection,
  syncAll: (trigger: SyncTrigger) => void
): AccountService {
  const changedRequestIds = new Set<string>()
  let staleTags: Tag[] = []
  let flushTimer: ReturnType<typeof setTimeout> | undefined

  function clearBatch(): void {
    clearTimeout(flushTimer)
    flushTimer = undefined
    staleTags = []
    changedRequestIds.clear()
  }

  /** A cached request is refreshed even with no screen on it, so that its offline copy is current. */
  function refreshCachedRequest(requestId: string): void {
    const args = { params: { id: requestId } }
    const selectRequest = requestApi.endpoints.getRequest.select(args)
    if (selectRequest(store.getState()).data) {
      store.dispatch(prefetchRequest(requestId, 0))
    }
  }

  function flushBatch(): void {
    store.dispatch(api.util.invalidateTags([...new Set(staleTags)]))
    changedRequestIds.forEach(refreshCachedRequest)
    const isChange = changedRequestIds.size > 0 || staleTags.includes("Firm")
    clearBatch()
    if (isChange) syncAll("change")
  }

  function markStale(tags: Tag[]): void {
    staleTags.push(...tags)
    flushTimer ??= setTimeout(flushBatch, timings.coalesceWindowMs)
  }

  function invalidateAll(): void {
    store.dispatch(api.util.invalidateTags([...TAG_TYPES]))
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case "ready":
      case "resync":
        invalidateAll()
        return syncAll("reconnect")
      case "message:new":
        store.dispatch(storeMessage(frame.message))
        return markStale(getThreadTags(frame.message.threadId, frame.requestId))
      case "message:ack":
        return markStale(["ThreadList"])
      case "message:read": {
        const { threadId, requestId, readerRole, sequence } = frame
        store.dispatch(storeReadReceipt(threadId, readerRole, sequence))
        return markStale(getThreadTags(threadId, requestId))
      }
      case "request:changed":
        changedRequestIds.add(frame.requestId)
        return markStale(getRequestTags(frame.requestId))
      case "office:changed":
        return markStale([{ type: "Office", id: frame.requestId }])
      case "thread:resolved":
        return markStale(getThreadTags(frame.threadId, null))
      case "account:changed":
        return markStale(["Account"])
      case "firm:changed":
        return markStale(["Firm"])
      case "staff:changed":
        return markStale(getStaffTags())
      case "customer:erased":
        return markStale([...TAG_TYPES])
    }
  }

  /** Without a socket, as behind a proxy that blocks it, no `ready` frame starts the catch-up. */
  function sync(trigger: SyncTrigger): void {
    const { isOnline, isConnected } = store.getState().device
    if (trigger === "foreground" && isOnline && !isConnected) invalidateAll()
  }

  connection.subscribe(handleFrame)
  return { sync, stop: clearBatch }
}
