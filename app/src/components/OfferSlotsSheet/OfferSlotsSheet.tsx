import { LIMITS, type RequestDetail } from "@fusewell/contract"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { toSlotInput } from "components/SuggestionList/slotChoice"
import { SuggestionList } from "components/SuggestionList/SuggestionList"
import { TimePickerSheet } from "components/TimePickerSheet/TimePickerSheet"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useToast } from "hooks/useToast"
import { useTranslation } from "react-i18next"
import { TimeChangeReason } from "components/TimeChangeReason/TimeChangeReason"
import { useOfferSlotsMutation } from "services/api/schedulingApi"
import { canOfferSlots } from "utils/scheduling"
import { useOfferChoices } from "./useOfferChoices"

interface OfferSlotsSheetProps extends OverlayControlProps {
  request: RequestDetail
}

/** Keep it mounted while closed: it fetches the suggestions ahead, so that it opens with them chosen. */
export function OfferSlotsSheet({
  request,
  isOpen,
  onClose,
}: OfferSlotsSheetProps) {
  const { t } = useTranslation("agenda")
  const { formatDayTime } = useFormat()
  const { showToast } = useToast()
  const picker = useDisclosure()
  const withClientId = useClientId()
  const [offerSlots] = useOfferSlotsMutation()
  const { suggestions, selectedChoices, ...choices } = useOfferChoices(
    request.id,
    isOpen || canOfferSlots(request)
  )
  const count = selectedChoices.length

  const offerAction = useAsyncAction(async () => {
    await withClientId({ slots: selectedChoices.map(toSlotInput) }, (body) =>
      offerSlots({ params: { id: request.id }, body }).unwrap()
    )
    onClose()
    choices.resetChoices()
    showToast({ title: t("offer.sent", { count }) })
  })

  return (
    <>
      <Sheet
        isOpen={isOpen && !picker.isOpen}
        onClose={() => {
          offerAction.clearError()
          onClose()
        }}
        title={t("offer.title")}
        subtitle={request.hasOpenOffer ? t("offer.replaces") : undefined}
        footer={
          <SubmitButton
            label={t("offer.submit", { count })}
            action={offerAction}
            disabled={count === 0 || suggestions.isLoading}
          />
        }
      >
        <TimeChangeReason request={request} />
        <SuggestionList
          role="checkbox"
          label={t("suggestions.chosenCount", {
            chosen: count,
            limit: LIMITS.maxOfferedSlots,
          })}
          suggestions={suggestions}
          pickedChoices={choices.pickedChoices}
          city={request.city}
          selectedKeys={choices.selectedKeys}
          isFull={count >= LIMITS.maxOfferedSlots}
          onToggle={choices.toggleChoice}
          onPickAnother={picker.open}
        />
      </Sheet>
      <TimePickerSheet
        key={picker.openCount}
        isOpen={picker.isOpen}
        onClose={picker.close}
        request={request}
        initialChoice={suggestions.bestSuggestions[0]}
        initialDurationMin={suggestions.durationMin}
        getConfirmLabel={(start) =>
          t("picker.add", { time: formatDayTime(start, { isInline: true }) })
        }
        onConfirm={choices.addChoice}
      />
    </>
  )
}
