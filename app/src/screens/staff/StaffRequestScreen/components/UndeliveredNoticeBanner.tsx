import type { UndeliveredNotice } from "@fusewell/contract"
//AUTO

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
