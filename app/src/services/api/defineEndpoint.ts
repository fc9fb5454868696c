import {
  LIMITS,
  type Page,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from "@fusewell/contract"
import type {
  BaseQueryApi,
  EndpointBuilder,
  fakeBaseQuery,
} from "@reduxjs/toolkit/query"
import type { AxiosInstance } from "axios"
import type { AppDispatch, AppThunk, RootState } from "store/types"
import { api, type ThunkExtra } from "./api"
import { toApiError, type ApiError } from "./ApiError"
import { callRoute } from "./callRoute"
import {
  getFirstPage,
  hasDisjointPages,
  PAGING_OPTIONS,
  type CursorTrail,
  type FetchPage,
  type Identified,
  type ListPage,
  type PagedData,
} from "./paging"
import type { Tag, TagType } from "./tags"

type Builder = EndpointBuilder<
  ReturnType<typeof fakeBaseQuery<ApiError>>,
  TagType,
  "api"
>

/** A route without input takes no argument. */
type RouteArgs<Name extends RouteName> = keyof RouteInput<Name> extends never
  ? void
  : RouteInput<Name>

/** RTK Query cannot hold undefined, so a route without a reply gives null. */
type RouteResult<Name extends RouteName> =
  RouteResponse<Name> extends undefined ? null : RouteResponse<Name>

type ListRouteName = "listRequests" | "listAppointments" | "listThreads"
type ListItem<Name extends ListRouteName> = Identified &
  (RouteResponse<Name> extends Page<infer Item> ? Item : never)

interface LoadContext {
  http: AxiosInstance
  /** The data that the query's cache entry holds. */
  cachedData: unknown
}

/** Adapts a function that resolves or rejects to RTK Query's `queryFn`. */
export function createQueryFn<Args, Result>(
  load: (args: Args, context: LoadContext) => Promise<Result>
) {
  return async (args: Args, queryApi: BaseQueryApi) => {
    const { http } = queryApi.extra as ThunkExtra
    const { queries } = (queryApi.getState() as RootState).api
    const cachedData = queries[queryApi.queryCacheKey ?? ""]?.data
    try {
      return { data: await load(args, { http, cachedData }) }
    } catch (error) {
      return { error: toApiError(error) }
    }
  }
}

interface ReplyOptions<Name extends RouteName> {
  /** Writes the reply wherever else the store shows it. */
  storeReply?: (reply: RouteResult<Name>, args: RouteArgs<Name>) => AppThunk
}

function bindRoute<Name extends RouteName>(
  name: Name,
  { storeReply }: ReplyOptions<Name>
) {
  const fetchReply = createQueryFn(async (args: RouteArgs<Name>, { http }) => {
    const reply = await callRoute(http, name, (args ?? {}) as RouteInput<Name>)
    return (reply ?? null) as RouteResult<Name>
  })
  // The reply is stored here, not in onQueryStarted, so that it precedes the refetch of its tags.
  return async (args: RouteArgs<Name>, queryApi: BaseQueryApi) => {
    const result = await fetchReply(args, queryApi)
    const dispatch: AppDispatch = queryApi.dispatch
    if (storeReply && !result.error) dispatch(storeReply(result.data, args))
    return result
  }
}

interface QueryOptions<Name extends RouteName> extends ReplyOptions<Name> {
  provides: (args: RouteArgs<Name>) => Tag[]
  keepUnusedDataFor?: number
}

export function defineQuery<Name extends RouteName>(
  build: Builder,
  name: Name,
  options: QueryOptions<Name>
) {
  return build.query<RouteResult<Name>, RouteArgs<Name>>({
    queryFn: bindRoute(name, options),
    providesTags: (_reply, _error, args) => options.provides(args),
    keepUnusedDataFor: options.keepUnusedDataFor,
  })
}

interface MutationOptions<Name extends RouteName> extends ReplyOptions<Name> {
  /** Also called after a failure, without `reply`: a refusal often means a stale screen. */
  invalidates?: (args: RouteArgs<Name>, reply?: RouteResult<Name>) => Tag[]
}

export function defineMutation<Name extends RouteName>(
  build: Builder,
  name: Name,
  options: MutationOptions<Name> = {}
) {
  return build.mutation<RouteResult<Name>, RouteArgs<Name>>({
    queryFn: bindRoute(name, options),
    invalidatesTags: (reply, _error, args) =>
      options.invalidates?.(args, reply) ?? [],
  })
}

export function defineList<Name extends ListRouteName>(
  build: Builder,
  name: Name,
  tag: Tag,
  maxPages = PAGING_OPTIONS.maxPages
) {
  type Item = ListItem<Name>
  type PageArgs = { queryArg: RouteInput<Name>; pageParam: CursorTrail }

  async function loadPage(
    { queryArg, pageParam }: PageArgs,
    context: LoadContext
  ) {
    const fetchPage: FetchPage<Item> = (pageQuery) => {
      const { query } = queryArg as { query: object }
      const input = { ...queryArg, query: { ...query, ...pageQuery } }
      return callRoute(context.http, name, input) as Promise<Page<Item>>
    }
    const cursor = pageParam.at(-1)
    if (!cursor) return fetchPage({})
    const page = await fetchPage({ cursor, limit: LIMITS.pageSize.max })
    const cachedPages = context.cachedData as PagedData<Item> | undefined
    return { ...page, firstPage: getFirstPage(cachedPages) }
  }

  return build.infiniteQuery<ListPage<Item>, RouteInput<Name>, CursorTrail>({
    queryFn: createQueryFn(loadPage),
    providesTags: [tag],
    infiniteQueryOptions: { ...PAGING_OPTIONS, maxPages },
    async onQueryStarted(_args, { dispatch, queryFulfilled }) {
      const reply = await queryFulfilled.catch(() => undefined)
      if (reply && hasDisjointPages(reply.data)) {
        dispatch(api.util.invalidateTags([tag]))
      }
    },
  })
}
