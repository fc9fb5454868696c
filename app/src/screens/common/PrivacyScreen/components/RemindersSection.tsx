import { AutomaticRemindersSwitch } from "components/AutomaticRemindersSwitch/AutomaticRemindersSwitch"
import { CalendarPickerSheet } from "components/CalendarPickerSheet/CalendarPickerSheet"
import { MenuRow } from "components/MenuRow/MenuRow"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { Section } from "components/Section/Section"
import { useAppSelector } from "hooks/useAppStore"
import { useAsyncAction } from "hooks/useAsyncAction"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useDisclosure } from "hooks/useDisclosure"
import { useEngine } from "hooks/useEngine"
import { useNow } from "hooks/useNow"
import { useToast } from "hooks/useToast"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import CalendarMinus from "lucide-react-native/icons/calendar-minus"
import { useTranslation } from "react-i18next"
import {
  selectLeftoverCount,
  selectReminderCalendar,
} from "services/reminders/reminderStatus"

export function RemindersSection() {
  const { t } = useTranslation("reminders")
  const { reminders } = useEngine()
  const { showToast, showError } = useToast()
  const nowMs = useNow()
  const picker = useDisclosure()
  const isStaff = useCurrentUser().role === "staff"
  const isDenied = useAppSelector((state) => state.reminders.isDenied)
  const calendar = useAppSelector(selectReminderCalendar)
  const leftoverCount = useAppSelector((state) =>
    selectLeftoverCount(state, nowMs)
  )

  async function openPicker() {
    if (await reminders.requestAccess()) picker.open()
  }

  async function removeLeftovers() {
    const { deletedCount, hasFailed } = await reminders.removeLeftovers()
    showToast(
      hasFailed
        ? { tone: "accent", title: t("leftovers.failed") }
        : { title: t("leftovers.removed", { count: deletedCount }) }
    )
  }
  const removal = useAsyncAction(() => removeLeftovers().catch(showError))

  return (
    <Section label={t("section")}>
      <ReminderNotice isAccessRequired className="my-1.5" />
      {isStaff && <AutomaticRemindersSwitch hasDivider />}
      <MenuRow
        icon={CalendarDays}
        label={t("picker.title")}
        value={calendar?.title}
        disabled={isDenied}
        onPress={() => openPicker().catch(showError)}
      />
      <MenuRow
        icon={CalendarMinus}
        label={t("leftovers.remove")}
        description={t("leftovers.description", { count: leftoverCount })}
        hasChevron={false}
        disabled={isDenied}
        isBusy={removal.isBusy}
        onPress={removal.runAction}
      />
      <CalendarPickerSheet isOpen={picker.isOpen} onClose={picker.close} />
    </Section>
  )
}
