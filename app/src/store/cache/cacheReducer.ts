import { persistReducer } from "redux-persist"
import { api } from "services/api/api"
import type { KeyValueStorage } from "services/ports/KeyValueStorage"
import { createAccountRecords } from "services/storage/accountRecords"
import {
  hasSameSnapshot,
  snapshotSchema,
  toCacheEntry,
  toSnapshot,
  type CacheEntries,
} from "./snapshots"

const CACHE_VERSION = 1
const WRITE_INTERVAL_MS = 250

/** The API's reducer, persisted with one record an entry so that a write serializes only what changed. */
export function createCacheReducer(storage: KeyValueStorage) {
  const records = createAccountRecords(storage, "cache", snapshotSchema)
  let writtenEntries: CacheEntries = {}

  async function readState() {
    const queries: CacheEntries = {}
    for (const cacheKey of records.listKeys()) {
      const snapshot = records.read(cacheKey)
      if (snapshot) queries[cacheKey] = toCacheEntry(snapshot)
      else records.remove(cacheKey)
    }
    writtenEntries = queries
    return { queries, _persist: { version: CACHE_VERSION, rehydrated: true } }
  }

  async function writeEntries(entries: CacheEntries) {
    for (const cacheKey of Object.keys({ ...writtenEntries, ...entries })) {
      const entry = entries[cacheKey]
      if (hasSameSnapshot(entry, writtenEntries[cacheKey])) continue
      const snapshot = entry && toSnapshot(entry)
      if (snapshot) records.write(cacheKey, snapshot)
      else records.remove(cacheKey)
    }
    writtenEntries = entries
  }

  return persistReducer(
    {
      key: api.reducerPath,
      version: CACHE_VERSION,
      whitelist: ["queries"],
      throttle: WRITE_INTERVAL_MS,
      timeout: 0,
      serialize: false,
      // The API merges the stored entries itself, in extractRehydrationInfo.
      stateReconciler: false,
      getStoredState: readState,
      storage: {
        getItem: readState,
        setItem: (_key: string, state: { queries: CacheEntries }) =>
          writeEntries(state.queries),
        removeItem: () => writeEntries({}),
      },
    },
    api.reducer
  )
}
