import { createAction, type UnknownAction } from "@reduxjs/toolkit"
import {
  createApi,
  fakeBaseQuery,
  type CombinedState,
  type EndpointDefinitions,
} from "@reduxjs/toolkit/query/react"
import type { AxiosInstance } from "axios"
import { REHYDRATE } from "redux-persist"
import type { ApiError } from "./ApiError"
import { TAG_TYPES, type TagType } from "./tags"

const REDUCER_PATH = "api"

type ApiState = CombinedState<EndpointDefinitions, TagType, typeof REDUCER_PATH>
type RestoredState = Pick<ApiState, "queries">

export interface ThunkExtra {
  /** Sends the session's bearer token. */
  http: AxiosInstance
}

export const entriesRestored = createAction<RestoredState>("cache/restored")

function extractRehydrationInfo(action: UnknownAction): ApiState | undefined {
  const isStoredCache = action.type === REHYDRATE && action.key === REDUCER_PATH
  if (!isStoredCache && !entriesRestored.match(action)) return undefined
  const queries = (action.payload as RestoredState | undefined)?.queries ?? {}
  // A restored entry gets its tags from the fetch that its next subscriber starts.
  return { queries, mutations: {}, provided: { keys: {} } } as ApiState
}

/** Each feature injects its endpoints with the helpers in `defineEndpoint.ts`. */
export const api = createApi({
  reducerPath: REDUCER_PATH,
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
  extractRehydrationInfo,
  // cacheMiddleware evicts by count.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // The default would hold every update back behind one slow request.
  invalidationBehavior: "immediately",
})
