import * as z from "zod"
import { DEFAULT_LIMITS } from "../limits"
import { NUMBER_PLACEHOLDER } from "../senders/mailToSmsSender"
import { getUrlHost, isLoopbackHost } from "./hosts"

const MIN_SECRET_LENGTH = 32
const MAX_RATE_LIMIT = 1_000_000_000
const MAIL_ADDRESS = /^[^\s@<>,]+@[^\s@<>,]+$/
const NAMED_MAIL_ADDRESS = /^[^<>\n]*<[^\s@<>,]+@[^\s@<>,]+>$/

function createIntegerSchema(min: number, max: number, defaultValue: number) {
  const error = `Expected a whole number from ${min} to ${max}`
  return z.coerce
    .number(error)
    .int(error)
    .min(min, error)
    .max(max, error)
    .default(defaultValue)
}

function createRateLimitSchema(defaultValue: number) {
  return createIntegerSchema(1, MAX_RATE_LIMIT, defaultValue)
}

function createUrlSchema(protocols: string[]) {
  const error = `Expected an address that starts with ${protocols.map((name) => `${name}//`).join(" or ")}`
  return z
    .string()
    .transform((text) => URL.parse(text))
    .pipe(z.instanceof(URL, { error }))
    .refine((url) => protocols.includes(url.protocol) && url.hostname !== "", {
      error,
      abort: true,
    })
}

export const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .trim()
    .regex(
      /^postgres(ql)?:\/\//,
      "Expected an address that starts with postgresql://"
    ),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000, 10),
  TOKEN_SECRET: z
    .string()
    .min(
      MIN_SECRET_LENGTH,
      `Expected at least ${MIN_SECRET_LENGTH} characters`
    ),
  HOST: z.string().trim().optional(),
  PORT: createIntegerSchema(0, 65_535, 3000),
  PHOTO_DIR: z.string().default(".data/photos"),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: createIntegerSchema(0, 10, 0),
  SMS_GATEWAY_URL: createUrlSchema(["https:", "http:"])
    .refine(
      (url) => url.protocol === "https:" || isLoopbackHost(getUrlHost(url)),
      "Expected https://, since the host is not loopback"
    )
    .refine(
      (url) => !url.username && !url.password,
      "Expected the login in the username and password query parameters"
    )
    .optional(),
  SMS_MAIL_TO: z
    .string()
    .trim()
    .refine(
      (template) =>
        MAIL_ADDRESS.test(template) && template.includes(NUMBER_PLACEHOLDER),
      `Expected an address such as ${NUMBER_PLACEHOLDER}@sms.example.com`
    )
    .optional(),
  SMTP_URL: createUrlSchema(["smtps:", "smtp:"]).optional(),
  MAIL_FROM: z
    .string()
    .trim()
    .refine(
      (sender) => MAIL_ADDRESS.test(sender) || NAMED_MAIL_ADDRESS.test(sender),
      "Expected office@example.com or Name <office@example.com>"
    )
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["debug", "info", "warn", "error", "silent"]))
    .default("info"),
  WRITES_PER_MINUTE: createRateLimitSchema(DEFAULT_LIMITS.writesPerMinute),
  UPLOADS_PER_HOUR: createRateLimitSchema(DEFAULT_LIMITS.uploadsPerHour),
  FRAMES_PER_SECOND: createRateLimitSchema(DEFAULT_LIMITS.framesPerSecond),
  CODES_PER_RECIPIENT_PER_DAY: createRateLimitSchema(
    DEFAULT_LIMITS.codesPerRecipientPerDay
  ),
  CODES_PER_NETWORK_PER_HOUR: createRateLimitSchema(
    DEFAULT_LIMITS.codesPerNetworkPerHour
  ),
  FOREIGN_CODES_PER_DAY: createIntegerSchema(
    0,
    MAX_RATE_LIMIT,
    DEFAULT_LIMITS.foreignCodesPerDay
  ),
})

export type Environment = z.infer<typeof environmentSchema>

const DEPENDENCIES: [
  setting: keyof Environment,
  requiredSetting: keyof Environment,
][] = [
  ["TLS_CERT", "TLS_KEY"],
  ["TLS_KEY", "TLS_CERT"],
  ["SMS_MAIL_TO", "SMTP_URL"],
  ["SMTP_URL", "MAIL_FROM"],
]

function checkCombinations(environment: Environment, context: z.RefinementCtx) {
  function addProblem(setting: keyof Environment, message: string) {
    context.addIssue({ code: "custom", path: [setting], message })
  }

  for (const [setting, requiredSetting] of DEPENDENCIES) {
    if (setting in environment && !(requiredSetting in environment)) {
      addProblem(requiredSetting, `Required with ${setting}`)
    }
  }
  if ("SMS_GATEWAY_URL" in environment === "SMS_MAIL_TO" in environment) {
    addProblem("SMS_GATEWAY_URL", "Set exactly one of this and SMS_MAIL_TO")
  }

  const { HOST, TLS_CERT, TRUST_PROXY } = environment
  if (HOST && !isLoopbackHost(HOST) && !TLS_CERT && !TRUST_PROXY) {
    addProblem(
      "HOST",
      "Expected a loopback address, unless TLS_CERT and TLS_KEY or TRUST_PROXY are set"
    )
  }
}

/** Combinations are checked even when a single setting is invalid, so one start reports everything. */
export const serverEnvironmentSchema = environmentSchema.superRefine(
  checkCombinations,
  { when: () => true }
)
