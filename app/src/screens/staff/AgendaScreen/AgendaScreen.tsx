import { addDays } from "@fusewell/contract"
import { AfterFrame } from "components/AfterFrame/AfterFrame"
import { Screen } from "components/Screen/Screen"
import { WeekStrip, type DayMarker } from "components/WeekStrip/WeekStrip"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useFirmClock } from "hooks/useFirmClock"
import { useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  getWeekAgendaArgs,
  schedulingApi,
  useGetAgendaQuery,
} from "services/api/schedulingApi"
import { useListStaffQuery } from "services/api/staffApi"
import { getWallDate } from "utils/wallTime"
import { AgendaAlerts } from "./components/AgendaAlerts"
import { AgendaDay } from "./components/AgendaDay"
import { AgendaHeader, type AgendaView } from "./components/AgendaHeader"
import { WeekPager } from "./components/WeekPager"
import { useVisitEntries, type VisitEntry } from "./useVisitEntries"

function countOnDate(entries: VisitEntry[], date: string): number {
  return entries.filter(
    ({ appointment }) => getWallDate(appointment.start) === date
  ).length
}

export function AgendaScreen() {
  const { t } = useTranslation("agenda")
  const user = useCurrentUser()
  const { today } = useFirmClock()
  const getVisitEntry = useVisitEntries()
  const [chosenView, setChosenView] = useState<AgendaView>()
  // Undefined follows today past midnight.
  const [chosenDate, setChosenDate] = useState<string>()
  const date = chosenDate ?? today
  const team = useListStaffQuery().currentData?.items
  const agenda = useGetAgendaQuery(getWeekAgendaArgs(date)).currentData
  // Fetched ahead, so that paging forward waits for nothing.
  schedulingApi.endpoints.getAgenda.useQuerySubscription(
    getWeekAgendaArgs(addDays(date, 7))
  )

  const hasColleagues = team?.length !== 1
  const isDispatcher =
    (user.isOwner && hasColleagues) ||
    team?.find(({ id }) => id === user.id)?.trades.length === 0
  const view = chosenView ?? (isDispatcher ? "team" : "mine")
  const entries = (agenda?.appointments ?? [])
    .filter(({ technicianId }) => view === "team" || technicianId === user.id)
    .map(getVisitEntry)
  const conflicts = entries.filter(({ statusKey }) => statusKey === "clash")

  const changeDate = useCallback(
    (nextDate: string) =>
      setChosenDate(nextDate === today ? undefined : nextDate),
    [today]
  )

  function getMarker(markedDate: string): DayMarker | undefined {
    const conflictCount = countOnDate(conflicts, markedDate)
    if (conflictCount > 0) {
      return {
        markerLabel: t("day.clashCount", { count: conflictCount }),
        isAlert: true,
      }
    }
    const count = countOnDate(entries, markedDate)
    return count > 0
      ? { markerLabel: t("day.visitCount", { count }), isAlert: false }
      : undefined
  }

  return (
    <Screen>
      <AgendaHeader view={view} onViewChange={setChosenView} />
      <WeekPager date={date} today={today} onChange={changeDate} />
      <View className="border-b border-hairline pb-1.5">
        <WeekStrip value={date} onChange={changeDate} getMarker={getMarker} />
      </View>
      <AgendaAlerts conflicts={conflicts} />
      <AfterFrame value={date}>
        {(listedDate) => (
          <AgendaDay
            date={listedDate}
            view={view}
            onViewChange={setChosenView}
          />
        )}
      </AfterFrame>
    </Screen>
  )
}
