import type { ClientFrame, ServerFrame } from "@fusewell/contract"

export interface SocketListener {
  onFrame(frame: ServerFrame): void
  /** Called once, also after a failed handshake, and never after `close()`. */
  onClose(closeCode: number): void
}

export interface SocketConnection {
  send(frame: ClientFrame): void
  close(): void
}

export interface ChatSocket {
  connect(accessToken: string, listener: SocketListener): SocketConnection
}
