import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { signedOut } from "./sessionSlice"

export interface Upload {
  status: "uploading" | "uploaded" | "failed"
  /** From 0 to 1. */
  progress: number
}

/** Uploads by local photo id. */
const initialState: Record<string, Upload> = {}

export const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    uploadChanged(state, { payload }: PayloadAction<Upload & { id: string }>) {
      const { id, ...upload } = payload
      state[id] = upload
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
})

export const { uploadChanged } = uploadsSlice.actions
