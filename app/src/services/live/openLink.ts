import type {
  ClientFrame,
  ClientFrameOf,
  ServerFrame,
  ServerFrameOf,
} from "@fusewell/contract"
import { ApiError } from "services/api/ApiError"
import type { Timings } from "services/engine/timings"
import type { ChatSocket } from "services/ports/ChatSocket"

type MessageAck = ServerFrameOf<"message:ack">

export interface Link {
  send(frame: ClientFrame): void
  sendMessage(frame: ClientFrameOf<"message:send">): Promise<MessageAck>
  /** Pings now, instead of at the next heartbeat. */
  probe(): void
  close(): void
}

interface LinkListener {
  onFrame(frame: ServerFrame): void
  /** `closeCode` is undefined after a missed deadline. Never called after `close()`. */
  onLost(closeCode?: number): void
}

interface UnackedMessage {
  resolve(ack: MessageAck): void
  reject(error: ApiError): void
  deadline: ReturnType<typeof setTimeout>
}

export function createDisconnectedError(): ApiError {
  const message = "The socket is not connected"
  return new ApiError({ code: "network_error", message })
}

/** Opens one socket under deadlines, since a dead WebSocket can stay open and silent. */
export function openLink(
  chatSocket: ChatSocket,
  accessToken: string,
  timings: Timings,
  listener: LinkListener
): Link {
  const unackedMessages = new Map<string, UnackedMessage>()
  const heartbeat = setInterval(probe, timings.heartbeatIntervalMs)
  let frameDeadline: ReturnType<typeof setTimeout> | undefined = startDeadline()
  const socket = chatSocket.connect(accessToken, {
    onFrame: handleFrame,
    onClose: reportLoss,
  })

  function startDeadline() {
    return setTimeout(() => reportLoss(), timings.replyTimeoutMs)
  }

  function takeUnackedMessage(clientId: string): UnackedMessage | undefined {
    const unacked = unackedMessages.get(clientId)
    unackedMessages.delete(clientId)
    clearTimeout(unacked?.deadline)
    return unacked
  }

  function handleFrame(frame: ServerFrame): void {
    clearTimeout(frameDeadline)
    frameDeadline = undefined
    if (frame.type === "message:ack") {
      takeUnackedMessage(frame.clientId)?.resolve(frame)
    } else if (frame.type === "message:error") {
      const message = `The server refused message ${frame.clientId}`
      const error = new ApiError({ ...frame, message })
      takeUnackedMessage(frame.clientId)?.reject(error)
    }
    listener.onFrame(frame)
  }

  function probe(): void {
    if (frameDeadline !== undefined) return
    frameDeadline = startDeadline()
    socket.send({ type: "ping" })
  }

  function sendMessage(frame: ClientFrameOf<"message:send">) {
    return new Promise<MessageAck>((resolve, reject) => {
      const deadline = startDeadline()
      unackedMessages.set(frame.clientId, { resolve, reject, deadline })
      socket.send(frame)
    })
  }

  function close(): void {
    clearInterval(heartbeat)
    clearTimeout(frameDeadline)
    socket.close()
    for (const clientId of unackedMessages.keys()) {
      takeUnackedMessage(clientId)?.reject(createDisconnectedError())
    }
  }

  function reportLoss(closeCode?: number): void {
    close()
    listener.onLost(closeCode)
  }

  return { send: (frame) => socket.send(frame), sendMessage, probe, close }
}
