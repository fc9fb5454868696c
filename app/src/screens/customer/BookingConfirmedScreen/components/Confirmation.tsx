import type { Appointment } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { Button } from "components/Button/Button"
import { CalendarPickerSheet } from "components/CalendarPickerSheet/CalendarPickerSheet"
import { Card } from "components/Card/Card"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { ScrollScreen } from "components/ScrollScreen/ScrollScreen"
import { Text } from "components/Text/Text"
import { VisitSubject } from "components/VisitSubject/VisitSubject"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useAppointmentStatus } from "hooks/useAppointmentStatus"
import { useCalendarSetup } from "hooks/useCalendarSetup"
import { useVisitReminder } from "hooks/useVisitReminder"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getFirstName } from "utils/names"
import { SuccessMark } from "./SuccessMark"

interface ConfirmationProps {
  appointment: Appointment
  onDone: () => void
}

export function Confirmation({ appointment, onDone }: ConfirmationProps) {
  const { t } = useTranslation(["booking", "reminders", "common"])
  const getStatus = useAppointmentStatus()
  const { isEnabled, calendar, addReminder } = useVisitReminder(appointment)
  const { runAction, isBusy, picker } = useCalendarSetup(addReminder)
  const isOffered = !isEnabled || isBusy
  const addedTitle =
    calendar && t("reminders:visit.on", { calendar: calendar.title })
  useAnnouncement(t("confirmed.title"))
  useAnnouncement(addedTitle)

  const footer = isOffered ? (
    <>
      <Text variant="compact" tone="secondary" className="pb-0.5 text-center">
        {t("reminders:offer.message")}
      </Text>
      <Button
        size="footer"
        icon={CalendarPlus}
        label={t("reminders:offer.add")}
        isBusy={isBusy}
        onPress={runAction}
      />
      <Button
        variant="text"
        label={t("common:actions.notNow")}
        onPress={onDone}
        className="-my-1"
      />
    </>
  ) : (
    <Button size="footer" label={t("common:actions.done")} onPress={onDone} />
  )

  return (
    <ScrollScreen footer={footer} contentClassName="justify-center gap-3 p-4">
      <SuccessMark />
      <View className="gap-1 px-2 pb-2">
        <Text role="heading" variant="hero" className="text-center">
          {t("confirmed.title")}
        </Text>
        <Text tone="secondary" className="text-center">
          {t("confirmed.message", {
            name: getFirstName(appointment.technicianName),
          })}
        </Text>
      </View>
      {!isOffered && <ReminderNotice />}
      <Card className="gap-3">
        <VisitSummary
          appointment={appointment}
          status={getStatus(appointment)}
        />
        <View className="border-t border-hairline pt-3">
          <VisitSubject request={appointment.request} />
        </View>
      </Card>
      {!isOffered && addedTitle ? (
        <Banner
          tone="good"
          icon={CalendarCheck}
          title={addedTitle}
          message={t("reminders:offer.added")}
          action={{ label: t("reminders:picker.change"), onPress: picker.open }}
        />
      ) : null}
      <CalendarPickerSheet isOpen={picker.isOpen} onClose={picker.close} />
    </ScrollScreen>
  )
}
