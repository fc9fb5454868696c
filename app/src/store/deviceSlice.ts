import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

interface DeviceState {
  isOnline: boolean
  isForeground: boolean
  /** True while the socket delivers frames. */
  isConnected: boolean
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  isConnected: false,
}

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload)
    },
  },
})

export const { deviceChanged } = deviceSlice.actions
