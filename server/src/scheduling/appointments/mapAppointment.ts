import type { Appointment } from "@fusewell/contract"
import { formatFirmTime } from "../../firm/firmTime"
import { formatPeriod, getDurationMin } from "../periods"
import type { AppointmentRow } from "./queries"

export function mapAppointment(
  row: AppointmentRow,
  timeZone: string
): Appointment {
  const { estimatedArrival, report, updatedAt } = row
  return {
    durationMin: getDurationMin(row),
    ...formatPeriod(row, timeZone),
    estimatedArrival:
      estimatedArrival && formatFirmTime(estimatedArrival, timeZone),
    report: report && {
      ...report,
      createdAt: new Date(report.createdAt).toISOString(),
    },
    updatedAt: new Date(updatedAt).toISOString(),
  }
}
