import {
  isAnyOf,
  isAsyncThunkAction,
  isFulfilled,
  isRejected,
  type Middleware,
} from "@reduxjs/toolkit"
import { api, entriesRestored } from "services/api/api"
import type { AppDispatch, AppThunk, RootState } from "store/types"
import { listCacheEntries, removeUnusedEntry } from "./cacheEntries"
import {
  getMaxEntryCount,
  hasLaterPages,
  toCacheEntry,
  toSnapshot,
  type CacheEntries,
} from "./snapshots"

const canInvalidate = isAnyOf(api.util.invalidateTags, isFulfilled, isRejected)

function restoreDroppedEntries(previousEntries: CacheEntries): AppThunk {
  return (dispatch, getState) => {
    const currentEntries = getState().api.queries
    const queries: CacheEntries = {}
    for (const [cacheKey, entry] of Object.entries(previousEntries)) {
      if (!entry || cacheKey in currentEntries) continue
      const snapshot = toSnapshot(entry)
      if (snapshot) queries[cacheKey] = toCacheEntry(snapshot)
    }
    if (Object.keys(queries).length > 0) dispatch(entriesRestored({ queries }))
  }
}

/** A list that no screen shows goes back to its first page, where it will reopen. */
function truncateUnusedLists(): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const lists = listCacheEntries(state).filter(hasLaterPages)
    for (const list of lists) dispatch(removeUnusedEntry(list))
    if (lists.length > 0) dispatch(restoreDroppedEntries(state.api.queries))
  }
}

function evictOldestEntries(): AppThunk {
  return (dispatch, getState) => {
    const newestFirst = listCacheEntries(getState())
      .filter(({ status }) => status !== "pending")
      .sort(
        (first, second) =>
          (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0)
      )
    const keptCounts = new Map<string | undefined, number>()
    for (const entry of newestFirst) {
      const keptCount = keptCounts.get(entry.endpointName) ?? 0
      if (keptCount < getMaxEntryCount(entry)) {
        keptCounts.set(entry.endpointName, keptCount + 1)
      } else {
        dispatch(removeUnusedEntry(entry))
      }
    }
  }
}

/**
 * Bounds the cache by count instead of by age. RTK Query drops an invalidated
 * entry that no screen uses; it is restored here, since stale data is all that
 * an offline device has, and every screen refetches when it mounts.
 */
export const cacheMiddleware: Middleware<object, RootState, AppDispatch> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const previousEntries = getState().api.queries
    const result = next(action)
    if (canInvalidate(action)) dispatch(restoreDroppedEntries(previousEntries))
    if (isAsyncThunkAction(action)) dispatch(truncateUnusedLists())
    if (isFulfilled(action)) dispatch(evictOldestEntries())
    return result
  }
