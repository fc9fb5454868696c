import { AreaArt } from "components/AreaArt/AreaArt"
import { ListRow } from "components/ListRow/ListRow"
import { usePendingRequest } from "hooks/usePendingRequest"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import type { OutboxItemOf } from "services/outbox/outboxItem"

export function PendingRow({ item }: { item: OutboxItemOf<"request"> }) {
  const { t } = useTranslation("requests")
  const navigation = useAppNavigation()
  const { status, address } = usePendingRequest(item)
  const { clientId, body } = item
  return (
    <ListRow
      leading={<AreaArt area={body.area} />}
      title={body.title}
      detail={address?.label ?? t("pending.subtitle")}
      status={status}
      isHighlighted={body.area === "emergency_electrical"}
      onPress={() => navigation.navigate("PendingRequest", { clientId })}
    />
  )
}
