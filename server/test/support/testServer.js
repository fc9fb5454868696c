import { millisecondsInDay } from "date-fns/constants"
import { afterAll } from "vitest"
import { startTestServer } from "./startTestServer"

// Browser tests import that module directly, since Playwright cannot load Vitest.
export * from "./startTestServer"

/**
 * Starts a server that a test file's tests share: `const server = await startSuiteServer()`.
 * It does not poll, so a delayed notice leaves only when a test calls `runDueNotices`.
 */
export async function startSuiteServer({ limits, ...overrides } = {}) {
  const server = await startTestServer({
    ...overrides,
    limits: { jobPollIntervalMs: millisecondsInDay, ...limits },
  })
  afterAll(server.stop)
  return server
}
