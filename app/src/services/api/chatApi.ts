import { LIMITS, type Message, type Role } from "@fusewell/contract"
import { original } from "@reduxjs/toolkit"
import type { AxiosInstance } from "axios"
import type { AppThunk, RootState } from "store/types"
import { api } from "./api"
import { callRoute } from "./callRoute"
import { createQueryFn, defineList, defineQuery } from "./defineEndpoint"
import {
  appendOlderPage,
  fetchLatestMessages,
  getNewestSequence,
  mergeLatestMessages,
  type MessagePage,
} from "./messagePages"
import type { FetchPage } from "./paging"

interface OlderMessagesArgs {
  threadId: string
  cursor: string
}

function bindThread(http: AxiosInstance, id: string): FetchPage<Message> {
  return (query) => callRoute(http, "listMessages", { params: { id }, query })
}

export function selectMessages(
  state: RootState,
  threadId: string
): MessagePage | undefined {
  return chatApi.endpoints.listMessages.select(threadId)(state).data
}

/** `update` gets the plain page, since a draft would proxy thousands of messages. */
function replaceMessages(
  threadId: string,
  update: (page: MessagePage) => MessagePage
): AppThunk {
  return chatApi.util.updateQueryData("listMessages", threadId, (draft) =>
    update(original(draft) ?? draft)
  )
}

/** Adds a live message to its cached thread, or refetches the thread after a gap. */
export function storeMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { threadId, sequence } = message
    const page = selectMessages(getState(), threadId)
    const expectedSequence = page && getNewestSequence(page) + 1
    if (sequence === expectedSequence) {
      dispatch(
        replaceMessages(threadId, ({ items, nextCursor }) => ({
          items: [message, ...items],
          nextCursor,
        }))
      )
    } else if (!expectedSequence || sequence > expectedSequence) {
      dispatch(api.util.invalidateTags([{ type: "Messages", id: threadId }]))
    }
  }
}

export function storeReadReceipt(
  threadId: string,
  readerRole: Role,
  sequence: number
): AppThunk {
  function isNewlyRead(message: Message) {
    return (
      message.state === "sent" &&
      message.senderRole !== readerRole &&
      message.sequence <= sequence
    )
  }
  return replaceMessages(threadId, (page) => ({
    ...page,
    items: page.items.map((message) =>
      isNewlyRead(message) ? { ...message, state: "read" } : message
    ),
  }))
}

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreads: defineList(build, "listThreads", "ThreadList"),
    countThreads: defineQuery(build, "countThreads", {
      provides: () => ["ThreadList"],
    }),
    getSupportThread: defineQuery(build, "getSupportThread", {
      provides: () => ["Thread"],
    }),
    getThread: defineQuery(build, "getThread", {
      provides: ({ params }) => [{ type: "Thread", id: params.id }],
    }),
    // Not an infinite query, whose page fetches overwrite messages that arrive meanwhile.
    listMessages: build.query<MessagePage, string>({
      queryFn: createQueryFn((threadId: string, { http, cachedData }) =>
        fetchLatestMessages(
          cachedData as MessagePage | undefined,
          bindThread(http, threadId)
        )
      ),
      merge: (draft, latest) =>
        mergeLatestMessages(original(draft) ?? draft, latest),
      providesTags: (_page, _error, id) => [{ type: "Messages", id }],
    }),
    loadOlderMessages: build.mutation<MessagePage, OlderMessagesArgs>({
      queryFn: createQueryFn(
        ({ threadId, cursor }: OlderMessagesArgs, { http }) =>
          bindThread(http, threadId)({ cursor, limit: LIMITS.pageSize.max })
      ),
      async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => undefined)
        if (!reply) return
        dispatch(
          replaceMessages(threadId, (page) => appendOlderPage(page, reply.data))
        )
      },
    }),
  }),
})

export const {
  useListThreadsInfiniteQuery,
  useCountThreadsQuery,
  useGetSupportThreadQuery,
  useGetThreadQuery,
  useListMessagesQuery,
  useLoadOlderMessagesMutation,
} = chatApi
