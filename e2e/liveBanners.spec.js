import { REQUEST_FIELDS, sendQuote } from "../server/test/support/requests"
import { typeAndSend } from "./support/chat"
import { getExactText, GREETING, test } from "./support/chatFixtures"
import { expect } from "./support/fixtures"

test.describe("an event outside the open screen", () => {
  async function leaveChat({ page }) {
    await typeAndSend(page, "Thanks")
    await expect(getExactText(page, "Sent")).toBeVisible()
    await page.getByRole("button", { name: "Back" }).click()
    await page.getByRole("tab", { name: "Profile" }).click()
  }

  test("shows a banner that opens the chat", async ({ phone, sendReplies }) => {
    await leaveChat(phone)

    await sendReplies(["On our way"])
    await phone.page
      .getByRole("button", { name: "Giulia · Technical support" })
      .click()

    await expect(getExactText(phone.page, GREETING)).toBeVisible()
  })

  test("goes to the push service, whose notification opens the request", async ({
    phone,
    owner,
    serviceRequest,
  }) => {
    await leaveChat(phone)
    await phone.setAppState("background")

    await sendQuote(owner, serviceRequest)

    await expect
      .poll(() => phone.readNotifications())
      .toMatchObject([{ title: "Quote sent · €250.00" }])
    await phone.openNotification((await phone.readNotifications())[0].id)
    await expect(phone.page.getByText(REQUEST_FIELDS.description)).toBeVisible()
  })

  test("is silent when notifications are off", async ({
    phone,
    customer,
    sendReplies,
  }) => {
    const { page } = phone
    await leaveChat(phone)
    await customer.call("updateMe", { body: { pushEnabled: false } })
    await expect(
      page.getByRole("switch", { name: "Notifications" })
    ).not.toBeChecked()

    await sendReplies(["On our way"])

    await expect(page.getByRole("tab", { name: "Chats" })).toContainText("1")
    await expect(getExactText(page, "On our way")).toHaveCount(0)
    expect(await phone.readNotifications()).toEqual([])
  })
})
