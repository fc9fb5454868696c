import { FieldError } from "components/FieldError/FieldError"
import { MonthCalendar } from "components/MonthCalendar/MonthCalendar"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SubmitButton } from "components/SubmitButton/SubmitButton"
import { SwitchRow } from "components/SwitchRow/SwitchRow"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useClientId } from "hooks/useClientId"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useAddTimeOffMutation } from "services/api/staffApi"
import {
  createPeriod,
  describePeriod,
  selectRangeDate,
  type DateRange,
} from "../timeOff"
import { DEFAULT_SHIFT } from "../weeklyHours"
import { ShiftFields } from "./ShiftFields"

export function TimeOffSheet({
  isOpen,
  onClose,
  staffId,
}: OverlayControlProps & { staffId: string }) {
  const { t } = useTranslation("team")
  const formatter = useFormat()
  const { today } = useFirmClock()
  const [addTimeOff] = useAddTimeOffMutation()
  const withClientId = useClientId()
  const [range, setRange] = useState<DateRange | null>(null)
  const [isAllDay, setIsAllDay] = useState(true)
  const [hours, setHours] = useState(DEFAULT_SHIFT)
  const period = range && createPeriod(range, isAllDay ? null : hours)
  const isInverted = period !== null && period.end <= period.start

  const save = useAsyncAction(async () => {
    if (!period) return
    await withClientId(period, (body) =>
      addTimeOff({ params: { id: staffId }, body }).unwrap()
    )
    onClose()
  })

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("timeOff.add")}
      subtitle={
        period ? describePeriod(period, formatter) : t("timeOff.instructions")
      }
      footer={
        <>
          <FieldError message={isInverted ? t("hours.endBeforeStart") : null} />
          <SubmitButton
            label={t("timeOff.save")}
            action={save}
            disabled={!period || isInverted}
          />
        </>
      }
    >
      <MonthCalendar
        value={range?.firstDate ?? null}
        rangeEnd={range?.lastDate}
        minDate={today}
        onChange={(date) => setRange(selectRangeDate(range, date))}
      />
      <SwitchRow
        label={t("timeOff.allDay")}
        value={isAllDay}
        onChange={setIsAllDay}
      />
      {!isAllDay && <ShiftFields value={hours} onChange={setHours} />}
    </Sheet>
  )
}
