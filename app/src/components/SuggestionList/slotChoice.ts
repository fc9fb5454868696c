import type { SuggestionReason } from "@fusewell/contract"
import { addMinutes } from "utils/wallTime"

export const DEFAULT_DURATION_MIN = 90

/** A time and technician, as the offer, booking and reschedule routes take them. */
export interface SlotInput {
  /** A firm time, or `now`. */
  start: string
  durationMin: number
  technicianId: string
}

export interface SlotChoice extends SlotInput {
  technicianName: string
  /** Absent when staff picked the time themselves. */
  reasons?: SuggestionReason[]
}

/** Keys sort by time, and are equal for the same time with and without an offset. */
export function getChoiceKey({ start, technicianId }: SlotChoice): string {
  return `${addMinutes(start, 0)} ${technicianId}`
}

/** Sorts by time. Of two choices with one key, the later in `choices` stays. */
export function mergeChoices(choices: SlotChoice[]): SlotChoice[] {
  return [...new Map(choices.map((choice) => [getChoiceKey(choice), choice]))]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, choice]) => choice)
}

export function toSlotInput({
  start,
  durationMin,
  technicianId,
}: SlotChoice): SlotInput {
  return { start, durationMin, technicianId }
}
