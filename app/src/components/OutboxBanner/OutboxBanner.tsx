import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { useOutbox } from "hooks/useOutbox"
import { useOutboxStatus } from "hooks/useOutboxStatus"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { OutboxItem } from "services/outbox/outboxItem"

interface OutboxBannerProps {
  item: OutboxItem
  /** Names what is queued. */
  title: string
  /** Opens a failed item's form with what was typed. */
  onEdit?: () => void
  className?: string
}

/** Shows a queued item as pending, or as refused with the reason, retry and discard. */
export function OutboxBanner({
  item,
  onEdit,
  ...bannerProps
}: OutboxBannerProps) {
  const { t } = useTranslation()
  const { retryItem, discardItem } = useOutbox()
  const getOutboxStatus = useOutboxStatus()
  const { clientId, errorCode } = item
  const { tone, text: message } = getOutboxStatus(item)

  if (errorCode === null) {
    return (
      <Banner tone={tone} icon={Clock} message={message} {...bannerProps} />
    )
  }

  const actions = [
    { label: t("actions.retry"), onPress: () => retryItem(clientId) },
    ...(onEdit ? [{ label: t("actions.edit"), onPress: onEdit }] : []),
    {
      label: t("actions.discard"),
      onPress: () => discardItem(clientId),
    },
  ]
  return (
    <Banner tone={tone} message={message} {...bannerProps}>
      <View className="-mb-3 -mt-1.5 flex-row flex-wrap gap-x-5">
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="text"
            size="compact"
            {...action}
          />
        ))}
      </View>
    </Banner>
  )
}
