import { once } from "node:events"
import { mkdtemp, rmdir } from "node:fs/promises"
import { createServer } from "node:net"
import { tmpdir } from "node:os"
import path from "node:path"
import { afterEach, expect, onTestFinished, test, vi } from "vitest"
import { findDatabaseProblem, findPortProblem } from "../preflight"

afterEach(() => vi.unstubAllEnvs())

test("an unreachable database is explained in two lines that name DATABASE_URL", async () => {
  const emptyDirectory = await mkdtemp(path.join(tmpdir(), "fusewell-socket-"))
  onTestFinished(() => rmdir(emptyDirectory))
  vi.stubEnv("DATABASE_URL", `postgresql:///postgres?host=${emptyDirectory}`)

  const problem = await findDatabaseProblem()

  expect(problem.split("\n")).toEqual([
    expect.stringContaining("Cannot connect to PostgreSQL"),
    expect.stringContaining("Set DATABASE_URL"),
  ])
})

test("a usable database is no problem", async () => {
  expect(await findDatabaseProblem()).toBeNull()
})

test("a port in use is explained with the PORT setting", async () => {
  const server = createServer().listen(0, "127.0.0.1")
  onTestFinished(() => server.close())
  await once(server, "listening")

  expect(await findPortProblem(server.address().port)).toContain("Set PORT")
})
