import path from "node:path"
import { parseArgs } from "node:util"
import { formatPhone } from "@fusewell/contract"
import { createServer as createViteServer } from "vite"
import { DEMO_LOGINS } from "./demo/logins"
import { findDatabaseProblem, findPortProblem } from "./preflight"
import { startDemoServer } from "./server/demoServer"
import { LOOPBACK_HOST } from "./server/localServer"
import { createGatewayPlugin } from "./vite/gatewayPlugin"

const DEFAULT_API_PORT = 3000

const { values: flags } = parseArgs({
  options: { reset: { type: "boolean", default: false } },
})
const port = Number(process.env.PORT || DEFAULT_API_PORT)

const problem = (await findDatabaseProblem()) ?? (await findPortProblem(port))
if (problem) {
  console.error(problem)
  process.exit(1)
}

console.log("Preparing the demo firm and the app…")
const server = await startDemoServer({
  dataDirectory: path.join(import.meta.dirname, ".data"),
  port,
  shouldReset: flags.reset,
})
const vite = await createViteServer({
  configFile: path.join(import.meta.dirname, "vite.config.ts"),
  logLevel: "error",
  clearScreen: false,
  plugins: [createGatewayPlugin(server.url, server.sentMessages)],
  server: { host: LOOPBACK_HOST },
})
await vite.listen()

let shutdown: Promise<never> | undefined
// npm forwards Ctrl-C, so the signal arrives more than once.
process.on("SIGINT", () => {
  shutdown ??= vite
    .close()
    .then(server.stop)
    .then(() => process.exit(0))
})

const loginLines = DEMO_LOGINS.map(
  ({ phone, fullName, description }) =>
    `  ${formatPhone(phone)}  ${fullName.padEnd(17)}${description}`
)
console.log(`
Open ${vite.resolvedUrls?.local[0]}

Demo logins (any other valid number signs up; the code appears on the phone):
${loginLines.join("\n")}

The API is at ${server.url}, on the database ${server.databaseName}.
Ctrl-C stops. \`npm run dev:reset\` starts again with fresh demo data.`)
