import {
  countrySchema,
  createPhoneSchema,
  firmFieldsSchema,
  fullNameSchema,
} from "@fusewell/contract"
import * as z from "zod"
import { CODE_LIFETIME_MIN } from "../auth/codes/sendCode"
import { issueRecoveryCode } from "../auth/issueRecoveryCode"
import { parseNamedValues } from "../commandLine"
import { systemClock } from "../systemClock"
import { createFirm } from "../firm/createFirm"
import { setOwner } from "../firm/setOwner"
import { environmentSchema } from "../settings/environment"
import { runWithDatabase } from "./runWithDatabase"

type Options = Record<string, unknown>

interface Command {
  summary: string
  /** A description of each option, by name. */
  options: Record<string, string>
  /** Resolves with the line to print. */
  run(options: Options): Promise<string>
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone })
    // An offset or an abbreviation may not follow the region's clock changes.
    return timeZone.includes("/") || timeZone === "UTC"
  } catch {
    return false
  }
}

const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZone, "Expected an IANA time zone such as Europe/Rome")
const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (currency) => Intl.supportedValuesOf("currency").includes(currency),
    "Expected an ISO 4217 currency code such as EUR"
  )

function parseOptions<Shape extends z.ZodRawShape>(
  shape: Shape,
  options: Options
) {
  return parseNamedValues(z.object(shape), options, "--")
}

async function runCreateFirm(options: Options): Promise<string> {
  const phoneSchema = createPhoneSchema(
    countrySchema.safeParse(options.country).data
  )
  const values = parseOptions(
    {
      name: firmFieldsSchema.shape.name,
      "support-phone": phoneSchema,
      country: countrySchema,
      "time-zone": timeZoneSchema,
      currency: currencySchema,
      "owner-name": fullNameSchema,
      "owner-phone": phoneSchema,
    },
    options
  )
  const firm = {
    name: values.name,
    supportPhone: values["support-phone"],
    country: values.country,
    timeZone: values["time-zone"],
    currency: values.currency,
    ownerName: values["owner-name"],
    ownerPhone: values["owner-phone"],
  }
  await runWithDatabase(({ db }) => createFirm(db, firm, systemClock.now()))
  return `Created ${firm.name}. ${firm.ownerName} can now sign in with ${firm.ownerPhone}.`
}

function runSignInCode(options: Options): Promise<string> {
  const { TOKEN_SECRET } = parseNamedValues(
    environmentSchema.pick({ TOKEN_SECRET: true }),
    process.env
  )
  return runWithDatabase(async ({ db, getFirm }) => {
    const { country } = await getFirm()
    const { phone } = parseOptions(
      { phone: createPhoneSchema(country) },
      options
    )
    const code = await issueRecoveryCode(
      { db, clock: systemClock, tokenSecret: TOKEN_SECRET },
      phone
    )
    return `Sign-in code: ${code} (valid once, for ${CODE_LIFETIME_MIN} minutes)`
  })
}

function runSetOwner(options: Options): Promise<string> {
  return runWithDatabase(async ({ db, getFirm }) => {
    const firm = await getFirm()
    const { phone, name } = parseOptions(
      {
        phone: createPhoneSchema(firm.country),
        name: fullNameSchema.default(firm.name),
      },
      options
    )
    await db.runTransaction((tx) =>
      setOwner(tx, phone, name, systemClock.now())
    )
    return `${phone} is now an owner.`
  })
}

export const commands = new Map<string, Command>([
  [
    "create-firm",
    {
      summary: "Store the firm and its first owner.",
      options: {
        name: "The firm's name",
        "support-phone": "The number that customers call",
        country: "ISO 3166 code, such as IT",
        "time-zone": "IANA name, such as Europe/Rome",
        currency: "ISO 4217 code, such as EUR",
        "owner-name": "The owner's full name",
        "owner-phone": "The number that the owner signs in with",
      },
      run: runCreateFirm,
    },
  ],
  [
    "sign-in-code",
    {
      summary: "Print a one-time code and clear the number's lock.",
      options: { phone: "The number to sign in with" },
      run: runSignInCode,
    },
  ],
  [
    "set-owner",
    {
      summary: "Make a number's account an owner, creating it if needed.",
      options: {
        phone: "The owner's number",
        name: "Optional, for an account without a name; defaults to the firm's",
      },
      run: runSetOwner,
    },
  ],
])
