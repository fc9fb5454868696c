import { addDays, type TimeWindow } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { MonthCalendar } from "components/MonthCalendar/MonthCalendar"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { SegmentedControl } from "components/SegmentedControl/SegmentedControl"
import { Sheet } from "components/Sheet/Sheet"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { capitalizeText } from "utils/formatter"
import {
  createWindow,
  DAY_PARTS,
  getFirstSelectableDate,
  isSelectableWindow,
  type DayPart,
} from "utils/preferredWindows"

const MAX_DAYS_AHEAD = 365

interface WindowSheetProps extends OverlayControlProps {
  onAdd: (timeWindow: TimeWindow) => void
}

export function WindowSheet({ isOpen, onClose, onAdd }: WindowSheetProps) {
  const { t } = useTranslation("newRequest")
  const { formatDate, formatTimeRange } = useFormat()
  const { now, today } = useFirmClock()
  const [date, setDate] = useState(addDays(today, 1))
  const [chosenDayPart, setChosenDayPart] = useState<DayPart>("morning")

  function isSelectable(part: DayPart) {
    return isSelectableWindow(createWindow(date, part), now)
  }

  const dayPart = isSelectable(chosenDayPart) ? chosenDayPart : "afternoon"
  const timeWindow = createWindow(date, dayPart)
  const hours = formatTimeRange(timeWindow.start, timeWindow.end)

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("windows.sheetTitle")}
      subtitle={`${capitalizeText(formatDate(date, "long"))}, ${hours}`}
      footer={
        <Button
          size="footer"
          label={t("windows.add")}
          onPress={() => {
            onAdd(timeWindow)
            onClose()
          }}
        />
      }
    >
      <MonthCalendar
        value={date}
        minDate={getFirstSelectableDate(now)}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        onChange={setDate}
      />
      <SegmentedControl
        label={t("windows.dayPart")}
        options={DAY_PARTS.map((part) => ({
          value: part,
          label: t(`windows.${part}`),
          disabled: !isSelectable(part),
        }))}
        value={dayPart}
        onChange={setChosenDayPart}
      />
    </Sheet>
  )
}
