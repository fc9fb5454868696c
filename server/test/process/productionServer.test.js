import { execFile } from "node:child_process"
import { once } from "node:events"
import { readFile } from "node:fs/promises"
import https from "node:https"
import path from "node:path"
import { promisify } from "node:util"
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest"
import { createApiClient } from "../../../dev/apiClient"
import {
  createTemporaryDatabase,
  getDatabaseUrl,
} from "../../../dev/database/databases"
import {
  buildServer,
  startServerProcess,
} from "../../../dev/server/serverProcess"
import {
  GATEWAY_PASSWORD,
  startSmsGateway,
} from "../../../dev/server/smsGateway"
import { systemClock } from "../../src/systemClock"
import {
  receiveCode,
  refreshSession,
  requestCode,
  verifyCode,
} from "../support/signInCalls"
import { startSmtpServer } from "../support/smtpServer"
import { connectSocket, openSocket } from "../support/socket"
import { startSuiteServer, TOKEN_SECRET } from "../support/testServer"
import { createCustomer, createPhoneNumber } from "../support/users"

const WAIT_TIMEOUT_MS = 30_000

// The in-process server provides the database, the firm and signed-in users.
const server = await startSuiteServer({ clock: systemClock })
const build = await buildServer()
const gateway = await startSmsGateway()
afterAll(() => Promise.all([build.remove(), gateway.close()]))

async function startProduction(settings) {
  const production = await startServerProcess(build, {
    DATABASE_URL: server.databaseUrl,
    DATABASE_POOL_SIZE: "3",
    TOKEN_SECRET,
    PHOTO_DIR: server.photoDirectory,
    SMS_GATEWAY_URL: gateway.url,
    ...settings,
  })
  onTestFinished(() => production.stop())
  return {
    ...production,
    anonymous: createApiClient(production.url),
    texts: gateway.texts,
  }
}

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase("production")
  onTestFinished(database.drop)
  return database
}

async function createCertificate() {
  const TLS_CERT = path.join(server.photoDirectory, "cert.pem")
  const TLS_KEY = path.join(server.photoDirectory, "key.pem")
  const request =
    "req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=fusewell -addext subjectAltName=IP:127.0.0.1"
  await promisify(execFile)("openssl", [
    ...request.split(" "),
    "-keyout",
    TLS_KEY,
    "-out",
    TLS_CERT,
  ])
  return {
    settings: { TLS_CERT, TLS_KEY },
    cert: await readFile(TLS_CERT),
    key: await readFile(TLS_KEY),
  }
}

function parseLog({ outputLines }) {
  return outputLines.map((line) => JSON.parse(line))
}

describe("starting", () => {
  test("two processes that start together apply each migration once", async () => {
    const settings = { DATABASE_URL: (await createEmptyDatabase()).url }
    const processes = await Promise.all([
      startProduction(settings),
      startProduction(settings),
    ])

    const appliedNames = processes
      .flatMap(parseLog)
      .flatMap(({ migration }) => migration ?? [])
    const migrations = await server.db.query(
      "SELECT name FROM migrations ORDER BY id"
    )
    expect(appliedNames).toEqual(migrations.map(({ name }) => name))
  })

  test.each([
    ["TOKEN_SECRET", { TOKEN_SECRET: "short" }],
    ["DATABASE_URL", { DATABASE_URL: getDatabaseUrl("fusewell_missing") }],
    ["HOST, PORT", { PORT: new URL(server.url).port }],
  ])(
    "a bad %s ends the process with one line",
    async (settingName, settings) => {
      await expect(startProduction(settings)).rejects.toThrow(
        new RegExp(`code 1:\n${settingName}: .+$`)
      )
    }
  )
})

describe("TLS", async () => {
  const { settings, cert, key } = await createCertificate()

  test("serves HTTPS", async () => {
    const { url } = await startProduction(settings)
    const [response] = await once(
      https.get(`${url}/health`, { ca: cert }),
      "response"
    )
    response.resume()

    expect(response.statusCode).toBe(200)
  })

  test("serves WSS", async () => {
    const production = await startProduction(settings)
    const client = await openSocket(production, await createCustomer(server), {
      ca: cert,
    })

    expect(client.socket.url).toMatch(/^wss:/)
  })

  test("sends mail-to-SMS over TLS to a trusted mail server", async () => {
    const { address, mails } = await startSmtpServer({
      secure: true,
      cert,
      key,
    })
    const production = await startProduction({
      NODE_EXTRA_CA_CERTS: settings.TLS_CERT,
      SMS_GATEWAY_URL: "",
      SMS_MAIL_TO: "{number}@sms.example.com",
      SMTP_URL: `smtps://${address}`,
      MAIL_FROM: "office@example.com",
    })
    await requestCode(production, createPhoneNumber())

    expect(mails).toMatchObject([{ isSecure: true }])
  })
})

describe("SIGTERM", () => {
  test("lets a call under way finish", async () => {
    const production = await startProduction()
    const sendReply = vi
      .spyOn(gateway, "sendReply")
      .mockImplementationOnce(() => {})
    const reply = requestCode(production, createPhoneNumber())
    const [heldResponse] = await vi.waitUntil(
      () => sendReply.mock.lastCall,
      WAIT_TIMEOUT_MS
    )

    const exitCode = production.stop("SIGTERM")
    await vi.waitUntil(
      () => parseLog(production).some(({ msg }) => msg === "server draining"),
      WAIT_TIMEOUT_MS
    )
    gateway.sendReply(heldResponse)

    expect((await reply).status).toBe(200)
    expect(await exitCode).toBe(0)
  })

  test("tells sockets to reconnect", async () => {
    const production = await startProduction()
    const client = await openSocket(production, await createCustomer(server))
    await production.stop("SIGTERM")

    expect(await client.closeCode).toBe(1001)
  })
})

test("/health is 503 once the database is gone", async () => {
  const database = await createEmptyDatabase()
  const { anonymous } = await startProduction({ DATABASE_URL: database.url })
  expect(await anonymous.call("getHealth")).toEqual({ status: "ok" })

  await database.drop()
  expect(await anonymous.send("getHealth")).toMatchObject({
    status: 503,
    body: { code: "service_unavailable" },
  })
})

test("the log is JSON without tokens, codes, secrets or personal data", async () => {
  const production = await startProduction({ LOG_LEVEL: "debug" })
  const phone = createPhoneNumber()
  const code = await receiveCode(production, phone)
  const { body: tokens } = await verifyCode(production, phone, code)
  const customer = createApiClient(production.url, () => tokens.accessToken)
  await connectSocket(production, tokens.accessToken).waitForFrame("ready")
  await customer.call("updateMe", {
    body: { fullName: "Anna Zanzibar", email: "zanzibar@example.com" },
  })
  await customer.send("listRequests", {
    query: { q: "Zanzibar", status: "Zanzibar" },
  })
  await refreshSession(production, {
    refreshToken: `${tokens.refreshToken}-wrong`,
  })
  vi.spyOn(gateway, "sendReply").mockImplementationOnce((response) =>
    response.writeHead(500).end(`No route to ${phone}`)
  )
  await requestCode(production, phone)
  await production.stop()

  // Times, process ids and host names are digits that could match the code by chance.
  const logText = JSON.stringify(
    parseLog(production).map(({ time, pid, hostname, ...entry }) => entry)
  )
  expect(logText).toContain("sms_status_500")
  for (const value of [
    code,
    phone.slice(3),
    tokens.accessToken,
    tokens.refreshToken,
    "anzibar",
    TOKEN_SECRET,
    GATEWAY_PASSWORD,
  ]) {
    expect(logText).not.toContain(value)
  }
})
