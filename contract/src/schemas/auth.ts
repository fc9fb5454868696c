import * as z from "zod"
import { LIMITS } from "../limits"
import { languageSchema, tokenSchema } from "../values/common"
import { phoneSchema } from "../values/phone"
import { createLineSchema } from "../values/text"
import { userSchema } from "./accounts"

export const oneTimeCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .length(LIMITS.oneTimeCodeLength)
  .regex(/^\d+$/)

export const requestCodeSchema = z.object({
  phone: phoneSchema,
  /** `email` delivers only to a confirmed address, and the reply does not say whether one exists. */
  channel: z.enum(["sms", "email"]).default("sms"),
  language: languageSchema.optional(),
})

export const codeReceiptSchema = z.object({
  /** Seconds until another code may be requested. */
  resendAfter: z.number(),
})
export type CodeReceipt = z.infer<typeof codeReceiptSchema>

export const verifyCodeSchema = z.object({
  phone: phoneSchema,
  code: oneTimeCodeSchema,
  deviceName: createLineSchema({ min: 0, max: 80 }).default(""),
  language: languageSchema.optional(),
})

export const refreshTokenBodySchema = z.object({
  refreshToken: tokenSchema,
})

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
})
export type TokenPair = z.infer<typeof tokenPairSchema>

export const signInResultSchema = tokenPairSchema.extend({ user: userSchema })
export type SignInResult = z.infer<typeof signInResultSchema>
