import type { RouteInput, StaffMember } from "@fusewell/contract"
import { useRef, useState } from "react"
import { useUpdateStaffMemberMutation } from "services/api/staffApi"

export type MemberChanges = RouteInput<"updateStaffMember">["body"]

/** Shows each change at once and sends them in order. A refused change is rolled back and rejects. */
export function useMemberUpdates(savedMember: StaffMember) {
  const [updateStaffMember] = useUpdateStaffMemberMutation()
  const [pendingChanges, setPendingChanges] = useState<MemberChanges[]>([])
  const lastUpdateRef = useRef<Promise<unknown>>(undefined)

  function updateMember(body: MemberChanges): Promise<unknown> {
    setPendingChanges((changes) => [...changes, body])
    lastUpdateRef.current = Promise.allSettled([lastUpdateRef.current])
      .then(() =>
        updateStaffMember({ params: { id: savedMember.id }, body }).unwrap()
      )
      .finally(() => setPendingChanges((changes) => changes.slice(1)))
    return lastUpdateRef.current
  }

  const member = pendingChanges.reduce<StaffMember>(
    (merged, changes) => ({ ...merged, ...changes }),
    savedMember
  )
  return { member, updateMember }
}

export type MemberUpdates = ReturnType<typeof useMemberUpdates>
