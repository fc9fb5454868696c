import { useIsFocused } from "@react-navigation/native"
import { Banner } from "components/Banner/Banner"
import { CalendarPickerSheet } from "components/CalendarPickerSheet/CalendarPickerSheet"
import { useAppSelector } from "hooks/useAppStore"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useDisclosure } from "hooks/useDisclosure"
import { useEngine } from "hooks/useEngine"
import CalendarOff from "lucide-react-native/icons/calendar-off"
import { useTranslation } from "react-i18next"
import {
  selectHasActiveReminders,
  selectReminderIssue,
} from "services/reminders/reminderStatus"

interface ReminderNoticeProps {
  /** Shows denied access even when no reminder depends on it. */
  isAccessRequired?: boolean
  className?: string
}

/** Says why the calendar is not following the appointments, and offers the fix. */
export function ReminderNotice({
  isAccessRequired = false,
  className,
}: ReminderNoticeProps) {
  const { t } = useTranslation(["reminders", "common"])
  const { reminders, services } = useEngine()
  const issue = useAppSelector(selectReminderIssue)
  const hasActiveReminders = useAppSelector(selectHasActiveReminders)
  // Several mounted screens have this notice, and only the visible one should announce it.
  const isFocused = useIsFocused()
  const picker = useDisclosure()
  const retry = useAsyncAction(reminders.sync)
  const settings = useAsyncAction(() => services.permissions.openSettings())

  const pickerAction = { label: t("picker.open"), onPress: picker.open }
  const actions = {
    accessDenied: {
      label: t("common:actions.openSettings"),
      onPress: settings.runAction,
    },
    calendarUnchosen: pickerAction,
    calendarMissing: pickerAction,
    writeFailed: {
      label: t("common:actions.retry"),
      onPress: retry.runAction,
      isBusy: retry.isBusy,
    },
  }
  const isRelevant =
    hasActiveReminders || (isAccessRequired && issue === "accessDenied")

  return (
    <>
      {issue && isRelevant && isFocused && (
        <Banner
          tone="waiting"
          icon={CalendarOff}
          title={t(`issues.${issue}.title`)}
          message={t(`issues.${issue}.message`)}
          action={actions[issue]}
          className={className}
        />
      )}
      <CalendarPickerSheet isOpen={picker.isOpen} onClose={picker.close} />
    </>
  )
}
