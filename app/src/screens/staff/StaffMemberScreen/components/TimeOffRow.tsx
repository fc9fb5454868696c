import type { Appointment, TimeOff } from "@fusewell/contract"
import { Banner } from "components/Banner/Banner"
import { ConfirmDialog } from "components/ConfirmDialog/ConfirmDialog"
import { IconButton } from "components/IconButton/IconButton"
import { RowLabel } from "components/MenuRow/RowLabel"
import { SlotCard } from "components/SlotCard/SlotCard"
import { useDisclosure } from "hooks/useDisclosure"
import { useFormat } from "hooks/useFormat"
import CalendarOff from "lucide-react-native/icons/calendar-off"
import Trash from "lucide-react-native/icons/trash"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useRemoveTimeOffMutation } from "services/api/staffApi"
import { describePeriod } from "../timeOff"

interface TimeOffRowProps {
  timeOff: TimeOff
  conflictingVisits: Appointment[]
}

export function TimeOffRow({ timeOff, conflictingVisits }: TimeOffRowProps) {
  const { t } = useTranslation(["team", "common"])
  const navigation = useAppNavigation()
  const dialog = useDisclosure()
  const [removeTimeOff] = useRemoveTimeOffMutation()
  const period = describePeriod(timeOff, useFormat())

  return (
    <View className="border-b border-hairline">
      <View className="flex-row items-center gap-3.5 py-1">
        <RowLabel icon={CalendarOff} label={period} />
        <IconButton
          icon={Trash}
          size={18}
          label={t("timeOff.remove", { period })}
          onPress={dialog.open}
          className="-mr-3"
        />
      </View>
      {conflictingVisits.length > 0 && (
        <View className="gap-2 pb-3">
          <Banner
            tone="waiting"
            message={t("timeOff.clashes", { count: conflictingVisits.length })}
          />
          {conflictingVisits.map(({ id, requestId, start, end, request }) => (
            <SlotCard
              key={id}
              role="button"
              start={start}
              end={end}
              detail={`${request.title} · ${request.customerName}`}
              onPress={() =>
                navigation.navigate("Visit", { requestId, appointmentId: id })
              }
            />
          ))}
        </View>
      )}
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t("timeOff.removeTitle")}
        message={period}
        confirmLabel={t("common:actions.remove")}
        onConfirm={() => removeTimeOff({ params: { id: timeOff.id } }).unwrap()}
      />
    </View>
  )
}
