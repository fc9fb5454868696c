import type { PrivateNote } from "@fusewell/contract"
import type { AppThunk } from "store/types"
import { api } from "./api"
import { createScreenQueryHook } from "./createScreenQueryHook"
import { defineMutation, defineQuery } from "./defineEndpoint"
import { replaceItem } from "./paging"
import { requestReplyOptions } from "./requestApi"
import { getRequestTags, type Tag } from "./tags"

function getOfficeTags({ params }: { params: { id: string } }): Tag[] {
  return [{ type: "Office", id: params.id }]
}

function storeNote(requestId: string, note: PrivateNote): AppThunk {
  const args = { params: { id: requestId } }
  return officeApi.util.updateQueryData(
    "getOfficeDetail",
    args,
    ({ notes }) => {
      if (!replaceItem(notes, note)) notes.unshift(note)
    }
  )
}

export const officeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOfficeDetail: defineQuery(build, "getOfficeDetail", {
      provides: getOfficeTags,
    }),
    addPrivateNote: defineMutation(build, "addPrivateNote", {
      invalidates: getOfficeTags,
      storeReply: (note, { params }) => storeNote(params.id, note),
    }),
    markRequestSeen: defineMutation(build, "markRequestSeen", {
      invalidates: ({ params }) => getRequestTags(params.id),
    }),
    setRequestUrgency: defineMutation(
      build,
      "setRequestUrgency",
      requestReplyOptions
    ),
    lookUpCustomer: defineQuery(build, "lookUpCustomer", {
      provides: () => [],
      keepUnusedDataFor: 0,
    }),
    createPhonedInRequest: defineMutation(
      build,
      "createPhonedInRequest",
      requestReplyOptions
    ),
    correctCustomerPhone: defineMutation(build, "correctCustomerPhone", {
      ...requestReplyOptions,
      // The request may move to a customer with other earlier jobs.
      invalidates: (args) => [
        ...getRequestTags(args.params.id),
        ...getOfficeTags(args),
        "Thread",
        "ThreadList",
      ],
    }),
  }),
})

export const {
  useAddPrivateNoteMutation,
  useMarkRequestSeenMutation,
  useSetRequestUrgencyMutation,
  useLookUpCustomerQuery,
  useCreatePhonedInRequestMutation,
  useCorrectCustomerPhoneMutation,
} = officeApi

export const useGetOfficeDetailQuery = createScreenQueryHook(
  officeApi.useGetOfficeDetailQuery
)
