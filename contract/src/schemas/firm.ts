import * as z from "zod"
import { countrySchema, phoneSchema } from "../values/phone"
import { createLineSchema } from "../values/text"
import { vatBasisPointsSchema } from "./quotes"

export const firmSchema = z.object({
  name: z.string(),
  address: z.string(),
  taxNumber: z.string(),
  supportPhone: z.string(),
  /** The firm's own line for emergencies. */
  emergencyPhone: z.string(),
  /** The public emergency service, such as 112. */
  publicEmergencyNumber: z.string(),
  country: countrySchema,
  timeZone: z.string(),
  /** The offset of `timeZone` at the time of the reply. */
  utcOffsetMin: z.number(),
  currency: z.string(),
  vatBasisPoints: z.number(),
})
export type Firm = z.infer<typeof firmSchema>

export const firmFieldsSchema = z.object({
  name: createLineSchema({ min: 1, max: 80 }),
  address: createLineSchema({ min: 0, max: 200 }),
  taxNumber: createLineSchema({ min: 0, max: 40 }),
  supportPhone: phoneSchema,
  emergencyPhone: phoneSchema,
  publicEmergencyNumber: z
    .string()
    .trim()
    .regex(/^\d{2,6}$/),
  vatBasisPoints: vatBasisPointsSchema,
})
export const updateFirmSchema = firmFieldsSchema.partial()
