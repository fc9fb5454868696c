import { LIMITS, type Message, type Role } from "@fusewell/contract"
import { original } from "@reduxjs/toolkit"
import type { AxiosInstance } from "axios"
import type { AppThunk, RootState } from "store/types"
import { api } from "./api"
import { callRoute } from "./callRoute"
import { createScreenQueryHook } from "./createScreenQueryHook"
import {
  createQueryFn,
  defineList,
  defineMutation,
  defineQuery,
} from "./defineEndpoint"
import {
  fetchLatestMessages,
  getNewestSequence,
  MAX_RUN_LENGTH,
  mergeLatestMessages,
  type MessagePage,
} from "./messagePages"
import { PAGING_OPTIONS, type CursorTrail, type FetchPage } from "./paging"
import { getThreadTags } from "./tags"

interface OlderMessagesArgs {
  threadId: string
  /** The `nextCursor` of the thread's latest run. */
  cursor: string
}

interface OlderPageArgs {
  queryArg: OlderMessagesArgs
  pageParam: CursorTrail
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
    const expectedSequence =
      page && page.items.length < MAX_RUN_LENGTH
        ? getNewestSequence(page) + 1
        : undefined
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
  function markPageRead(page: MessagePage): MessagePage {
    const items = page.items.map((message): Message =>
      isNewlyRead(message) ? { ...message, state: "read" } : message
    )
    return { ...page, items }
  }

  return (dispatch, getState) => {
    dispatch(replaceMessages(threadId, markPageRead))
    const { selectCachedArgsForQuery, updateQueryData } = chatApi.util
    for (const args of selectCachedArgsForQuery(
      getState(),
      "listOlderMessages"
    )) {
      if (args.threadId !== threadId) continue
      dispatch(
        updateQueryData("listOlderMessages", args, (draft) => {
          draft.pages = draft.pages.map(markPageRead)
        })
      )
    }
  }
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
    resolveThread: defineMutation(build, "resolveThread", {
      invalidates: ({ params }) => getThreadTags(params.id, null),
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
    listOlderMessages: build.infiniteQuery<
      MessagePage,
      OlderMessagesArgs,
      CursorTrail
    >({
      queryFn: createQueryFn(
        ({ queryArg, pageParam }: OlderPageArgs, { http }) => {
          const fetchPage = bindThread(http, queryArg.threadId)
          const cursor = pageParam.at(-1) ?? queryArg.cursor
          return fetchPage({ cursor, limit: LIMITS.pageSize.max })
        }
      ),
      infiniteQueryOptions: PAGING_OPTIONS,
      providesTags: (_pages, _error, { threadId }) => [
        { type: "Messages", id: threadId },
      ],
      keepUnusedDataFor: 0,
    }),
  }),
})

export const {
  useListThreadsInfiniteQuery,
  useListOlderMessagesInfiniteQuery,
  useResolveThreadMutation,
} = chatApi

export const useCountThreadsQuery = createScreenQueryHook(
  chatApi.useCountThreadsQuery
)
export const useGetSupportThreadQuery = createScreenQueryHook(
  chatApi.useGetSupportThreadQuery
)
export const useGetThreadQuery = createScreenQueryHook(
  chatApi.useGetThreadQuery
)
export const useListMessagesQuery = createScreenQueryHook(
  chatApi.useListMessagesQuery
)
