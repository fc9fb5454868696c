import { randomUUID } from "node:crypto"
import { sendMessage } from "../../server/src/chat/messages/sendMessage"
import { createUserContext } from "../../server/src/context"

export async function sendMessages({ context }, user, threadId, texts) {
  const accessToken = await user.getAccessToken()
  const actor = await context.authenticator.authenticate(accessToken)
  const userContext = await createUserContext(context, actor)
  for (const text of texts) {
    await sendMessage(userContext, { clientId: randomUUID(), threadId, text })
  }
}

export async function openChat(page, rowName) {
  await page.getByRole("tab", { name: "Chats" }).click()
  await page.getByRole("button", { name: rowName }).click()
}

export async function typeAndSend(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text)
  await page.getByRole("button", { name: "Send message" }).click()
}
