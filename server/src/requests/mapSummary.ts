import type { RequestSummary } from "@fusewell/contract"
import { formatFirmTime } from "../firm/firmTime"

export function mapSummary<Row extends RequestSummary>(
  row: Row,
  timeZone: string
): Row {
  if (row.visitStart === null) return row
  return { ...row, visitStart: formatFirmTime(row.visitStart, timeZone) }
}
