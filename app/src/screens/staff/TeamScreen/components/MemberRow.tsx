import { tradeSchema, type StaffMember } from "@fusewell/contract"
import { Avatar } from "components/Avatar/Avatar"
import { ListRow } from "components/ListRow/ListRow"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"

export function MemberRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation("team")
  const navigation = useAppNavigation()
  const tradeNames = member.trades.map((trade) => t(`trade.${trade}`))
  const hasAllTrades = tradeNames.length === tradeSchema.options.length
  const trades = hasAllTrades
    ? t("allTrades")
    : tradeNames.join(", ") || t("office")
  return (
    <ListRow
      leading={<Avatar name={member.fullName} />}
      title={member.fullName}
      detail={member.isOwner ? `${t("member.owner")} · ${trades}` : trades}
      status={
        member.isOnCall ? { tone: "good", text: t("member.onCall") } : undefined
      }
      onPress={() => navigation.navigate("StaffMember", { staffId: member.id })}
    />
  )
}
