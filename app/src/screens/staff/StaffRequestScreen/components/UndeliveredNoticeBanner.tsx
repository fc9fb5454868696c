import type { UndeliveredNotice } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { useFormat } from "hooks/useFormat"
import { useTranslation } from "react-i18next"

export function UndeliveredNoticeBanner({
  notice,
}: {
  notice: UndeliveredNotice
}) {
  const { t } = useTranslation("office")
  const { formatInstant } = useFormat()
  const { channel, topic, recipientName, isRetrying, createdAt } = notice

  return (
    <Banner
      tone="waiting"
      title={t(`undelivered.${channel}`, { name: recipientName })}
      message={t(isRetrying ? "undelivered.retrying" : "undelivered.failed", {
        topic: t(`undelivered.topics.${topic}`),
        time: formatInstant(createdAt, { isInline: true }),
      })}
    />
  )
}
