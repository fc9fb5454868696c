import { createRequest } from "../server/test/support/requests"
import { pressButton } from "./support/account"
import { openTab } from "./support/booking"
import { openChat, typeAndSend } from "./support/chat"
import { expect, test } from "./support/fixtures"
import { openRequest } from "./support/office"

const QUESTION = "Do you work on Sundays?"

/** Queues a message in the open chat, and resolves with its row on the Chats tab. */
async function queueFirstMessage(phone, screenCount) {
  const { page } = phone
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible()
  await phone.setOnline(false)
  await typeAndSend(page, QUESTION)
  for (let index = 0; index < screenCount; index++) {
    await pressButton(page, "Back")
  }
  await openTab(page, "Chats")
  return page.getByRole("button", { name: QUESTION })
}

test("Chats lists a request's thread whose first message is unsent", async ({
  customer,
  openPhone,
}) => {
  const request = await createRequest(customer)
  const phone = await openPhone({ user: customer })
  await openRequest(phone.page, request)
  await pressButton(phone.page, /^Chat/)

  const row = await queueFirstMessage(phone, 2)

  await expect(row).toContainText(request.title)
  await expect(row).toContainText("Pending")
})

test("the support thread has one row before and after its first message is sent", async ({
  customer,
  openPhone,
}) => {
  const phone = await openPhone({ user: customer })
  await openChat(phone.page, "Chat with support")
  const row = await queueFirstMessage(phone, 1)
  await expect(row).toContainText("Pending")

  await phone.setOnline(true)

  await expect(row.filter({ hasNotText: "Pending" })).toBeVisible()
  await expect(row).toHaveCount(1)
})
