import { MenuRow } from "components/MenuRow/MenuRow"
import { Section } from "components/Section/Section"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { MemberUpdates } from "../useMemberUpdates"
import { listShifts, replaceShifts, WEEKDAYS } from "../weeklyHours"
import { ShiftsSheet, formatShift } from "./ShiftsSheet"

export function WeeklyHoursSection({
  member: { weeklyHours },
  updateMember,
}: MemberUpdates) {
  const { t } = useTranslation("team")
  const { formatWeekday } = useFormat()
  const sheet = useDisclosure()
  const [editedWeekday, setEditedWeekday] = useState(1)

  return (
    <Section label={t("hours.title")}>
      {WEEKDAYS.map((weekday) => (
        <MenuRow
          key={weekday}
          label={formatWeekday(weekday)}
          value={
            listShifts(weeklyHours, weekday).map(formatShift).join("\n") ||
            t("hours.dayOff")
          }
          onPress={() => {
            setEditedWeekday(weekday)
            sheet.open()
          }}
        />
      ))}
      <ShiftsSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        weekday={editedWeekday}
        initialShifts={listShifts(weeklyHours, editedWeekday)}
        onSave={(weekdays, shifts) =>
          updateMember({
            weeklyHours: replaceShifts(weeklyHours, weekdays, shifts),
          })
        }
      />
    </Section>
  )
}
