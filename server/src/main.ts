import { attributeFailure, exitWithError } from "./commandLine"
import { createServer } from "./createServer"
import { createLogger } from "./logger"
import { createSenders } from "./senders/createSenders"
import { loadSettings } from "./settings/loadSettings"
import { systemClock } from "./systemClock"

/** The listeners stay, because npm forwards a signal that its process group has also received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve)
  })
}

async function runServer(): Promise<void> {
  const { host, port, logLevel, senders, ...settings } = await loadSettings(
    process.env
  )
  const logger = createLogger(logLevel)
  // Node's own report would print the error's message and fields, which may hold personal data.
  process.on("uncaughtException", (error) => {
    logger.fatal({ err: error }, "uncaught exception")
    process.exit(1)
  })

  const server = await attributeFailure(
    "DATABASE_URL",
    createServer({
      ...settings,
      ...createSenders(senders),
      logger,
      clock: systemClock,
    })
  )
  const stopSignal = waitForStopSignal()
  const boundPort = await attributeFailure(
    "HOST, PORT",
    server.listen(port, host)
  )
  logger.info(
    { protocol: settings.tls ? "https" : "http", host, port: boundPort },
    "server listening"
  )

  logger.info({ signal: await stopSignal }, "server draining")
  await server.close()
  logger.info("server stopped")
}

await runServer().catch(exitWithError)
