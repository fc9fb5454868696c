import { ReminderSwitch } from "components/ReminderSwitch/ReminderSwitch"
import { useAppSelector } from "hooks/useAppStore"
import { useEngine } from "hooks/useEngine"
import { useTranslation } from "react-i18next"
import { selectReminderCalendar } from "services/reminders/reminderStatus"

/** Keeps all of a technician's own visits in their calendar. */
export function AutomaticRemindersSwitch({
  hasDivider,
}: {
  hasDivider?: boolean
}) {
  const { t } = useTranslation("reminders")
  const { reminders } = useEngine()
  const calendar = useAppSelector(selectReminderCalendar)
  const isAutomatic = useAppSelector(
    (state) => state.reminders.settings.isAutomatic
  )
  const enabledDescription = calendar
    ? t("automatic.on", { calendar: calendar.title })
    : t("paused")

  return (
    <ReminderSwitch
      label={t("automatic.label")}
      description={isAutomatic ? enabledDescription : t("automatic.off")}
      isEnabled={isAutomatic}
      onEnable={() => reminders.setAutomatic(true)}
      onDisable={() => reminders.setAutomatic(false)}
      hasDivider={hasDivider}
    />
  )
}
