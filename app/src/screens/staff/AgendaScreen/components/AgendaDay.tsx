import { EmptyState } from "components/EmptyState/EmptyState"
import { QueryView } from "components/QueryView/QueryView"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useFirmClock } from "hooks/useFirmClock"
import { useTechnicianDays } from "hooks/useTechnicianDays"
import { useAppNavigation } from "navigation/useAppNavigation"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { getDayEntries } from "utils/technicianDay"
import { getClockTime, toMinuteOfDay } from "utils/wallTime"
import { useVisitEntries } from "../useVisitEntries"
import type { AgendaView } from "./AgendaHeader"
import { MyDay } from "./MyDay"
import { TeamTimeline } from "./TeamTimeline"

interface AgendaDayProps {
  date: string
  view: AgendaView
  onViewChange: (view: AgendaView) => void
}

export const AgendaDay = memo(function AgendaDay({
  date,
  view,
  onViewChange,
}: AgendaDayProps) {
  const { t } = useTranslation("agenda")
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { now, today } = useFirmClock()
  const getVisitEntry = useVisitEntries()
  const { query, agenda, days } = useTechnicianDays(date)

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
          onShowTeam={() => onViewChange("team")}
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

  return <QueryView query={query}>{renderDay}</QueryView>
})
