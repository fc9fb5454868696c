import { randomUUID } from "node:crypto"
import { on } from "node:events"
import { WebSocket } from "ws"

/** Sends `texts` to the thread as `user`, in order, and resolves after the last ack. */
export async function sendMessages(server, user, threadId, texts) {
  const token = await user.getAccessToken()
  const socket = new WebSocket(`${server.url}/ws?token=${token}`)
  const unsentTexts = [...texts]
  for await (const [data] of on(socket, "message")) {
    const { type, code } = JSON.parse(data)
    if (code) throw new Error(`The server refused a message with ${code}`)
    if (type !== "ready" && type !== "message:ack") continue
    if (unsentTexts.length === 0) break
    const fields = {
      clientId: randomUUID(),
      threadId,
      text: unsentTexts.shift(),
    }
    socket.send(JSON.stringify({ type: "message:send", ...fields }))
  }
  socket.close()
}

export async function openChat(page, rowName) {
  await page.getByRole("tab", { name: "Chats" }).click()
  await page.getByRole("button", { name: rowName }).click()
}

export async function typeAndSend(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text)
  await page.getByRole("button", { name: "Send message" }).click()
}
