import type { Slot } from "@fusewell/contract"
import { formatPeriod, getDurationMin } from "../periods"
import type { SlotRow } from "./queries"

export function mapSlot(row: SlotRow, timeZone: string): Slot {
  return { durationMin: getDurationMin(row), ...formatPeriod(row, timeZone) }
}
