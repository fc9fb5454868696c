import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { OutboxItem } from "services/outbox/outboxItem"
import { signedOut } from "./sessionSlice"

interface OutboxState {
  /** A mirror of the stored items, oldest first. */
  items: OutboxItem[]
  /** The id of each request delivered since launch, by its `clientId`. */
  sentRequestIds: Record<string, string>
}

const initialState: OutboxState = { items: [], sentRequestIds: {} }

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    itemsLoaded(state, { payload: items }: PayloadAction<OutboxItem[]>) {
      state.items = items
    },
    itemSaved({ items }, { payload: item }: PayloadAction<OutboxItem>) {
      const index = items.findIndex(
        ({ clientId }) => clientId === item.clientId
      )
      items[index === -1 ? items.length : index] = item
    },
    itemRemoved(state, { payload: clientId }: PayloadAction<string>) {
      state.items = state.items.filter((item) => item.clientId !== clientId)
    },
    requestDelivered(
      state,
      { payload }: PayloadAction<{ clientId: string; requestId: string }>
    ) {
      state.sentRequestIds[payload.clientId] = payload.requestId
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
})

export const { itemsLoaded, itemSaved, itemRemoved, requestDelivered } =
  outboxSlice.actions
