import { tradeSchema, type StaffMember } from "@fusewell/contract"

/** A new staff member works in every trade on weekdays, until an owner says otherwise. */
export const DEFAULT_DUTIES: Pick<StaffMember, "trades" | "weeklyHours"> = {
  trades: tradeSchema.options,
  weeklyHours: [1, 2, 3, 4, 5].map((weekday) => ({
    weekday,
    start: "08:00",
    end: "18:00",
  })),
}
