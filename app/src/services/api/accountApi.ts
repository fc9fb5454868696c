import type { Address, User } from "@fusewell/contract"
import { userReceived } from "store/sessionSlice"
import type { AppThunk } from "store/types"
import { api } from "./api"
import { createScreenQueryHook } from "./createScreenQueryHook"
import { defineMutation, defineQuery } from "./defineEndpoint"
import { removeItem, replaceItem } from "./paging"
import { TAG_TYPES, type Tag } from "./tags"

function getAccountTags(): Tag[] {
  return ["Account"]
}

function storeUser(user: User): AppThunk {
  return (dispatch) => dispatch(userReceived(user))
}

function updateAddresses(update: (addresses: Address[]) => void): AppThunk {
  return accountApi.util.updateQueryData("listAddresses", undefined, (page) =>
    update(page.items)
  )
}

function storeAddress(address: Address): AppThunk {
  return updateAddresses((addresses) => {
    if (address.isDefault) {
      removeItem(addresses, address.id)
      for (const other of addresses) other.isDefault = false
      addresses.unshift(address)
    } else if (!replaceItem(addresses, address)) {
      addresses.push(address)
    }
  })
}

function dropSession(sessionId: string): AppThunk {
  return accountApi.util.updateQueryData("listSessions", undefined, (page) =>
    removeItem(page.items, sessionId)
  )
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: defineQuery(build, "getMe", {
      provides: getAccountTags,
      storeReply: storeUser,
    }),
    updateMe: defineMutation(build, "updateMe", {
      invalidates: getAccountTags,
      storeReply: storeUser,
    }),
    sendEmailCode: defineMutation(build, "sendEmailCode"),
    confirmEmail: defineMutation(build, "confirmEmail", {
      invalidates: getAccountTags,
      storeReply: storeUser,
    }),
    listSessions: defineQuery(build, "listSessions", {
      provides: getAccountTags,
    }),
    revokeSession: defineMutation(build, "revokeSession", {
      invalidates: getAccountTags,
      storeReply: (_reply, { params }) => dropSession(params.id),
    }),
    listAddresses: defineQuery(build, "listAddresses", {
      provides: getAccountTags,
    }),
    createAddress: defineMutation(build, "createAddress", {
      invalidates: getAccountTags,
      storeReply: storeAddress,
    }),
    updateAddress: defineMutation(build, "updateAddress", {
      invalidates: getAccountTags,
      storeReply: storeAddress,
    }),
    deleteAddress: defineMutation(build, "deleteAddress", {
      invalidates: getAccountTags,
      storeReply: (_reply, { params }) =>
        updateAddresses((addresses) => removeItem(addresses, params.id)),
    }),
    eraseCustomer: defineMutation(build, "eraseCustomer", {
      invalidates: () => [...TAG_TYPES],
    }),
  }),
})

export const {
  useUpdateMeMutation,
  useSendEmailCodeMutation,
  useConfirmEmailMutation,
  useListSessionsQuery,
  useRevokeSessionMutation,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
  useEraseCustomerMutation,
} = accountApi

export const useListAddressesQuery = createScreenQueryHook(
  accountApi.useListAddressesQuery
)
