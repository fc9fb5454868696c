import { Button } from "components/Button/Button"
import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { FieldError } from "components/FieldError/FieldError"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Section } from "components/Section/Section"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useFormat } from "hooks/useFormat"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  DEFAULT_SHIFT,
  findShiftError,
  suggestNextShift,
  WEEKDAYS,
  type Shift,
} from "../weeklyHours"
import { ShiftFields } from "./ShiftFields"

interface ShiftsSheetProps extends OverlayControlProps {
  weekday: number
  initialShifts: Shift[]
  onSave: (weekdays: number[], shifts: Shift[]) => Promise<unknown>
}

export function formatShift({ start, end }: Shift): string {
  return `${start} – ${end}`
}

export function ShiftsSheet({
  isOpen,
  onClose,
  weekday,
  initialShifts,
  onSave,
}: ShiftsSheetProps) {
  const { t } = useTranslation("team", { keyPrefix: "hours" })
  const { formatWeekday } = useFormat()
  const [shifts, setShifts] = useState(initialShifts)
  const [editedIndex, setEditedIndex] = useState(0)
  const [weekdays, setWeekdays] = useState([weekday])
  const editedShift = shifts[editedIndex]
  const nextShift = suggestNextShift(shifts)
  const shiftError = findShiftError(shifts)

  const save = useAsyncAction(async () => {
    await onSave(weekdays, shifts)
    onClose()
  })

  function resetShifts(nextShifts: Shift[]) {
    setShifts(nextShifts)
    setEditedIndex(nextShifts.length - 1)
  }

  function toggleWeekday(day: number) {
    setWeekdays(
      weekdays.includes(day)
        ? weekdays.filter((other) => other !== day)
        : [...weekdays, day]
    )
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatWeekday(weekday)}
      contentClassName="gap-4 px-4 pb-4"
      footer={
        <>
          <FieldError message={shiftError && t(shiftError)} />
          <SubmitButton
            label={t("save")}
            action={save}
            disabled={shiftError !== null}
          />
        </>
      }
    >
      <View>
        <SwitchRow
          label={t("workingDay")}
          value={shifts.length > 0}
          onChange={(isWorking) =>
            resetShifts(isWorking ? [DEFAULT_SHIFT] : [])
          }
        />
        {editedShift && (
          <ChipRow>
            {shifts.map((shift, index) => (
              <Chip
                key={index}
                role="radio"
                label={formatShift(shift)}
                isSelected={index === editedIndex}
                onPress={() => setEditedIndex(index)}
              />
            ))}
            {nextShift && (
              <Chip
                icon={Plus}
                label={t("addPeriod")}
                onPress={() => resetShifts([...shifts, nextShift])}
              />
            )}
          </ChipRow>
        )}
      </View>
      {editedShift && (
        <ShiftFields
          key={editedIndex}
          value={editedShift}
          onChange={(changedShift) =>
            setShifts(
              shifts.map((shift) =>
                shift === editedShift ? changedShift : shift
              )
            )
          }
        />
      )}
      {shifts.length > 1 && (
        <Button
          variant="text"
          size="compact"
          label={t("removePeriod")}
          onPress={() =>
            resetShifts(shifts.filter((shift) => shift !== editedShift))
          }
          className="-my-2 self-start"
        />
      )}
      <Section label={t("copyTo")}>
        <ChipRow>
          {WEEKDAYS.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              label={formatWeekday(day, "weekdayShort").slice(0, 2)}
              aria-label={formatWeekday(day)}
              isSelected={weekdays.includes(day)}
              onPress={() => toggleWeekday(day)}
            />
          ))}
        </ChipRow>
      </Section>
    </Sheet>
  )
}
