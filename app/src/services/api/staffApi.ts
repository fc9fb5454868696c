import type { StaffMember, TimeOff } from "@fusewell/contract"
import type { AppThunk } from "store/types"
import { api } from "./api"
import { createScreenQueryHook } from "./createScreenQueryHook"
import { defineMutation, defineQuery } from "./defineEndpoint"
import { removeItem, replaceItem } from "./paging"
import type { Tag } from "./tags"

export function getStaffTags(): Tag[] {
  return ["Staff", "Schedule", "Account"]
}

function updateTeam(update: (members: StaffMember[]) => void): AppThunk {
  return staffApi.util.updateQueryData("listStaff", undefined, (page) =>
    update(page.items)
  )
}

function storeMember(member: StaffMember): AppThunk {
  return updateTeam((members) => {
    if (!replaceItem(members, member)) members.push(member)
  })
}

function storeTimeOff(period: TimeOff): AppThunk {
  return updateTeam((members) => {
    const member = members.find(({ id }) => id === period.technicianId)
    if (member && !replaceItem(member.timeOff, period)) {
      member.timeOff.push(period)
    }
  })
}

export const staffApi = api.injectEndpoints({
  endpoints: (build) => ({
    listStaff: defineQuery(build, "listStaff", { provides: () => ["Staff"] }),
    addStaffMember: defineMutation(build, "addStaffMember", {
      invalidates: getStaffTags,
      storeReply: storeMember,
    }),
    updateStaffMember: defineMutation(build, "updateStaffMember", {
      invalidates: getStaffTags,
      storeReply: storeMember,
    }),
    removeStaffMember: defineMutation(build, "removeStaffMember", {
      invalidates: getStaffTags,
      storeReply: (_reply, { params }) =>
        updateTeam((members) => removeItem(members, params.id)),
    }),
    addTimeOff: defineMutation(build, "addTimeOff", {
      invalidates: getStaffTags,
      storeReply: storeTimeOff,
    }),
    removeTimeOff: defineMutation(build, "removeTimeOff", {
      invalidates: getStaffTags,
      storeReply: (_reply, { params }) =>
        updateTeam((members) => {
          for (const { timeOff } of members) removeItem(timeOff, params.id)
        }),
    }),
  }),
})

export const {
  useAddStaffMemberMutation,
  useUpdateStaffMemberMutation,
  useRemoveStaffMemberMutation,
  useAddTimeOffMutation,
  useRemoveTimeOffMutation,
} = staffApi

export const useListStaffQuery = createScreenQueryHook(
  staffApi.useListStaffQuery
)
