import type { Firm } from "@fusewell/contract"
import { firmReceived } from "store/sessionSlice"
import type { AppThunk } from "store/types"
import { api } from "./api"
import { defineMutation, defineQuery } from "./defineEndpoint"

function storeFirm(firm: Firm): AppThunk {
  return (dispatch) => dispatch(firmReceived(firm))
}

export const firmApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFirm: defineQuery(build, "getFirm", {
      provides: () => ["Firm"],
      storeReply: storeFirm,
    }),
    updateFirm: defineMutation(build, "updateFirm", {
      invalidates: () => ["Firm"],
      storeReply: storeFirm,
    }),
  }),
})

export const { useGetFirmQuery, useUpdateFirmMutation } = firmApi
