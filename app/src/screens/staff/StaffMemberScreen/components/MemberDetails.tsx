import type { StaffMember } from "@fusewell/contract"
import { TradeChips } from "components/TradeChips/TradeChips"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useToast } from "hooks/useToast"
import { View } from "react-native"
import { useMemberUpdates } from "../useMemberUpdates"
import { DutiesSection } from "./DutiesSection"
import { MemberIdentity } from "./MemberIdentity"
import { RemoveMemberRow } from "./RemoveMemberRow"
import { TimeOffSection } from "./TimeOffSection"
import { WeeklyHoursSection } from "./WeeklyHoursSection"

export function MemberDetails({
  member: savedMember,
}: {
  member: StaffMember
}) {
  const { showError } = useToast()
  const updates = useMemberUpdates(savedMember)
  const { member, updateMember } = updates
  const isCurrentUser = useCurrentUser().id === member.id
  return (
    <View className="gap-6 px-6 pt-5">
      <MemberIdentity {...updates} />
      <TradeChips
        value={member.trades}
        onChange={(trades) => updateMember({ trades }).catch(showError)}
      />
      <TimeOffSection member={member} />
      <WeeklyHoursSection {...updates} />
      <View>
        <DutiesSection {...updates} />
        {!isCurrentUser && <RemoveMemberRow member={member} />}
      </View>
    </View>
  )
}
