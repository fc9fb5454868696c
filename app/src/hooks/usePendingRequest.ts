import type { Status } from "components/StatusLine/StatusLine"
import { useTranslation } from "react-i18next"
import { accountApi } from "services/api/accountApi"
import type { OutboxItemOf } from "services/outbox/outboxItem"
import { useIsOnline } from "./useIsOnline"

/** The status and address of a request that has not reached the server. */
export function usePendingRequest({
  errorCode,
  body,
  newAddress,
}: OutboxItemOf<"request">) {
  const { t } = useTranslation(["requests", "sync"])
  const isOnline = useIsOnline()
  const { data: addresses } = accountApi.endpoints.listAddresses.useQueryState()

  const status: Status =
    errorCode === null
      ? {
          tone: "waiting",
          text: t(isOnline ? "sync:outbox.sending" : "sync:outbox.waiting"),
        }
      : { tone: "accent", text: t("pending.refused") }
  const address =
    newAddress ?? addresses?.items.find(({ id }) => id === body.addressId)
  return { status, address }
}
