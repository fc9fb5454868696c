import {
  SOCKET_PATH,
  serverFrameSchema,
  type ServerFrame,
} from "@fusewell/contract"
import type { ChatSocket } from "services/ports/ChatSocket"

const CLOSE_CODE_ABNORMAL = 1006

/** Returns undefined for a frame that this release does not know. */
function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}

/** `serverUrl` is the server's absolute http or https address. */
export function createChatSocket(serverUrl: string): ChatSocket {
  const socketUrl =
    serverUrl.replace(/^http/, "ws").replace(/\/$/, "") + SOCKET_PATH

  return {
    connect(accessToken, listener) {
      const token = encodeURIComponent(accessToken)
      const socket = new WebSocket(`${socketUrl}?token=${token}`)
      socket.onmessage = ({ data }) => {
        const frame = parseFrame(data)
        if (frame) listener.onFrame(frame)
      }
      socket.onclose = ({ code }) =>
        listener.onClose(code ?? CLOSE_CODE_ABNORMAL)

      return {
        send(frame) {
          if (socket.readyState === WebSocket.OPEN) {
            socket.send(JSON.stringify(frame))
          }
        },
        close() {
          socket.onmessage = null
          socket.onclose = null
          socket.close()
        },
      }
    },
  }
}
