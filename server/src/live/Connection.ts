import { randomUUID } from "node:crypto"
import type { Duplex } from "node:stream"
import {
  clientFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from "@fusewell/contract"
import type { WebSocket } from "ws"
import type { Actor } from "../auth/queries"
import { markThreadRead } from "../chat/threads/markThreadRead"
import { sendMessage } from "../chat/messages/sendMessage"
import { createUserContext, type ServerContext } from "../context"
import { ApiError } from "../http/ApiError"
import { convertToApiError } from "../http/errorHandler"
import { parseInput } from "../http/parseInput"
import type { RateLimiter } from "../rateLimiter"
import {
  CLOSE_CODE_GOING_AWAY,
  CLOSE_CODE_POLICY_VIOLATION,
  getCloseCode,
} from "./closeCodes"
import { createErrorFrame, parseFrameJson } from "./frameParsing"

/** One authenticated socket. Its frames are handled one at a time, in order of arrival. */
export class Connection {
  readonly id = randomUUID()
  private frameQueue = Promise.resolve()
  private queuedFrameCount = 0
  private isResponsive = true

  constructor(
    private readonly context: ServerContext,
    private readonly countFrame: RateLimiter,
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
    private accessToken: string,
    readonly user: Pick<Actor, "id" | "role">
  ) {
    socket.on("message", (data: Buffer) =>
      this.enqueueFrame(parseFrameJson(data.toString()))
    )
    socket.on("pong", () => {
      this.isResponsive = true
    })
  }

  sendFrame(frame: ServerFrame): void {
    this.sendSerializedFrame(JSON.stringify(frame))
  }

  sendSerializedFrame(json: string): void {
    // A dropped reader catches up after it reconnects.
    if (this.socket.bufferedAmount > this.context.limits.maxSocketBufferBytes) {
      return this.socket.terminate()
    }
    // The frames of one tick leave in one write.
    this.stream.cork()
    process.nextTick(() => this.stream.uncork())
    this.socket.send(json)
  }

  /** Closes the socket unless its token and session are still valid. */
  async verifySession(): Promise<void> {
    await this.authenticate().catch((error: unknown) =>
      this.socket.close(
        getCloseCode(convertToApiError(error, this.context.logger))
      )
    )
  }

  /** Drops the socket when it has been silent since the previous call. */
  checkLiveness(): void {
    if (!this.isResponsive) return this.socket.terminate()
    this.isResponsive = false
    this.socket.ping()
  }

  /** Answers the frames already received, then closes. */
  async drain(): Promise<void> {
    this.socket.removeAllListeners("message")
    await this.frameQueue
    this.socket.close(CLOSE_CODE_GOING_AWAY)
  }

  private async authenticate(): Promise<Actor> {
    const actor = await this.context.authenticator.authenticate(
      this.accessToken
    )
    if (actor.id !== this.user.id || actor.role !== this.user.role) {
      throw new ApiError(
        "unauthenticated",
        "The token's user or role differs from the socket's"
      )
    }
    return actor
  }

  private enqueueFrame(frame: unknown): void {
    this.isResponsive = true
    if (this.queuedFrameCount >= this.context.limits.maxQueuedFrames) {
      return this.socket.close(CLOSE_CODE_POLICY_VIOLATION)
    }
    this.queuedFrameCount += 1
    this.frameQueue = this.frameQueue.then(() => this.processFrame(frame))
  }

  private async processFrame(frame: unknown): Promise<void> {
    try {
      await this.countFrame(this.user.id)
      await this.handleFrame(parseInput(clientFrameSchema, frame))
    } catch (error) {
      const apiError = convertToApiError(error, this.context.logger)
      if (apiError.code === "unauthenticated") {
        this.socket.close(getCloseCode(apiError))
      } else this.sendFrame(createErrorFrame(frame, apiError))
    } finally {
      this.queuedFrameCount -= 1
    }
  }

  private async handleFrame(frame: ClientFrame): Promise<void> {
    if (frame.type === "ping") return this.sendFrame({ type: "pong" })
    if (frame.type === "token:renew") this.accessToken = frame.token

    const context = await createUserContext(
      this.context,
      await this.authenticate()
    )
    if (frame.type === "message:read") await markThreadRead(context, frame)
    if (frame.type === "message:send") {
      const { id, sequence, sentAt } = await sendMessage(
        context,
        frame,
        this.id
      )
      this.sendFrame({
        type: "message:ack",
        clientId: frame.clientId,
        id,
        sequence,
        sentAt,
      })
    }
  }
}
