import path from "node:path"
import { createServer, type ViteDevServer } from "vite"
import type { SentMessage } from "../sentMessage"
import { LOOPBACK_HOST } from "../server/localServer"
import { createGatewayPlugin } from "./gatewayPlugin"

/** Resolves once the libraries are bundled, so that the first page does not stay blank. */
export async function startViteServer(
  serverUrl: string,
  sentMessages: SentMessage[]
): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: path.join(import.meta.dirname, "../vite.config.ts"),
    logLevel: "error",
    clearScreen: false,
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
  for (const { processing } of depsOptimizer?.metadata.depInfoList ?? [])
    await processing
  return vite
}
