import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { afterAll, expect, test } from "vitest"
import { LIFTED_LIMITS } from "../../../dev/server/liftedLimits"
import { LIFTED_LIMIT_SETTINGS } from "../../../dev/server/serverProcess"
import { DEFAULT_LIMITS } from "../../src/limits"
import { loadSettings } from "../../src/settings/loadSettings"

const directory = await mkdtemp(path.join(tmpdir(), "fusewell-settings-"))
afterAll(() => rm(directory, { recursive: true }))

const REGULAR_FILE = import.meta.filename
const VALID_SETTINGS = {
  DATABASE_URL: "postgresql://fusewell:hunter2@db.example.com/fusewell",
  TOKEN_SECRET: "hunter2".repeat(5),
  SMS_GATEWAY_URL:
    "https://sms.example.com/sendsms?username=a&password=hunter2",
  PHOTO_DIR: path.join(directory, "photos"),
}
const MAIL_SETTINGS = {
  SMTP_URL: "smtp://a:hunter2@mail.example.com",
  MAIL_FROM: "Rossi <office@example.com>",
}

function loadWith(overrides) {
  return loadSettings({ ...VALID_SETTINGS, ...overrides })
}

test("the defaults are loopback, no proxy and the standard limits", async () => {
  expect(await loadWith({ HOST: "", PORT: "" })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    trustedProxyCount: 0,
    limits: DEFAULT_LIMITS,
  })
})

test("a proxy allows another host", async () => {
  expect(await loadWith({ HOST: "0.0.0.0", TRUST_PROXY: "1" })).toMatchObject({
    host: "0.0.0.0",
    trustedProxyCount: 1,
  })
})

test("mail-to-SMS can replace the gateway", async () => {
  const { senders } = await loadWith({
    ...MAIL_SETTINGS,
    SMS_GATEWAY_URL: "",
    SMS_MAIL_TO: "{number}@sms.example.com",
  })
  expect(senders).toEqual({
    smsAddressTemplate: "{number}@sms.example.com",
    smtp: { url: MAIL_SETTINGS.SMTP_URL, from: MAIL_SETTINGS.MAIL_FROM },
  })
})

test("every rate limit has a setting", async () => {
  expect((await loadWith(LIFTED_LIMIT_SETTINGS)).limits).toMatchObject(
    LIFTED_LIMITS
  )
})

test("every missing setting is reported at once", async () => {
  const error = await loadSettings({}).catch((reason) => reason)
  expect(error.message.split("\n")).toEqual([
    "DATABASE_URL: Required",
    "TOKEN_SECRET: Required",
    "SMS_GATEWAY_URL: Set exactly one of this and SMS_MAIL_TO",
  ])
})

test.each([
  [{ DATABASE_URL: "mysql://a:hunter2@db" }, "DATABASE_URL"],
  [{ TOKEN_SECRET: "hunter2" }, "TOKEN_SECRET"],
  [{ PORT: "http" }, "PORT"],
  [{ PORT: "70000" }, "PORT"],
  [{ HOST: "0.0.0.0" }, "HOST"],
  [{ HOST: "0.0.0.0", TRUST_PROXY: "0" }, "HOST"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY"],
  [{ TLS_CERT: REGULAR_FILE }, "TLS_KEY"],
  [{ TLS_CERT: REGULAR_FILE, TLS_KEY: "-----BEGIN hunter2" }, "TLS_KEY"],
  [{ TLS_CERT: REGULAR_FILE, TLS_KEY: REGULAR_FILE }, "TLS_CERT, TLS_KEY"],
  [{ PHOTO_DIR: REGULAR_FILE }, "PHOTO_DIR"],
  [{ SMS_GATEWAY_URL: "sms.example.com?password=hunter2" }, "SMS_GATEWAY_URL"],
  [
    { SMS_GATEWAY_URL: "http://sms.example.com?password=hunter2" },
    "SMS_GATEWAY_URL",
  ],
  [{ SMS_GATEWAY_URL: "http://127.0.0.1.example.com" }, "SMS_GATEWAY_URL"],
  [{ SMS_GATEWAY_URL: "https://a:hunter2@sms.example.com" }, "SMS_GATEWAY_URL"],
  [
    { ...MAIL_SETTINGS, SMS_MAIL_TO: "{number}@example.com" },
    "SMS_GATEWAY_URL",
  ],
  [{ SMS_GATEWAY_URL: "", SMS_MAIL_TO: "{number}@example.com" }, "SMTP_URL"],
  [
    { ...MAIL_SETTINGS, SMS_GATEWAY_URL: "", SMS_MAIL_TO: "sms@example.com" },
    "SMS_MAIL_TO",
  ],
  [{ ...MAIL_SETTINGS, SMTP_URL: "mail.example.com:587" }, "SMTP_URL"],
  [{ ...MAIL_SETTINGS, MAIL_FROM: "" }, "MAIL_FROM"],
  [{ ...MAIL_SETTINGS, MAIL_FROM: "Rossi" }, "MAIL_FROM"],
  [{ LOG_LEVEL: "verbose" }, "LOG_LEVEL"],
  [{ DATABASE_POOL_SIZE: "0" }, "DATABASE_POOL_SIZE"],
])(
  "%j gives one line about %s, without secrets",
  async (overrides, settingName) => {
    const error = await loadWith(overrides).catch((reason) => reason)

    expect(error.message).toMatch(new RegExp(`^${settingName}: .+$`))
    expect(error.message).not.toContain("hunter2")
  }
)
