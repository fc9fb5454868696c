import path from "node:path"
import { parseArgs } from "node:util"
import { formatPhone } from "@fusewell/contract"
import { DEMO_LOGINS } from "./demo/logins"
import { DEV_SERVER_PORT } from "./devServerPort"
import { findDatabaseProblem, findPortProblem } from "./preflight"
import { startDemoServer } from "./server/demoServer"
import { startViteServer } from "./vite/viteServer"

const { values: flags } = parseArgs({
  options: { reset: { type: "boolean", default: false } },
})
const port = Number(process.env.PORT || DEV_SERVER_PORT)

const problem = (await findDatabaseProblem()) ?? (await findPortProblem(port))
if (problem) {
  console.error(problem)
  process.exit(1)
}

console.log(
  "Preparing the demo firm and the app. The first start takes longest."
)
const server = await startDemoServer({
  dataDirectory: path.join(import.meta.dirname, ".data"),
  port,
  shouldReset: flags.reset,
})
const vite = await startViteServer(server.url, server.sentMessages)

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
