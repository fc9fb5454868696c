import type { Slot } from "@fusewell/contract"
import { clsx } from "clsx"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getFirstName } from "utils/names"

export function OpenOffer({ slots }: { slots: Slot[] }) {
  const { t } = useTranslation("agenda")
  const { formatDay, formatTimeRange } = useFormat()
  const nowMs = useNow()

  function getUnavailableLabel({ start, taken }: Slot): string | null {
    if (Date.parse(start) <= nowMs) return t("card.slotPassed")
    return taken ? t("card.slotTaken") : null
  }

  return (
    <View>
      {slots.every(getUnavailableLabel) ? (
        <StatusLine tone="accent" text={t("card.offerLapsed")} />
      ) : (
        <StatusLine tone="waiting" text={t("card.offerOpen")} />
      )}
      {slots.map((slot, index) => {
        const unavailableLabel = getUnavailableLabel(slot)
        return (
          <View
            key={slot.id}
            className={clsx(
              "flex-row flex-wrap items-center justify-between gap-x-3 border-hairline py-2.5",
              index > 0 && "border-t"
            )}
          >
            <Text
              variant="compact"
              weight="semibold"
              tone={unavailableLabel ? "secondary" : "primary"}
              className={clsx("shrink", unavailableLabel && "line-through")}
            >
              {`${formatDay(slot.start)}, ${formatTimeRange(slot.start, slot.end)}`}
            </Text>
            <Text variant="detail" tone="secondary">
              {unavailableLabel ?? getFirstName(slot.technicianName)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}
