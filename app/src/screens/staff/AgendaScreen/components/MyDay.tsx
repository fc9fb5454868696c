import { AreaArt } from "components/AreaArt/AreaArt"
import { AutomaticRemindersSwitch } from "components/AutomaticRemindersSwitch/AutomaticRemindersSwitch"
import { Card } from "components/Card/Card"
import { EmptyState } from "components/EmptyState/EmptyState"
import { Icon } from "components/Icon/Icon"
import { ReminderNotice } from "components/ReminderNotice/ReminderNotice"
import { StatusLine } from "components/StatusLine/StatusLine"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { usePrefetch } from "hooks/usePrefetch"
import CalendarOff from "lucide-react-native/icons/calendar-off"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import {
  isWholeDay,
  sortSpans,
  type Span,
  type TechnicianDay,
} from "utils/technicianDay"
import type { GetVisitEntry, VisitEntry } from "../useVisitEntries"
import { NowLine } from "./NowLine"
import { TimedRow } from "./TimedRow"

interface MyDayProps extends Pick<TechnicianDay, "visits" | "timeOff"> {
  /** The current minute of the day, when the day is today. */
  nowMin: number | null
  getVisitEntry: GetVisitEntry
  onShowTeam: () => void
}

function VisitCard({ entry }: { entry: VisitEntry }) {
  const { prefetchRequest } = usePrefetch()
  const { requestId, request } = entry.appointment
  useEffect(() => {
    prefetchRequest(requestId)
  }, [prefetchRequest, requestId])

  return (
    <Touchable
      {...entry.pressProps}
      className="flex-1 flex-row gap-2 rounded-card p-3"
      style={{ backgroundColor: entry.tint }}
    >
      <View className="flex-1 gap-px">
        <Text variant="title" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {entry.customerName}
        </Text>
        {entry.addressText ? (
          <Text variant="detail" numberOfLines={3}>
            {entry.addressText}
          </Text>
        ) : null}
        <StatusLine {...entry.status} className="pt-1" />
      </View>
      <AreaArt area={request.area} className="h-11 w-11" />
    </Touchable>
  )
}

function TimeOffCard({ span }: { span: Span }) {
  const { t } = useTranslation("agenda")
  return (
    <View className="flex-1 flex-row items-center gap-2.5 rounded-card bg-fill p-3">
      <Icon icon={CalendarOff} tone="secondary" />
      <Text weight="semibold" className="flex-1">
        {isWholeDay(span)
          ? `${t("day.timeOff")} · ${t("day.allDay")}`
          : t("day.timeOff")}
      </Text>
    </View>
  )
}

export function MyDay({
  visits,
  timeOff,
  nowMin,
  getVisitEntry,
  onShowTeam,
}: MyDayProps) {
  const { t } = useTranslation("agenda")
  const rows = [
    ...timeOff.map((span, index) => ({
      ...span,
      key: `timeOff:${index}`,
      content: <TimeOffCard span={span} />,
    })),
    ...visits.map(({ appointment, ...span }) => ({
      ...span,
      key: appointment.id,
      content: <VisitCard entry={getVisitEntry(appointment)} />,
    })),
  ]
  if (rows.length > 0 && nowMin !== null) {
    rows.push({
      startMin: nowMin,
      endMin: nowMin,
      key: "now",
      content: <NowLine nowMin={nowMin} />,
    })
  }

  return (
    <ScrollView contentContainerClassName="grow gap-2.5 px-4 pb-4 pt-3">
      {sortSpans(rows).map(({ key, content, ...span }) => (
        <TimedRow key={key} span={span}>
          {content}
        </TimedRow>
      ))}
      {rows.length === 0 && (
        <EmptyState
          picture="calendar"
          title={t("day.emptyTitle")}
          message={t("day.emptyMessage")}
          action={{ label: t("day.showTeam"), onPress: onShowTeam }}
        />
      )}
      <Card hasRows className="mt-1.5">
        <AutomaticRemindersSwitch />
      </Card>
      <ReminderNotice />
    </ScrollView>
  )
}
