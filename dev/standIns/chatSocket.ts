import type {
  ClientFrame,
  ServerFrame,
  ServerFrameOf,
} from "@fusewell/contract"
import type { ChatSocket, SocketListener } from "services/ports/ChatSocket"

const CLOSE_CODE_ABNORMAL = 1006

export interface StandInChatSocket extends ChatSocket {
  /** The token of each connection so far. */
  accessTokens: string[]
  receivedFrames: ClientFrame[]
  /** While true, the socket stays open and answers nothing. */
  isSilent: boolean
  pushFrame(frame: ServerFrame): void
  dropConnection(closeCode?: number): void
}

/** A socket in memory that answers after `delayMs` and dedupes messages by `clientId`. */
export function createStandInChatSocket(delayMs = 300): StandInChatSocket {
  const acksByClientId = new Map<string, ServerFrameOf<"message:ack">>()
  let activeListener: SocketListener | undefined

  function getAck(clientId: string): ServerFrame {
    const ack = acksByClientId.get(clientId) ?? {
      type: "message:ack",
      clientId,
      id: crypto.randomUUID(),
      sequence: acksByClientId.size + 1,
      sentAt: new Date().toISOString(),
    }
    acksByClientId.set(clientId, ack)
    return ack
  }

  const standIn: StandInChatSocket = {
    accessTokens: [],
    receivedFrames: [],
    isSilent: false,

    connect(accessToken, listener) {
      function replyLater(frame: ServerFrame): void {
        setTimeout(() => {
          if (activeListener === listener) standIn.pushFrame(frame)
        }, delayMs)
      }

      activeListener = listener
      standIn.accessTokens.push(accessToken)
      replyLater({ type: "ready" })

      return {
        send(frame) {
          standIn.receivedFrames.push(frame)
          if (frame.type === "ping") replyLater({ type: "pong" })
          if (frame.type === "message:send") replyLater(getAck(frame.clientId))
        },
        close() {
          if (activeListener === listener) activeListener = undefined
        },
      }
    },

    pushFrame(frame) {
      if (!standIn.isSilent) activeListener?.onFrame(frame)
    },

    dropConnection(closeCode = CLOSE_CODE_ABNORMAL) {
      const listener = activeListener
      activeListener = undefined
      listener?.onClose(closeCode)
    },
  }
  return standIn
}
