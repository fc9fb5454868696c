import type { Appointment } from "@fusewell/contract"
import { ReminderSwitch } from "components/ReminderSwitch/ReminderSwitch"
import { useAppSelector } from "hooks/useAppStore"
import { useVisitReminder } from "hooks/useVisitReminder"
import { useTranslation } from "react-i18next"
import { selectReminderIssue } from "services/reminders/reminderStatus"

export function VisitReminderSwitch({
  appointment,
}: {
  appointment: Appointment
}) {
  const { t } = useTranslation("reminders")
  const issue = useAppSelector(selectReminderIssue)
  const { isEnabled, calendar, addReminder, removeReminder } =
    useVisitReminder(appointment)

  function getDescription(): string {
    if (!isEnabled) return t("visit.off")
    if (calendar) return t("visit.on", { calendar: calendar.title })
    return t(issue ? "paused" : "visit.pending")
  }

  return (
    <ReminderSwitch
      label={t("visit.label")}
      description={getDescription()}
      isEnabled={isEnabled}
      onEnable={addReminder}
      onDisable={removeReminder}
    />
  )
}
