import { TimeChips } from "components/TimeChips/TimeChips"
import { useTranslation } from "react-i18next"
import type { Shift } from "../weeklyHours"

interface ShiftFieldsProps {
  value: Shift
  onChange: (shift: Shift) => void
}

export function ShiftFields({ value, onChange }: ShiftFieldsProps) {
  const { t } = useTranslation("team")
  return (
    <>
      <TimeChips
        label={t("hours.from")}
        value={value.start}
        onChange={(start) => onChange({ ...value, start })}
      />
      <TimeChips
        label={t("hours.until")}
        value={value.end}
        onChange={(end) => onChange({ ...value, end })}
      />
    </>
  )
}
