import { execFile } from "node:child_process"
import path from "node:path"
import { describe, expect, onTestFinished, test } from "vitest"
import { createTemporaryDatabase } from "../../../dev/database/databases"
import { findOneTimeCode } from "../../../dev/sentMessage"
import { systemClock } from "../../src/systemClock"
import { createRequest } from "../support/requests"
import {
  createWrongCode,
  receiveCode,
  verifyCode,
} from "../support/signInCalls"
import { openSocket } from "../support/socket"
import { startSuiteServer, TOKEN_SECRET } from "../support/testServer"
import {
  createCustomer,
  createPhoneNumber,
  createTechnician,
  signIn,
  signInOwner,
} from "../support/users"

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../../..")
const FIRM_OPTIONS = {
  name: "Bianchi Clima",
  "support-phone": "02 1234 5678",
  country: "it",
  "time-zone": "Europe/Rome",
  currency: "eur",
  "owner-name": "Luca Bianchi",
  "owner-phone": "393 123 4567",
}

const server = await startSuiteServer({ clock: systemClock })

function runAdmin(command, options, settings) {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ])
  const env = {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    TOKEN_SECRET: "",
    ...settings,
  }
  return new Promise((resolve) => {
    execFile(
      "npm",
      ["run", "--silent", "admin", "--", command, ...args],
      { cwd: ROOT_DIRECTORY, env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    )
  })
}

describe("create-firm", () => {
  test("migrates an empty database and reads numbers in the firm's country", async () => {
    const database = await createTemporaryDatabase("admin")
    onTestFinished(database.drop)

    expect(
      await runAdmin("create-firm", FIRM_OPTIONS, {
        DATABASE_URL: database.url,
      })
    ).toMatchObject({
      exitCode: 0,
      stdout:
        "Created Bianchi Clima. Luca Bianchi can now sign in with +393931234567.\n",
    })
  })

  test("refuses a second firm", async () => {
    expect(await runAdmin("create-firm", FIRM_OPTIONS)).toMatchObject({
      exitCode: 1,
      stderr: "This database already holds a firm\n",
    })
  })

  test("gives one line for each bad option", async () => {
    const options = {
      ...FIRM_OPTIONS,
      name: "",
      "time-zone": "Rome",
      currency: "euro",
      "owner-phone": "12",
    }
    const { stderr } = await runAdmin("create-firm", options)

    expect(stderr.trim().split("\n")).toEqual([
      "--name: Required",
      "--time-zone: Expected an IANA time zone such as Europe/Rome",
      "--currency: Expected an ISO 4217 currency code such as EUR",
      "--owner-phone: Invalid phone number",
    ])
  })
})

test("sign-in-code signs a locked number in", async () => {
  const phone = createPhoneNumber()
  const wrongCode = createWrongCode(await receiveCode(server, phone))
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await verifyCode(server, phone, wrongCode)
  }
  const { stdout } = await runAdmin("sign-in-code", { phone }, { TOKEN_SECRET })

  const reply = await verifyCode(
    server,
    phone,
    findOneTimeCode({ text: stdout })
  )
  expect(reply.status).toBe(200)
})

describe("set-owner", () => {
  test("promotes a staff member, whose open app is told", async () => {
    const technician = await createTechnician(server, await signInOwner(server))
    const client = await openSocket(server, technician)
    await runAdmin("set-owner", { phone: technician.phone })
    await client.waitForFrame("account:changed")

    expect(await technician.call("getMe")).toMatchObject({
      isOwner: true,
      fullName: technician.fullName,
    })
  })

  test("creates an account for a new number", async () => {
    const phone = createPhoneNumber()
    await runAdmin("set-owner", { phone, name: "Sara Verdi" })

    expect(await signIn(server, phone)).toMatchObject({
      role: "staff",
      isOwner: true,
      fullName: "Sara Verdi",
    })
  })

  test("refuses a customer who has requests", async () => {
    const customer = await createCustomer(server)
    await createRequest(customer)

    expect(
      await runAdmin("set-owner", { phone: customer.phone })
    ).toMatchObject({
      exitCode: 1,
      stderr: "phone belongs to a customer who has requests\n",
    })
  })
})
