import * as z from "zod"
import {
  areaSchema,
  clientIdSchema,
  idSchema,
  type Area,
} from "../values/common"
import { phoneSchema } from "../values/phone"
import {
  clockTimeSchema,
  firmTimeInputSchema,
  firmTimeSchema,
} from "../values/time"
import { fullNameSchema } from "./accounts"

export const tradeSchema = areaSchema.exclude(["emergency_electrical"])
export type Trade = z.infer<typeof tradeSchema>

export function getTrade(area: Area): Trade {
  return area === "emergency_electrical" ? "electrical" : area
}

export const workingPeriodSchema = z
  .object({
    /** ISO weekday: 1 is Monday, 7 is Sunday. */
    weekday: z.int().min(1).max(7),
    start: clockTimeSchema,
    end: clockTimeSchema,
  })
  .refine(({ start, end }) => start < end, {
    path: ["end"],
    error: "end must be after start",
  })
export type WorkingPeriod = z.infer<typeof workingPeriodSchema>

export const timeOffSchema = z.object({
  id: idSchema,
  technicianId: idSchema,
  start: firmTimeSchema,
  end: firmTimeSchema,
})
export type TimeOff = z.infer<typeof timeOffSchema>

export const createTimeOffSchema = z.object({
  start: firmTimeInputSchema,
  end: firmTimeInputSchema,
  clientId: clientIdSchema,
})

export const staffMemberSchema = z.object({
  id: idSchema,
  phone: z.string(),
  fullName: z.string(),
  role: z.literal("staff"),
  isOwner: z.boolean(),
  isOnCall: z.boolean(),
  /** Empty for office staff, who are never suggested for a visit. */
  trades: z.array(tradeSchema),
  weeklyHours: z.array(workingPeriodSchema),
  timeOff: z.array(timeOffSchema),
})
export type StaffMember = z.infer<typeof staffMemberSchema>

export const updateStaffMemberSchema = z
  .object({
    fullName: fullNameSchema,
    isOwner: z.boolean(),
    isOnCall: z.boolean(),
    trades: z.array(tradeSchema).max(tradeSchema.options.length),
    weeklyHours: z.array(workingPeriodSchema).max(21),
  })
  .partial()

export const createStaffMemberSchema = updateStaffMemberSchema
  .pick({ trades: true, weeklyHours: true })
  .extend({
    phone: phoneSchema,
    fullName: fullNameSchema,
    clientId: clientIdSchema,
  })
