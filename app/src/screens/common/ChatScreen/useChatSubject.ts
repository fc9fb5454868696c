import type { Thread } from "@fusewell/contract"
import { skipToken } from "@reduxjs/toolkit/query"
import type { RootStackParamList } from "navigation/types"
import { isGoneError } from "services/api/ApiError"
import { toThread } from "services/api/cachedThread"
import {
  useGetSupportThreadQuery,
  useGetThreadQuery,
} from "services/api/chatApi"
import { useGetRequestQuery } from "services/api/requestApi"

export type ChatSubject = Pick<
  Thread,
  "id" | "request" | "customerId" | "customerName" | "customerPhone"
>

function toIdArgs(id: string | null | undefined) {
  return id ? { params: { id } } : skipToken
}

/** Offline, a cached request stands in for a thread that was never opened. */
export function useChatSubject(params: RootStackParamList["Chat"]) {
  const isSupport = !params.threadId
  const supportQuery = useGetSupportThreadQuery(undefined, { skip: !isSupport })
  const queryById = useGetThreadQuery(toIdArgs(params.threadId))
  const threadQuery = isSupport ? supportQuery : queryById
  const thread = threadQuery.currentData

  const requestId = params.requestId ?? thread?.requestId
  const request = useGetRequestQuery(toIdArgs(requestId)).currentData

  const subject = isGoneError(threadQuery.error)
    ? undefined
    : (thread ?? (request && toThread(request)))
  return { subject, request, threadQuery }
}
