import type { Appointment } from "@fusewell/contract"
import { AppointmentActions } from "components/AppointmentActions/AppointmentActions"
import { Card } from "components/Card/Card"
import { DateTile } from "components/DateTile/DateTile"
import { Icon } from "components/Icon/Icon"
import { ListRow } from "components/ListRow/ListRow"
import { Touchable } from "components/Touchable/Touchable"
import { VisitSubject } from "components/VisitSubject/VisitSubject"
import { VisitSummary } from "components/VisitSummary/VisitSummary"
import { useAppointmentStatus } from "hooks/useAppointmentStatus"
import { useFormat } from "hooks/useFormat"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useAppNavigation } from "navigation/useAppNavigation"
import { memo } from "react"
import { View } from "react-native"

/** A confirmed visit is a card with its actions, and any other is a row. Both open the request. */
export const AppointmentItem = memo(function AppointmentItem({
  appointment,
}: {
  appointment: Appointment
}) {
  const navigation = useAppNavigation()
  const { formatDayTime } = useFormat()
  const status = useAppointmentStatus()(appointment)
  const { id, requestId, request, start, technicianName } = appointment

  function openRequest() {
    navigation.navigate("RequestDetail", { requestId })
  }

  if (appointment.status !== "confirmed") {
    return (
      <ListRow
        leading={<DateTile date={start} />}
        title={request.title}
        detail={`${formatDayTime(start, { style: "short" })} · ${technicianName}`}
        status={status}
        onPress={openRequest}
      />
    )
  }
  return (
    <View className="px-4 py-1.5">
      <Card className="gap-3">
        <Touchable onPress={openRequest} className="gap-3">
          <View className="flex-row items-center gap-2">
            <VisitSummary appointment={appointment} status={status} />
            <Icon icon={ChevronRight} tone="accent" size={18} />
          </View>
          <VisitSubject request={request} />
        </Touchable>
        <AppointmentActions key={id} appointment={appointment} />
      </Card>
    </View>
  )
})
