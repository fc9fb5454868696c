import type { IncomingMessage, Server } from "node:http"
import type { Duplex } from "node:stream"
import { SOCKET_PATH } from "@fusewell/contract"
import { WebSocketServer, type WebSocket } from "ws"
import type { ServerContext } from "../context"
import { convertToApiError } from "../http/errorHandler"
import { createRateLimiter } from "../rateLimiter"
import { CLOSE_CODE_TRY_AGAIN_LATER, getCloseCode } from "./closeCodes"
import { Connection } from "./Connection"
import { ConnectionRegistry } from "./ConnectionRegistry"
import type { BusEvent } from "./events"

export interface SocketServer {
  /** Refuses new sockets, answers received frames and starts each closing handshake. */
  drain(): Promise<void>
  terminateSockets(): void
}

function readAccessToken(request: IncomingMessage): string {
  return (
    new URLSearchParams(request.url?.slice(SOCKET_PATH.length)).get("token") ??
    ""
  )
}

export function createSocketServer(
  httpServer: Server,
  context: ServerContext
): SocketServer {
  const { limits, logger } = context
  const registry = new ConnectionRegistry()
  const countFrame = createRateLimiter(context, "framesPerSecond")
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: limits.maxFrameBytes,
  })

  async function acceptSocket(
    socket: WebSocket,
    stream: Duplex,
    accessToken: string
  ) {
    socket.on("error", (error) => logger.debug({ err: error }, "socket failed"))
    // Frames sent before `ready` wait unread.
    socket.pause()
    try {
      const { id, role } = await context.authenticator.authenticate(accessToken)
      const socketCount = registry.listConnections({
        kind: "user",
        userId: id,
      }).length
      if (socketCount >= limits.maxSocketsPerUser) {
        socket.close(CLOSE_CODE_TRY_AGAIN_LATER)
      }
      if (socket.readyState !== socket.OPEN) return

      const connection = new Connection(
        context,
        countFrame,
        socket,
        stream,
        accessToken,
        { id, role }
      )
      registry.add(connection)
      socket.on("close", () => registry.delete(connection))
      connection.sendFrame({ type: "ready" })
      // The session may have ended between the first check and the registration.
      void connection.verifySession()
    } catch (error) {
      socket.close(getCloseCode(convertToApiError(error, logger)))
    } finally {
      socket.resume()
    }
  }

  function handleBusEvent(event: BusEvent) {
    if (event.kind === "frame") {
      const json = JSON.stringify(event.frame)
      for (const connection of registry.listConnections(event.audience)) {
        if (connection.id !== event.excludedConnectionId) {
          connection.sendSerializedFrame(json)
        }
      }
    } else if (event.kind === "session_ended") {
      for (const connection of registry.listConnections({
        kind: "user",
        userId: event.userId,
      })) {
        void connection.verifySession()
      }
    } else if (event.kind === "resync") {
      for (const connection of registry.listConnections({ kind: "everyone" })) {
        connection.sendFrame({ type: "resync" })
        void connection.verifySession()
      }
    }
  }

  function checkConnections() {
    for (const connection of registry.listConnections({ kind: "everyone" })) {
      connection.checkLiveness()
      void connection.verifySession()
    }
  }

  context.bus.subscribe(handleBusEvent)
  httpServer.on("upgrade", (request, stream, head) => {
    server.handleUpgrade(
      request,
      stream,
      head,
      (socket) => void acceptSocket(socket, stream, readAccessToken(request))
    )
  })
  const checkTimer = setInterval(checkConnections, limits.socketPingIntervalMs)

  return {
    async drain() {
      clearInterval(checkTimer)
      server.close()
      await Promise.all(
        registry
          .listConnections({ kind: "everyone" })
          .map((connection) => connection.drain())
      )
    },
    terminateSockets() {
      for (const socket of server.clients) socket.terminate()
    },
  }
}
