import { randomUUID } from "node:crypto"
import { onTestFinished, vi } from "vitest"
import { WebSocket } from "ws"

const WAIT_OPTIONS = { timeout: 30_000, interval: 5 }

/** Opens a socket that records its `frames` and closes when the test ends. */
export function connectSocket(server, accessToken, socketOptions) {
  const socket = new WebSocket(
    `${server.url}/ws?token=${accessToken}`,
    socketOptions
  )
  const frames = []
  socket.on("message", (data) => frames.push(JSON.parse(data)))
  // A failure surfaces as close code 1006.
  socket.on("error", () => {})
  onTestFinished(() => socket.terminate())

  function sendFrame(frame) {
    socket.send(JSON.stringify(frame))
  }

  function listFrames(type) {
    return frames.filter((frame) => frame.type === type)
  }

  return {
    socket,
    frames,
    sendFrame,
    listFrames,
    closeCode: new Promise((resolve) => socket.on("close", resolve)),
    waitForFrame: (type, predicate = () => true) =>
      vi.waitUntil(() => listFrames(type).find(predicate), WAIT_OPTIONS),

    /** Resolves once every frame that the server has written so far has arrived. */
    async flushFrames() {
      const pongCount = listFrames("pong").length
      sendFrame({ type: "ping" })
      await vi.waitUntil(
        () => listFrames("pong").length > pongCount,
        WAIT_OPTIONS
      )
    },

    /** Resolves with the message's `message:ack` or `message:error` frame. */
    sendMessage({ clientId = randomUUID(), ...fields }) {
      const firstIndex = frames.length
      sendFrame({ type: "message:send", clientId, ...fields })
      return vi.waitUntil(
        () =>
          frames.slice(firstIndex).find((frame) => frame.clientId === clientId),
        WAIT_OPTIONS
      )
    },
  }
}

/** Connects `user` and waits for the `ready` frame. */
export async function openSocket(server, user, socketOptions) {
  const client = connectSocket(
    server,
    await user.getAccessToken(),
    socketOptions
  )
  await client.waitForFrame("ready")
  return client
}
