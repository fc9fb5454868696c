import type { RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { VisitTimeSheet } from "components/VisitTimeSheet/VisitTimeSheet"
import { useClientId } from "hooks/useClientId"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useBookDirectlyMutation } from "services/api/schedulingApi"
import { canOfferSlots, findConfirmedVisit } from "utils/scheduling"

interface PlanningButtonsProps {
  request: RequestDetail
  onOfferSlots: () => void
}

export function PlanningButtons({
  request,
  onOfferSlots,
}: PlanningButtonsProps) {
  const { t } = useTranslation("agenda")
  const bookingSheet = useDisclosure()
  const withClientId = useClientId()
  const [bookDirectly] = useBookDirectlyMutation()

  const hasVisit = findConfirmedVisit(request) !== undefined
  // While offering is the next step, the screen's footer has that button.
  const hasOfferButton =
    canOfferSlots(request) && request.nextStep !== "offer_slots"
  const hasBookButton = canOfferSlots(request) && !hasVisit

  return (
    <>
      {(hasOfferButton || hasBookButton) && (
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
              onPress={bookingSheet.open}
            />
          )}
        </View>
      )}
      <VisitTimeSheet
        purpose="book"
        isOpen={bookingSheet.isOpen}
        onClose={bookingSheet.close}
        subtitle={t("book.subtitle")}
        request={request}
        onConfirm={(slot) =>
          withClientId(slot, (body) =>
            bookDirectly({ params: { id: request.id }, body }).unwrap()
          )
        }
      />
    </>
  )
}
