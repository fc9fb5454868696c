import { on } from "node:events"
import {
  serverFrameSchema,
  SOCKET_PATH,
  type ClientFrame,
  type SignInResult,
  type TokenPair,
} from "@fusewell/contract"
import type { ServerContext } from "@fusewell/server"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { WebSocket } from "ws"
import { createApiClient, type ApiClient } from "../apiClient"
import type { SentMessage } from "../sentMessage"
import type { AdjustableClock } from "../server/adjustableClock"
import { renderPicture, type PictureName } from "./pictures"

const TOKEN_REFRESH_INTERVAL_MIN = 5

export interface DemoServer {
  url: string
  anonymous: ApiClient
  clock: AdjustableClock
  db: ServerContext["db"]
  sentMessages: SentMessage[]
}

interface DemoMessage {
  text: string
  picture?: PictureName
}

/** A signed-in account whose session follows the server's clock. */
export class DemoUser {
  readonly id: string
  readonly call: ApiClient["call"]
  readonly #server: DemoServer
  #tokens: TokenPair
  #refreshedAt: Date

  constructor(server: DemoServer, { user, ...tokens }: SignInResult) {
    this.id = user.id
    this.call = createApiClient(server.url, () => this.#getAccessToken()).call
    this.#server = server
    this.#tokens = tokens
    this.#refreshedAt = server.clock.now()
  }

  async #getAccessToken() {
    const now = this.#server.clock.now()
    if (
      differenceInMinutes(now, this.#refreshedAt) >= TOKEN_REFRESH_INTERVAL_MIN
    ) {
      this.#tokens = await this.#server.anonymous.call("refreshSession", {
        body: this.#tokens,
      })
      this.#refreshedAt = now
    }
    return this.#tokens.accessToken
  }

  async uploadPicture(name: PictureName): Promise<string> {
    const file = new Blob([new Uint8Array(await renderPicture(name))], {
      type: "image/jpeg",
    })
    const photo = await this.call("uploadPhoto", { file })
    return photo.id
  }

  /** The server handles a socket's frames in order, so its `pong` confirms `frame`. */
  async #sendFrame(frame: ClientFrame) {
    const token = await this.#getAccessToken()
    const socket = new WebSocket(
      `${this.#server.url}${SOCKET_PATH}?token=${token}`
    )
    try {
      for await (const [data] of on(socket, "message", { close: ["close"] })) {
        const reply = serverFrameSchema.parse(JSON.parse(String(data)))
        if ("code" in reply) {
          throw new Error(`${frame.type} answered ${reply.code}`)
        }
        if (reply.type === "pong") return
        if (reply.type === "ready") {
          socket.send(JSON.stringify(frame))
          socket.send(JSON.stringify({ type: "ping" }))
        }
      }
      throw new Error(`The socket closed during ${frame.type}`)
    } finally {
      socket.close()
    }
  }

  readThread(threadId: string) {
    return this.#sendFrame({ type: "message:read", threadId })
  }

  async sendMessage(threadId: string, { text, picture }: DemoMessage) {
    await this.readThread(threadId)
    const photoId = picture && (await this.uploadPicture(picture))
    await this.#sendFrame({
      type: "message:send",
      clientId: crypto.randomUUID(),
      threadId,
      text,
      photoId,
    })
  }

  signOut() {
    return this.#server.anonymous.call("signOut", { body: this.#tokens })
  }
}
