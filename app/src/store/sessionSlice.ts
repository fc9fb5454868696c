import {
  firmSchema,
  idSchema,
  languageSchema,
  userSchema,
  type Firm,
  type Language,
  type User,
} from "@fusewell/contract"
import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import * as z from "zod"

const signOutReasonSchema = z.enum(["expired", "revoked", "deleted"])
export type SignOutReason = z.infer<typeof signOutReasonSchema>

/** Each field falls back alone, so that one unreadable field does not lose `dataOwnerId`. */
export const sessionStateSchema = z.object({
  user: userSchema.nullable().catch(null),
  /** The account whose drafts, outbox and reminders are on the device. */
  dataOwnerId: idSchema.nullable().catch(null),
  /** Null after the user's own sign-out. */
  signOutReason: signOutReasonSchema.nullable().catch(null),
  /** True from the user's sign-out until the server has ended the session. */
  isRevocationPending: z.boolean().catch(false),
  /** Null follows the device's locale. */
  chosenLanguage: languageSchema.nullable().catch(null),
  /** Outlives sign-out, since the sign-in screen shows the emergency number. */
  firm: firmSchema.nullable().catch(null),
})

export const sessionSlice = createSlice({
  name: "session",
  initialState: sessionStateSchema.parse({}),
  reducers: {
    signedIn(state, { payload: user }: PayloadAction<User>) {
      state.user = user
      state.dataOwnerId = user.id
      state.signOutReason = null
      state.isRevocationPending = false
    },
    signedOut(state, { payload: reason }: PayloadAction<SignOutReason | null>) {
      state.user = null
      state.signOutReason = reason
      if (reason !== "expired") state.dataOwnerId = null
      state.isRevocationPending = reason === null
    },
    sessionRevoked(state) {
      state.isRevocationPending = false
    },
    userReceived(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) Object.assign(state.user, user)
    },
    firmReceived(state, { payload: firm }: PayloadAction<Firm>) {
      state.firm = Object.assign(state.firm ?? {}, firm)
    },
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.chosenLanguage = payload
    },
  },
})

export const {
  signedIn,
  signedOut,
  sessionRevoked,
  userReceived,
  firmReceived,
  languageChosen,
} = sessionSlice.actions
