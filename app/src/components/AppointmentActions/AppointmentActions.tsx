import type { Appointment } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { OfflineNotice } from "components/OfflineNotice/OfflineNotice"
import { OtherTimesSheet } from "components/OtherTimesSheet/OtherTimesSheet"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import { Text } from "components/Text/Text"
import { useDisclosure } from "hooks/useDisclosure"
import { useIsOnline } from "hooks/useIsOnline"
import { useNow } from "hooks/useNow"
import { useToast } from "hooks/useToast"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  useCancelAppointmentMutation,
  useRequestAnotherTimeMutation,
} from "services/api/schedulingApi"
import { isUpcomingVisit } from "utils/scheduling"
import { VisitProgress } from "./components/VisitProgress"
import { VisitReminderSwitch } from "./components/VisitReminderSwitch"

const CANCEL_REASONS = ["away", "postponed", "mistake"] as const

interface AppointmentActionsProps {
  appointment: Appointment
  /** True when other times are already on offer. */
  hasOffer?: boolean
}

/** What a customer can follow and change on a confirmed visit. Its parts take the parent's gap. */
export function AppointmentActions({
  appointment,
  hasOffer = false,
}: AppointmentActionsProps) {
  const { t } = useTranslation("booking")
  const { showToast } = useToast()
  const isOnline = useIsOnline()
  const nowMs = useNow()
  const changeSheet = useDisclosure()
  const cancelSheet = useDisclosure()
  const [requestAnotherTime] = useRequestAnotherTimeMutation()
  const [cancelAppointment] = useCancelAppointmentMutation()
  const params = { id: appointment.id }
  const isConfirmed = appointment.status === "confirmed"
  const isChangeable = isConfirmed && appointment.stage !== "started"

  async function cancelVisit(reason: string) {
    await cancelAppointment({ params, body: { reason } }).unwrap()
    showToast({ title: t("cancel.done") })
  }

  function renderButton(label: string, onPress: () => void) {
    return (
      <Button
        variant="outlined"
        size="compact"
        label={label}
        disabled={!isOnline}
        onPress={onPress}
        className="max-w-full grow"
      />
    )
  }

  return (
    <>
      {isConfirmed && <VisitProgress appointment={appointment} />}
      {isChangeable && (
        <View>
          {isUpcomingVisit(appointment, nowMs) && (
            <View className="border-t border-hairline py-0.5">
              <VisitReminderSwitch appointment={appointment} />
            </View>
          )}
          <View className="flex-row flex-wrap gap-2">
            {!appointment.isChangeRequested &&
              !hasOffer &&
              renderButton(t("otherTimes.open"), changeSheet.open)}
            {renderButton(t("cancel.open"), cancelSheet.open)}
          </View>
          {!isOnline && (
            <Text
              variant="detail"
              tone="secondary"
              className="pt-2 text-center"
            >
              {t("visit.offline")}
            </Text>
          )}
        </View>
      )}
      <OtherTimesSheet
        hasVisit
        isOpen={changeSheet.isOpen}
        onClose={changeSheet.close}
        onConfirm={(reason) =>
          requestAnotherTime({ params, body: { reason } }).unwrap()
        }
      />
      <ReasonSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        title={t("cancel.title")}
        message={t("cancel.message")}
        quickReasons={CANCEL_REASONS.map((key) => t(`cancel.reasons.${key}`))}
        confirmLabel={t("cancel.confirm")}
        onConfirm={cancelVisit}
      >
        <OfflineNotice />
      </ReasonSheet>
    </>
  )
}
