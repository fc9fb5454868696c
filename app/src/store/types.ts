import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit"
import type { PersistState } from "redux-persist"
import type { api, ThunkExtra } from "services/api/api"
import type { deviceSlice } from "./deviceSlice"
import type { outboxSlice } from "./outboxSlice"
import type { remindersSlice } from "./remindersSlice"
import type { sessionSlice } from "./sessionSlice"
import type { uploadsSlice } from "./uploadsSlice"

interface PersistMetadata {
  _persist: PersistState
}

export interface RootState {
  api: ReturnType<typeof api.reducer> & PersistMetadata
  session: ReturnType<typeof sessionSlice.reducer> & PersistMetadata
  device: ReturnType<typeof deviceSlice.reducer>
  outbox: ReturnType<typeof outboxSlice.reducer>
  reminders: ReturnType<typeof remindersSlice.reducer>
  uploads: ReturnType<typeof uploadsSlice.reducer>
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>

export type AppStore = Store<RootState> & { dispatch: AppDispatch }
