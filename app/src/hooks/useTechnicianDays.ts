import type { QueryState } from "components/QueryView/queryState"
import {
  getWeekAgendaArgs,
  useGetAgendaQuery,
} from "services/api/schedulingApi"
import { useListStaffQuery } from "services/api/staffApi"
import { listTechnicianDays } from "utils/technicianDay"

/** `days` is undefined until the team and the week have loaded, and `query` is the one still missing. */
export function useTechnicianDays(date: string, isEnabled = true) {
  const teamQuery = useListStaffQuery(undefined, { skip: !isEnabled })
  const agendaQuery = useGetAgendaQuery(getWeekAgendaArgs(date), {
    skip: !isEnabled,
  })
  const team = teamQuery.currentData?.items
  const agenda = agendaQuery.currentData
  const query: QueryState = team ? agendaQuery : teamQuery
  return {
    query,
    agenda,
    days: team && agenda && listTechnicianDays(agenda, team, date),
  }
}
