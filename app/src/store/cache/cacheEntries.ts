import { api } from "services/api/api"
import type { AppThunk, RootState } from "store/types"
import type { CacheEntry } from "./snapshots"

/** Endpoints are injected by feature, so the base API's types know none of them. */
function getEndpointCall({ endpointName, originalArgs }: CacheEntry) {
  return [endpointName, originalArgs] as [never, never]
}

export function listCacheEntries(state: RootState): CacheEntry[] {
  return Object.values(state.api.queries).filter((entry) => entry !== undefined)
}

/** Returns false, and keeps the entry, when it has a subscriber. */
export function removeUnusedEntry(entry: CacheEntry): AppThunk<boolean> {
  return api.util.removeQueryData(...getEndpointCall(entry), {
    onlyIfUnused: true,
  })
}

/** Drops the entry's data, and fetches it anew when it has a subscriber. */
export function resetEntry(entry: CacheEntry): AppThunk {
  return (dispatch) => {
    if (dispatch(removeUnusedEntry(entry))) return
    dispatch(api.util.removeQueryData(...getEndpointCall(entry)))
    void dispatch(api.util.prefetch(...getEndpointCall(entry), { force: true }))
  }
}
