import type { Slot } from "@fusewell/contract"
import { SlotCard } from "components/SlotCard/SlotCard"
import type { Status } from "components/StatusLine/StatusLine"
import { useFormat } from "hooks/useFormat"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getFirstName } from "utils/names"
import type { SlotBooking } from "../useSlotBooking"

interface SlotListProps {
  slots: Slot[]
  booking: SlotBooking
}

export function SlotList({ slots, booking }: SlotListProps) {
  const { t } = useTranslation("booking")
  const { formatDay } = useFormat()

  function getStatus(slot: Slot, isAvailable: boolean): Status | undefined {
    if (!isAvailable && !booking.bookedAppointmentId) {
      const text = t(slot.taken ? "book.taken" : "book.passed")
      return { tone: "secondary", text }
    }
    return slot.isPreferred
      ? { tone: "good", text: t("book.preferred") }
      : undefined
  }

  return (
    <View role="radiogroup" aria-label={t("book.times")} className="gap-3">
      {slots.map((slot) => {
        const isSelected = slot === booking.chosenSlot
        const isAvailable = isSelected || booking.bookableSlots.includes(slot)
        return (
          <SlotCard
            key={slot.id}
            start={slot.start}
            end={slot.end}
            detail={t("book.slotDetail", {
              day: formatDay(slot.start, { style: "dayMonth" }),
              name: getFirstName(slot.technicianName),
            })}
            status={getStatus(slot, isAvailable)}
            isSelected={isSelected}
            disabled={!isAvailable}
            onPress={() => booking.chooseSlot(slot.id)}
          />
        )
      })}
    </View>
  )
}
