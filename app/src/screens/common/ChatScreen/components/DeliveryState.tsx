import { Icon } from "components/Icon/Icon"
import { FailedItemActions } from "components/OutboxBanner/FailedItemActions"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useOutboxStatus } from "hooks/useOutboxStatus"
import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { ChatMessage } from "../buildTimeline"

const STATE_ICONS = {
  pending: { icon: Clock, tone: "secondary" },
  sent: { icon: Check, tone: "secondary" },
  read: { icon: CheckCheck, tone: "accent" },
  failed: { icon: CircleAlert, tone: "accent" },
} as const

export function DeliveryState({ message }: { message: ChatMessage }) {
  const { t } = useTranslation("chat")
  const getOutboxStatus = useOutboxStatus()
  const { clientId, state, outboxItem } = message
  const hasFailed = state === "failed"
  const label = outboxItem
    ? getOutboxStatus(outboxItem).text
    : t(state === "read" ? "state.read" : "state.sent")
  useAnnouncement(hasFailed ? label : null)

  return (
    <View className="max-w-full items-end pt-0.5">
      <View
        role={hasFailed ? "alert" : undefined}
        className="max-w-full flex-row items-center gap-1.5"
      >
        <Icon {...STATE_ICONS[state]} size={14} />
        <Text
          variant="detail"
          tone={hasFailed ? "accent" : "secondary"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
      {hasFailed && (
        <FailedItemActions
          key={clientId}
          clientId={clientId}
          className="justify-end"
        />
      )}
    </View>
  )
}
