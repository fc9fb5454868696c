import { Icon } from "components/Icon/Icon"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Touchable } from "components/Touchable/Touchable"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useOutboxItems } from "hooks/useOutbox"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import type { VisitEntry } from "../useVisitEntries"

function AlertRow({ text, onPress }: { text: string; onPress: () => void }) {
  useAnnouncement(text)
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 border-b border-hairline bg-accent-tint px-4 py-1"
    >
      <StatusLine tone="accent" text={text} className="flex-1" />
      <Icon icon={ChevronRight} tone="accent" size={18} />
    </Touchable>
  )
}

/** Each alert opens the first visit that it counts. */
export function AgendaAlerts({ conflicts }: { conflicts: VisitEntry[] }) {
  const { t } = useTranslation("agenda")
  const navigation = useAppNavigation()
  const failedItems = useOutboxItems(
    "visit",
    ({ errorCode }) => errorCode !== null
  )
  const [failedItem] = failedItems
  const [conflict] = conflicts

  return (
    <>
      {failedItem && (
        <AlertRow
          text={t("day.unsentCount", { count: failedItems.length })}
          onPress={() =>
            navigation.navigate("Visit", {
              requestId: failedItem.requestId,
              appointmentId: failedItem.appointmentId,
            })
          }
        />
      )}
      {conflict && (
        <AlertRow
          text={t("day.clashCount", { count: conflicts.length })}
          onPress={conflict.pressProps.onPress}
        />
      )}
    </>
  )
}
