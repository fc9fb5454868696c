import * as z from "zod"
import { LIMITS } from "../limits"
import {
  clientIdSchema,
  idSchema,
  languageSchema,
  roleSchema,
} from "../values/common"
import { createLineSchema, createTextSchema } from "../values/text"
import { instantSchema } from "../values/time"

export const fullNameSchema = createLineSchema(LIMITS.fullName)
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
export const latitudeSchema = z.number().min(-90).max(90)
export const longitudeSchema = z.number().min(-180).max(180)

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  fullName: z.string(),
  email: z.string().nullable(),
  isEmailConfirmed: z.boolean(),
  role: roleSchema,
  isOwner: z.boolean(),
  /** True until the user saves a `fullName`. */
  isNew: z.boolean(),
  pushEnabled: z.boolean(),
  language: languageSchema,
  createdAt: instantSchema,
})
export type User = z.infer<typeof userSchema>

export const updateUserSchema = z
  .object({
    fullName: fullNameSchema,
    email: emailSchema.nullable(),
    pushEnabled: z.boolean(),
    language: languageSchema,
  })
  .partial()

/** The typed part of an address, which a request copies. */
export const postalAddressSchema = z.object({
  label: z.string(),
  line: z.string(),
  city: z.string(),
  accessNotes: z.string(),
})
export type PostalAddress = z.infer<typeof postalAddressSchema>

export const addressSchema = postalAddressSchema.extend({
  id: idSchema,
  userId: idSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isDefault: z.boolean(),
})
export type Address = z.infer<typeof addressSchema>

export const addressFieldsSchema = z.object({
  label: createLineSchema(LIMITS.addressLabel),
  line: createLineSchema(LIMITS.addressLine),
  city: createLineSchema(LIMITS.city),
  accessNotes: createTextSchema(LIMITS.accessNotes).optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  isDefault: z.boolean().optional(),
})
export const createAddressSchema = addressFieldsSchema.extend({
  clientId: clientIdSchema,
})
export const updateAddressSchema = addressFieldsSchema.partial()

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
})
export type DeviceSession = z.infer<typeof deviceSessionSchema>

export const customerSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  /** Null once the account is deleted. */
  phone: z.string().nullable(),
  /** False while only staff have used the account, so its number can be corrected. */
  hasSignedIn: z.boolean(),
})
export type Customer = z.infer<typeof customerSchema>

export const erasureSchema = z.object({
  customerId: idSchema,
  erasedAt: instantSchema,
})
export type Erasure = z.infer<typeof erasureSchema>
