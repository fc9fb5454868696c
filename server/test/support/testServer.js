import { afterAll } from "vitest"
import { startTestServer } from "./startTestServer"

// Browser tests import that module directly, since Playwright cannot load Vitest.
export * from "./startTestServer"

/** Starts a server that a test file's tests share: `const server = await startSuiteServer()`. */
export async function startSuiteServer(overrides) {
  const server = await startTestServer(overrides)
  afterAll(server.stop)
  return server
}
