import type { RequestDetail, Thread } from "@fusewell/contract"
import { weakMapMemoize } from "@reduxjs/toolkit"
import type { RootState } from "store/types"
import { chatApi } from "./chatApi"
import { requestApi } from "./requestApi"

/** What a request says of its thread. Memoized, so that a selector can return it. */
export const toThread = weakMapMemoize((request: RequestDetail): Thread => ({
  id: request.threadId,
  requestId: request.id,
  request,
  customerId: request.customer.id,
  customerName: request.customer.fullName,
  customerPhone: request.customer.phone,
  lastMessage: null,
  lastMessageAt: null,
  unreadCount: request.unreadCount,
  isAwaitingReply: false,
}))

/** Finds a thread in any of the cache entries from which its chat can open. */
export function selectCachedThread(
  state: RootState,
  threadId: string
): Thread | undefined {
  const { getThread, getSupportThread } = chatApi.endpoints
  const thread = [
    getThread.select({ params: { id: threadId } })(state).data,
    getSupportThread.select()(state).data,
  ].find((candidate) => candidate?.id === threadId)
  if (thread) return thread

  const request = requestApi.util
    .selectEntriesForEndpoint(state, "getRequest")
    .find(({ data }) => data?.threadId === threadId)?.data
  return request && toThread(request)
}
