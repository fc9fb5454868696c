import * as z from "zod"
import { LIMITS } from "../limits"
import { createTextSchema } from "./text"

export const idSchema = z.guid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })

/** Idempotency key: a repeat by the same user returns the first result. */
export const clientIdSchema = idSchema.optional()

export const tokenSchema = z
  .string()
  .max(1000)
  .regex(/^[\w.-]+$/)

export const reasonSchema = createTextSchema(LIMITS.reason).default("")

export const photoIdsSchema = z
  .array(idSchema)
  .max(LIMITS.maxPhotos)
  .overwrite((ids) => [...new Set(ids)])
  .default([])

export const LANGUAGES = ["en", "it"] as const
export const languageSchema = z.enum(LANGUAGES)
export type Language = z.infer<typeof languageSchema>

export const roleSchema = z.enum(["customer", "staff"])
export type Role = z.infer<typeof roleSchema>

export const AREAS = [
  "electrical",
  "climate",
  "boiler_plumbing",
  "photovoltaic",
  "emergency_electrical",
] as const
export const areaSchema = z.enum(AREAS)
export type Area = z.infer<typeof areaSchema>

/** The name that replies carry for a deleted account. */
export const DELETED_USER_NAME = "Deleted user"

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(200).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize.max)
    .default(LIMITS.pageSize.default),
})

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  })
}
