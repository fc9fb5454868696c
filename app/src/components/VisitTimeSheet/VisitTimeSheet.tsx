import type { RequestDetail } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import {
  DEFAULT_DURATION_MIN,
  getChoiceKey,
  toSlotInput,
  type SlotChoice,
  type SlotInput,
} from "components/SuggestionList/slotChoice"
import { SuggestionList } from "components/SuggestionList/SuggestionList"
import { useSuggestions } from "components/SuggestionList/useSuggestions"
import { TimePickerSheet } from "components/TimePickerSheet/TimePickerSheet"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useToast } from "hooks/useToast"
import Zap from "lucide-react-native/icons/zap"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { TimeChangeReason } from "components/TimeChangeReason/TimeChangeReason"

interface VisitTimeSheetProps extends OverlayControlProps {
  purpose: "book" | "reschedule"
  subtitle: string
  request: RequestDetail
  initialDurationMin?: number
  /** A rejection is shown, and success calls `onClose`. */
  onConfirm: (slot: SlotInput) => Promise<unknown>
}

/** Chooses one time for a visit: a suggestion, any other time, or right now. */
export function VisitTimeSheet({
  isOpen,
  onClose,
  purpose,
  subtitle,
  request,
  initialDurationMin = DEFAULT_DURATION_MIN,
  onConfirm,
}: VisitTimeSheetProps) {
  const { t } = useTranslation("agenda")
  const { formatDayTime } = useFormat()
  const { showToast } = useToast()
  const picker = useDisclosure()
  const [isRightNow, setIsRightNow] = useState(false)
  const [selectedKey, setSelectedKey] = useState<string>()
  const suggestions = useSuggestions(request.id, initialDurationMin, isOpen)
  const selectedChoice = suggestions.visibleSuggestions?.find(
    (choice) => getChoiceKey(choice) === selectedKey
  )
  const confirmAction = useAsyncAction(
    () => selectedChoice && confirmChoice(selectedChoice)
  )

  function closeSheet() {
    onClose()
    setSelectedKey(undefined)
    suggestions.resetSuggestions()
    confirmAction.clearError()
  }

  async function confirmChoice(choice: SlotChoice): Promise<void> {
    await onConfirm(toSlotInput(choice))
    closeSheet()
    showToast({ title: t(`${purpose}.done`) })
  }

  function getConfirmLabel(start: string): string {
    if (start === "now") return t(`${purpose}.submitNow`)
    return t(`${purpose}.submit`, {
      time: formatDayTime(start, { isInline: true }),
    })
  }

  function openPicker(options: { isRightNow: boolean }) {
    setIsRightNow(options.isRightNow)
    picker.open()
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !picker.isOpen}
        onClose={closeSheet}
        title={t(`${purpose}.title`)}
        subtitle={subtitle}
        footer={
          <SubmitButton
            label={
              selectedChoice
                ? getConfirmLabel(selectedChoice.start)
                : t("book.choose")
            }
            action={confirmAction}
            disabled={!selectedChoice || suggestions.isLoading}
          />
        }
      >
        <TimeChangeReason request={request} />
        <Button
          variant={
            request.area === "emergency_electrical" ? "primary" : "outlined"
          }
          icon={Zap}
          label={t("suggestions.rightNow")}
          onPress={() => openPicker({ isRightNow: true })}
        />
        <SuggestionList
          role="radio"
          label={t("suggestions.label")}
          suggestions={suggestions}
          city={request.city}
          selectedKeys={selectedKey ? [selectedKey] : []}
          onToggle={setSelectedKey}
          onPickAnother={() => openPicker({ isRightNow: false })}
        />
      </Sheet>
      <TimePickerSheet
        key={picker.openCount}
        isOpen={picker.isOpen}
        onClose={picker.close}
        isRightNow={isRightNow}
        request={request}
        initialChoice={
          isRightNow
            ? undefined
            : (selectedChoice ?? suggestions.bestSuggestions[0])
        }
        initialDurationMin={suggestions.durationMin}
        getConfirmLabel={getConfirmLabel}
        onConfirm={confirmChoice}
      />
    </>
  )
}
