import { configureStore } from "@reduxjs/toolkit"
import type { AxiosInstance } from "axios"
import { persistReducer, type Storage } from "redux-persist"
import { api } from "services/api/api"
import type { KeyValueStorage } from "services/ports/KeyValueStorage"
import { cacheMiddleware } from "./cache/cacheMiddleware"
import { createCacheReducer } from "./cache/cacheReducer"
import { deviceSlice } from "./deviceSlice"
import { outboxSlice } from "./outboxSlice"
import { remindersSlice } from "./remindersSlice"
import { sessionSlice, sessionStateSchema } from "./sessionSlice"
import type { AppStore } from "./types"
import { uploadsSlice } from "./uploadsSlice"

function createSessionReducer(storage: KeyValueStorage) {
  const asyncStorage: Storage = {
    getItem: async (key: string) => storage.getItem(key),
    setItem: async (key: string, value: string) => storage.setItem(key, value),
    removeItem: async (key: string) => storage.removeItem(key),
  }
  return persistReducer(
    {
      key: sessionSlice.name,
      version: 1,
      storage: asyncStorage,
      timeout: 0,
      migrate: async (stored) =>
        stored && { ...stored, ...sessionStateSchema.parse(stored) },
    },
    sessionSlice.reducer
  )
}

export function createStore(
  storage: KeyValueStorage,
  http: AxiosInstance
): AppStore {
  return configureStore({
    reducer: {
      api: createCacheReducer(storage),
      session: createSessionReducer(storage),
      device: deviceSlice.reducer,
      outbox: outboxSlice.reducer,
      reminders: remindersSlice.reducer,
      uploads: uploadsSlice.reducer,
    },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { http } },
        // Errors are ApiError instances, and both checks walk the whole cache on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(cacheMiddleware, api.middleware),
  })
}
