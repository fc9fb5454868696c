import { Button } from "components/Button/Button"
import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import type { SlotInput } from "components/SuggestionList/slotChoice"
import { VisitTimeSheet } from "components/VisitTimeSheet/VisitTimeSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import { useToast } from "hooks/useToast"
import type { VisitDetail } from "hooks/useVisitQuery"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CalendarX from "lucide-react-native/icons/calendar-x"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import {
  useCancelAppointmentMutation,
  useRescheduleAppointmentMutation,
} from "services/api/schedulingApi"
import { getFirstName } from "utils/names"
import { ActionTiles } from "./components/ActionTiles"
import { ReassignSheet } from "./components/ReassignSheet"

const CANCEL_REASONS = ["customer", "technician", "parts"] as const

/** Lets staff reschedule, reassign or cancel a confirmed visit. */
export function VisitChanges({ request, appointment }: VisitDetail) {
  const { t } = useTranslation("agenda")
  const { formatDayTime } = useFormat()
  const { showToast } = useToast()
  const rescheduleSheet = useDisclosure()
  const reassignSheet = useDisclosure()
  const cancelSheet = useDisclosure()
  const [rescheduleAppointment] = useRescheduleAppointmentMutation()
  const [cancelAppointment] = useCancelAppointmentMutation()
  const { id, start, updatedAt } = appointment

  function moveVisit(changes: Partial<SlotInput>) {
    return rescheduleAppointment({
      params: { id },
      body: { start, updatedAt, ...changes },
    }).unwrap()
  }

  async function cancelVisit(reason: string) {
    await cancelAppointment({ params: { id }, body: { reason } }).unwrap()
    showToast({ title: t("cancel.done") })
  }

  const cancelAction = {
    icon: CalendarX,
    label: t("cancel.title"),
    onPress: cancelSheet.open,
  }
  return (
    <>
      {appointment.stage === "started" ? (
        <Button
          variant="text"
          size="compact"
          className="-my-2 self-start"
          {...cancelAction}
        />
      ) : (
        <ActionTiles
          actions={[
            {
              icon: CalendarClock,
              label: t("reschedule.title"),
              onPress: rescheduleSheet.open,
            },
            {
              icon: Users,
              label: t("reassign.title"),
              onPress: reassignSheet.open,
            },
            cancelAction,
          ]}
        />
      )}
      <VisitTimeSheet
        purpose="reschedule"
        isOpen={rescheduleSheet.isOpen}
        onClose={rescheduleSheet.close}
        subtitle={t("reschedule.subtitle", {
          time: formatDayTime(start, { isInline: true }),
          name: getFirstName(appointment.technicianName),
        })}
        request={request}
        initialDurationMin={appointment.durationMin}
        onConfirm={moveVisit}
      />
      <ReassignSheet
        key={reassignSheet.openCount}
        isOpen={reassignSheet.isOpen}
        onClose={reassignSheet.close}
        appointment={appointment}
        onConfirm={(technicianId) => moveVisit({ technicianId })}
      />
      <ReasonSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        title={t("cancel.title")}
        message={t("cancel.message")}
        quickReasons={CANCEL_REASONS.map((reason) =>
          t(`cancel.reasons.${reason}`)
        )}
        confirmLabel={t("cancel.title")}
        onConfirm={cancelVisit}
      >
        <OfflineNotice />
      </ReasonSheet>
    </>
  )
}
