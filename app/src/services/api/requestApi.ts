import { requestSummarySchema, type RequestDetail } from "@fusewell/contract"
import type { AppThunk } from "store/types"
import { api } from "./api"
import { createScreenQueryHook } from "./createScreenQueryHook"
import { defineList, defineMutation, defineQuery } from "./defineEndpoint"
import { createRowUpdate, replaceItem } from "./paging"
import { getRequestTags, type Tag } from "./tags"

function updateRequestRows(request: RequestDetail): AppThunk {
  return (dispatch, getState) => {
    const { selectEntriesForEndpoint, updateQueryData } = requestApi.util
    const summary = requestSummarySchema.parse(request)
    for (const list of selectEntriesForEndpoint(getState(), "listRequests")) {
      const update = createRowUpdate(list.data, summary)
      dispatch(updateQueryData("listRequests", list.originalArgs, update))
    }
  }
}

function storeRequest(request: RequestDetail): AppThunk {
  return (dispatch) => {
    const arg = { params: { id: request.id } }
    dispatch(
      requestApi.util.upsertQueryEntries(
        [{ endpointName: "getRequest", arg, value: request }],
        { ignoreEarlierFetches: true, keepRequestState: true }
      )
    )
    dispatch(updateRequestRows(request))
  }
}

/** Also lists the request among the open ones, where it replaces its outbox item. */
function storeNewRequest(request: RequestDetail): AppThunk {
  return (dispatch, getState) => {
    dispatch(storeRequest(request))
    const { selectCachedArgsForQuery, updateQueryData } = requestApi.util
    const summary = requestSummarySchema.parse(request)
    for (const args of selectCachedArgsForQuery(getState(), "listRequests")) {
      if ((args.query.status ?? "open") !== "open") continue
      dispatch(
        updateQueryData("listRequests", args, ({ pages: [head] }) => {
          if (head && !replaceItem(head.items, summary)) {
            head.items.unshift(summary)
          }
        })
      )
    }
  }
}

export function updateRequest(
  requestId: string,
  update: (request: RequestDetail) => void
): AppThunk {
  const args = { params: { id: requestId } }
  return requestApi.util.updateQueryData("getRequest", args, update)
}

/** The options of a mutation that replies with the whole request. */
export const requestReplyOptions = {
  invalidates: (_args: unknown, request?: RequestDetail): Tag[] =>
    getRequestTags(request?.id),
  storeReply: storeRequest,
}

export const requestApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Screens send requests through the outbox. */
    createRequest: defineMutation(build, "createRequest", {
      invalidates: (_args, request) => (request ? ["RequestList"] : []),
      storeReply: storeNewRequest,
    }),
    listRequests: defineList(build, "listRequests", "RequestList"),
    countRequests: defineQuery(build, "countRequests", {
      provides: () => ["RequestList"],
    }),
    getRequest: defineQuery(build, "getRequest", {
      provides: ({ params }) => [{ type: "Request", id: params.id }],
      storeReply: updateRequestRows,
    }),
    setRequestStatus: defineMutation(
      build,
      "setRequestStatus",
      requestReplyOptions
    ),
  }),
})

export const { useListRequestsInfiniteQuery, useSetRequestStatusMutation } =
  requestApi

export const useGetRequestQuery = createScreenQueryHook(
  requestApi.useGetRequestQuery
)
export const useCountRequestsQuery = createScreenQueryHook(
  requestApi.useCountRequestsQuery
)
