import type { RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  canOfferSlots,
  findConfirmedVisit,
  needsDirectBooking,
} from "utils/scheduling"

export interface PlanningProps {
  request: RequestDetail
  onOfferSlots: () => void
  onBookVisit: () => void
}

/** Leaves out the action that the screen's footer shows as the next step. */
export function PlanningButtons({
  request,
  onOfferSlots,
  onBookVisit,
}: PlanningProps) {
  const { t } = useTranslation("agenda")
  const hasVisit = findConfirmedVisit(request) !== undefined
  const isBookingNext = needsDirectBooking(request)
  const hasOfferButton = isBookingNext || request.nextStep !== "offer_slots"
  const hasBookButton = !isBookingNext && !hasVisit
  if (!canOfferSlots(request) || !(hasOfferButton || hasBookButton)) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {hasOfferButton && (
        <Button
          variant="outlined"
          size="compact"
          className="grow"
          label={t(
            request.hasOpenOffer || hasVisit ? "offer.again" : "offer.title"
          )}
          onPress={onOfferSlots}
        />
      )}
      {hasBookButton && (
        <Button
          variant="outlined"
          size="compact"
          className="grow"
          label={t("book.title")}
          onPress={onBookVisit}
        />
      )}
    </View>
  )
}
