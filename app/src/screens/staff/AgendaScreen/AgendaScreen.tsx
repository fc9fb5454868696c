import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import type { DayMarker } from "components/WeekStrip/WeekDay"
import { WeekStrip } from "components/WeekStrip/WeekStrip"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useFirmClock } from "hooks/useFirmClock"
import { useTechnicianDays } from "hooks/useTechnicianDays"
import { useAppNavigation } from "navigation/useAppNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getWeekAgendaArgs, schedulingApi } from "services/api/schedulingApi"
import { getDayEntries } from "utils/technicianDay"
import {
  addDays,
  getClockTime,
  getWallDate,
  toMinuteOfDay,
} from "utils/wallTime"
import { AgendaAlerts } from "./components/AgendaAlerts"
import { AgendaHeader, type AgendaView } from "./components/AgendaHeader"
import { MyDay } from "./components/MyDay"
import { TeamTimeline } from "./components/TeamTimeline"
import { WeekPager } from "./components/WeekPager"
import { useVisitEntries, type VisitEntry } from "./useVisitEntries"

function countOnDate(entries: VisitEntry[], date: string): number {
  return entries.filter(
    ({ appointment }) => getWallDate(appointment.start) === date
  ).length
}

export function AgendaScreen() {
  const { t } = useTranslation("agenda")
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { now, today } = useFirmClock()
  const getVisitEntry = useVisitEntries()
  const [chosenView, setChosenView] = useState<AgendaView>()
  // Undefined follows today past midnight.
  const [chosenDate, setChosenDate] = useState<string>()
  const date = chosenDate ?? today
  const { query, team, agenda, days } = useTechnicianDays(date)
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

  function changeDate(nextDate: string) {
    setChosenDate(nextDate === today ? undefined : nextDate)
  }

  function getMarker(markedDate: string): DayMarker | undefined {
    const conflictCount = countOnDate(conflicts, markedDate)
    if (conflictCount > 0) {
      return {
        label: t("day.clashCount", { count: conflictCount }),
        isAlert: true,
      }
    }
    const count = countOnDate(entries, markedDate)
    return count > 0
      ? { label: t("day.visitCount", { count }), isAlert: false }
      : undefined
  }

  function renderDay() {
    if (!agenda || !days) return null
    const dayProps = {
      getVisitEntry,
      nowMin: date === today ? toMinuteOfDay(getClockTime(now)) : null,
    }
    if (view === "mine") {
      return (
        <MyDay
          {...getDayEntries(agenda, user.id, date)}
          {...dayProps}
          onShowTeam={() => setChosenView("team")}
        />
      )
    }
    if (days.length > 0) return <TeamTimeline days={days} {...dayProps} />
    return (
      <EmptyState
        picture="calendar"
        title={t("day.noTechnicians")}
        message={t("day.noTechniciansMessage")}
        action={
          user.isOwner
            ? {
                label: t("day.manageTeam"),
                onPress: () => navigation.navigate("Team"),
              }
            : undefined
        }
      />
    )
  }

  return (
    <Screen>
      <AgendaHeader view={view} onViewChange={setChosenView} />
      <WeekPager date={date} today={today} onChange={changeDate} />
      <View className="border-b border-hairline pb-1.5">
        <WeekStrip value={date} onChange={changeDate} getMarker={getMarker} />
      </View>
      <AgendaAlerts conflicts={conflicts} />
      <QueryView query={query}>{renderDay}</QueryView>
    </Screen>
  )
}
