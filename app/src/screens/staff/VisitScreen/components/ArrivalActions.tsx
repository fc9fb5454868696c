import type { Appointment } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { ReasonSheet } from "components/ReasonSheet/ReasonSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useFirmClock } from "hooks/useFirmClock"
import { useFormat } from "hooks/useFormat"
import { useSendVisitUpdate } from "hooks/useSendVisitUpdate"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { addMinutes } from "utils/wallTime"
import { OnWaySheet } from "./OnWaySheet"

const NO_ACCESS_REASONS = ["absent", "locked", "address"] as const
/** Starting earlier than this is more likely a tap on the wrong visit. */
const MAX_EARLY_START_MIN = 180

/** The technician's actions until the work starts. */
export function ArrivalActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation("agenda")
  const { formatDayTime } = useFormat()
  const { now } = useFirmClock()
  const sendVisitUpdate = useSendVisitUpdate(appointment)
  const onWaySheet = useDisclosure()
  const noAccessSheet = useDisclosure()
  const earlyStartDialog = useDisclosure()

  function startVisit() {
    sendVisitUpdate({ action: "start" })
  }

  const isOnWay = appointment.stage === "on_way"
  const isEarly = appointment.start > addMinutes(now, MAX_EARLY_START_MIN)
  const time = formatDayTime(appointment.start, { isInline: true })
  const startAction = {
    label: t("visit.start"),
    onPress: isEarly ? earlyStartDialog.open : startVisit,
  }
  const onWayAction = {
    label: t(isOnWay ? "onWay.update" : "onWay.title"),
    onPress: onWaySheet.open,
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          variant="outlined"
          size="compact"
          className="flex-1"
          label={t("noAccess.title")}
          onPress={noAccessSheet.open}
        />
        <Button
          variant="outlined"
          size="compact"
          className="flex-1"
          {...(isOnWay ? onWayAction : startAction)}
        />
      </View>
      <Button size="footer" {...(isOnWay ? startAction : onWayAction)} />
      <OnWaySheet
        isOpen={onWaySheet.isOpen}
        onClose={onWaySheet.close}
        warning={isEarly ? t("onWay.early", { time }) : undefined}
        onConfirm={(etaMin) => sendVisitUpdate({ action: "on_way", etaMin })}
      />
      <ReasonSheet
        isOpen={noAccessSheet.isOpen}
        onClose={noAccessSheet.close}
        title={t("noAccess.title")}
        message={t("noAccess.message")}
        quickReasons={NO_ACCESS_REASONS.map((reason) =>
          t(`noAccess.reasons.${reason}`)
        )}
        confirmLabel={t("noAccess.submit")}
        onConfirm={(reason) => sendVisitUpdate({ action: "no_access", reason })}
      />
      <ConfirmDialog
        isOpen={earlyStartDialog.isOpen}
        onClose={earlyStartDialog.close}
        title={t("visit.startEarlyTitle")}
        message={t("visit.startEarlyMessage", { time })}
        confirmLabel={t("visit.start")}
        onConfirm={startVisit}
      />
    </>
  )
}
