import assert from "node:assert"
import { access, constants, mkdir, readFile } from "node:fs/promises"
import path from "node:path"
import { createSecureContext } from "node:tls"
import { attributeFailure, parseNamedValues } from "../commandLine"
import { DEFAULT_LIMITS, type ServerLimits } from "../limits"
import type { SenderSettings } from "../senders/createSenders"
import { serverEnvironmentSchema, type Environment } from "./environment"

async function preparePhotoDirectory(directory: string): Promise<string> {
  await mkdir(directory, { recursive: true, mode: 0o700 })
  await access(directory, constants.R_OK | constants.W_OK)
  return path.resolve(directory)
}

async function readPemFile(
  settingName: string,
  filePath: string
): Promise<Buffer> {
  // The system's message quotes the path, which may be a key pasted in place of one.
  return readFile(filePath).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      `${settingName}: Expected the path of a readable PEM file (${code})`
    )
  })
}

async function readTlsFiles({ TLS_CERT, TLS_KEY }: Environment) {
  if (!TLS_CERT || !TLS_KEY) return undefined
  const tls = {
    cert: await readPemFile("TLS_CERT", TLS_CERT),
    key: await readPemFile("TLS_KEY", TLS_KEY),
  }
  try {
    createSecureContext(tls)
  } catch {
    throw new Error(
      "TLS_CERT, TLS_KEY: Expected a PEM certificate and its unencrypted private key"
    )
  }
  return tls
}

function getSenderSettings(environment: Environment): SenderSettings {
  const { SMS_GATEWAY_URL, SMS_MAIL_TO, SMTP_URL, MAIL_FROM } = environment
  const smtp =
    SMTP_URL && MAIL_FROM ? { url: SMTP_URL.href, from: MAIL_FROM } : undefined
  if (SMS_GATEWAY_URL) return { smsGatewayUrl: SMS_GATEWAY_URL.href, smtp }
  assert(SMS_MAIL_TO && smtp, "The schema requires one way to send texts")
  return { smsAddressTemplate: SMS_MAIL_TO, smtp }
}

function getLimits(environment: Environment): ServerLimits {
  return {
    ...DEFAULT_LIMITS,
    writesPerMinute: environment.WRITES_PER_MINUTE,
    uploadsPerHour: environment.UPLOADS_PER_HOUR,
    framesPerSecond: environment.FRAMES_PER_SECOND,
    codesPerRecipientPerDay: environment.CODES_PER_RECIPIENT_PER_DAY,
    codesPerNetworkPerHour: environment.CODES_PER_NETWORK_PER_HOUR,
    foreignCodesPerDay: environment.FOREIGN_CODES_PER_DAY,
  }
}

/** Checks the server's settings, reads its TLS files and creates its photo directory. */
export async function loadSettings(variables: NodeJS.ProcessEnv) {
  const environment = parseNamedValues(serverEnvironmentSchema, variables)
  const tls = await readTlsFiles(environment)
  return {
    host: environment.HOST || (tls ? "0.0.0.0" : "127.0.0.1"),
    port: environment.PORT,
    logLevel: environment.LOG_LEVEL,
    senders: getSenderSettings(environment),
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    tokenSecret: environment.TOKEN_SECRET,
    photoDirectory: await attributeFailure(
      "PHOTO_DIR",
      preparePhotoDirectory(environment.PHOTO_DIR)
    ),
    tls,
    trustedProxyCount: environment.TRUST_PROXY,
    limits: getLimits(environment),
  }
}
