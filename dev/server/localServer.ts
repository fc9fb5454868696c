import { createServer, type ServerDependencies } from "@fusewell/server"
import { createApiClient } from "../apiClient"

export const LOOPBACK_HOST = "127.0.0.1"

/** Starts the real server on loopback. The system chooses the port when `port` is 0. */
export async function startLocalServer(
  dependencies: ServerDependencies,
  port = 0
) {
  const server = await createServer(dependencies)
  const url = `http://${LOOPBACK_HOST}:${await server.listen(port, LOOPBACK_HOST)}`
  return {
    url,
    context: server.context,
    db: server.context.db,
    anonymous: createApiClient(url),
    stop: server.close,
  }
}
