import { Button } from "components/Button/Button"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useOutbox } from "hooks/useOutbox"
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
  const { t } = useTranslation(["chat", "common"])
  const { retryItem, discardItem } = useOutbox()
  const getOutboxStatus = useOutboxStatus()
  const { clientId, state, outboxItem } = message
  const hasFailed = state === "failed"
  const label = outboxItem
    ? getOutboxStatus(outboxItem).text
    : t(state === "read" ? "state.read" : "state.sent")
  useAnnouncement(hasFailed ? label : null)

  return (
    <View className="max-w-full items-end">
      <View
        role={hasFailed ? "alert" : undefined}
        className="max-w-full flex-row items-center gap-1"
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
        <View className="max-w-full flex-row flex-wrap justify-end gap-x-5">
          <Button
            variant="text"
            size="compact"
            label={t("common:actions.discard")}
            onPress={() => discardItem(clientId)}
          />
          <Button
            variant="text"
            size="compact"
            label={t("common:actions.retry")}
            onPress={() => retryItem(clientId)}
          />
        </View>
      )}
    </View>
  )
}
