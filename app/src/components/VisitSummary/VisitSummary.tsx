import type { Appointment } from "@fusewell/contract"
import { DateTile } from "components/DateTile/DateTile"
import { StatusLine, type Status } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { useFormat } from "hooks/useFormat"
import { View } from "react-native"

interface VisitSummaryProps {
  appointment: Appointment
  status?: Status
}

/** A visit's day, time, technician and status. */
export function VisitSummary({ appointment, status }: VisitSummaryProps) {
  const { formatDay, formatTimeRange } = useFormat()
  const { start, end, technicianName } = appointment
  return (
    <View className="shrink grow flex-row items-center gap-3.5">
      <DateTile
        date={start}
        isHighlighted={appointment.status === "confirmed"}
      />
      <View className="flex-1 gap-px">
        <Text variant="title">{formatTimeRange(start, end)}</Text>
        <Text variant="detail" tone="secondary">
          {`${formatDay(start, { style: "dayMonth" })} · ${technicianName}`}
        </Text>
        {status && <StatusLine {...status} />}
      </View>
    </View>
  )
}
