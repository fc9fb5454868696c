import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { useIsOnline } from "hooks/useIsOnline"
import { useOutbox } from "hooks/useOutbox"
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
  item: { clientId, errorCode },
  onEdit,
  ...bannerProps
}: OutboxBannerProps) {
  const { t } = useTranslation(["sync", "common", "errors"])
  const { retryItem, discardItem } = useOutbox()
  const isOnline = useIsOnline()

  if (errorCode === null) {
    const message = t(isOnline ? "outbox.sending" : "outbox.waiting")
    return (
      <Banner tone="waiting" icon={Clock} message={message} {...bannerProps} />
    )
  }

  const actions = [
    { label: t("common:actions.retry"), onPress: () => retryItem(clientId) },
    ...(onEdit ? [{ label: t("common:actions.edit"), onPress: onEdit }] : []),
    {
      label: t("common:actions.discard"),
      onPress: () => discardItem(clientId),
    },
  ]
  return (
    <Banner
      tone="accent"
      message={`${t("outbox.failed")}. ${t(`errors:${errorCode}`)}`}
      {...bannerProps}
    >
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
