import { createChatSocket } from "../../../app/adapters/chatSocket"

const CLOSE_CODE_ABNORMAL = 1006

export const SOCKET_FAULTS = [
  "drop_before_send",
  "drop_after_send",
  "lose_ack",
  "go_silent",
]

/**
 * Wraps the real socket adapter. Each connection goes to the next of `serverUrls`,
 * and the first attempt at a text in `faultsByText` meets its fault and removes it.
 */
export function createFaultySocket(serverUrls, faultsByText) {
  let connectionCount = 0

  function connect(accessToken, listener) {
    const serverUrl = serverUrls[connectionCount++ % serverUrls.length]
    let isSilent = false
    let lostAckClientId

    const socket = createChatSocket(serverUrl).connect(accessToken, {
      onFrame(frame) {
        const isLostAck =
          frame.type === "message:ack" && frame.clientId === lostAckClientId
        if (!isSilent && !isLostAck) listener.onFrame(frame)
      },
      onClose(closeCode) {
        if (!isSilent) listener.onClose(closeCode)
      },
    })

    function sendFrame(frame) {
      const fault = faultsByText.get(frame.text)
      faultsByText.delete(frame.text)
      if (fault === "go_silent") isSilent = true
      if (fault === "lose_ack") lostAckClientId = frame.clientId
      if (!isSilent && fault !== "drop_before_send") socket.send(frame)
      if (fault === "drop_before_send" || fault === "drop_after_send") {
        socket.close()
        listener.onClose(CLOSE_CODE_ABNORMAL)
      }
    }

    return { send: sendFrame, close: socket.close }
  }

  return { connect }
}
