import {
  addDays,
  type ParsedRouteInput,
  type RouteResponse,
} from "@fusewell/contract"
import type { UserContext } from "../context"
import { convertWallTime } from "../firm/firmTime"
import { selectTimeOff } from "../staff/timeOff/queries"
import { mapAppointment } from "./appointments/mapAppointment"
import { selectAgendaAppointments } from "./appointments/queries"
import { formatPeriod } from "./periods"

export async function getAgenda(
  { db, firm: { timeZone } }: UserContext,
  { query }: ParsedRouteInput<"getAgenda">
): Promise<RouteResponse<"getAgenda">> {
  const endDate = addDays(query.from, query.dayCount)
  const period = {
    start: convertWallTime(`${query.from}T00:00`, timeZone).toISOString(),
    end: convertWallTime(`${endDate}T00:00`, timeZone).toISOString(),
  }
  const [appointments, timeOff] = await Promise.all([
    selectAgendaAppointments(db, period),
    selectTimeOff(db, period),
  ])
  return {
    appointments: appointments.map((row) => mapAppointment(row, timeZone)),
    timeOff: timeOff.map((row) => formatPeriod(row, timeZone)),
  }
}
