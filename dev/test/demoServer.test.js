import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { afterAll, expect, test, vi } from "vitest"
import { signIn } from "../../server/test/support/users"
import { dropDatabase } from "../database/databases"
import { DEMO_FIRM } from "../demo/firm"
import { getDemoDatabaseName, startDemoServer } from "../server/demoServer"

vi.setConfig({ testTimeout: 240_000 })

const dataDirectory = await mkdtemp(path.join(tmpdir(), "fusewell-dev-"))

afterAll(async () => {
  await dropDatabase(getDemoDatabaseName(dataDirectory))
  await rm(dataDirectory, { recursive: true, force: true })
})

async function runWithServer(shouldReset, action) {
  const server = await startDemoServer({ dataDirectory, port: 0, shouldReset })
  return action(server).finally(server.stop)
}

function renameFirm(name) {
  return runWithServer(false, async (server) => {
    const owner = await signIn(
      { ...server, texts: server.sentMessages },
      DEMO_FIRM.ownerPhone
    )
    await owner.call("updateFirm", { body: { name } })
  })
}

function readFirm({ shouldReset }) {
  return runWithServer(shouldReset, (server) =>
    server.anonymous.call("getFirm")
  )
}

test("a restart keeps the data", async () => {
  await renameFirm("Renamed")

  expect(await readFirm({ shouldReset: false })).toMatchObject({
    name: "Renamed",
  })
})

test("a reset seeds afresh", async () => {
  await renameFirm("Renamed")

  expect(await readFirm({ shouldReset: true })).toMatchObject({
    name: DEMO_FIRM.name,
  })
})
