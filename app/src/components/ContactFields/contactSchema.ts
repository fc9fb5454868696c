import { emailSchema, fullNameSchema, type User } from "@fusewell/contract"
import * as z from "zod"

export const contactSchema = z.object({
  fullName: fullNameSchema,
  email: z
    .string()
    .transform((email) => email.trim() || null)
    .pipe(emailSchema.nullable()),
})
export type ContactInput = z.input<typeof contactSchema>

export function toContactInput({ fullName, email }: User): ContactInput {
  return { fullName, email: email ?? "" }
}
