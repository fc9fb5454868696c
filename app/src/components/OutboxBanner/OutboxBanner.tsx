import { Banner } from "components/Banner/Banner"
import { useOutboxStatus } from "hooks/useOutboxStatus"
import Clock from "lucide-react-native/icons/clock"
import type { OutboxItem } from "services/outbox/outboxItem"
import { FailedItemActions } from "./FailedItemActions"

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
  const getOutboxStatus = useOutboxStatus()
  const { tone, text } = getOutboxStatus(item)

  if (item.errorCode === null) {
    return <Banner tone={tone} icon={Clock} message={text} {...bannerProps} />
  }
  return (
    <Banner tone={tone} message={text} {...bannerProps}>
      <FailedItemActions
        clientId={item.clientId}
        onEdit={onEdit}
        className="-mb-3 -mt-1.5"
      />
    </Banner>
  )
}
