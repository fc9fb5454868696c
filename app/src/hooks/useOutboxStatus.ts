import type { Status } from "components/StatusLine/StatusLine"
import { useTranslation } from "react-i18next"
import type { OutboxItem } from "services/outbox/outboxItem"
import { useIsOnline } from "./useIsOnline"

/** Returns a function that words an item as pending, or as failed with the reason. */
export function useOutboxStatus(): (item: OutboxItem) => Status {
  const { t } = useTranslation(["sync", "errors"])
  const isOnline = useIsOnline()
  return ({ errorCode }) =>
    errorCode === null
      ? {
          tone: "waiting",
          text: t(isOnline ? "outbox.sending" : "outbox.waiting"),
        }
      : {
          tone: "accent",
          text: `${t("outbox.failed")}. ${t(`errors:${errorCode}`)}`,
        }
}
