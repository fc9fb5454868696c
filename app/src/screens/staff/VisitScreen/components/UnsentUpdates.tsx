import { OutboxBanner } from "components/OutboxBanner/OutboxBanner"
import { useIsOnline } from "hooks/useIsOnline"
import { useOutboxItems } from "hooks/useOutbox"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"

/** Shows every refused update of the visit and, while offline, the latest pending one. */
export function UnsentUpdates({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation("agenda")
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const items = useOutboxItems(
    "visit",
    (item) => item.appointmentId === appointmentId
  )

  return items
    .filter(
      (item) => item.errorCode !== null || (!isOnline && item === items.at(-1))
    )
    .map((item) => (
      <OutboxBanner
        key={item.clientId}
        item={item}
        title={t(`visit.updates.${item.update.action}`)}
        onEdit={
          item.update.action === "finish"
            ? () =>
                navigation.navigate("FinishVisit", {
                  requestId: item.requestId,
                  appointmentId,
                })
            : undefined
        }
      />
    ))
}
