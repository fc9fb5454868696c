import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { createAuthenticator } from "./auth/authenticator"
import type { ServerContext } from "./context"
import { createDatabase } from "./db/database"
import { migrateDatabase } from "./db/migrate"
import { createPool } from "./db/pool"
import { createFirmCache } from "./firm/firmCache"
import { createHttpApp } from "./http/createHttpApp"
import { createHttpServer } from "./http/createHttpServer"
import { startJobRunner } from "./jobs/jobRunner"
import { createEventBus } from "./live/eventBus"
import { createSocketServer } from "./live/socketServer"

const DRAIN_TIMEOUT_MS = 10_000
const IDLE_SWEEP_INTERVAL_MS = 50
// Longer than the 60 s after which common proxies drop an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

export interface ServerDependencies extends Omit<
  ServerContext,
  "db" | "bus" | "authenticator" | "getFirm"
> {
  databaseUrl: string
  databasePoolSize: number
  tls?: { cert: Buffer; key: Buffer }
  trustedProxyCount?: number
}

export interface FusewellServer {
  context: ServerContext
  /** Resolves with the bound port, which the system chooses when `port` is 0. */
  listen(port: number, host: string): Promise<number>
  /** Finishes the calls and jobs under way, then releases every connection. */
  close(): Promise<void>
}

/** Migrates the database, starts the job runner and prepares HTTP and the socket. */
export async function createServer(
  dependencies: ServerDependencies
): Promise<FusewellServer> {
  const {
    databaseUrl,
    databasePoolSize,
    tls,
    trustedProxyCount = 0,
    ...services
  } = dependencies
  await migrateDatabase(databaseUrl, services.logger)

  const pool = createPool(databaseUrl, databasePoolSize, services.logger)
  const bus = await createEventBus(databaseUrl, services.logger)
  const db = createDatabase(pool, bus.publish)
  const context: ServerContext = {
    ...services,
    db,
    bus,
    authenticator: createAuthenticator(
      db,
      services.clock,
      services.tokenSecret
    ),
    getFirm: createFirmCache(db, bus),
  }

  const app = createHttpApp(context, trustedProxyCount)
  const httpServer = createHttpServer(app, tls)
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
  const socketServer = createSocketServer(httpServer, context)
  const jobRunner = startJobRunner(context, databaseUrl)

  async function drainConnections() {
    const closed = new Promise((resolve) => httpServer.close(resolve))
    // `close` ends only the keep-alive connections that are idle at that moment.
    httpServer.prependListener("request", (_request, response) =>
      response.setHeader("Connection", "close")
    )
    const sweepTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_SWEEP_INTERVAL_MS
    )
    const deadlineTimer = setTimeout(() => {
      httpServer.closeAllConnections()
      socketServer.terminateSockets()
    }, DRAIN_TIMEOUT_MS)

    await Promise.all([closed, socketServer.drain()])
    clearInterval(sweepTimer)
    clearTimeout(deadlineTimer)
  }

  return {
    context,
    async listen(port, host) {
      await once(httpServer.listen(port, host), "listening")
      return (httpServer.address() as AddressInfo).port
    },
    async close() {
      await Promise.all([drainConnections(), jobRunner.stop()])
      await bus.close()
      await pool.end()
    },
  }
}
