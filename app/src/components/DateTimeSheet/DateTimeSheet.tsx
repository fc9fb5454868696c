import { Button } from "components/Button/Button"
import { ErrorBanner } from "components/ErrorBanner/ErrorBanner"
import { MonthCalendar } from "components/MonthCalendar/MonthCalendar"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { TimeChips } from "components/TimeChips/TimeChips"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import {
  addDays,
  getClockTime,
  getNextQuarterHour,
  getWallDate,
  joinWallTime,
} from "utils/wallTime"

const DEFAULT_CLOCK_TIME = "09:00"

interface DateTimeSheetProps extends OverlayControlProps {
  title: string
  /** A firm time. Defaults to tomorrow morning. */
  initialValue?: string
  /** Defaults to "Choose" with the selected time. */
  confirmLabel?: string
  /** Receives the firm's wall time: `2027-03-29T09:00`. A rejection is shown, and success calls `onClose`. */
  onConfirm: (wallTime: string) => unknown
  /** Further choices, drawn above the calendar. */
  children?: ReactNode
}

/** Picks a future date and time in the firm's zone. */
export function DateTimeSheet({
  isOpen,
  onClose,
  title,
  initialValue,
  confirmLabel,
  onConfirm,
  children,
}: DateTimeSheetProps) {
  const { t } = useTranslation()
  const { formatDayTime } = useFormat()
  const { now, today } = useFirmClock()
  const [pickedTime, setPickedTime] = useState<string | null>(null)

  const earliestTime = getNextQuarterHour(now)
  const requestedTime =
    pickedTime ??
    initialValue ??
    joinWallTime(addDays(today, 1), DEFAULT_CLOCK_TIME)
  const selectedTime =
    requestedTime < earliestTime ? earliestTime : requestedTime
  const date = getWallDate(selectedTime)
  const clockTime = getClockTime(selectedTime)
  const minDate = getWallDate(earliestTime)

  const { runAction, isBusy, error, clearError } = useAsyncAction(async () => {
    await onConfirm(joinWallTime(date, clockTime))
    closeSheet()
  })

  function closeSheet() {
    onClose()
    setPickedTime(null)
    clearError()
  }

  const time = formatDayTime(joinWallTime(date, clockTime), { isInline: true })
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            size="footer"
            label={confirmLabel ?? t("calendar.choose", { time })}
            isBusy={isBusy}
            onPress={runAction}
          />
        </>
      }
    >
      {children}
      <MonthCalendar
        value={date}
        minDate={minDate}
        onChange={(nextDate) =>
          setPickedTime(joinWallTime(nextDate, clockTime))
        }
      />
      <TimeChips
        label={t("calendar.time")}
        value={clockTime}
        minTime={date === minDate ? getClockTime(earliestTime) : undefined}
        onChange={(nextClockTime) =>
          setPickedTime(joinWallTime(date, nextClockTime))
        }
      />
    </Sheet>
  )
}
