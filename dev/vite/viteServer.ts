import path from "node:path"
import {
  createLogger,
  createServer,
  type Logger,
  type ViteDevServer,
} from "vite"
import type { SentMessage } from "../sentMessage"
import { LOOPBACK_HOST } from "../server/localServer"
import { createGatewayPlugin } from "./gatewayPlugin"

/** Restarting a phone resets its socket, which Vite's proxy reports with a stack trace. */
const SOCKET_RESET_MESSAGE = /ws proxy.*(ECONNRESET|EPIPE)/s

function createViteLogger(): Logger {
  const logger = createLogger("error", { allowClearScreen: false })
  return {
    ...logger,
    error(message, options) {
      if (!SOCKET_RESET_MESSAGE.test(message)) logger.error(message, options)
    },
  }
}

/** Resolves once the libraries are bundled, so that the first page does not stay blank. */
export async function startViteServer(
  serverUrl: string,
  sentMessages: SentMessage[]
): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: path.join(import.meta.dirname, "../vite.config.ts"),
    logLevel: "error",
    customLogger: createViteLogger(),
    plugins: [createGatewayPlugin(serverUrl, sentMessages)],
    optimizeDeps: { holdUntilCrawlEnd: false },
    server: {
      host: LOOPBACK_HOST,
      warmup: { clientFiles: ["main.ts", "render*.tsx"] },
    },
  })
  await vite.listen()

  const { depsOptimizer } = vite.environments.client
  await depsOptimizer?.scanProcessing
  for (const { processing } of depsOptimizer?.metadata.depInfoList ?? []) {
    await processing
  }
  return vite
}
